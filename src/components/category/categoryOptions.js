import { getCategoryGlyph } from "@/constants/categoryIcons";
import { getCategoryLabel } from "@/utils/labels";

// Converts category groups to the options of an OptionSheet.
export function createCategoryOptions(groups) {
  return groups.map((group) => ({
    value: group.id,
    label: getCategoryLabel(group),
    icon: getCategoryGlyph(group.icon),
  }));
}

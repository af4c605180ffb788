import { CATEGORY_ICON_KEYWORDS } from "@/constants/categoryIcons";
import { containsPhrase, foldCase } from "./textFolding";

const RESERVED_NAMES = new Set(["uncategorised", "uncategorized"]);

// Tests whether `name` denotes the group of items whose `categoryId` is null.
export function isReservedCategoryName(name) {
  return RESERVED_NAMES.has(foldCase(name));
}

// Returns the icon key that suits a new category's name, or null for the default icon.
export function suggestCategoryIcon(name) {
  const match = Object.entries(CATEGORY_ICON_KEYWORDS).find(([, keywords]) =>
    keywords.some((keyword) => containsPhrase(name, keyword)),
  );
  return match ? match[0] : null;
}

import { memo } from "react";
import { getCategoryGlyph } from "@/constants/categoryIcons";
import { i18n } from "@/constants/i18n";
import { getCategoryLabel, joinLabels } from "@/utils/labels";
import { CardSegment } from "../list/CardSegment";
import { RowLayout } from "../list/RowLayout";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";

// The top of a category's card. `onToggle` receives the category's id.
export const CategoryHeaderRow = memo(function CategoryHeaderRow({ group, isCollapsed, onToggle }) {
  const name = getCategoryLabel(group);
  return (
    <CardSegment isFirst isLast={isCollapsed}>
      <RowLayout
        isCompact
        aria-label={joinLabels([name, i18n.t("items.count", { count: group.itemCount })])}
        aria-expanded={!isCollapsed}
        onPress={() => onToggle(group.id)}
        leading={<AppIcon name={getCategoryGlyph(group.icon)} color="text" />}
        accessory={
          <AppText variant="control" color="textMuted">
            {i18n.t("common.number", { value: group.itemCount })}
          </AppText>
        }
        trailing={<AppIcon name={isCollapsed ? "chevron-down" : "chevron-up"} />}
      >
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
      </RowLayout>
    </CardSegment>
  );
});

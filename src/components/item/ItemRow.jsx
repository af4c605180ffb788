import { i18n } from "@/constants/i18n";
import { WARRANTY_STATUS_COLORS } from "@/constants/palette";
import { useCalendar } from "@/contexts/CalendarContext";
import { getWarrantyStatus } from "@/rules/warranty";
import { joinLabels } from "@/utils/labels";
import { CardSegment } from "../list/CardSegment";
import { memoizeRow } from "../list/memoizeRow";
import { RowLayout } from "../list/RowLayout";
import { AppText } from "../themed/AppText";
import { StatusBadge } from "../themed/StatusBadge";
import { ItemTile } from "./ItemTile";

// An item in a list. `detailText` adds a line below the location. `onOpen` receives the item's id.
export const ItemRow = memoizeRow(function ItemRow({
  item,
  detailText,
  detailColor = "accent",
  isFirst,
  isLast,
  onOpen,
}) {
  const status = getWarrantyStatus(item, useCalendar().expiringRange);
  const statusLabel = i18n.t(`warranty.status.${status}`);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <RowLayout
        accessible
        role={onOpen ? "button" : "group"}
        aria-label={joinLabels([
          item.name,
          item.location,
          i18n.t("warranty.spokenStatus", { status: statusLabel }),
          detailText,
        ])}
        onPress={onOpen && (() => onOpen(item.id))}
        leading={<ItemTile photoName={item.photoName} categoryIcon={item.categoryIcon} />}
        accessory={<StatusBadge label={statusLabel} color={WARRANTY_STATUS_COLORS[status]} />}
      >
        <AppText variant="label" numberOfLines={2}>
          {item.name}
        </AppText>
        {item.location ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {item.location}
          </AppText>
        ) : null}
        {detailText ? (
          <AppText variant="caption" color={detailColor} numberOfLines={3}>
            {detailText}
          </AppText>
        ) : null}
      </RowLayout>
    </CardSegment>
  );
});

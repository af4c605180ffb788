import { StyleSheet } from "react-native";
import { i18n } from "@/constants/i18n";
import { usePalette } from "@/contexts/AppearanceContext";
import { useFormatters } from "@/contexts/ServicesContext";
import { joinLabels } from "@/utils/labels";
import { RowLayout } from "../list/RowLayout";
import { AppText } from "../themed/AppText";
import { OutlinedCard } from "../themed/OutlinedCard";

// One history entry. Its left edge is green for a completion and blue for a repair.
export function RecordCard({ record, title, onPress }) {
  const palette = usePalette();
  const { formatCalendarDate, formatMoney } = useFormatters();
  const isRepair = record.title !== null;
  const cost = record.currency && formatMoney(record.costMinor, record.currency);
  const caption = joinLabels(
    [formatCalendarDate(record.completedOn), isRepair && i18n.t("history.repair")],
    " · ",
  );

  return (
    <OutlinedCard>
      <RowLayout
        aria-label={joinLabels([title, caption, cost, record.notes])}
        onPress={onPress}
        accessory={cost && <AppText variant="label">{cost}</AppText>}
        style={[styles.row, { borderColor: isRepair ? palette.accent : palette.success }]}
      >
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        {record.notes ? (
          <AppText variant="caption" numberOfLines={6}>
            {record.notes}
          </AppText>
        ) : null}
      </RowLayout>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 4 },
});

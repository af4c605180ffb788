import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/contexts/ServicesContext";
import { getInventoryGroupLabel, joinLabels } from "@/utils/labels";
import { ExpandableRows } from "../list/ExpandableRows";
import { AppText } from "../themed/AppText";
import { FractionBar } from "../themed/FractionBar";

function getBarValue({ itemCount, totals }, currency) {
  return currency
    ? (totals.find((total) => total.currency === currency)?.amountMinor ?? 0)
    : itemCount;
}

// One bar per group, longest first. Bars show the value in `currency`, or the item count if it is null.
export function InventoryBars({ groups, grouping, currency }) {
  const { formatTotals } = useFormatters();
  const bars = groups
    .map((group) => ({ group, value: getBarValue(group, currency) }))
    .sort((first, second) => second.value - first.value);
  const maxValue = bars[0].value || 1;

  function renderBar({ group, value }) {
    const figures = [i18n.t("items.count", { count: group.itemCount }), formatTotals(group.totals)];
    return (
      <View key={group.key} accessible style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="label" style={styles.text}>
            {getInventoryGroupLabel(group, grouping)}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.text}>
            {joinLabels(figures, " · ")}
          </AppText>
        </View>
        <FractionBar fraction={value / maxValue} />
      </View>
    );
  }

  return <ExpandableRows rows={bars} initialCount={20} renderRow={renderBar} />;
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});

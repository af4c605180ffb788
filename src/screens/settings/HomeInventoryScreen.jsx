import { useState } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/button/ActionButton";
import { ChipRow, ToggleChip } from "@/components/button/ChipButton";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { InventoryBars } from "@/components/inventory/InventoryBars";
import { QueryFallback } from "@/components/layout/QueryFallback";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { StatusPage } from "@/components/layout/StatusView";
import { AppText } from "@/components/themed/AppText";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/contexts/ServicesContext";
import { useShareInventoryMutation } from "@/hooks/queries/report/useReportMutation";
import { useInventorySummaryQuery } from "@/hooks/queries/report/useReportQuery";

const GROUPING_OPTIONS = ["category", "location"].map((grouping) => ({
  value: grouping,
  label: i18n.t(`inventory.groupings.${grouping}`),
}));

export function HomeInventoryScreen({ navigation }) {
  const [grouping, setGrouping] = useState("category");
  const [measureIndex, setMeasureIndex] = useState(0);
  const { formatTotals } = useFormatters();
  const query = useInventorySummaryQuery(grouping);
  const shareMutation = useShareInventoryMutation();
  if (!query.isSuccess) return <QueryFallback query={query} />;

  const { itemCount, unpricedCount, totals, groups } = query.data;
  if (itemCount === 0) {
    return (
      <StatusPage
        icon="chart-box-outline"
        title={i18n.t("inventory.emptyTitle")}
        text={i18n.t("inventory.emptyText")}
        action={{
          icon: "plus",
          label: i18n.t("items.add"),
          onPress: () => navigation.navigate("ItemEdit", {}),
        }}
      />
    );
  }

  // The bars measure one currency at a time; null measures the item count.
  const measures = [...totals.map(({ currency }) => currency), null];
  return (
    <ScrollPage
      gap={SPACING.md}
      footer={
        <ActionButton
          icon="export-variant"
          label={i18n.t("inventory.share")}
          onPress={() => shareMutation.mutate(grouping)}
        />
      }
    >
      <View accessible>
        <AppText variant="title">{i18n.t("items.count", { count: itemCount })}</AppText>
        {totals.length > 0 && (
          <AppText variant="title" color="accent">
            {formatTotals(totals)}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {i18n.t("inventory.unpriced", { count: unpricedCount })}
        </AppText>
      </View>
      <SegmentedControl
        label={i18n.t("inventory.grouping")}
        options={GROUPING_OPTIONS}
        value={grouping}
        onChange={setGrouping}
      />
      {measures.length > 1 && (
        <ChipRow role="radiogroup" aria-label={i18n.t("inventory.measure")}>
          {measures.map((currency, index) => (
            <ToggleChip
              key={currency}
              role="radio"
              label={
                currency ? i18n.t("inventory.valueIn", { currency }) : i18n.t("inventory.itemCount")
              }
              isChecked={index === measureIndex}
              onPress={() => setMeasureIndex(index)}
            />
          ))}
        </ChipRow>
      )}
      <InventoryBars groups={groups} grouping={grouping} currency={measures[measureIndex]} />
    </ScrollPage>
  );
}

import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { WARRANTY_STATUS_COLORS } from "@/constants/palette";
import { SPACING } from "@/constants/sizes";
import { useCalendar } from "@/contexts/CalendarContext";
import { useFormatters } from "@/contexts/ServicesContext";
import { useSettings } from "@/hooks/queries/settings/useSettingsQuery";
import { getWarrantyTrigger } from "@/rules/alertPlan";
import { getWarrantyProgress, getWarrantyStatus } from "@/rules/warranty";
import { getWarrantyTimeLabel } from "@/utils/labels";
import { AlertLine } from "../reminder/AlertLine";
import { AppText } from "../themed/AppText";
import { FractionBar } from "../themed/FractionBar";
import { OutlinedCard } from "../themed/OutlinedCard";
import { StatusBadge } from "../themed/StatusBadge";
import { ClaimSheetButton } from "./ClaimSheetButton";

export function WarrantyCard({ item }) {
  const { today, expiringRange } = useCalendar();
  const { formatCalendarDate } = useFormatters();
  const settings = useSettings();
  const status = getWarrantyStatus(item, expiringRange);
  const color = WARRANTY_STATUS_COLORS[status];
  const progress = getWarrantyProgress(item, today);

  return (
    <OutlinedCard isPadded>
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="captionStrong" color="textMuted">
            {i18n.t("warranty.title")}
          </AppText>
          <StatusBadge label={i18n.t(`warranty.status.${status}`)} color={color} />
        </View>
        <AppText variant={status === "none" ? "body" : "title"}>
          {getWarrantyTimeLabel(item, today)}
        </AppText>
        {item.warrantyEndDate && (
          <AppText variant="caption" color="textMuted">
            {i18n.t(status === "expired" ? "warranty.endedOn" : "warranty.endsOn", {
              date: formatCalendarDate(item.warrantyEndDate),
            })}
          </AppText>
        )}
      </View>
      {progress !== null && <FractionBar fraction={progress} color={color} />}
      {item.warrantyEndDate && status !== "expired" && (
        <AlertLine item={item} trigger={getWarrantyTrigger(item, settings)} />
      )}
      <ClaimSheetButton itemId={item.id} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
});

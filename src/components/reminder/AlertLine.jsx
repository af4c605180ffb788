import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { ICON_SIZE } from "@/constants/sizes";
import { useFormatters } from "@/contexts/ServicesContext";
import { useAlertStatus } from "@/hooks/queries/alert/useAlertQuery";
import { getAlertState } from "@/rules/alertPlan";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";

const STATE_COLORS = { failed: "danger", notPermitted: "warning" };

// Says when the alert of `trigger` will fire, or why it will not.
export function AlertLine({ item, trigger, style }) {
  const alertStatus = useAlertStatus();
  const { formatLocalTime } = useFormatters();
  if (!alertStatus) return null;

  const state = getAlertState(trigger, item, alertStatus);
  const color = STATE_COLORS[state] ?? "textMuted";
  const willFire = state === "scheduled" || state === "queued";
  return (
    <View style={[styles.line, style]}>
      <AppIcon
        name={willFire ? "bell-outline" : "bell-off-outline"}
        color={color}
        size={ICON_SIZE.small}
      />
      <AppText variant="caption" color={color} style={styles.text}>
        {i18n.t(`alerts.states.${state}`, trigger ? formatLocalTime(trigger.fireAt) : {})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});

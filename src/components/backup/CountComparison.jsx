import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/sizes";
import { AppText } from "../themed/AppText";
import { RowGroup } from "../themed/OutlinedCard";

const COMPARED_TABLES = ["items", "tasks", "records", "attachments"];

// The row counts of a backup beside those on the device.
export function CountComparison({ restoredCounts, currentCounts }) {
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {["restore.inBackup", "restore.onPhone"].map((key) => (
          <AppText key={key} variant="captionStrong" color="textMuted" style={styles.count}>
            {i18n.t(key)}
          </AppText>
        ))}
      </View>
      {COMPARED_TABLES.map((tableName) => {
        const label = i18n.t(`entities.${tableName}`);
        const restored = restoredCounts[tableName];
        const current = currentCounts[tableName];
        return (
          <View
            key={tableName}
            accessible
            role="group"
            aria-label={i18n.t("restore.spokenCounts", { label, restored, current })}
            style={styles.row}
          >
            <AppText style={styles.label}>{label}</AppText>
            <AppText variant="heading" style={styles.count}>
              {i18n.t("common.number", { value: restored })}
            </AppText>
            <AppText color="textMuted" style={styles.count}>
              {i18n.t("common.number", { value: current })}
            </AppText>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1.4 },
  count: { flex: 1, textAlign: "right" },
});

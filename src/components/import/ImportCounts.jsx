import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { AppText } from "../themed/AppText";
import { OutlinedCard } from "../themed/OutlinedCard";

export function ImportCounts({ preview }) {
  const { newRows, presentRows, problemRows } = preview;
  const counts = [
    { label: i18n.t("import.new"), value: newRows.length, color: "success" },
    { label: i18n.t("import.present"), value: presentRows.length, color: "text" },
    { label: i18n.t("import.problems"), value: problemRows.length, color: "danger" },
  ];
  return (
    <View style={styles.row}>
      {counts.map(({ label, value, color }) => (
        <OutlinedCard
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.card}
        >
          <AppText variant="title" color={value > 0 ? color : "textMuted"}>
            {i18n.t("common.number", { value })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </OutlinedCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  card: { flexGrow: 1, minWidth: "27%", padding: SPACING.md },
});

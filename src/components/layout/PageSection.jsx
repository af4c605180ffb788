import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/sizes";
import { AppText } from "../themed/AppText";

// A titled block. `action` is shown beside the title and `note` below the content.
export function PageSection({ title, action, note, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
      {note ? (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});

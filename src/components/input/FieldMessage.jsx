import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/sizes";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { AppText } from "../themed/AppText";

// The line under a field: its `error` if there is one, otherwise its `hint`.
export function FieldMessage({ label, error, hint }) {
  useAnnouncement(error && `${label}: ${error.message}`);
  if (!error && !hint) return null;
  return (
    <AppText
      role={error && "alert"}
      variant="caption"
      color={error ? "danger" : "textMuted"}
      style={styles.message}
    >
      {error?.message ?? hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});

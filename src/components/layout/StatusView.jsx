import { StyleSheet, View } from "react-native";
import { ICON_SIZE, SPACING } from "@/constants/sizes";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";

// The centred content of an empty or failed screen. `children` are its buttons.
export function StatusView({ icon, title, text, role, children }) {
  return (
    <View style={styles.container}>
      <AppIcon name={icon} color="divider" size={ICON_SIZE.illustration} />
      <View role={role} style={styles.message}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        {text ? (
          <AppText color="textMuted" style={styles.centered}>
            {text}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  message: { alignSelf: "stretch", gap: SPACING.sm },
  centered: { textAlign: "center" },
  actions: { maxWidth: "100%", gap: SPACING.sm, marginTop: SPACING.sm },
});

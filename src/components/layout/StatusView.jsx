import { StyleSheet, View } from "react-native";
import { ICON_SIZE, SPACING } from "@/constants/sizes";
import { ActionButton } from "../button/ActionButton";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";
import { ScrollPage } from "./ScrollPage";

// The centred content of an empty or failed screen. `action` holds the props of its optional button.
export function StatusView({ icon, title, text, role, action }) {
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
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

export function StatusPage(statusProps) {
  return (
    <ScrollPage>
      <StatusView {...statusProps} />
    </ScrollPage>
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
  action: { maxWidth: "100%", marginTop: SPACING.sm },
});

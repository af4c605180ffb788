import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { Tappable } from "../button/Tappable";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

// An inline banner. `action` is an optional `{ label, onPress }`.
export function Notice({ icon, color, title, text, action, role }) {
  const backgroundColor = usePalette()[`${color}Background`];
  return (
    <View role={role} style={[styles.notice, action && styles.withAction, { backgroundColor }]}>
      <AppIcon name={icon} color={color} size={20} />
      <View style={styles.content}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText variant={title ? "caption" : "control"}>{text}</AppText>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={color}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
  withAction: { paddingBottom: 0 },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", justifyContent: "center" },
});

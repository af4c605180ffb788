import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { AppText } from "./AppText";

// A status as a dot and a word. `color` is a palette role.
export const StatusBadge = memo(function StatusBadge({ label, color }) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${color}Background`] }]}>
      <View style={[styles.dot, { backgroundColor: palette[color] }]} />
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});

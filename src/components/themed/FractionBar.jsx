import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";

// A bar filled to `fraction` (0 to 1). Without a `label` it is decorative.
export function FractionBar({ fraction, color = "accent", label }) {
  const palette = usePalette();
  const percent = Math.ceil(fraction * 100);
  const accessibilityProps = label
    ? {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": percent,
      }
    : { "aria-hidden": true };
  return (
    <View style={[styles.track, { backgroundColor: palette.recessed }]} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", height: 8, borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { flex: 1, borderRadius: RADIUS.pill },
});

import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";

export function OutlinedCard({ isPadded = false, style, ...viewProps }) {
  const palette = usePalette();
  const colors = { backgroundColor: palette.card, borderColor: palette.divider };
  return <View style={[styles.card, colors, isPadded && styles.padded, style]} {...viewProps} />;
}

// An outlined card with a divider between its children.
export function RowGroup({ children, ...viewProps }) {
  const borderColor = usePalette().divider;
  return (
    <OutlinedCard {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && [styles.divided, { borderColor }]}>
          {child}
        </View>
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});

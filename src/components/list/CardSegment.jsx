import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";

// One row of a flat list, outlined so that consecutive rows look like a single card.
export function CardSegment({ isFirst, isLast, children }) {
  const palette = usePalette();
  const colors = { backgroundColor: palette.card, borderColor: palette.divider };
  return (
    <View style={[styles.segment, colors, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    overflow: "hidden",
  },
  first: {
    marginTop: SPACING.md,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

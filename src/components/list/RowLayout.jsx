import { StyleSheet, View } from "react-native";
import { MIN_ROW_HEIGHT, SPACING } from "@/constants/sizes";
import { useRowTextStyle } from "@/hooks/useLargeText";
import { Tappable } from "../button/Tappable";

// The layout of every row: `leading`, the text in `children`, `accessory`, then `trailing`.
// `accessory` moves below the text when large text leaves no room. With `onPress` it is a button.
export function RowLayout({
  leading,
  accessory,
  trailing,
  isCompact,
  style,
  children,
  ...containerProps
}) {
  const textStyle = useRowTextStyle();
  const Container = containerProps.onPress ? Tappable : View;
  return (
    <Container style={[styles.row, isCompact && styles.compact, style]} {...containerProps}>
      {leading}
      <View style={styles.body}>
        <View style={textStyle}>{children}</View>
        {accessory}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  compact: { minHeight: 52, paddingLeft: SPACING.lg },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});

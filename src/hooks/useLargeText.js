import { StyleSheet, useWindowDimensions } from "react-native";

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

export function useIsTextLarge() {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}

// Returns the style of the text column in a wrapping row. With large Dynamic Type it takes
// the full width, which moves the row's badge or buttons below it.
export function useRowTextStyle() {
  return useIsTextLarge() ? styles.fullWidth : styles.sideBySide;
}

const styles = StyleSheet.create({
  sideBySide: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
  fullWidth: { width: "100%" },
});

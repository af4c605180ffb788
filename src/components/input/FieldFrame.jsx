import { StyleSheet, View } from "react-native";
import { FIELD_TOP_OFFSET, MIN_FIELD_HEIGHT, RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { Tappable } from "../button/Tappable";
import { AppText } from "../themed/AppText";
import { FieldMessage } from "./FieldMessage";

// The outline of a field that is not typed into: a label on the left and `children` on the right.
// With `onPress` the whole field is a button.
export function FieldFrame({ label, error, hint, children, ...containerProps }) {
  const palette = usePalette();
  const Container = containerProps.onPress ? Tappable : View;
  const borderColor = error ? palette.danger : palette.inputBorder;
  return (
    <View>
      <Container
        style={[styles.frame, { borderColor }, error && styles.invalid]}
        {...containerProps}
      >
        <AppText color={error ? "danger" : "textMuted"} style={styles.label}>
          {label}
        </AppText>
        <View style={styles.control}>{children}</View>
      </Container>
      <FieldMessage label={label} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_FIELD_HEIGHT,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.xs,
    marginTop: FIELD_TOP_OFFSET,
    padding: 2,
    paddingLeft: SPACING.lg - 1,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  invalid: { borderWidth: 2, padding: 1 },
  label: { flexShrink: 1 },
  control: { flexShrink: 1, flexDirection: "row", alignItems: "center", marginLeft: "auto" },
});

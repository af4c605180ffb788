import { StyleSheet } from "react-native";
import { MAX_BAR_FONT_SCALE, SPACING } from "@/constants/sizes";
import { AppText } from "../themed/AppText";
import { Tappable } from "./Tappable";

// A text button in a header bar.
export function BarButton({ label, isPrimary = false, onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.button}>
      <AppText
        variant={isPrimary ? "heading" : "body"}
        color="accent"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", paddingHorizontal: SPACING.sm },
});

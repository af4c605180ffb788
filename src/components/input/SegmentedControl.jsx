import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { Tappable } from "../button/Tappable";
import { AppText } from "../themed/AppText";

// A single choice among a few `options` (`{ value, label }`).
export function SegmentedControl({ label, options, value, onChange }) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.recessed }]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChecked && { backgroundColor: palette.accent }]}
          >
            <AppText
              variant="control"
              color={isChecked ? "textOnFill" : "text"}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { textAlign: "center" },
});

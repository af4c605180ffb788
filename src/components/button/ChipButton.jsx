import { StyleSheet, View } from "react-native";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";
import { Tappable } from "./Tappable";

// Palette roles per variant.
const VARIANTS = {
  unselected: { background: "recessed", foreground: "text" },
  selected: { background: "accent", foreground: "textOnFill" },
  action: { background: "accentBackground", foreground: "accent" },
};

// A compact rounded button inside a full-size target. Chips with `isStretched` share their row's width.
export function ChipButton({
  label,
  icon,
  trailingIcon,
  variant = "action",
  isStretched,
  ...tappableProps
}) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      style={[styles.target, isStretched && styles.stretchedTarget]}
      {...tappableProps}
    >
      <View
        style={[
          styles.chip,
          isStretched && styles.stretchedChip,
          { backgroundColor: palette[background] },
        ]}
      >
        {icon && <AppIcon name={icon} color={foreground} size={ICON_SIZE.small} />}
        <AppText variant="control" color={foreground} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} color={foreground} size={ICON_SIZE.small} />}
      </View>
    </Tappable>
  );
}

// A chip that is on or off. `role` is "checkbox" or "radio".
export function ToggleChip({ isChecked, role = "checkbox", ...chipProps }) {
  return (
    <ChipButton
      role={role}
      aria-checked={isChecked}
      variant={isChecked ? "selected" : "unselected"}
      {...chipProps}
    />
  );
}

export function ChipRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", justifyContent: "center", paddingVertical: SPACING.xs },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedChip: { paddingHorizontal: 6 },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});

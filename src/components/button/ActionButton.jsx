import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";
import { Tappable } from "./Tappable";

// Palette roles per variant.
const VARIANTS = {
  primary: { background: "accent", foreground: "textOnFill" },
  secondary: { background: "accentBackground", foreground: "accent" },
  neutral: { background: "recessed", foreground: "text" },
  destructive: { background: "danger", foreground: "textOnFill" },
  destructiveSecondary: { background: "dangerBackground", foreground: "danger" },
};

export function ActionButton({ label, icon, variant = "primary", style, ...tappableProps }) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, { backgroundColor: palette[background] }, style]}
      {...tappableProps}
    >
      {icon && <AppIcon name={icon} color={foreground} size={20} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: "center" },
});

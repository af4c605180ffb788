import { StyleSheet, Text } from "react-native";
import { TEXT_VARIANTS } from "@/constants/typography";
import { usePalette } from "@/contexts/AppearanceContext";

// Text in one of TEXT_VARIANTS. `color` is a palette role.
export function AppText({ variant = "body", color = "text", style, ...textProps }) {
  const palette = usePalette();
  return <Text style={[styles[variant], { color: palette[color] }, style]} {...textProps} />;
}

const styles = StyleSheet.create(TEXT_VARIANTS);

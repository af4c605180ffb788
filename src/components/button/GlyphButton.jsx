import { StyleSheet } from "react-native";
import { AppIcon } from "../themed/AppIcon";
import { Tappable } from "./Tappable";

// An icon-only button. `label` is its accessible name.
export function GlyphButton({ icon, label, color = "accent", size, style, ...tappableProps }) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...tappableProps}>
      <AppIcon name={icon} color={color} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});

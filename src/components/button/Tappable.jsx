import { Pressable, StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "@/constants/sizes";

// The base of every control: a minimum target size, and dimming while pressed or disabled.
// `onPress` is called without the event.
export function Tappable({ onPress, disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});

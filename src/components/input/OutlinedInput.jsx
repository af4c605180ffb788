import { StyleSheet } from "react-native";
import { TextInput } from "react-native-paper";
import { usePalette } from "@/contexts/AppearanceContext";

export function OutlinedInput({ label, multiline, contentStyle, ...inputProps }) {
  const { colorScheme } = usePalette();
  return (
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      multiline={multiline}
      scrollEnabled={!multiline}
      keyboardAppearance={colorScheme}
      returnKeyType={multiline ? "default" : "done"}
      contentStyle={[multiline && styles.multiline, contentStyle]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104 },
});

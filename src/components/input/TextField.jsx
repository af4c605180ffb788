import { StyleSheet, View } from "react-native";
import { FIELD_TOP_OFFSET, MIN_TARGET_SIZE, SPACING } from "@/constants/sizes";
import { useActiveField } from "@/contexts/ActiveFieldContext";
import { useFormField } from "@/hooks/forms/useFormField";
import { FieldMessage } from "./FieldMessage";
import { OutlinedInput } from "./OutlinedInput";

// A text input for the form field `name`. `trailingButton` is drawn inside its right edge.
export function TextField({ name, label, hint, trailingButton, style, ...inputProps }) {
  const { value, error, registerInput, setValue } = useFormField(name);
  const [, setActiveField] = useActiveField();
  return (
    <View style={style}>
      <View>
        <OutlinedInput
          ref={registerInput}
          label={label}
          value={value}
          error={Boolean(error)}
          onChangeText={setValue}
          onFocus={() => setActiveField(name)}
          contentStyle={trailingButton && styles.besideButton}
          {...inputProps}
        />
        {trailingButton && <View style={styles.button}>{trailingButton}</View>}
      </View>
      <FieldMessage label={label} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  besideButton: { marginRight: MIN_TARGET_SIZE },
  button: {
    position: "absolute",
    top: FIELD_TOP_OFFSET,
    bottom: 0,
    right: SPACING.xs,
    justifyContent: "center",
  },
});

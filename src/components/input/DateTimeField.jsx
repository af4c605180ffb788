import { useImperativeHandle } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { useCalendar } from "@/contexts/CalendarContext";
import { useDevice } from "@/contexts/DeviceContext";
import { usePageScrollRef } from "@/contexts/PageScrollContext";
import { useFormField } from "@/hooks/forms/useFormField";
import { ClearButton } from "../button/ClearButton";
import { FieldFrame } from "./FieldFrame";
import { SelectField } from "./SelectField";

// A date or time picker for the form field `name`. The native picker has no empty state, so an empty
// field is a button that sets `initialDate` (today by default). `onChange` reports the user's edits.
export function DateTimeField({
  name,
  label,
  hint,
  mode = "date",
  isOptional = false,
  initialDate,
  onChange,
}) {
  const { DateTimePicker } = useDevice();
  const { today } = useCalendar();
  const { colorScheme, accent } = usePalette();
  const { value, error, registerInput, setValue } = useFormField(name);
  const scrollViewRef = usePageScrollRef();

  // The form focuses its first invalid field. A picker takes no focus, so the page scrolls
  // to its top, where every form has its dates.
  useImperativeHandle(registerInput, () => ({
    focus() {
      Keyboard.dismiss();
      scrollViewRef.current.scrollTo({ y: 0 });
    },
  }));

  function handleChange(newValue) {
    setValue(newValue);
    onChange?.(newValue);
  }

  if (value === null) {
    return (
      <SelectField
        label={label}
        error={error}
        hint={hint}
        valueText={i18n.t("form.addDate")}
        icon="calendar-plus"
        color="accent"
        onPress={() => handleChange(initialDate ?? today)}
      />
    );
  }
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={!isOptional && styles.lastControl}>
        <DateTimePicker
          mode={mode}
          label={label}
          value={value}
          onChange={handleChange}
          colorScheme={colorScheme}
          accentColor={accent}
        />
      </View>
      {isOptional && (
        <ClearButton
          label={i18n.t("form.clearField", { label })}
          onPress={() => handleChange(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  lastControl: { marginRight: SPACING.sm },
});

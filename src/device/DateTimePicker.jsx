import NativeDateTimePicker from "@react-native-community/datetimepicker";

// The picker runs in UTC, so the device's time zone cannot shift a value.
const CONVERSIONS = {
  date: {
    toInstant: (date) => new Date(`${date}T12:00:00Z`),
    toValue: (instant) => instant.toISOString().slice(0, 10),
  },
  time: {
    toInstant: (time) => new Date(`2000-01-01T${time}:00Z`),
    toValue: (instant) => instant.toISOString().slice(11, 16),
  },
};

// `value` is "YYYY-MM-DD" when `mode` is "date" and "HH:mm" when it is "time". It cannot be empty.
export function DateTimePicker({ mode, label, value, onChange, colorScheme, accentColor }) {
  const { toInstant, toValue } = CONVERSIONS[mode];
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      timeZoneName="UTC"
      themeVariant={colorScheme}
      accentColor={accentColor}
      value={toInstant(value)}
      onValueChange={(_event, instant) => onChange(toValue(instant))}
    />
  );
}

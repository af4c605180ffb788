import { Switch } from "react-native";
import { usePalette } from "@/contexts/AppearanceContext";
import { ActionRow } from "./ActionRow";

export function SwitchRow({ icon, label, isOn, onChange }) {
  const palette = usePalette();
  return (
    <ActionRow
      accessible={false}
      icon={icon}
      label={label}
      trailing={
        <Switch
          accessibilityLabel={label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: palette.accent, false: palette.divider }}
        />
      }
    />
  );
}

import { AppIcon } from "../themed/AppIcon";
import { ActionRow } from "./ActionRow";

// A selectable row. `role` is "radio" or "checkbox".
export function OptionRow({ isChecked, role = "radio", ...rowProps }) {
  return (
    <ActionRow
      role={role}
      aria-checked={isChecked}
      trailing={isChecked && <AppIcon name="check" color="accent" />}
      {...rowProps}
    />
  );
}

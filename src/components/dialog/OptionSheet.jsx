import { i18n } from "@/constants/i18n";
import { OptionRow } from "../list/OptionRow";
import { SheetFrame } from "./SheetFrame";

// A picker of `options` (`{ value, label, icon }`). It closes on a choice unless `isMultiple`.
export function OptionSheet({
  overlay,
  title,
  options,
  selectedValues,
  isMultiple = false,
  onSelect,
}) {
  function renderOption({ value, label, icon }) {
    function handlePress() {
      if (!isMultiple) overlay.closeOverlay();
      onSelect(value);
    }
    return (
      <OptionRow
        role={isMultiple ? "checkbox" : "radio"}
        icon={icon}
        label={label}
        isChecked={selectedValues.includes(value)}
        onPress={handlePress}
      />
    );
  }
  return (
    <SheetFrame
      overlay={overlay}
      title={title}
      closeLabel={i18n.t(isMultiple ? "common.done" : "common.cancel")}
      rows={options}
      renderRow={renderOption}
    />
  );
}

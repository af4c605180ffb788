import { i18n } from "@/constants/i18n";
import { joinLabels } from "@/utils/labels";
import { ChipButton } from "../button/ChipButton";
import { OptionSheet } from "../dialog/OptionSheet";

// A chip that opens a sheet of `options` and then shows what is selected.
export function FilterChip({
  overlay,
  title,
  options,
  selectedValues,
  isActive = selectedValues.length > 0,
  isMultiple,
  onSelect,
}) {
  const selectedLabels = isActive
    ? options.filter(({ value }) => selectedValues.includes(value)).map(({ label }) => label)
    : [];
  const [firstLabel = title, ...otherLabels] = selectedLabels;
  return (
    <>
      <ChipButton
        variant={isActive ? "selected" : "unselected"}
        label={i18n.t("search.selection", { label: firstLabel, count: otherLabels.length })}
        aria-label={joinLabels([title, ...selectedLabels])}
        trailingIcon="chevron-down"
        onPress={overlay.openOverlay}
      />
      <OptionSheet
        overlay={overlay}
        title={title}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        onSelect={onSelect}
      />
    </>
  );
}

import { useState } from "react";
import { View } from "react-native";
import { i18n } from "@/constants/i18n";
import { useCalendar } from "@/contexts/CalendarContext";
import { useFormField } from "@/hooks/forms/useFormField";
import { addCalendarMonths } from "@/rules/calendar";
import { ChipRow, ToggleChip } from "../button/ChipButton";
import { DateTimeField } from "../input/DateTimeField";

const LENGTHS_IN_YEARS = [1, 2, 3, 5];

// The purchase date, the warranty end date and the length chips. While a length is selected,
// the end date follows the purchase date.
export function WarrantyFields() {
  const { today } = useCalendar();
  const purchaseDate = useFormField("purchaseDate");
  const endDate = useFormField("warrantyEndDate");
  const lifetime = useFormField("lifetimeWarranty");
  const [linkedYears, setLinkedYears] = useState(null);

  function applyLength(years, startDate) {
    setLinkedYears(years);
    purchaseDate.setValue(startDate);
    endDate.setValue(addCalendarMonths(startDate, years * 12));
    lifetime.setValue(false);
  }

  function handlePurchaseDateChange(date) {
    if (date && linkedYears) applyLength(linkedYears, date);
    else setLinkedYears(null);
  }

  function handleEndDateChange() {
    setLinkedYears(null);
    lifetime.setValue(false);
  }

  function toggleLifetime() {
    setLinkedYears(null);
    endDate.setValue(null);
    lifetime.setValue(!lifetime.value);
  }

  return (
    <>
      <DateTimeField
        isOptional
        name="purchaseDate"
        label={i18n.t("fields.purchaseDate")}
        hint={linkedYears && purchaseDate.value === today && i18n.t("itemEdit.purchaseDateHint")}
        onChange={handlePurchaseDateChange}
      />
      <View>
        <DateTimeField
          isOptional
          name="warrantyEndDate"
          label={i18n.t("fields.warrantyEndDate")}
          onChange={handleEndDateChange}
        />
        <ChipRow>
          {LENGTHS_IN_YEARS.map((years) => (
            <ToggleChip
              isStretched
              key={years}
              role="radio"
              label={i18n.t("warranty.years", { count: years })}
              isChecked={linkedYears === years}
              onPress={() => applyLength(years, purchaseDate.value ?? today)}
            />
          ))}
          <ToggleChip
            isStretched
            label={i18n.t("warranty.lifetime")}
            isChecked={lifetime.value}
            onPress={toggleLifetime}
          />
        </ChipRow>
      </View>
    </>
  );
}

import { useState } from "react";
import { useSaveItemMutation } from "../queries/item/useItemMutation";
import { useFormController } from "./useFormController";
import { useMoneyValues } from "./useMoneyValues";

const BLANK_VALUES = {
  name: "",
  categoryId: null,
  categoryName: null,
  purchaseDate: null,
  warrantyEndDate: null,
  lifetimeWarranty: false,
  serialNumber: "",
  location: "",
  notes: "",
  brand: "",
  model: "",
  store: "",
  warrantyContact: "",
};

// Drives the item form: blank without `item`, editing it, or with `isDuplicate` creating a copy.
export function useItemForm(item, isDuplicate) {
  const money = useMoneyValues("priceMinor");
  const saveMutation = useSaveItemMutation();
  const [lastSavedItem, setLastSavedItem] = useState(null);

  function toFormValues(source) {
    const entries = Object.entries(BLANK_VALUES).map(([field, blank]) => [
      field,
      source?.[field] ?? blank,
    ]);
    return { ...Object.fromEntries(entries), ...money.toFormValues(source) };
  }

  function saveValues(values) {
    // After "Save and add another" the form no longer refers to `item`.
    const itemId = lastSavedItem ? undefined : item?.id;
    const target = isDuplicate ? { sourceItemId: itemId } : { id: itemId };
    return saveMutation.mutateAsync({ ...money.toServiceInput(values), ...target });
  }

  const controller = useFormController({
    defaultValues: toFormValues(isDuplicate ? { ...item, serialNumber: "" } : item),
    saveValues,
    mapFieldError: money.mapFieldError,
  });

  function saveAndAddAnother() {
    controller.submitForm((savedItem) => {
      const { categoryId, location } = savedItem;
      const currency = controller.form.getValues("currency");
      controller.form.reset(toFormValues({ categoryId, location, currency }), {
        keepFieldsRef: true,
      });
      controller.form.setFocus("name");
      setLastSavedItem(savedItem);
    });
  }

  return { controller, lastSavedItem, saveAndAddAnother };
}

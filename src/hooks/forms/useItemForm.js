import { useNavigation } from "@react-navigation/native";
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
  const navigation = useNavigation();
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

  const defaultValues = toFormValues(isDuplicate ? { ...item, serialNumber: "" } : item);

  function saveValues(values) {
    const input = money.toServiceInput(values);
    // After "Save and add another" the form no longer refers to `item`.
    if (!item || lastSavedItem) return saveMutation.mutateAsync(input);
    if (isDuplicate) return saveMutation.mutateAsync({ ...input, sourceItemId: item.id });
    const changes = money.toServiceChanges(values, defaultValues);
    return saveMutation.mutateAsync({ ...changes, id: item.id });
  }

  const controller = useFormController({
    defaultValues,
    saveValues,
    mapFieldError: money.mapFieldError,
    // The detail screen underneath switches from the original to the copy.
    leaveScreen: isDuplicate
      ? ({ id }) => navigation.popTo("ItemDetail", { itemId: id })
      : undefined,
  });
  const { form } = controller;
  const isBetweenEntries = lastSavedItem !== null && !form.formState.isDirty;

  function saveAndAddAnother() {
    // The second tap of a double tap.
    if (isBetweenEntries) return;
    const submittedName = form.getValues("name");
    controller.submitForm((savedItem) => {
      const { categoryId, location } = savedItem;
      // Characters typed while the save ran belong to the next name.
      const name = form.getValues("name").slice(submittedName.length);
      const currency = form.getValues("currency");
      form.reset(toFormValues({ categoryId, location, currency }), { keepFieldsRef: true });
      form.setValue("name", name, { shouldDirty: true });
      form.setFocus("name");
      setLastSavedItem(savedItem);
    });
  }

  return { controller, lastSavedItem, isBetweenEntries, saveAndAddAnother };
}

import { ActionButton } from "@/components/button/ActionButton";
import { CategoryField } from "@/components/category/CategoryField";
import { SuggestionField } from "@/components/input/SuggestionField";
import { TextField } from "@/components/input/TextField";
import { MoreDetailsFields } from "@/components/item/MoreDetailsFields";
import { SerialNumberField } from "@/components/item/SerialNumberField";
import { WarrantyFields } from "@/components/item/WarrantyFields";
import { FormPage } from "@/components/layout/FormPage";
import { ModalQueryFallback } from "@/components/layout/QueryFallback";
import { i18n } from "@/constants/i18n";
import { useItemForm } from "@/hooks/forms/useItemForm";
import { useItemSnapshotQuery } from "@/hooks/queries/item/useItemQuery";
import { useAnnouncement } from "@/hooks/useAnnouncement";

function ItemForm({ title, item, isDuplicate }) {
  const { controller, lastSavedItem, isBetweenEntries, saveAndAddAnother } = useItemForm(
    item,
    isDuplicate,
  );
  const savedText = lastSavedItem && i18n.t("itemEdit.savedHint", { name: lastSavedItem.name });
  useAnnouncement(savedText);

  // The keyboard covers the footer, so during a run of entries its return key does the same.
  const repeatEntryProps = lastSavedItem && {
    hint: savedText,
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: saveAndAddAnother,
  };
  return (
    <FormPage
      title={title}
      closeLabel={i18n.t(isBetweenEntries ? "common.done" : "common.cancel")}
      controller={controller}
      footer={
        (!item || isDuplicate) && (
          <ActionButton
            variant="secondary"
            label={i18n.t("itemEdit.saveAndAddAnother")}
            onPress={saveAndAddAnother}
          />
        )
      }
    >
      <TextField
        name="name"
        label={i18n.t("fields.name")}
        autoFocus={!item}
        {...repeatEntryProps}
      />
      <CategoryField />
      <WarrantyFields key={lastSavedItem?.id} />
      <SerialNumberField />
      <SuggestionField name="location" label={i18n.t("fields.location")} />
      <TextField multiline name="notes" label={i18n.t("fields.notes")} />
      <MoreDetailsFields />
    </FormPage>
  );
}

// Creates an item, edits `itemId`, or with `isDuplicate` creates a copy of `itemId`.
export function ItemEditScreen({ route }) {
  const { itemId, isDuplicate = false } = route.params;
  const query = useItemSnapshotQuery(itemId);
  const title = i18n.t(itemId && !isDuplicate ? "itemEdit.editTitle" : "itemEdit.newTitle");
  if (itemId && !query.isSuccess) return <ModalQueryFallback title={title} query={query} />;
  return <ItemForm title={title} item={query.data} isDuplicate={isDuplicate} />;
}

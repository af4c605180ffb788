import { i18n } from "@/constants/i18n";
import { useMessages } from "@/contexts/MessageContext";
import { deleteItem, saveItem, setItemArchived } from "@/services/itemService";
import { useActionMutation, useFormMutation } from "../useServiceMutation";

export function useSaveItemMutation() {
  return useFormMutation(saveItem);
}

export function useArchiveItemMutation() {
  const { showMessage } = useMessages();
  return useActionMutation(setItemArchived, {
    onSuccess: (_result, { isArchived }) =>
      showMessage(i18n.t(isArchived ? "archive.archivedMessage" : "archive.restoredMessage")),
  });
}

export function useDeleteItemMutation(onDeleted) {
  return useActionMutation(deleteItem, { onSuccess: () => onDeleted() });
}

import { i18n } from "@/constants/i18n";
import { useMessages } from "@/contexts/MessageContext";
import { useFormatters } from "@/contexts/ServicesContext";
import {
  completeTask,
  deleteRecord,
  logRepair,
  undoCompletion,
  updateRecord,
} from "@/services/recordService";
import { useActionMutation, useFormMutation } from "../useServiceMutation";

export function useCompleteTaskMutation() {
  const { showMessage } = useMessages();
  const { formatCalendarDate } = useFormatters();
  const undoMutation = useActionMutation(undoCompletion);
  return useFormMutation(completeTask, {
    onSuccess(completion) {
      const { nextDueDateSet } = completion.record;
      const text = nextDueDateSet
        ? i18n.t("complete.confirmationWithDate", { date: formatCalendarDate(nextDueDateSet) })
        : i18n.t("complete.confirmation");
      showMessage(text, {
        label: i18n.t("complete.undo"),
        onPress: () => undoMutation.mutate(completion),
      });
    },
  });
}

// Updates the record when the input has an `id`; otherwise logs a repair.
export function useSaveRecordMutation() {
  return useFormMutation((context, input) =>
    input.id ? updateRecord(context, input) : logRepair(context, input),
  );
}

export function useDeleteRecordMutation() {
  return useActionMutation(deleteRecord);
}

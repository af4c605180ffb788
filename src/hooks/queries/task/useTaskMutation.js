import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { useMessages } from "@/contexts/MessageContext";
import { useFormatters } from "@/contexts/ServicesContext";
import { deleteTask, postponeTask, saveTask, skipTask } from "@/services/taskService";
import { useActionMutation, useFormMutation } from "../useServiceMutation";

// Returns mutation options that confirm a task's new due date.
function useDeferralOptions() {
  const { haptics } = useDevice();
  const { showMessage } = useMessages();
  const { formatCalendarDate } = useFormatters();
  return {
    onSuccess(nextDueDate) {
      haptics.playConfirmation();
      showMessage(i18n.t("postpone.confirmation", { date: formatCalendarDate(nextDueDate) }));
    },
  };
}

export function useSaveTaskMutation() {
  return useFormMutation(saveTask);
}

export function useDeleteTaskMutation() {
  return useActionMutation(deleteTask);
}

export function usePostponeByDaysMutation() {
  return useActionMutation(postponeTask, useDeferralOptions());
}

export function usePostponeToDateMutation() {
  return useFormMutation(postponeTask, useDeferralOptions());
}

export function useSkipTaskMutation() {
  return useActionMutation(skipTask, useDeferralOptions());
}

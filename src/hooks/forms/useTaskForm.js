import { DEFAULT_REMINDER_TIME } from "@/constants/settings";
import { useCalendar } from "@/contexts/CalendarContext";
import { getInterval, getMaxIntervalCount, toIntervalFields } from "@/rules/interval";
import { parseIntegerText } from "@/utils/numbers";
import { useAlertStatus } from "../queries/alert/useAlertQuery";
import { useSaveTaskMutation } from "../queries/task/useTaskMutation";
import { pickChangedFields } from "./changedFields";
import { useFormController } from "./useFormController";

// Converts the form's values to the input of saveTask.
export function toTaskInput({ intervalText, intervalUnit, ...values }) {
  return {
    ...values,
    ...toIntervalFields({ count: parseIntegerText(intervalText), unit: intervalUnit }),
  };
}

// Restates an interval error in the unit that the form shows.
function mapFieldError(error, { intervalUnit }) {
  if (error.field !== "intervalDays" && error.field !== "intervalMonths") return error;
  return {
    ...error,
    field: "intervalText",
    params: { min: 1, max: getMaxIntervalCount(intervalUnit) },
  };
}

export function useTaskForm({ item, task }) {
  const { today } = useCalendar();
  const alertStatus = useAlertStatus();
  const saveMutation = useSaveTaskMutation();
  const { count, unit } = getInterval(task ?? {});

  const defaultValues = {
    title: task?.title ?? "",
    intervalText: String(count ?? ""),
    intervalUnit: unit,
    isFixedSchedule: Boolean(task?.anchorDate),
    nextDueDate: task ? task.nextDueDate : today,
    reminderEnabled: task?.reminderEnabled ?? alertStatus?.permission === "granted",
    reminderTime: task?.reminderTime ?? DEFAULT_REMINDER_TIME,
  };

  function saveValues(values) {
    const input = toTaskInput(values);
    const changes = task ? pickChangedFields(input, toTaskInput(defaultValues)) : input;
    return saveMutation.mutateAsync({ ...changes, id: task?.id, itemId: item.id });
  }

  return useFormController({ defaultValues, saveValues, mapFieldError });
}

import { useState } from "react";
import { DateTimeField } from "@/components/input/DateTimeField";
import { MoneyField } from "@/components/input/MoneyField";
import { TextField } from "@/components/input/TextField";
import { FormPage } from "@/components/layout/FormPage";
import { ModalQueryFallback } from "@/components/layout/QueryFallback";
import { TaskHeading } from "@/components/task/TaskHeading";
import { i18n } from "@/constants/i18n";
import { useCalendar } from "@/contexts/CalendarContext";
import { useFormController } from "@/hooks/forms/useFormController";
import { useMoneyValues } from "@/hooks/forms/useMoneyValues";
import { useCompleteTaskMutation } from "@/hooks/queries/record/useRecordMutation";
import { useTaskSnapshotQuery } from "@/hooks/queries/task/useTaskQuery";
import { addCalendarDays } from "@/rules/calendar";
import { getNextDueDate } from "@/rules/schedule";

function CompletionForm({ title, item, task, lastCompletedOn }) {
  const { today } = useCalendar();
  const money = useMoneyValues("costMinor");
  const mutation = useCompleteTaskMutation();
  const [isNextDateEdited, setIsNextDateEdited] = useState(false);
  const controller = useFormController({
    defaultValues: {
      completedOn: today,
      notes: "",
      nextDueDateSet: getNextDueDate(task, today, lastCompletedOn),
      ...money.toFormValues(null),
    },
    saveValues: (values) =>
      mutation.mutateAsync({ ...money.toServiceInput(values), taskId: task.id }),
    mapFieldError: money.mapFieldError,
  });

  // The next due date follows the completion date until the user edits it.
  function updateNextDueDate(completedOn) {
    if (isNextDateEdited) return;
    controller.form.setValue("nextDueDateSet", getNextDueDate(task, completedOn, lastCompletedOn));
  }

  return (
    <FormPage title={title} controller={controller}>
      <TaskHeading task={task} item={item} />
      <DateTimeField
        name="completedOn"
        label={i18n.t("fields.completedOn")}
        onChange={updateNextDueDate}
      />
      <DateTimeField
        isOptional
        name="nextDueDateSet"
        label={i18n.t("fields.nextDueDate")}
        hint={i18n.t("complete.nextDateHint")}
        initialDate={addCalendarDays(today, 1)}
        onChange={() => setIsNextDateEdited(true)}
      />
      <TextField multiline name="notes" label={i18n.t("fields.notes")} />
      <MoneyField label={i18n.t("fields.cost")} />
    </FormPage>
  );
}

export function CompleteTaskScreen({ route }) {
  const query = useTaskSnapshotQuery(route.params);
  const title = i18n.t("complete.title");
  if (!query.isSuccess) return <ModalQueryFallback title={title} query={query} />;
  return <CompletionForm title={title} {...query.data} />;
}

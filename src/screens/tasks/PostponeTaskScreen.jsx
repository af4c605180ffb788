import { DateTimeField } from "@/components/input/DateTimeField";
import { FormPage } from "@/components/layout/FormPage";
import { ModalQueryFallback } from "@/components/layout/QueryFallback";
import { TaskHeading } from "@/components/task/TaskHeading";
import { i18n } from "@/constants/i18n";
import { useCalendar } from "@/contexts/CalendarContext";
import { useFormController } from "@/hooks/forms/useFormController";
import { usePostponeToDateMutation } from "@/hooks/queries/task/useTaskMutation";
import { useTaskSnapshotQuery } from "@/hooks/queries/task/useTaskQuery";
import { addCalendarDays } from "@/rules/calendar";
import { getDeferralStartDate } from "@/rules/schedule";

function PostponementForm({ title, item, task }) {
  const { today } = useCalendar();
  const mutation = usePostponeToDateMutation();
  const controller = useFormController({
    defaultValues: { nextDueDate: addCalendarDays(getDeferralStartDate(task, today), 1) },
    saveValues: (values) => mutation.mutateAsync({ ...values, taskId: task.id }),
  });
  return (
    <FormPage title={title} controller={controller}>
      <TaskHeading task={task} item={item} />
      <DateTimeField
        name="nextDueDate"
        label={i18n.t("fields.nextDueDate")}
        hint={task.anchorDate && i18n.t("postpone.fixedHint")}
      />
    </FormPage>
  );
}

export function PostponeTaskScreen({ route }) {
  const query = useTaskSnapshotQuery(route.params);
  const title = i18n.t("postpone.title");
  if (!query.isSuccess) return <ModalQueryFallback title={title} query={query} />;
  return <PostponementForm title={title} {...query.data} />;
}

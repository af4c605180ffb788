import { DeleteButton } from "@/components/button/DeleteButton";
import { DateTimeField } from "@/components/input/DateTimeField";
import { TextField } from "@/components/input/TextField";
import { FormPage } from "@/components/layout/FormPage";
import { ModalQueryFallback } from "@/components/layout/QueryFallback";
import { ReminderFields } from "@/components/reminder/ReminderFields";
import { RepeatFields } from "@/components/task/RepeatFields";
import { TaskSuggestions } from "@/components/task/TaskSuggestions";
import { i18n } from "@/constants/i18n";
import { useTaskForm } from "@/hooks/forms/useTaskForm";
import { useDeleteTaskMutation } from "@/hooks/queries/task/useTaskMutation";
import { useTaskSnapshotQuery } from "@/hooks/queries/task/useTaskQuery";

function TaskForm({ title, item, itemTasks, task }) {
  const controller = useTaskForm({ item, task });
  const deleteMutation = useDeleteTaskMutation();
  const isInactive = task?.nextDueDate === null;
  return (
    <FormPage title={title} controller={controller}>
      <TextField name="title" label={i18n.t("fields.title")} autoFocus={!task} />
      {!task && <TaskSuggestions item={item} itemTasks={itemTasks} />}
      <DateTimeField
        name="nextDueDate"
        label={i18n.t("fields.nextDueDate")}
        isOptional={isInactive}
        hint={isInactive && i18n.t("taskEdit.inactiveHint")}
      />
      <RepeatFields storedTask={task} />
      <ReminderFields />
      {task && (
        <DeleteButton
          label={i18n.t("taskEdit.delete")}
          question={i18n.t("common.deleteQuestion", { name: task.title })}
          explanation={i18n.t("taskEdit.deleteExplanation")}
          onDelete={() => deleteMutation.mutate(task.id, { onSuccess: controller.closeForm })}
        />
      )}
    </FormPage>
  );
}

// Edits `taskId`, or creates a task on `itemId`.
export function TaskEditScreen({ route }) {
  const query = useTaskSnapshotQuery(route.params);
  const title = i18n.t(route.params.taskId ? "taskEdit.editTitle" : "taskEdit.newTitle");
  if (!query.isSuccess) return <ModalQueryFallback title={title} query={query} />;
  return <TaskForm title={title} {...query.data} />;
}

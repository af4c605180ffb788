import { DeleteButton } from "@/components/button/DeleteButton";
import { DateTimeField } from "@/components/input/DateTimeField";
import { MoneyField } from "@/components/input/MoneyField";
import { TextField } from "@/components/input/TextField";
import { FormPage } from "@/components/layout/FormPage";
import { ModalQueryFallback } from "@/components/layout/QueryFallback";
import { i18n } from "@/constants/i18n";
import { useCalendar } from "@/contexts/CalendarContext";
import { useFormController } from "@/hooks/forms/useFormController";
import { useMoneyValues } from "@/hooks/forms/useMoneyValues";
import {
  useDeleteRecordMutation,
  useSaveRecordMutation,
} from "@/hooks/queries/record/useRecordMutation";
import { useRecordSnapshotQuery } from "@/hooks/queries/record/useRecordQuery";

function RecordForm({ title, itemId, record }) {
  const { today } = useCalendar();
  const money = useMoneyValues("costMinor");
  const saveMutation = useSaveRecordMutation();
  const deleteMutation = useDeleteRecordMutation();
  const defaultValues = {
    title: record?.title ?? "",
    completedOn: record?.completedOn ?? today,
    notes: record?.notes ?? "",
    ...money.toFormValues(record),
  };
  const controller = useFormController({
    defaultValues,
    saveValues: (values) =>
      saveMutation.mutateAsync(
        record
          ? { ...money.toServiceChanges(values, defaultValues), id: record.id }
          : { ...money.toServiceInput(values), itemId },
      ),
    mapFieldError: money.mapFieldError,
  });
  const isRepair = !record || record.title !== null;

  return (
    <FormPage title={title} controller={controller}>
      {isRepair && (
        <TextField
          name="title"
          label={i18n.t("fields.title")}
          hint={i18n.t("history.titleHint")}
          autoFocus={!record}
        />
      )}
      <DateTimeField
        name="completedOn"
        label={i18n.t("fields.completedOn")}
        hint={record?.taskId && i18n.t("history.scheduleHint")}
      />
      <MoneyField label={i18n.t("fields.cost")} />
      <TextField multiline name="notes" label={i18n.t("fields.notes")} />
      {record && (
        <DeleteButton
          label={i18n.t("history.delete")}
          question={i18n.t("history.deleteQuestion")}
          explanation={i18n.t("history.deleteExplanation")}
          onDelete={() => deleteMutation.mutate(record.id, { onSuccess: controller.closeForm })}
        />
      )}
    </FormPage>
  );
}

// Corrects the history entry `recordId`, or logs a repair on `itemId`.
export function RecordEditScreen({ route }) {
  const { itemId, recordId } = route.params;
  const query = useRecordSnapshotQuery(recordId);
  const title = i18n.t(recordId ? "history.editTitle" : "history.logRepair");
  if (recordId && !query.isSuccess) return <ModalQueryFallback title={title} query={query} />;
  return <RecordForm title={title} itemId={itemId} record={query.data} />;
}

import { useState } from "react";
import { PickedFileFallback } from "@/components/backup/PickedFileFallback";
import { ActionButton } from "@/components/button/ActionButton";
import { ColumnMappingSection } from "@/components/import/ColumnMappingSection";
import { ImportCounts } from "@/components/import/ImportCounts";
import { ImportQuestions } from "@/components/import/ImportQuestions";
import { ImportSampleSection } from "@/components/import/ImportSampleSection";
import { OmittedRowSections } from "@/components/import/OmittedRowSections";
import { ModalPage } from "@/components/layout/ModalPage";
import { PageSection } from "@/components/layout/PageSection";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { AppText } from "@/components/themed/AppText";
import { i18n } from "@/constants/i18n";
import { useImportItemsMutation } from "@/hooks/queries/csv/useCsvMutation";
import { useCsvFileQuery, useImportPreviewQuery } from "@/hooks/queries/csv/useCsvQuery";
import { useScreenLinks } from "@/hooks/useScreenLinks";

// Returns what the user must still decide before importing, or null.
function getPendingChoiceText({ fields, openQuestions }) {
  if (openQuestions.length > 0)
    return i18n.t("import.answerFirst", { count: openQuestions.length });
  return fields.includes("name") ? null : i18n.t("import.chooseNameColumn");
}

function ImportPreview({ file, table }) {
  const [choices, setChoices] = useState({});
  const { query, progress } = useImportPreviewQuery(file.path, table, choices);
  const { returnToItems } = useScreenLinks();
  const mutation = useImportItemsMutation();
  if (!query.isSuccess) return <PickedFileFallback error={query.error} progress={progress} />;

  const preview = query.data;
  const pendingChoiceText = getPendingChoiceText(preview.plan);
  const isRecalculating = query.isPlaceholderData;
  const canImport = !pendingChoiceText && !isRecalculating && preview.newRows.length > 0;
  const updateChoices = (changes) => setChoices({ ...choices, ...changes });
  const footer = (
    <>
      {pendingChoiceText && (
        <AppText variant="caption" color="warning">
          {pendingChoiceText}
        </AppText>
      )}
      <ActionButton
        label={
          isRecalculating
            ? i18n.t("import.checking", { percent: Math.round(progress * 100) })
            : i18n.t("import.submit", { count: preview.newRows.length })
        }
        disabled={!canImport || mutation.isPending}
        onPress={() => mutation.mutate(preview, { onSuccess: returnToItems })}
      />
    </>
  );

  // The latest choices override the plan's, which lag behind while a large file is recalculated.
  const plan = {
    ...preview.plan,
    fields: choices.fields ?? preview.plan.fields,
    answers: { ...preview.plan.answers, ...choices },
  };
  return (
    <ScrollPage footer={footer}>
      <PageSection title={file.name}>
        <ImportCounts preview={preview} />
      </PageSection>
      <ImportQuestions plan={plan} onChoose={updateChoices} />
      <ImportSampleSection newRows={preview.newRows} />
      {plan.fields.includes("name") && <OmittedRowSections preview={preview} />}
      <ColumnMappingSection plan={plan} onChoose={updateChoices} />
    </ScrollPage>
  );
}

export function ImportScreen({ route }) {
  const { file } = route.params;
  const query = useCsvFileQuery(file.path);
  return (
    <ModalPage title={i18n.t("import.title")}>
      {query.isSuccess ? (
        <ImportPreview file={file} table={query.data} />
      ) : (
        <PickedFileFallback error={query.error} progress={0} />
      )}
    </ModalPage>
  );
}

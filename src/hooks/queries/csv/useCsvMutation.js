import { i18n } from "@/constants/i18n";
import { useMessages } from "@/contexts/MessageContext";
import { exportCsv } from "@/services/csvExportService";
import { importItems } from "@/services/importService";
import { useProgressMutation, useShareMutation } from "../useServiceMutation";

export function useExportCsvMutation() {
  return useShareMutation(i18n.t("progress.preparingFile"), exportCsv);
}

export function useImportItemsMutation() {
  const { showMessage } = useMessages();
  return useProgressMutation(i18n.t("progress.importing"), importItems, {
    onSuccess: (count) => showMessage(i18n.t("import.confirmation", { count })),
  });
}

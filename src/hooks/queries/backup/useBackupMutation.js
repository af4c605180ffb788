import { i18n } from "@/constants/i18n";
import { useMessages } from "@/contexts/MessageContext";
import { exportArchiveBackup, exportJsonBackup } from "@/services/backupService";
import { restoreBackup } from "@/services/restoreService";
import { resetScreenState } from "../../store/resetScreenState";
import { useProgressMutation, useShareMutation } from "../useServiceMutation";

export function useExportBackupMutation() {
  return useShareMutation(
    i18n.t("progress.creatingBackup"),
    (context, { includesFiles }, jobOptions) =>
      includesFiles
        ? exportArchiveBackup(context, jobOptions)
        : exportJsonBackup(context, jobOptions),
  );
}

// `messageAction` is an optional button on the confirmation.
export function useRestoreBackupMutation(messageAction) {
  const { showMessage } = useMessages();
  return useProgressMutation(i18n.t("progress.restoring"), restoreBackup, {
    onSuccess() {
      resetScreenState();
      showMessage(i18n.t("restore.confirmation"), messageAction);
    },
  });
}

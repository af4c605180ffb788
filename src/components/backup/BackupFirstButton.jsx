import { i18n } from "@/constants/i18n";
import { useExportBackupMutation } from "@/hooks/queries/backup/useBackupMutation";
import { ActionButton } from "../button/ActionButton";

// Offers a backup before a destructive action. It includes the files whenever any exist.
export function BackupFirstButton({ entityCounts }) {
  const exportMutation = useExportBackupMutation();
  const includesFiles = entityCounts.attachments > 0;
  return (
    <ActionButton
      variant="secondary"
      icon="export-variant"
      label={i18n.t(includesFiles ? "backup.exportWithFilesFirst" : "backup.exportFirst")}
      onPress={() => exportMutation.mutate({ includesFiles })}
    />
  );
}

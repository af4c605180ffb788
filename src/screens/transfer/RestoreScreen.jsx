import { BackupFirstButton } from "@/components/backup/BackupFirstButton";
import { CountComparison } from "@/components/backup/CountComparison";
import { PickedFileFallback } from "@/components/backup/PickedFileFallback";
import { ActionButton } from "@/components/button/ActionButton";
import { ModalPage } from "@/components/layout/ModalPage";
import { PageIntro } from "@/components/layout/PageIntro";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { Notice } from "@/components/themed/Notice";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useDevice } from "@/contexts/DeviceContext";
import { useFormatters } from "@/contexts/ServicesContext";
import { useAlertStatus } from "@/hooks/queries/alert/useAlertQuery";
import { useRestoreBackupMutation } from "@/hooks/queries/backup/useBackupMutation";
import { useRestorePreviewQuery } from "@/hooks/queries/backup/useBackupQuery";
import { useScreenLinks } from "@/hooks/useScreenLinks";

function RestorePreview({ fileName, preview }) {
  const { backup, currentCounts, restoredCounts, missingFileCount, removedFileCount } = preview;
  const { clock } = useDevice();
  const { formatLocalTime } = useFormatters();
  const { returnToItems, openPermissionExplainer } = useScreenLinks();
  // On a new phone the restored reminders cannot fire until permission is requested.
  const isPermissionUnknown = useAlertStatus()?.permission === "unknown";
  const offerAction = {
    label: i18n.t("permission.notices.unknown.action"),
    onPress: openPermissionExplainer,
  };
  const mutation = useRestoreBackupMutation(isPermissionUnknown ? offerAction : undefined);
  const exportTime = formatLocalTime(clock.getLocalTime(new Date(backup.exportedAt)));
  const warnings = [
    currentCounts.items > 0 && i18n.t("restore.replaceWarning"),
    missingFileCount > 0 && i18n.t("restore.missingFiles", { count: missingFileCount }),
    removedFileCount > 0 && i18n.t("restore.removedFiles", { count: removedFileCount }),
  ].filter(Boolean);

  return (
    <ScrollPage
      gap={SPACING.lg}
      footer={
        <ActionButton
          variant="destructive"
          label={i18n.t("restore.replace")}
          disabled={mutation.isPending}
          onPress={() => mutation.mutate(backup, { onSuccess: returnToItems })}
        />
      }
    >
      <PageIntro
        icon="backup-restore"
        title={i18n.t("restore.exportedOn", exportTime)}
        text={fileName}
      />
      <CountComparison restoredCounts={restoredCounts} currentCounts={currentCounts} />
      {warnings.map((text) => (
        <Notice key={text} icon="alert-outline" color="warning" text={text} />
      ))}
      {currentCounts.items > 0 && <BackupFirstButton entityCounts={currentCounts} />}
    </ScrollPage>
  );
}

export function RestoreScreen({ route }) {
  const { file } = route.params;
  const { query, progress } = useRestorePreviewQuery(file.path);
  return (
    <ModalPage title={i18n.t("restore.title")}>
      {query.isSuccess ? (
        <RestorePreview fileName={file.name} preview={query.data} />
      ) : (
        <PickedFileFallback error={query.error} progress={progress} />
      )}
    </ModalPage>
  );
}

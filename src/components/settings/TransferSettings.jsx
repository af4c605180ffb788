import { useNavigation } from "@react-navigation/native";
import { i18n } from "@/constants/i18n";
import { useExportBackupMutation } from "@/hooks/queries/backup/useBackupMutation";
import { useExportCsvMutation } from "@/hooks/queries/csv/useCsvMutation";
import { useDocumentPicker } from "@/hooks/useDocumentPicker";
import { PageSection } from "../layout/PageSection";
import { ActionRow } from "../list/ActionRow";
import { RowGroup } from "../themed/OutlinedCard";

export function BackupSettings() {
  const navigation = useNavigation();
  const exportMutation = useExportBackupMutation();
  const pickBackup = useDocumentPicker((file) => navigation.navigate("Restore", { file }));
  return (
    <PageSection title={i18n.t("settings.backup")}>
      <RowGroup>
        <ActionRow
          icon="folder-zip-outline"
          label={i18n.t("settings.exportArchive")}
          description={i18n.t("settings.exportArchiveDescription")}
          onPress={() => exportMutation.mutate({ includesFiles: true })}
        />
        <ActionRow
          icon="code-json"
          label={i18n.t("settings.exportJson")}
          description={i18n.t("settings.exportJsonDescription")}
          onPress={() => exportMutation.mutate({ includesFiles: false })}
        />
        <ActionRow icon="backup-restore" label={i18n.t("settings.restore")} onPress={pickBackup} />
      </RowGroup>
    </PageSection>
  );
}

export function SpreadsheetSettings() {
  const navigation = useNavigation();
  const exportMutation = useExportCsvMutation();
  const pickCsv = useDocumentPicker((file) => navigation.navigate("Import", { file }));
  return (
    <PageSection title={i18n.t("settings.spreadsheets")}>
      <RowGroup>
        <ActionRow
          icon="table-arrow-right"
          label={i18n.t("settings.exportCsv")}
          onPress={() => exportMutation.mutate({ isDetailed: false })}
        />
        <ActionRow
          icon="table-plus"
          label={i18n.t("settings.exportDetailedCsv")}
          description={i18n.t("settings.exportDetailedCsvDescription")}
          onPress={() => exportMutation.mutate({ isDetailed: true })}
        />
        <ActionRow icon="table-arrow-left" label={i18n.t("import.title")} onPress={pickCsv} />
      </RowGroup>
    </PageSection>
  );
}

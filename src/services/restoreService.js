import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import { parseBackup } from "@/formats/backup";
import { hasZipSignature, SIGNATURE_BYTE_COUNT } from "@/formats/fileSignatures";
import { selectAllAttachments } from "@/repositories/attachmentRepository";
import {
  countEntities,
  deleteAllEntities,
  sumCounts,
  upsertEntities,
} from "@/repositories/entityRepository";
import { updatePreferences } from "@/repositories/settingsRepository";
import { TABLE_NAMES } from "@/repositories/tables";
import { getStorageName } from "@/rules/attachments";
import { createPhaseOptions, createProgressTracker } from "@/utils/jobs";
import { validateBackup } from "@/validation/backupValidation";
import { extractAttachments, extractBackupJson } from "./archiveExtractionService";
import { assertSizeWithinLimit, deleteUnusedFiles, runStorageJob } from "./fileStorageService";

async function readJsonFile(files, path) {
  assertSizeWithinLimit(await files.getFileSize(path), MAX_BACKUP_MEGABYTES, "backupTooLarge");
  return files.readFile(path);
}

// Reads and validates a JSON or ZIP backup without changing anything.
// In the result, `archivePath` is null for a JSON backup.
export async function readBackupFile(context, path, jobOptions) {
  const { files } = context.device;
  const isArchive = hasZipSignature(await files.readBytes(path, 0, SIGNATURE_BYTE_COUNT));
  const input = parseBackup(
    await context.runFileJob(() => (isArchive ? extractBackupJson : readJsonFile)(files, path)),
  );
  return { ...(await validateBackup(input, jobOptions)), archivePath: isArchive ? path : null };
}

// A JSON backup holds no files. Its attachments survive where this device has the file, and
// the restored items also keep the attachments that they have on this device.
function mergeAttachments(backup, currentAttachments) {
  const storedNames = new Set(currentAttachments.map(getStorageName));
  const available = backup.attachments.filter((entry) => storedNames.has(getStorageName(entry)));
  const availableIds = new Set(available.map(({ id }) => id));
  const itemIds = new Set(backup.items.map(({ id }) => id));
  const retained = currentAttachments.filter(
    ({ id, itemId }) => itemIds.has(itemId) && !availableIds.has(id),
  );
  return {
    attachments: [...available, ...retained],
    missingFileCount: backup.attachments.length - available.length,
  };
}

async function planRestore(db, backup) {
  const currentAttachments = await selectAllAttachments(db);
  const { attachments, missingFileCount } = backup.archivePath
    ? { attachments: backup.attachments, missingFileCount: 0 }
    : mergeAttachments(backup, currentAttachments);
  const tables = { ...backup, attachments };
  const keptNames = new Set(attachments.map(getStorageName));
  const removedAttachments = currentAttachments.filter(
    (entry) => !keptNames.has(getStorageName(entry)),
  );
  const summary = {
    currentCounts: await countEntities(db),
    restoredCounts: Object.fromEntries(TABLE_NAMES.map((name) => [name, tables[name].length])),
    missingFileCount,
    removedFileCount: removedAttachments.length,
  };
  return { tables, summary };
}

// Returns the counts before and after a restore, and how many files are missing or would be removed.
export async function previewRestore(context, backup) {
  const { summary } = await context.runQueries((db) => planRestore(db, backup));
  return summary;
}

async function replaceEntities(db, backup, jobOptions) {
  const { tables, summary } = await planRestore(db, backup);
  const rowCount = sumCounts(summary.currentCounts) + sumCounts(summary.restoredCounts);
  const advanceProgress = createProgressTracker(rowCount, jobOptions);
  await deleteAllEntities(db, advanceProgress);
  await updatePreferences(db, backup.settings);
  for (const tableName of TABLE_NAMES) {
    await upsertEntities(db, tableName, tables[tableName], advanceProgress);
  }
}

// Replaces all data with `backup`, a result of readBackupFile. Files are verified and added beside the
// existing ones first, so the transaction is the single point at which the data changes.
export async function restoreBackup(context, backup, jobOptions) {
  const fileShare = backup.archivePath && backup.attachments.length > 0 ? 0.7 : 0;
  await runStorageJob(context, async () => {
    if (backup.archivePath) {
      await extractAttachments(
        context.device.files,
        backup,
        createPhaseOptions(jobOptions, 0, fileShare),
      );
    }
    await context.commitChanges((db) =>
      replaceEntities(db, backup, createPhaseOptions(jobOptions, fileShare, 1)),
    );
  });
  await context.alerts.dismissDeliveredAlerts(null);
  await deleteUnusedFiles(context);
}

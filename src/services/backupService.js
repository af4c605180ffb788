import { MAX_ARCHIVE_FILES, MAX_ARCHIVE_MEGABYTES, MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import { AppError } from "@/errors/AppError";
import { createArchiveWriter } from "@/formats/archiveWriter";
import {
  BACKUP_ENTRY_NAME,
  CHECKSUM_ENTRY_NAME,
  createBackupWriter,
  getAttachmentEntryName,
} from "@/formats/backup";
import { encodeUtf8 } from "@/formats/utf8";
import { selectStoredFiles } from "@/repositories/attachmentRepository";
import {
  countEntities,
  findLatestEventDate,
  forEachEntityBatch,
  sumCounts,
} from "@/repositories/entityRepository";
import { selectSettings } from "@/repositories/settingsRepository";
import { TABLE_NAMES } from "@/repositories/tables";
import { getStoragePath } from "@/rules/attachments";
import { createPhaseOptions, createProgressTracker } from "@/utils/jobs";
import { getLatestAllowedDate } from "@/validation/backupValidation";
import { assertSizeWithinLimit, getTemporaryPath, hasIntactFile } from "./fileStorageService";

// Restore rejects dates after `exportedAt`, so it must not precede them when the clock was set back.
async function selectExportTimestamp(context, db) {
  const timestamp = context.device.clock.getTimestamp();
  const latestDate = await findLatestEventDate(db);
  const isClockBehind = latestDate !== null && latestDate > getLatestAllowedDate(timestamp);
  return isClockBehind ? `${latestDate}T12:00:00.000Z` : timestamp;
}

async function writeBackupFile(context, db, path, jobOptions) {
  const { files } = context.device;
  const advanceProgress = createProgressTracker(sumCounts(await countEntities(db)), jobOptions);
  const writer = createBackupWriter((text) => files.appendBytes(path, encodeUtf8(text)));

  await files.createFile(path);
  await writer.writeHeader(await selectExportTimestamp(context, db), await selectSettings(db));
  for (const tableName of TABLE_NAMES) {
    await writer.openArray(tableName);
    await forEachEntityBatch(db, tableName, async (entities) => {
      await writer.writeEntities(entities);
      await advanceProgress(entities.length);
    });
    await writer.closeArray();
  }
  await writer.writeFooter();
  assertSizeWithinLimit(
    await files.getFileSize(path),
    MAX_BACKUP_MEGABYTES,
    "backupExportTooLarge",
  );
}

// Runs `writeOutput(path)` as a file job and returns `{ path }`. A failure deletes the partial output.
function createBackupOutput(context, extension, writeOutput) {
  const path = getTemporaryPath(`home-backup-${context.getToday()}.${extension}`);
  return context.runFileJob(async () => {
    try {
      await writeOutput(path);
      return { path };
    } catch (error) {
      await context.device.files.deleteFile(path);
      throw error;
    }
  });
}

// Writes the JSON backup from one database snapshot and returns `{ path }`.
export function exportJsonBackup(context, jobOptions) {
  return createBackupOutput(context, "json", (path) =>
    context.runQueries((db) => writeBackupFile(context, db, path, jobOptions)),
  );
}

// Restore would reject an archive that holds a damaged file, so the export fails instead.
async function assertFileIntact(files, { storageName, checksum, fileName, itemName }) {
  if (await hasIntactFile(files, getStoragePath(storageName), checksum)) return;
  throw new AppError("attachmentDamaged", { fileName, itemName });
}

// Writes a ZIP archive with the JSON backup and every attachment, and returns `{ path }`.
export function exportArchiveBackup(context, jobOptions) {
  const { files } = context.device;
  return createBackupOutput(context, "zip", async (archivePath) => {
    const jsonPath = getTemporaryPath(BACKUP_ENTRY_NAME);
    const storedFiles = await context.runQueries(async (db) => {
      await writeBackupFile(context, db, jsonPath, createPhaseOptions(jobOptions, 0, 0.2));
      return selectStoredFiles(db);
    });
    const jsonSize = await files.getFileSize(jsonPath);
    const totalSize = storedFiles.reduce((sum, { byteSize }) => sum + byteSize, jsonSize);
    assertSizeWithinLimit(totalSize, MAX_ARCHIVE_MEGABYTES, "archiveTooLarge");
    if (storedFiles.length > MAX_ARCHIVE_FILES) {
      throw new AppError("archiveTooManyFiles", { maxFiles: MAX_ARCHIVE_FILES });
    }

    const advanceProgress = createProgressTracker(
      totalSize,
      createPhaseOptions(jobOptions, 0.2, 1),
    );
    const writer = createArchiveWriter((bytes) => files.appendBytes(archivePath, bytes));
    const addFile = (entryName, path, byteSize) =>
      writer.addEntry(entryName, byteSize, async (offset, length) => {
        const chunk = await files.readBytes(path, offset, length);
        await advanceProgress(length);
        return chunk;
      });

    await files.createFile(archivePath);
    await addFile(BACKUP_ENTRY_NAME, jsonPath, jsonSize);
    const checksumLine = encodeUtf8(`${await files.getChecksum(jsonPath)}  ${BACKUP_ENTRY_NAME}\n`);
    await writer.addEntry(CHECKSUM_ENTRY_NAME, checksumLine.length, () => checksumLine);
    for (const storedFile of storedFiles) {
      const { storageName, byteSize } = storedFile;
      await assertFileIntact(files, storedFile);
      await addFile(getAttachmentEntryName(storageName), getStoragePath(storageName), byteSize);
    }
    await writer.closeArchive();
    await files.deleteFile(jsonPath);
  });
}

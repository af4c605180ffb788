import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import { AppError } from "@/errors/AppError";
import { openArchive } from "@/formats/archiveReader";
import { BACKUP_ENTRY_NAME, CHECKSUM_ENTRY_NAME, getAttachmentEntryName } from "@/formats/backup";
import { getStorageName } from "@/rules/attachments";
import { createProgressTracker } from "@/utils/jobs";
import {
  assertSizeWithinLimit,
  storeAttachmentFile,
  writeTemporaryFile,
} from "./fileStorageService";

const CHECKSUM_LENGTH = 32;
const MAX_CHECKSUM_ENTRY_BYTES = 1000;

async function openArchiveFile(files, path) {
  const readBytes = (offset, length) => files.readBytes(path, offset, length);
  return openArchive(await files.getFileSize(path), readBytes);
}

// Writes `bytes` to a temporary file, where the checksum is computed natively, and returns its path.
async function writeVerifiedFile(files, bytes, { checksum, fileName }) {
  const path = await writeTemporaryFile(files, "archive-entry", bytes);
  if ((await files.getChecksum(path)) !== checksum)
    throw new AppError("archiveEntryDamaged", { fileName });
  return path;
}

// Returns the verified bytes of the archive's JSON backup.
export async function extractBackupJson(files, archivePath) {
  const archive = await openArchiveFile(files, archivePath);
  const byteSize = archive.getEntrySize(BACKUP_ENTRY_NAME);
  assertSizeWithinLimit(byteSize, MAX_BACKUP_MEGABYTES, "backupTooLarge");

  const checksumLine = await archive.readEntry(CHECKSUM_ENTRY_NAME, MAX_CHECKSUM_ENTRY_BYTES);
  const checksum = String.fromCharCode(...checksumLine.subarray(0, CHECKSUM_LENGTH));
  const bytes = await archive.readEntry(BACKUP_ENTRY_NAME, byteSize);
  const verifiedPath = await writeVerifiedFile(files, bytes, {
    checksum,
    fileName: BACKUP_ENTRY_NAME,
  });
  await files.deleteFile(verifiedPath);
  return bytes;
}

// Verifies each attachment of `backup` and moves it into storage, with one file in memory at a time.
export async function extractAttachments(files, backup, jobOptions) {
  const archive = await openArchiveFile(files, backup.archivePath);
  const advanceProgress = createProgressTracker(backup.attachments.length, jobOptions);
  for (const attachment of backup.attachments) {
    const entryName = getAttachmentEntryName(getStorageName(attachment));
    if (archive.getEntrySize(entryName) !== attachment.byteSize) {
      throw new AppError("archiveEntryDamaged", { fileName: attachment.fileName });
    }
    const bytes = await archive.readEntry(entryName, attachment.byteSize);
    await storeAttachmentFile(files, await writeVerifiedFile(files, bytes, attachment), attachment);
    await advanceProgress(1);
  }
}

import { BYTES_PER_MEGABYTE } from "@/constants/limits";
import { AppError } from "@/errors/AppError";
import { selectUnreferencedNames } from "@/repositories/attachmentRepository";
import { ATTACHMENT_DIRECTORY, getStorageName, getStoragePath } from "@/rules/attachments";

// Invariant: a file is stored before its row is committed, and deleted after its row is gone.
// An interruption can therefore leave an unreferenced file, but never a row without a file.

export function getTemporaryPath(fileName) {
  return `cache/exports/${fileName}`;
}

// Throws the AppError `errorCode` when `byteSize` exceeds `maxMegabytes`.
export function assertSizeWithinLimit(byteSize, maxMegabytes, errorCode) {
  if (byteSize > maxMegabytes * BYTES_PER_MEGABYTE) throw new AppError(errorCode, { maxMegabytes });
}

// Writes `bytes` to a temporary file and returns its path.
export async function writeTemporaryFile(files, fileName, bytes) {
  const path = getTemporaryPath(fileName);
  await files.createFile(path);
  await files.appendBytes(path, bytes);
  return path;
}

// Resolves to whether the file at `path` exists and has `checksum`.
export async function hasIntactFile(files, path, checksum) {
  return (await files.hasFile(path)) && (await files.getChecksum(path)) === checksum;
}

// Moves the file at `sourcePath` into attachment storage. Must be called inside a file job.
export async function storeAttachmentFile(files, sourcePath, attachment) {
  const storagePath = getStoragePath(getStorageName(attachment));
  const isAlreadyStored = await hasIntactFile(files, storagePath, attachment.checksum);
  if (isAlreadyStored) await files.deleteFile(sourcePath);
  else await files.renameFile(sourcePath, storagePath);
}

// Resolves to whether `job` succeeded. A failed cleanup is repeated at the next launch.
function runCleanupJob(context, job) {
  return context.runFileJob(job).then(
    () => true,
    () => false,
  );
}

// Deletes those of `storageNames` (by default, all stored files) that no attachment references.
export function deleteUnreferencedFiles(context, storageNames) {
  const { files } = context.device;
  return runCleanupJob(context, async () => {
    const candidateNames = storageNames ?? (await files.listFileNames(ATTACHMENT_DIRECTORY));
    const unreferencedNames = await context.runQueries((db) =>
      selectUnreferencedNames(db, candidateNames),
    );
    for (const name of unreferencedNames) await files.deleteFile(getStoragePath(name));
  });
}

// Runs a file job that stores files and commits their rows. If it fails, those files are deleted.
export async function runStorageJob(context, job) {
  try {
    return await context.runFileJob(job);
  } catch (error) {
    await deleteUnreferencedFiles(context);
    throw error;
  }
}

// Deletes temporary and unreferenced files. Resolves to whether all of them are gone.
export async function deleteUnusedFiles(context) {
  const results = await Promise.all([
    runCleanupJob(context, () => context.device.files.deleteTemporaryFiles()),
    deleteUnreferencedFiles(context),
  ]);
  return results.every(Boolean);
}

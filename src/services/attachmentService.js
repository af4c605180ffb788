import { i18n } from "@/constants/i18n";
import { MAX_ATTACHMENT_MEGABYTES } from "@/constants/limits";
import { AppError } from "@/errors/AppError";
import { createFileName, removeExtension } from "@/formats/fileNames";
import { hasPdfSignature, SIGNATURE_BYTE_COUNT } from "@/formats/fileSignatures";
import { deleteEntity, getEntity, upsertEntities } from "@/repositories/entityRepository";
import {
  getFileExtension,
  getStorageName,
  getStoragePath,
  JPEG_MIME_TYPE,
  PDF_MIME_TYPE,
} from "@/rules/attachments";
import { createIdentity } from "./entityIdentity";
import {
  assertSizeWithinLimit,
  deleteUnreferencedFiles,
  runStorageJob,
  storeAttachmentFile,
  writeTemporaryFile,
} from "./fileStorageService";

// Returns `{ path, mimeType }` of the file to store: a PDF as it is, an image re-encoded as JPEG.
async function prepareFile({ files, photos }, sourcePath) {
  if (hasPdfSignature(await files.readBytes(sourcePath, 0, SIGNATURE_BYTE_COUNT))) {
    return { path: sourcePath, mimeType: PDF_MIME_TYPE };
  }
  const path = await photos.encodeImage(sourcePath).catch((cause) => {
    throw new AppError("attachmentUnreadable", {}, { cause });
  });
  // The picker's copy may still hold location metadata.
  await files.deleteFile(sourcePath);
  return { path, mimeType: JPEG_MIME_TYPE };
}

async function createAttachment(context, { itemId, kind, file }) {
  const { files } = context.device;
  const { path, mimeType } = await prepareFile(context.device, file.path);
  const byteSize = await files.getFileSize(path);
  assertSizeWithinLimit(byteSize, MAX_ATTACHMENT_MEGABYTES, "attachmentTooLarge");

  const defaultStem = `${i18n.t(`attachments.kinds.${kind}`)} ${context.getToday()}`;
  const stem = removeExtension(file.name ?? "") || defaultStem;
  const attachment = {
    ...createIdentity(context),
    itemId,
    kind,
    fileName: createFileName(stem, getFileExtension({ mimeType })),
    mimeType,
    byteSize,
    checksum: await files.getChecksum(path),
  };
  await storeAttachmentFile(files, path, attachment);
  await context.commitChanges(async (db) => {
    await getEntity(db, "items", itemId);
    await upsertEntities(db, "attachments", [attachment]);
  });
  return attachment;
}

// Attaches `file`, a picker's `{ path, name }`, to the item.
export function addAttachment(context, input) {
  return runStorageJob(context, () => createAttachment(context, input));
}

export async function deleteAttachment(context, attachment) {
  await context.commitChanges((db) => deleteEntity(db, "attachments", attachment.id));
  await deleteUnreferencedFiles(context, [getStorageName(attachment)]);
}

// Copies the attachment to a temporary file under its display name and returns `{ path }`.
export async function exportAttachment(context, attachment) {
  const { files } = context.device;
  const bytes = await files.readFile(getStoragePath(getStorageName(attachment)));
  const stem = removeExtension(attachment.fileName);
  const fileName = createFileName(stem, getFileExtension(attachment));
  return { path: await writeTemporaryFile(files, fileName, bytes) };
}

import { MAX_IMAGE_PIXELS } from "@/constants/limits";

export const ATTACHMENT_KINDS = ["photo", "receipt", "document"];
export const ATTACHMENT_DIRECTORY = "documents/attachments";
export const JPEG_MIME_TYPE = "image/jpeg";
export const PDF_MIME_TYPE = "application/pdf";

export function isPdfAttachment(attachment) {
  return attachment.mimeType === PDF_MIME_TYPE;
}

export function getFileExtension(attachment) {
  return isPdfAttachment(attachment) ? "pdf" : "jpg";
}

// Files are content-addressed: no user text reaches a path, and identical files are stored once.
export function getStorageName(attachment) {
  return `${attachment.checksum}.${getFileExtension(attachment)}`;
}

export function getStoragePath(storageName) {
  return `${ATTACHMENT_DIRECTORY}/${storageName}`;
}

// Returns the width that scales an image down to at most `maxPixels`. It never scales up.
export function getScaledWidth({ width, height }, maxPixels = MAX_IMAGE_PIXELS) {
  return Math.max(1, Math.floor(width * Math.min(1, Math.sqrt(maxPixels / (width * height)))));
}

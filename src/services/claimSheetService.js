import { i18n } from "@/constants/i18n";
import { AppError } from "@/errors/AppError";
import { createFileName } from "@/formats/fileNames";
import { createClaimSheet } from "@/formats/report/claimSheet";
import { createPdfAppendix } from "@/formats/report/pdfAppendix";
import { getStorageName, getStoragePath, isPdfAttachment } from "@/rules/attachments";
import { createProgressTracker, raceWithAbort } from "@/utils/jobs";
import { writeTemporaryFile } from "./fileStorageService";
import { getItemDetail } from "./itemDetailService";
import { selectDateBounds } from "./settingsService";

// Prints the item's claim sheet to a temporary PDF, followed by the pages of its PDF receipts.
// Returns `{ path, separateReceipts }`; the latter are PDFs that could not be appended.
export async function exportClaimSheet(context, itemId, jobOptions) {
  const { files, printer } = context.device;
  const detail = await getItemDetail(context, itemId);
  if (!detail) throw new AppError("entityMissing", { tableName: "items", id: itemId });

  const attachments = detail.attachments.filter(({ kind }) => kind !== "document");
  const advanceProgress = createProgressTracker(attachments.length + 1, jobOptions);
  const appendix = createPdfAppendix();
  const images = [];
  const appendedReceipts = [];
  const separateReceipts = [];
  for (const attachment of attachments) {
    const storagePath = getStoragePath(getStorageName(attachment));
    if (!isPdfAttachment(attachment)) {
      images.push({ ...attachment, base64: await files.readBase64(storagePath) });
    } else if (await appendix.tryAddDocument(await files.readFile(storagePath))) {
      appendedReceipts.push(attachment);
    } else {
      separateReceipts.push(attachment);
    }
    await advanceProgress(1);
  }

  const { expiringRange } = await context.runQueries((db) => selectDateBounds(context, db));
  const html = createClaimSheet({
    ...detail,
    images,
    appendedReceipts,
    separateReceipts,
    expiringRange,
    today: context.getToday(),
    formatters: context.formatters,
  });
  const sheetBytes = await files.readFile(
    await raceWithAbort(printer.printToFile(html), jobOptions),
  );
  const fileName = createFileName(i18n.t("claim.fileName", { item: detail.item.name }), "pdf");
  const path = await writeTemporaryFile(
    files,
    fileName,
    await appendix.appendToDocument(sheetBytes),
  );
  await advanceProgress(1);
  return { path, separateReceipts };
}

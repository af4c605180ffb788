import { exportArchiveBackup, exportJsonBackup } from "@/services/backupService";
import { exportCsv } from "@/services/csvExportService";
import { importItems, previewImport, readCsvFile } from "@/services/importService";
import { readBackupFile, restoreBackup } from "@/services/restoreService";
import { generateBackup } from "./generatedBackup";

function readExport(context, { path }) {
  return context.device.files.readBuffer(path);
}

export async function exportJsonText(context) {
  return readExport(context, await exportJsonBackup(context)).toString();
}

export async function exportArchiveBytes(context) {
  return new Uint8Array(readExport(context, await exportArchiveBackup(context)));
}

export async function exportCsvText(context, isDetailed = false) {
  return readExport(context, await exportCsv(context, { isDetailed })).toString();
}

export function readBackupContent(context, content) {
  return readBackupFile(context, context.device.createPickedFile(content).path);
}

export async function restoreContent(context, content) {
  await restoreBackup(context, await readBackupContent(context, content));
}

export function restoreGeneratedItems(context, itemCount, seed) {
  return restoreBackup(context, generateBackup({ itemCount, seed, today: context.getToday() }));
}

export async function previewCsv(context, content, choices = {}) {
  const table = await readCsvFile(context, context.device.createPickedFile(content).path);
  return previewImport(context, table, choices);
}

export async function importCsv(context, content, choices) {
  return importItems(context, await previewCsv(context, content, choices));
}

import { AppError } from "@/errors/AppError";
import { decodeUtf8 } from "./utf8";

const BACKUP_FORMAT = "home-records-backup";
const BACKUP_SCHEMA_VERSION = 1;

// Entry names in a ZIP backup.
export const BACKUP_ENTRY_NAME = "backup.json";
export const CHECKSUM_ENTRY_NAME = "backup.json.md5";

export function getAttachmentEntryName(storageName) {
  return `files/${storageName}`;
}

// Streams a JSON backup to `writeText`, one entity per line, so the whole text is never in memory.
export function createBackupWriter(writeText) {
  let separator = "";
  return {
    writeHeader(exportedAt, settings) {
      const header = {
        format: BACKUP_FORMAT,
        schemaVersion: BACKUP_SCHEMA_VERSION,
        exportedAt,
        settings,
      };
      const members = Object.entries(header).map(
        ([key, value]) => `"${key}": ${JSON.stringify(value)}`,
      );
      return writeText(`{\n${members.join(",\n")}`);
    },
    openArray(key) {
      separator = "\n";
      return writeText(`,\n"${key}": [`);
    },
    writeEntities(entities) {
      const text = separator + entities.map((entity) => JSON.stringify(entity)).join(",\n");
      separator = ",\n";
      return writeText(text);
    },
    closeArray: () => writeText("\n]"),
    writeFooter: () => writeText("\n}\n"),
  };
}

// Parses the JSON and checks its format and version. The entities are not validated yet.
export function parseBackup(bytes) {
  let input;
  try {
    input = JSON.parse(decodeUtf8(bytes));
  } catch (cause) {
    throw new AppError("backupUnreadable", {}, { cause });
  }
  const version = input?.schemaVersion;
  const isSupportedVersion =
    Number.isInteger(version) && version >= 1 && version <= BACKUP_SCHEMA_VERSION;
  if (input?.format !== BACKUP_FORMAT || !isSupportedVersion)
    throw new AppError("backupUnreadable");
  return input;
}

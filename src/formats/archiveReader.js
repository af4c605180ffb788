import { inflateSync } from "fflate";
import { unzipRaw } from "unzipit";
import { AppError } from "@/errors/AppError";
import { BACKUP_ENTRY_NAME } from "./backup";

// Matches absolute paths, drive letters and ".." segments.
const ESCAPING_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

function throwArchiveError(cause) {
  throw new AppError("archiveDamaged", {}, { cause });
}

// An archive that was extracted and compressed again has its entries under one directory.
function findRootPrefix(entries) {
  const backupEntry = entries.find(({ name }) => `/${name}`.endsWith(`/${BACKUP_ENTRY_NAME}`));
  if (!backupEntry) throw new AppError("backupUnreadable");
  return backupEntry.name.slice(0, -BACKUP_ENTRY_NAME.length);
}

// Opens a ZIP backup of `byteSize` bytes for random access through `readBytes(offset, length)`.
export async function openArchive(byteSize, readBytes) {
  let currentEntrySize = 0;
  const reader = {
    getLength: async () => byteSize,
    async read(offset, length) {
      if (offset < 0 || offset + length > byteSize) {
        throw new RangeError(`offset=${offset} length=${length} is outside byteSize=${byteSize}`);
      }
      return readBytes(offset, length);
    },
    // unzipit reads compressed entries through this method. Its inflater never terminates on a
    // corrupt stream, so fflate's inflater, which throws, checks the stream first.
    async sliceAsBlob(offset, length) {
      const compressedBytes = await reader.read(offset, length);
      inflateSync(compressedBytes, { out: new Uint8Array(currentEntrySize) });
      return compressedBytes;
    },
  };

  const { entries } = await unzipRaw(reader).catch(throwArchiveError);
  if (entries.some(({ name }) => ESCAPING_PATH_PATTERN.test(name)))
    throw new AppError("archiveUnsafe");
  const rootPrefix = findRootPrefix(entries);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  return {
    // Returns the uncompressed size, or undefined when the entry does not exist.
    getEntrySize: (name) => entriesByName.get(rootPrefix + name)?.size,

    async readEntry(name, maxBytes) {
      const entry = entriesByName.get(rootPrefix + name);
      if (!entry || entry.size > maxBytes || entry.compressedSize === 0) throwArchiveError();
      currentEntrySize = entry.size;
      return new Uint8Array(await entry.arrayBuffer().catch(throwArchiveError));
    },
  };
}

import { inflateSync } from "fflate";
import { unzipRaw } from "unzipit";
import { AppError } from "@/errors/AppError";
import { BACKUP_ENTRY_NAME } from "./backup";

const STORED_METHOD = 0;
const EMPTY_DEFLATE_STREAM = Uint8Array.of(3, 0);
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
  let compressedBytes = null;
  const reader = {
    getLength: async () => byteSize,
    async read(offset, length) {
      if (offset < 0 || offset + length > byteSize) {
        throw new RangeError(`offset=${offset} length=${length} is outside byteSize=${byteSize}`);
      }
      return readBytes(offset, length);
    },
    // unzipit fetches compressed entries through this method. Its inflater hangs on a corrupt
    // stream, so it is given an empty one, and fflate, which throws instead, inflates the real bytes.
    async sliceAsBlob(offset, length) {
      compressedBytes = await reader.read(offset, length);
      return EMPTY_DEFLATE_STREAM;
    },
  };

  async function extractEntry(entry) {
    const bytes = new Uint8Array(await entry.arrayBuffer());
    if (entry.compressionMethod === STORED_METHOD) return bytes;
    return inflateSync(compressedBytes, { out: bytes });
  }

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
      if (!entry || entry.size > maxBytes) throwArchiveError();
      return extractEntry(entry).catch(throwArchiveError);
    },
  };
}

import { Zip, ZipPassThrough } from "fflate";

const CHUNK_BYTES = 512 * 1024;

// Streams a ZIP archive to `writeBytes`. Entries are stored uncompressed: JPEG and PDF do not shrink.
export function createArchiveWriter(writeBytes) {
  const outputChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  async function flushOutput() {
    for (const chunk of outputChunks.splice(0)) await writeBytes(chunk);
  }

  return {
    // Adds an entry of `byteSize` bytes (at least 1), read in chunks by `readChunk(offset, length)`.
    async addEntry(name, byteSize, readChunk) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      for (let offset = 0; offset < byteSize; offset += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, byteSize - offset);
        entry.push(await readChunk(offset, length), offset + length === byteSize);
        await flushOutput();
      }
    },
    async closeArchive() {
      zip.end();
      await flushOutput();
    },
  };
}

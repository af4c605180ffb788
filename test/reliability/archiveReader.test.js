import { strToU8, zipSync } from "fflate";
import { openArchive } from "@/formats/archiveReader";
import { createRandom } from "../support/random";
import { mutateBytes } from "./mutations";

const MUTATION_COUNT = 10_000;
const MAX_ENTRY_BYTES = 1000;

async function readBackupEntry(bytes) {
  const readBytes = async (offset, length) => bytes.slice(offset, offset + length);
  const archive = await openArchive(bytes.length, readBytes);
  return archive.readEntry("backup.json", MAX_ENTRY_BYTES);
}

// A hang in the inflater fails this test by timeout.
test("reading a corrupt compressed entry ends in data or in an AppError", async () => {
  const validBytes = zipSync(
    { "backup.json": strToU8('{"name":"Kettle"},'.repeat(20)) },
    { mtime: "2026-01-01T12:00" },
  );
  const random = createRandom(1);
  const outcomes = new Set();
  for (let index = 0; index < MUTATION_COUNT; index += 1) {
    const [{ reason }] = await Promise.allSettled([
      readBackupEntry(new Uint8Array(mutateBytes(validBytes, random))),
    ]);
    outcomes.add(reason?.name ?? "data");
  }
  expect(outcomes).toEqual(new Set(["data", "AppError"]));
});

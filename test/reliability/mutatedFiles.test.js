import fs from "node:fs";
import path from "node:path";
import { unzipSync, zipSync } from "fflate";
import { AppError } from "@/errors/AppError";
import { getErrorText, getFieldErrorText } from "@/errors/errorText";
import { deleteAllData } from "@/services/dataDeletionService";
import { importItems } from "@/services/importService";
import { findIntegrityProblems, NO_INTEGRITY_PROBLEMS } from "../support/integrity";
import { createRandom } from "../support/random";
import { addPopulatedItem, createTestContext, readTables } from "../support/testContext";
import {
  exportJsonText,
  previewCsv,
  readBackupContent,
  restoreContent,
} from "../support/transfers";
import { mutateBytes, mutateJsonValue } from "./mutations";

const MUTATION_COUNT = Number(process.env.MUTATION_COUNT ?? 500);
const TIMEOUT_MS = 60_000 + MUTATION_COUNT * 20;

const readFixture = (name) => fs.readFileSync(path.join(__dirname, "../fixtures/version1", name));
const JSON_BYTES = readFixture("backup.json");
const ARCHIVE_BYTES = readFixture("backup.zip");
const COMPRESSED_ARCHIVE_BYTES = zipSync(unzipSync(new Uint8Array(ARCHIVE_BYTES)), {
  mtime: "2026-01-01T12:00",
});
const CSV_BYTES = Buffer.from(
  'Flat\nItem,Category,Bought,Warranty,Cost,Qty,Notes\nOven,Kitchen,25/03/2024,2 years,"$1,249.90",2,"A ""b"", c"\nKüche,,4 May 2020,2027-01-01,€5,1,\n',
);

function expectUserFacingText(text) {
  expect(text).not.toMatch(/\[missing|undefined/);
}

async function importContent(context, content) {
  const preview = await previewCsv(context, content, { priceBasis: "each" });
  preview.problemRows
    .flatMap(({ problems }) => problems.map(getFieldErrorText))
    .forEach(expectUserFacingText);
  await importItems(context, preview);
}

const CASES = [
  ["JSON bytes", JSON_BYTES, mutateBytes, restoreContent],
  ["JSON values", JSON_BYTES, mutateJsonValue, restoreContent],
  ["archive bytes", ARCHIVE_BYTES, mutateBytes, restoreContent],
  ["compressed archive bytes", COMPRESSED_ARCHIVE_BYTES, mutateBytes, restoreContent],
  ["CSV bytes", CSV_BYTES, mutateBytes, importContent],
];

test.each(CASES)(
  "mutated %s are accepted as valid, or refused with a message and no change",
  async (_name, validBytes, mutateContent, loadContent) => {
    const random = createRandom(5);
    const context = await createTestContext();
    await addPopulatedItem(context);

    for (let index = 0; index < MUTATION_COUNT / CASES.length; index += 1) {
      const tablesBefore = await readTables(context);
      const [{ reason: error }] = await Promise.allSettled([
        loadContent(context, mutateContent(validBytes, random)),
      ]);
      expect(await findIntegrityProblems(context)).toEqual(NO_INTEGRITY_PROBLEMS);

      if (error) {
        if (!(error instanceof AppError)) throw error;
        expectUserFacingText(getErrorText(error));
        expect(await readTables(context)).toEqual(tablesBefore);
      } else {
        await expect(
          readBackupContent(context, await exportJsonText(context)),
        ).resolves.toBeDefined();
        await deleteAllData(context);
        await addPopulatedItem(context);
      }
    }
  },
  TIMEOUT_MS,
);

import { listStoredFiles, readTables } from "./testContext";

// Returns the rows whose parent is missing, the files that rows lack, and the files without a row.
export async function findIntegrityProblems(context) {
  const { attachments } = await readTables(context);
  const referencedNames = attachments.map(({ storageName }) => storageName);
  const storedNames = await listStoredFiles(context);
  return {
    orphanedRows: await context.runQueries((db) => db.getAllAsync("PRAGMA foreign_key_check")),
    missingFiles: referencedNames.filter((name) => !storedNames.includes(name)),
    orphanedFiles: storedNames.filter((name) => !referencedNames.includes(name)),
  };
}

export const NO_INTEGRITY_PROBLEMS = { orphanedRows: [], missingFiles: [], orphanedFiles: [] };

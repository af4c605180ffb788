import { AppError } from "@/errors/AppError";
import { createSerialQueue } from "@/utils/serialQueue";
import { MIGRATIONS } from "./migrations";

// `secure_delete` zeroes deleted content. `cache_size` (in KiB) keeps the search index in memory.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -48000;
`;

// expo-sqlite's transaction helpers either interleave or run without foreign keys, so neither is used.
async function executeTransaction(db, work) {
  try {
    await db.execAsync("BEGIN IMMEDIATE");
    const result = await work(db);
    await db.execAsync("COMMIT");
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await db.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

async function applyMigrations(db, migrations) {
  const { user_version: storedVersion } = await db.getFirstAsync("PRAGMA user_version");
  const currentVersion = migrations.length;
  if (storedVersion === currentVersion) return;
  if (storedVersion > currentVersion) {
    throw new AppError("databaseTooNew", { storedVersion, currentVersion });
  }
  await executeTransaction(db, async () => {
    for (const migration of migrations.slice(storedVersion)) await db.execAsync(migration);
    await db.runAsync("UPDATE settings SET schemaVersion = ?", [currentVersion]);
    await db.execAsync(`PRAGMA user_version = ${currentVersion}`);
  });
}

// Opens and migrates the database. One queue serializes reads and writes, so each `work(db)`
// callback sees a consistent snapshot. A callback must not call the connection again.
export async function openConnection(openDatabase, migrations = MIGRATIONS) {
  const db = await openDatabase();
  try {
    await db.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(db, migrations);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  const enqueueJob = createSerialQueue();
  return {
    runQueries: (work) => enqueueJob(() => work(db)),
    runTransaction: (work) => enqueueJob(() => executeTransaction(db, work)),
  };
}

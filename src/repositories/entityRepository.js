import { AppError } from "@/errors/AppError";
import { splitIntoBatches } from "@/utils/jobs";
import { TABLE_NAMES, TABLES } from "./tables";

export const ROWS_PER_STATEMENT = 1000;

// Selects whole entities. `clause` is a SQL literal; all values go through `params`.
export async function selectEntities(db, tableName, clause = "", params = []) {
  const { fields, booleanFields } = TABLES[tableName];
  const rows = await db.getAllAsync(
    `SELECT ${fields.join(", ")} FROM ${tableName} ${clause}`,
    params,
  );
  for (const field of booleanFields) {
    for (const row of rows) row[field] = Boolean(row[field]);
  }
  return rows;
}

export async function findEntity(db, tableName, id) {
  const [entity] = await selectEntities(db, tableName, "WHERE id = ?", [id]);
  return entity ?? null;
}

// Like findEntity, but throws when no row has `id`.
export async function getEntity(db, tableName, id) {
  const entity = await findEntity(db, tableName, id);
  if (!entity) throw new AppError("entityMissing", { tableName, id });
  return entity;
}

// Inserts or updates `entities`. Each batch is bound as one JSON array, so it costs one statement.
// INSERT OR REPLACE is avoided because it deletes the row and cascades to its children.
export async function upsertEntities(db, tableName, entities, advanceProgress) {
  const { fields, computedColumns } = TABLES[tableName];
  const columns = [...new Set([...fields, ...Object.keys(computedColumns)])];
  const assignments = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  const statement = `
    INSERT INTO ${tableName} (${columns.join(", ")})
    SELECT ${columns.map((_column, index) => `value ->> ${index}`).join(", ")}
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`;
  const toRow = (entity) =>
    columns.map((column) => computedColumns[column]?.(entity) ?? entity[column]);

  for (const batch of splitIntoBatches(entities, ROWS_PER_STATEMENT)) {
    await db.runAsync(statement, [JSON.stringify(batch.map(toRow))]);
    await advanceProgress?.(batch.length);
  }
}

export async function deleteEntity(db, tableName, id) {
  await db.runAsync(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}

// Calls `handleBatch(entities)` for the whole table, in insertion order.
export async function forEachEntityBatch(db, tableName, handleBatch) {
  const clause = `
    WHERE rowid > coalesce((SELECT rowid FROM ${tableName} WHERE id = ?), 0)
    ORDER BY rowid LIMIT ${ROWS_PER_STATEMENT}`;
  let batch = [];
  do {
    batch = await selectEntities(db, tableName, clause, [batch.at(-1)?.id ?? null]);
    if (batch.length > 0) await handleBatch(batch);
  } while (batch.length === ROWS_PER_STATEMENT);
}

// Returns the row count of every table, keyed by table name.
export function countEntities(db) {
  const counts = TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${name}) AS ${name}`);
  return db.getFirstAsync(`SELECT ${counts.join(", ")}`);
}

export function sumCounts(entityCounts) {
  return TABLE_NAMES.reduce((sum, tableName) => sum + entityCounts[tableName], 0);
}

// Deletes children first, so that no foreign key action has to run.
export async function deleteAllEntities(db, advanceProgress) {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    const { changes } = await db.runAsync(`DELETE FROM ${tableName}`);
    await advanceProgress?.(changes);
  }
}

// Returns the latest purchase or completion date, or null when there is none.
export async function findLatestEventDate(db) {
  const { latestDate } = await db.getFirstAsync(`
    SELECT max(date) AS latestDate FROM (
      SELECT max(purchaseDate) AS date FROM items UNION ALL SELECT max(completedOn) FROM records)`);
  return latestDate;
}

// Returns free pages to the file system. It cannot run inside a transaction.
export function vacuumDatabase(db) {
  return db.execAsync("VACUUM");
}

import { selectEntities } from "./entityRepository";

export function selectItemAttachments(db, itemId) {
  return selectEntities(db, "attachments", "WHERE itemId = ? ORDER BY rowid", [itemId]);
}

export function selectAllAttachments(db) {
  return selectEntities(db, "attachments", "ORDER BY rowid");
}

// Returns the subset of `storageNames` that no attachment row references.
export async function selectUnreferencedNames(db, storageNames) {
  const rows = await db.getAllAsync(
    "SELECT value FROM json_each(?) WHERE value NOT IN (SELECT storageName FROM attachments)",
    [JSON.stringify(storageNames)],
  );
  return rows.map((row) => row.value);
}

// Returns one row per stored file, with the names of one attachment and item that use it.
export function selectStoredFiles(db) {
  return db.getAllAsync(`
    SELECT storageName, checksum, byteSize, fileName, items.name AS itemName
    FROM attachments CROSS JOIN items ON items.id = attachments.itemId
    GROUP BY storageName`);
}

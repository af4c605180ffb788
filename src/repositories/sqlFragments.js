// The columns that an item's list row displays. `photoName` is the storage name of its first photo.
export const ITEM_ROW_COLUMNS = `
  items.id, items.name, items.sortKey, items.categoryId, items.location,
  items.warrantyEndDate, items.lifetimeWarranty, items.archivedOn,
  (SELECT icon FROM categories WHERE id = items.categoryId) AS categoryIcon,
  (SELECT storageName FROM attachments
   WHERE itemId = items.id AND kind = 'photo' ORDER BY rowid LIMIT 1) AS photoName`;

// Reads the small partial index of archived items instead of joining each task to its item.
export const TASK_ITEM_NOT_ARCHIVED = `
  NOT EXISTS (SELECT 1 FROM items AS archived INDEXED BY items_archived
              WHERE archived.id = tasks.itemId AND archived.archivedOn IS NOT NULL)`;

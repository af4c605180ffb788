const CREATE_VERSION_1 = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    expiringWindowDays INTEGER NOT NULL,
    warrantyRemindersOn INTEGER NOT NULL,
    warrantyLeadDays INTEGER NOT NULL,
    appearance TEXT NOT NULL,
    notificationPermission TEXT NOT NULL,
    schemaVersion INTEGER NOT NULL
  ) STRICT;
  INSERT INTO settings VALUES (1, 30, 1, 14, 'system', 'unknown', 1);

  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    icon TEXT,
    createdAt TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    sortKey TEXT NOT NULL UNIQUE
  ) STRICT;

  CREATE TABLE items (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    categoryId TEXT REFERENCES categories (id) ON DELETE SET NULL,
    purchaseDate TEXT,
    warrantyEndDate TEXT,
    lifetimeWarranty INTEGER NOT NULL,
    serialNumber TEXT NOT NULL,
    location TEXT NOT NULL,
    brand TEXT NOT NULL,
    model TEXT NOT NULL,
    store TEXT NOT NULL,
    priceMinor INTEGER,
    currency TEXT,
    warrantyContact TEXT NOT NULL,
    archivedOn TEXT,
    warrantyReminderId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    locationKey TEXT NOT NULL,
    notes TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX items_by_category ON items (categoryId, archivedOn, sortKey, id);
  CREATE INDEX items_by_name ON items
    (sortKey, id, archivedOn, categoryId, locationKey, warrantyEndDate, lifetimeWarranty, searchText);
  CREATE INDEX items_by_warranty_end ON items (warrantyEndDate, sortKey, id) WHERE archivedOn IS NULL;
  CREATE INDEX items_by_purchase_date ON items (purchaseDate);
  CREATE INDEX items_archived ON items (id, archivedOn) WHERE archivedOn IS NOT NULL;
  CREATE INDEX items_with_reminder ON items (warrantyReminderId) WHERE warrantyReminderId IS NOT NULL;

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    intervalDays INTEGER,
    intervalMonths INTEGER,
    anchorDate TEXT,
    nextDueDate TEXT,
    reminderEnabled INTEGER NOT NULL,
    reminderTime TEXT NOT NULL,
    reminderId TEXT,
    status TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX tasks_by_item ON tasks (itemId, nextDueDate);
  CREATE INDEX tasks_by_due_date ON tasks (nextDueDate, reminderTime, id, itemId, reminderEnabled);
  CREATE INDEX tasks_with_reminder ON tasks (reminderId) WHERE reminderId IS NOT NULL;

  CREATE TABLE records (
    id TEXT PRIMARY KEY NOT NULL,
    taskId TEXT REFERENCES tasks (id) ON DELETE SET NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    title TEXT,
    completedOn TEXT NOT NULL,
    nextDueDateSet TEXT,
    costMinor INTEGER,
    currency TEXT,
    createdAt TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT;
  CREATE INDEX records_by_item ON records (itemId, completedOn);
  CREATE INDEX records_by_task ON records (taskId, completedOn);

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    fileName TEXT NOT NULL,
    mimeType TEXT NOT NULL,
    byteSize INTEGER NOT NULL,
    checksum TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    storageName TEXT NOT NULL
  ) STRICT;
  CREATE INDEX attachments_by_item ON attachments (itemId, kind);
  CREATE INDEX attachments_by_storage_name ON attachments (storageName);
`;

// MIGRATIONS[n] upgrades schema version n to n + 1. Append only: a released entry never changes.
export const MIGRATIONS = [CREATE_VERSION_1];

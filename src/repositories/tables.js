import { getStorageName } from "@/rules/attachments";
import { createSearchText } from "@/rules/search";
import { createSortKey, foldCase } from "@/rules/textFolding";

// Per table: the entity's `fields`, those stored as 0 or 1, and the columns computed on every write.
// Parents precede children, which is the order that foreign keys require for inserts.
export const TABLES = {
  categories: {
    fields: ["id", "name", "icon", "createdAt"],
    booleanFields: [],
    computedColumns: {
      nameKey: ({ name }) => foldCase(name),
      // The suffix makes the key unique, so the grouped item list is read in index order.
      sortKey: ({ name }) => `${createSortKey(name)}\t${foldCase(name)}`,
    },
  },
  items: {
    fields: [
      "id",
      "name",
      "categoryId",
      "purchaseDate",
      "warrantyEndDate",
      "serialNumber",
      "location",
      "notes",
      "brand",
      "model",
      "store",
      "priceMinor",
      "currency",
      "lifetimeWarranty",
      "warrantyContact",
      "archivedOn",
      "warrantyReminderId",
      "createdAt",
      "updatedAt",
    ],
    booleanFields: ["lifetimeWarranty"],
    computedColumns: {
      sortKey: ({ name }) => createSortKey(name),
      locationKey: ({ location }) => createSortKey(location.trim()),
      searchText: createSearchText,
    },
  },
  tasks: {
    fields: [
      "id",
      "itemId",
      "title",
      "intervalDays",
      "intervalMonths",
      "anchorDate",
      "nextDueDate",
      "reminderEnabled",
      "reminderTime",
      "reminderId",
      "status",
      "createdAt",
      "updatedAt",
    ],
    booleanFields: ["reminderEnabled"],
    computedColumns: { status: ({ nextDueDate }) => (nextDueDate ? "Active" : "Inactive") },
  },
  records: {
    fields: [
      "id",
      "taskId",
      "itemId",
      "title",
      "completedOn",
      "notes",
      "nextDueDateSet",
      "costMinor",
      "currency",
      "createdAt",
    ],
    booleanFields: [],
    computedColumns: {},
  },
  attachments: {
    fields: ["id", "itemId", "kind", "fileName", "mimeType", "byteSize", "checksum", "createdAt"],
    booleanFields: [],
    computedColumns: { storageName: getStorageName },
  },
};

export const TABLE_NAMES = Object.keys(TABLES);

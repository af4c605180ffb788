// Every write invalidates all keys under LIVE_DATA_KEY. Reads are local and paged, so that is cheap,
// and no write has to know which screens display its data.
export const LIVE_DATA_KEY = ["live"];

// Snapshots are read once and never invalidated, so a write elsewhere cannot reset an open form.
const SNAPSHOT_KEY = ["snapshot"];

export const QUERY_KEYS = {
  alertStatus: [...LIVE_DATA_KEY, "alertStatus"],
  categoryGroups: [...LIVE_DATA_KEY, "categoryGroups"],
  dueCounts: [...LIVE_DATA_KEY, "dueCounts"],
  duePages: [...LIVE_DATA_KEY, "duePages"],
  entityCounts: [...LIVE_DATA_KEY, "entityCounts"],
  inventorySummary: [...LIVE_DATA_KEY, "inventorySummary"],
  itemDetail: [...LIVE_DATA_KEY, "itemDetail"],
  itemPages: [...LIVE_DATA_KEY, "itemPages"],
  locations: [...LIVE_DATA_KEY, "locations"],
  searchPages: [...LIVE_DATA_KEY, "searchPages"],
  settings: [...LIVE_DATA_KEY, "settings"],
  usedValues: [...LIVE_DATA_KEY, "usedValues"],

  csvFile: [...SNAPSHOT_KEY, "csvFile"],
  importPreview: [...SNAPSHOT_KEY, "importPreview"],
  itemSnapshot: [...SNAPSHOT_KEY, "item"],
  recordSnapshot: [...SNAPSHOT_KEY, "record"],
  restorePreview: [...SNAPSHOT_KEY, "restorePreview"],
  startup: [...SNAPSHOT_KEY, "startup"],
  taskSnapshot: [...SNAPSHOT_KEY, "task"],
};

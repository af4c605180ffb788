// A null entry in `categoryIds` selects uncategorised items.
export const EMPTY_SEARCH = {
  query: "",
  categoryIds: [],
  warrantyStatuses: [],
  locationKey: null,
  hasDueMaintenance: false,
  isArchived: false,
};

import { useItemListStore } from "./useItemListStore";
import { resetSearch } from "./useSearchStore";

// Clears the state that refers to records, after all of them were deleted or replaced.
export function resetScreenState() {
  resetSearch();
  useItemListStore.setState(useItemListStore.getInitialState());
}

import { SearchField } from "@/components/search/SearchField";
import { SearchFilters } from "@/components/search/SearchFilters";
import { SearchResults } from "@/components/search/SearchResults";

export function SearchScreen() {
  return (
    <>
      <SearchField />
      <SearchFilters />
      <SearchResults />
    </>
  );
}

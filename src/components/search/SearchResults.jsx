import { memo } from "react";
import { i18n } from "@/constants/i18n";
import { useSearchPagesQuery } from "@/hooks/queries/search/useSearchQuery";
import { resetSearch, useSearchStore } from "@/hooks/store/useSearchStore";
import { useScreenLinks } from "@/hooks/useScreenLinks";
import { findSecondaryMatches } from "@/rules/search";
import { ItemRow } from "../item/ItemRow";
import { QueryFallback } from "../layout/QueryFallback";
import { StatusView } from "../layout/StatusView";
import { createCardEntries } from "../list/cardEntries";
import { PagedList } from "../list/PagedList";
import { AppText } from "../themed/AppText";

// Describes the matches outside the name. The location is omitted because the row always shows it.
function getMatchText(item, terms) {
  return findSecondaryMatches(item, terms)
    .filter(({ field }) => field !== "location")
    .map(({ field, text }) => `${i18n.t(`fields.${field}`)}: ${text}`)
    .join("\n");
}

function NoMatchesView() {
  return (
    <StatusView
      icon="magnify"
      title={i18n.t("search.emptyTitle")}
      text={i18n.t("search.emptyText")}
      action={{ variant: "secondary", label: i18n.t("search.clearFilters"), onPress: resetSearch }}
    />
  );
}

// Memoized, so that a keystroke does not redraw the list until its results arrive.
const ResultList = memo(function ResultList({ pages, onEndReached }) {
  const { openItem } = useScreenLinks();
  const [{ search, terms, matchCount }] = pages;
  const rows = pages.flatMap((page) => page.rows);
  const renderEntry = ({ item: { row, isFirst, isLast } }) => (
    <ItemRow
      item={row}
      detailText={getMatchText(row, terms)}
      isFirst={isFirst}
      isLast={isLast}
      onOpen={openItem}
    />
  );
  const countLine = (
    <AppText role="status" variant="caption" color="textMuted">
      {i18n.t("items.count", { count: matchCount })}
    </AppText>
  );

  return (
    <PagedList
      entries={createCardEntries("item", rows)}
      resetKey={search}
      renderItem={renderEntry}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={matchCount > 0 ? countLine : null}
      ListEmptyComponent={NoMatchesView}
    />
  );
});

export function SearchResults() {
  const { query, pages, loadNextPage } = useSearchPagesQuery(useSearchStore());
  if (!query.isSuccess) return <QueryFallback query={query} />;
  return <ResultList pages={pages} onEndReached={loadNextPage} />;
}

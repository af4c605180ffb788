import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useMemo, useRef } from "react";
import { SPACING } from "@/constants/sizes";
import { useBottomInset } from "@/hooks/useBottomInset";

// When enabled, FlashList holds the visible row in place and hides new rows above it.
const CONTENT_POSITION_OPTIONS = { disabled: true };

const getEntryKey = (entry) => entry.key;
const getEntryType = (entry) => entry.type;

// A list of `entries` (`{ key, type, … }`) that loads further pages of `query` as it nears its end.
// It scrolls to the top when `resetKey` changes.
export function PagedList({ query, entries, resetKey, ...listProps }) {
  const listRef = useRef(null);
  const bottomInset = useBottomInset();
  const contentStyle = useMemo(
    () => ({ paddingHorizontal: SPACING.page, paddingBottom: bottomInset + SPACING.xl }),
    [bottomInset],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  // Requesting a page would cancel a refetch in progress and leave stale rows, so it waits for that.
  async function loadNextPage() {
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

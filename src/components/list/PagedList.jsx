import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useMemo, useRef } from "react";
import { SPACING } from "@/constants/sizes";
import { useBottomInset } from "@/hooks/useBottomInset";

// When enabled, FlashList holds the visible row in place and hides new rows above it.
const CONTENT_POSITION_OPTIONS = { disabled: true };

// Points rendered beyond the viewport. Every row within it is redrawn when the entries change.
const DRAW_DISTANCE = 150;

const getEntryKey = (entry) => entry.key;
const getEntryType = (entry) => entry.type;

// A list of `entries` (`{ key, type, … }`) that calls `onEndReached` as it nears its end.
// It scrolls to the top when `resetKey` changes.
export function PagedList({ entries, resetKey, ...listProps }) {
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

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

import { useCallback, useMemo } from "react";
import { CategoryHeaderRow } from "@/components/item/CategoryHeaderRow";
import { createGroupedEntries } from "@/components/item/groupedEntries";
import { ItemRow } from "@/components/item/ItemRow";
import { QueryFallback } from "@/components/layout/QueryFallback";
import { StatusPage } from "@/components/layout/StatusView";
import { PagedList } from "@/components/list/PagedList";
import { i18n } from "@/constants/i18n";
import { useItemPagesQuery } from "@/hooks/queries/item/useItemQuery";
import { useScreenLinks } from "@/hooks/useScreenLinks";

export function ItemsScreen({ navigation }) {
  const { query, pages, loadNextPage, toggleCategory } = useItemPagesQuery();
  const { openItem } = useScreenLinks();
  const entries = useMemo(() => pages && createGroupedEntries(pages), [pages]);

  const renderEntry = useCallback(
    ({ item: entry }) =>
      entry.type === "header" ? (
        <CategoryHeaderRow
          group={entry.group}
          isCollapsed={entry.isCollapsed}
          onToggle={toggleCategory}
        />
      ) : (
        <ItemRow item={entry.item} isLast={entry.isLast} onOpen={openItem} />
      ),
    [toggleCategory, openItem],
  );

  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (entries.length > 0)
    return <PagedList onEndReached={loadNextPage} entries={entries} renderItem={renderEntry} />;
  return (
    <StatusPage
      icon="home-outline"
      title={i18n.t("items.emptyTitle")}
      text={i18n.t("items.emptyText")}
      action={{
        icon: "plus",
        label: i18n.t("items.addFirst"),
        onPress: () => navigation.navigate("ItemEdit", {}),
      }}
    />
  );
}

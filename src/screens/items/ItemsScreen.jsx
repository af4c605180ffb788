import { useCallback, useMemo, useState } from "react";
import { ActionButton } from "@/components/button/ActionButton";
import { CategoryHeaderRow } from "@/components/item/CategoryHeaderRow";
import { createGroupedEntries } from "@/components/item/groupedEntries";
import { ItemRow } from "@/components/item/ItemRow";
import { QueryFallback } from "@/components/layout/QueryFallback";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { StatusView } from "@/components/layout/StatusView";
import { PagedList } from "@/components/list/PagedList";
import { i18n } from "@/constants/i18n";
import { useItemPagesQuery } from "@/hooks/queries/item/useItemQuery";
import { useScreenLinks } from "@/hooks/useScreenLinks";
import { toggleValue } from "@/utils/arrays";

export function ItemsScreen({ navigation }) {
  const [collapsedCategoryIds, setCollapsedCategoryIds] = useState([]);
  const { query, pages, loadNextPage } = useItemPagesQuery(collapsedCategoryIds);
  const { openItem } = useScreenLinks();
  const entries = useMemo(() => pages && createGroupedEntries(pages), [pages]);

  const toggleCategory = useCallback(
    (categoryId) => setCollapsedCategoryIds((ids) => toggleValue(ids, categoryId)),
    [],
  );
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
    <ScrollPage>
      <StatusView
        icon="home-outline"
        title={i18n.t("items.emptyTitle")}
        text={i18n.t("items.emptyText")}
      >
        <ActionButton
          icon="plus"
          label={i18n.t("items.addFirst")}
          onPress={() => navigation.navigate("ItemEdit", {})}
        />
      </StatusView>
    </ScrollPage>
  );
}

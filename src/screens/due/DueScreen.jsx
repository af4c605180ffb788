import { useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import { ItemRow } from "@/components/item/ItemRow";
import { QueryFallback } from "@/components/layout/QueryFallback";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { StatusView } from "@/components/layout/StatusView";
import { createCardEntries } from "@/components/list/cardEntries";
import { PagedList } from "@/components/list/PagedList";
import { AlertStatusNotice } from "@/components/reminder/AlertStatusNotice";
import { DueTaskRow } from "@/components/task/DueTaskRow";
import { TaskActionSheet } from "@/components/task/TaskActionSheet";
import { AppText } from "@/components/themed/AppText";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useCalendar } from "@/contexts/CalendarContext";
import { useDuePagesQuery } from "@/hooks/queries/due/useDueQuery";
import { useOverlay } from "@/hooks/useOverlay";
import { useScreenLinks } from "@/hooks/useScreenLinks";
import { getWarrantyTimeLabel } from "@/utils/labels";

function createSectionEntries(title, type, rows) {
  return rows.length > 0
    ? [{ type: "heading", key: type, title }, ...createCardEntries(type, rows)]
    : [];
}

function createDueEntries(pages) {
  const tasks = pages.flatMap((page) => page.tasks);
  const items = pages.flatMap((page) => page.items);
  return [
    ...createSectionEntries(i18n.t("due.maintenance"), "task", tasks),
    ...createSectionEntries(i18n.t("due.warranties"), "item", items),
  ];
}

export function DueScreen() {
  const { query, pages, loadNextPage } = useDuePagesQuery();
  const { today } = useCalendar();
  const { openItem, openCompletion } = useScreenLinks();
  const menu = useOverlay();
  const entries = useMemo(() => pages && createDueEntries(pages), [pages]);

  const renderEntry = useCallback(
    ({ item: { type, title, row, isFirst, isLast } }) => {
      if (type === "heading")
        return (
          <AppText role="heading" variant="heading" style={styles.heading}>
            {title}
          </AppText>
        );
      if (type === "task")
        return (
          <DueTaskRow
            task={row}
            isFirst={isFirst}
            isLast={isLast}
            onOpenItem={openItem}
            onComplete={openCompletion}
            onShowMenu={menu.openOverlay}
          />
        );
      return (
        <ItemRow
          item={row}
          detailText={getWarrantyTimeLabel(row, today)}
          detailColor="warning"
          isFirst={isFirst}
          isLast={isLast}
          onOpen={openItem}
        />
      );
    },
    [today, openItem, openCompletion, menu.openOverlay],
  );

  if (!query.isSuccess) return <QueryFallback query={query} />;
  return (
    <>
      {entries.length > 0 ? (
        <PagedList
          onEndReached={loadNextPage}
          entries={entries}
          renderItem={renderEntry}
          ListHeaderComponent={AlertStatusNotice}
        />
      ) : (
        <ScrollPage>
          <AlertStatusNotice />
          <StatusView
            icon="check-circle-outline"
            title={i18n.t("due.emptyTitle")}
            text={i18n.t("due.emptyText")}
          />
        </ScrollPage>
      )}
      <TaskActionSheet overlay={menu} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg + SPACING.xs },
});

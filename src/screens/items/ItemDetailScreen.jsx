import { useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AttachmentSection } from "@/components/attachment/AttachmentSection";
import { BarButton } from "@/components/button/BarButton";
import { DeleteButton } from "@/components/button/DeleteButton";
import { GlyphButton } from "@/components/button/GlyphButton";
import { HistorySection } from "@/components/history/HistorySection";
import { ArchivedNotice } from "@/components/item/ArchivedNotice";
import { ItemActionSheet } from "@/components/item/ItemActionSheet";
import { ItemFacts } from "@/components/item/ItemFacts";
import { ItemSummary } from "@/components/item/ItemSummary";
import { WarrantyCard } from "@/components/item/WarrantyCard";
import { QueryFallback } from "@/components/layout/QueryFallback";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { StatusPage } from "@/components/layout/StatusView";
import { TaskSection } from "@/components/task/TaskSection";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useDeleteItemMutation } from "@/hooks/queries/item/useItemMutation";
import { useItemDetailQuery } from "@/hooks/queries/item/useItemQuery";
import { useOverlay } from "@/hooks/useOverlay";

const RECORDS_PER_PAGE = 20;

export function ItemDetailScreen({ navigation, route }) {
  const { itemId } = route.params;
  const [visibleRecordCount, setVisibleRecordCount] = useState(RECORDS_PER_PAGE);
  // One extra record tells whether there are more.
  const query = useItemDetailQuery(itemId, visibleRecordCount + 1);
  const deleteMutation = useDeleteItemMutation(navigation.goBack);
  const menu = useOverlay();
  const hasItem = Boolean(query.data);

  useLayoutEffect(() => {
    const renderHeaderActions = () => (
      <View role="toolbar" style={styles.headerActions}>
        <BarButton
          label={i18n.t("common.edit")}
          onPress={() => navigation.navigate("ItemEdit", { itemId })}
        />
        <GlyphButton
          icon="dots-horizontal"
          label={i18n.t("itemDetail.menu")}
          onPress={menu.openOverlay}
        />
      </View>
    );
    navigation.setOptions({ headerRight: hasItem ? renderHeaderActions : undefined });
  }, [navigation, itemId, hasItem, menu.openOverlay]);

  if (deleteMutation.isSuccess) return null;
  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (!hasItem) {
    return (
      <StatusPage
        icon="package-variant-remove"
        title={i18n.t("itemDetail.missingTitle")}
        text={i18n.t("itemDetail.missingText")}
        action={{ label: i18n.t("common.done"), onPress: navigation.goBack }}
      />
    );
  }

  const { item, category, tasks, records, costTotals, attachments } = query.data;
  const showMoreRecords = () => setVisibleRecordCount(visibleRecordCount + RECORDS_PER_PAGE);
  return (
    <ScrollPage>
      <View style={styles.overview}>
        <ItemSummary item={item} category={category} attachments={attachments} />
        {item.archivedOn && <ArchivedNotice item={item} />}
        <WarrantyCard item={item} />
        <ItemFacts item={item} />
      </View>
      <TaskSection item={item} tasks={tasks} />
      <AttachmentSection itemId={itemId} attachments={attachments} />
      <HistorySection
        records={records.slice(0, visibleRecordCount)}
        tasks={tasks}
        costTotals={costTotals}
        onShowMore={records.length > visibleRecordCount && showMoreRecords}
      />
      <DeleteButton
        label={i18n.t("itemDetail.delete")}
        question={i18n.t("common.deleteQuestion", { name: item.name })}
        explanation={i18n.t("itemDetail.deleteExplanation")}
        onDelete={() => deleteMutation.mutate(itemId)}
      />
      <ItemActionSheet overlay={menu} item={item} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: "row" },
  overview: { gap: SPACING.lg },
});

import { useNavigation } from "@react-navigation/native";
import { i18n } from "@/constants/i18n";
import { useFormatters } from "@/contexts/ServicesContext";
import { getRecordTitle } from "@/utils/labels";
import { ActionButton } from "../button/ActionButton";
import { PageSection } from "../layout/PageSection";
import { AppText } from "../themed/AppText";
import { RecordCard } from "./RecordCard";

// An item's completions and repairs. `onShowMore` is given when older records exist.
export function HistorySection({ records, tasks, costTotals, onShowMore }) {
  const navigation = useNavigation();
  const { formatTotals } = useFormatters();
  return (
    <PageSection
      title={i18n.t("history.title")}
      action={
        costTotals.length > 0 && (
          <AppText variant="control" color="textMuted">
            {i18n.t("history.total", { amount: formatTotals(costTotals) })}
          </AppText>
        )
      }
      note={records.length === 0 && i18n.t("history.empty")}
    >
      {records.map((record) => (
        <RecordCard
          key={record.id}
          record={record}
          title={getRecordTitle(record, tasks)}
          onPress={() => navigation.navigate("RecordEdit", { recordId: record.id })}
        />
      ))}
      {onShowMore && (
        <ActionButton variant="neutral" label={i18n.t("common.showMore")} onPress={onShowMore} />
      )}
    </PageSection>
  );
}

import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/contexts/ServicesContext";
import { suggestCategoryIcon } from "@/rules/categories";
import { getItemFacts, joinLabels } from "@/utils/labels";
import { ItemRow } from "../item/ItemRow";
import { PageSection } from "../layout/PageSection";

const SAMPLE_SIZE = 3;

// Lists the converted values, which are the ones that a wrong answer would misread.
function getConvertedValuesText(item, formatters) {
  const [purchaseDate, endDate, price] = getItemFacts(
    item,
    ["purchaseDate", "warrantyEndDate", "price"],
    formatters,
  ).map(({ value }) => value);
  return joinLabels(
    [
      purchaseDate && i18n.t("import.boughtOn", { date: purchaseDate }),
      endDate && i18n.t("import.warrantyUntil", { date: endDate }),
      price,
    ],
    " · ",
  );
}

// The first new items, as they will look in the list.
export function ImportSampleSection({ newRows }) {
  const formatters = useFormatters();
  const sampleRows = newRows.slice(0, SAMPLE_SIZE);
  if (sampleRows.length === 0) return null;
  return (
    <PageSection title={i18n.t("import.firstItems")}>
      <View style={styles.card}>
        {sampleRows.map(({ number, item }, index) => (
          <ItemRow
            key={number}
            item={{ ...item, categoryIcon: suggestCategoryIcon(item.categoryName ?? "") }}
            detailText={getConvertedValuesText(item, formatters)}
            detailColor="text"
            isFirst={index === 0}
            isLast={index === sampleRows.length - 1}
          />
        ))}
      </View>
    </PageSection>
  );
}

const styles = StyleSheet.create({
  // Cancels the top margin that a card has in a list.
  card: { marginTop: -SPACING.md },
});

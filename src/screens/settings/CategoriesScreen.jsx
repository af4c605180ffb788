import { ActionButton } from "@/components/button/ActionButton";
import { QueryFallback } from "@/components/layout/QueryFallback";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { StatusView } from "@/components/layout/StatusView";
import { ActionRow } from "@/components/list/ActionRow";
import { ExpandableRows } from "@/components/list/ExpandableRows";
import { getCategoryGlyph } from "@/constants/categoryIcons";
import { i18n } from "@/constants/i18n";
import { useCategoryGroupsQuery } from "@/hooks/queries/category/useCategoryQuery";

const INITIAL_ROW_COUNT = 50;

export function CategoriesScreen({ navigation }) {
  const query = useCategoryGroupsQuery();
  if (!query.isSuccess) return <QueryFallback query={query} />;

  const categories = query.data.filter(({ id }) => id !== null);
  const renderCategory = (category) => (
    <ActionRow
      key={category.id}
      icon={getCategoryGlyph(category.icon)}
      label={category.name}
      value={i18n.t("items.count", { count: category.itemCount })}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate("CategoryEdit", { category })}
    />
  );
  return (
    <ScrollPage
      footer={
        <ActionButton
          icon="plus"
          label={i18n.t("categories.add")}
          onPress={() => navigation.navigate("CategoryEdit", {})}
        />
      }
    >
      {categories.length > 0 ? (
        <ExpandableRows
          rows={categories}
          initialCount={INITIAL_ROW_COUNT}
          renderRow={renderCategory}
        />
      ) : (
        <StatusView
          icon="shape-outline"
          title={i18n.t("categories.emptyTitle")}
          text={i18n.t("categories.emptyText")}
        />
      )}
    </ScrollPage>
  );
}

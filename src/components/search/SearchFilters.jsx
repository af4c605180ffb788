import { ScrollView, StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useCategoryGroupsQuery } from "@/hooks/queries/category/useCategoryQuery";
import { useLocationsQuery } from "@/hooks/queries/search/useSearchQuery";
import { updateSearch, useSearchStore } from "@/hooks/store/useSearchStore";
import { useIsTextLarge } from "@/hooks/useLargeText";
import { useOverlay } from "@/hooks/useOverlay";
import { WARRANTY_STATUSES } from "@/rules/warranty";
import { toggleValue } from "@/utils/arrays";
import { ToggleChip } from "../button/ChipButton";
import { createCategoryOptions } from "../category/categoryOptions";
import { FilterChip } from "./FilterChip";

const WARRANTY_OPTIONS = WARRANTY_STATUSES.map((status) => ({
  value: status,
  label: i18n.t(`warranty.status.${status}`),
}));

export function SearchFilters() {
  // The query is left out so that typing does not re-render the chips.
  const { categoryIds, warrantyStatuses, locationKey, hasDueMaintenance, isArchived } =
    useSearchStore(useShallow(({ query, ...filters }) => filters));
  // With large text, wrapped chips would fill the screen, so they scroll instead.
  const isTextLarge = useIsTextLarge();
  const categorySheet = useOverlay();
  const warrantySheet = useOverlay();
  const locationSheet = useOverlay();
  const { data: groups = [] } = useCategoryGroupsQuery();
  const { data: locations = [] } = useLocationsQuery(locationSheet.isVisible);
  const locationOptions = locations.map(({ key, name }) => ({ value: key, label: name }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      scrollEnabled={isTextLarge}
      contentContainerStyle={[styles.chips, !isTextLarge && styles.wrapped]}
    >
      <FilterChip
        isMultiple
        overlay={categorySheet}
        title={i18n.t("fields.category")}
        options={createCategoryOptions(groups)}
        selectedValues={categoryIds}
        onSelect={(id) => updateSearch({ categoryIds: toggleValue(categoryIds, id) })}
      />
      <FilterChip
        isMultiple
        overlay={warrantySheet}
        title={i18n.t("warranty.title")}
        options={WARRANTY_OPTIONS}
        selectedValues={warrantyStatuses}
        onSelect={(status) =>
          updateSearch({ warrantyStatuses: toggleValue(warrantyStatuses, status) })
        }
      />
      <FilterChip
        overlay={locationSheet}
        title={i18n.t("fields.location")}
        options={[{ value: null, label: i18n.t("search.anyLocation") }, ...locationOptions]}
        selectedValues={[locationKey]}
        isActive={locationKey !== null}
        onSelect={(key) => updateSearch({ locationKey: key })}
      />
      <ToggleChip
        label={i18n.t("search.hasDueMaintenance")}
        isChecked={hasDueMaintenance}
        onPress={() => updateSearch({ hasDueMaintenance: !hasDueMaintenance })}
      />
      <ToggleChip
        label={i18n.t("search.archived")}
        isChecked={isArchived}
        onPress={() => updateSearch({ isArchived: !isArchived })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  wrapped: { width: "100%", flexWrap: "wrap" },
  chips: { columnGap: SPACING.sm, paddingHorizontal: SPACING.page, paddingVertical: SPACING.xs },
});

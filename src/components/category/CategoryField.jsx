import { View } from "react-native";
import { i18n } from "@/constants/i18n";
import { useFormField } from "@/hooks/forms/useFormField";
import { useCategoryGroupsQuery } from "@/hooks/queries/category/useCategoryQuery";
import { useOverlay } from "@/hooks/useOverlay";
import { foldCase } from "@/rules/textFolding";
import { ChipButton, ChipRow } from "../button/ChipButton";
import { ClearButton } from "../button/ClearButton";
import { OptionSheet } from "../dialog/OptionSheet";
import { SelectField } from "../input/SelectField";
import { TextField } from "../input/TextField";
import { createCategoryOptions } from "./categoryOptions";

const NEW_CATEGORY = Symbol("newCategory");

// Picks `categoryId`. While `categoryName` is not null, it shows a text field for a new category.
export function CategoryField() {
  const categoryId = useFormField("categoryId");
  const categoryName = useFormField("categoryName");
  const options = createCategoryOptions(useCategoryGroupsQuery().data ?? []);
  const sheet = useOverlay();

  const usedNames = options.map(({ label }) => foldCase(label));
  const suggestedNames = i18n
    .t("categories.suggestions")
    .filter((name) => !usedNames.includes(foldCase(name)));

  return (
    <View>
      {categoryName.value === null ? (
        <SelectField
          label={i18n.t("fields.category")}
          valueText={options.find(({ value }) => value === categoryId.value)?.label}
          onPress={sheet.openOverlay}
        />
      ) : (
        <>
          <TextField
            autoFocus
            name="categoryName"
            label={i18n.t("categories.new")}
            trailingButton={
              <ClearButton
                label={i18n.t("categories.useExisting")}
                onPress={() => categoryName.setValue(null)}
              />
            }
          />
          <ChipRow>
            {suggestedNames.map((name) => (
              <ChipButton key={name} label={name} onPress={() => categoryName.setValue(name)} />
            ))}
          </ChipRow>
        </>
      )}
      <OptionSheet
        overlay={sheet}
        title={i18n.t("fields.category")}
        options={[
          { value: NEW_CATEGORY, label: i18n.t("categories.newOption"), icon: "plus" },
          ...options,
        ]}
        selectedValues={[categoryId.value]}
        onSelect={(value) =>
          value === NEW_CATEGORY ? categoryName.setValue("") : categoryId.setValue(value)
        }
      />
    </View>
  );
}

import { DeleteButton } from "@/components/button/DeleteButton";
import { CategoryIconField } from "@/components/category/CategoryIconField";
import { TextField } from "@/components/input/TextField";
import { FormPage } from "@/components/layout/FormPage";
import { i18n } from "@/constants/i18n";
import { useFormController } from "@/hooks/forms/useFormController";
import {
  useDeleteCategoryMutation,
  useSaveCategoryMutation,
} from "@/hooks/queries/category/useCategoryMutation";

// Edits the route's `category`, or creates one.
export function CategoryEditScreen({ route }) {
  const { category } = route.params;
  const saveMutation = useSaveCategoryMutation();
  const deleteMutation = useDeleteCategoryMutation();
  const controller = useFormController({
    defaultValues: { name: category?.name ?? "", icon: category?.icon ?? null },
    saveValues: (values) => saveMutation.mutateAsync({ ...values, id: category?.id }),
  });

  return (
    <FormPage
      title={i18n.t(category ? "categories.edit" : "categories.new")}
      controller={controller}
    >
      <TextField name="name" label={i18n.t("fields.name")} autoFocus={!category} />
      <CategoryIconField />
      {category && (
        <DeleteButton
          label={i18n.t("categories.delete")}
          question={i18n.t("common.deleteQuestion", { name: category.name })}
          explanation={i18n.t("categories.deleteExplanation")}
          onDelete={() => deleteMutation.mutate(category.id, { onSuccess: controller.closeForm })}
        />
      )}
    </FormPage>
  );
}

import { deleteCategory, saveCategory } from "@/services/categoryService";
import { removeCategoryFilter } from "../../store/useSearchStore";
import { useActionMutation, useFormMutation } from "../useServiceMutation";

export function useSaveCategoryMutation() {
  return useFormMutation(saveCategory);
}

export function useDeleteCategoryMutation() {
  return useActionMutation(deleteCategory, {
    onSuccess: (_result, categoryId) => removeCategoryFilter(categoryId),
  });
}

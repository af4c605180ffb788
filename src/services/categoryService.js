import { ValidationError } from "@/errors/ValidationError";
import { selectCategories } from "@/repositories/categoryRepository";
import { deleteEntity, getEntity, upsertEntities } from "@/repositories/entityRepository";
import { isReservedCategoryName, suggestCategoryIcon } from "@/rules/categories";
import { foldCase } from "@/rules/textFolding";
import { categoryFieldsSchema } from "@/validation/categoryValidation";
import { validateInput } from "@/validation/validate";
import { createIdentity } from "./entityIdentity";

// Replaces each item's `categoryName` with a `categoryId`, inserting the categories that are new.
export async function assignCategories(context, db, items) {
  const categories = await selectCategories(db);
  const idsByName = new Map(categories.map(({ id, name }) => [foldCase(name), id]));
  const newCategories = [];

  function resolveCategoryId(name) {
    if (isReservedCategoryName(name)) return null;
    if (!idsByName.has(foldCase(name))) {
      const category = { ...createIdentity(context), name, icon: suggestCategoryIcon(name) };
      newCategories.push(category);
      idsByName.set(foldCase(name), category.id);
    }
    return idsByName.get(foldCase(name));
  }

  const assignedItems = items.map(({ categoryName, ...item }) =>
    categoryName ? { ...item, categoryId: resolveCategoryId(categoryName) } : item,
  );
  await upsertEntities(db, "categories", newCategories);
  return assignedItems;
}

// Updates the category `id`, or creates one.
export function saveCategory(context, { id, ...input }) {
  return context.commitChanges(async (db) => {
    const fields = validateInput(categoryFieldsSchema, input);
    if (isReservedCategoryName(fields.name)) {
      throw new ValidationError([{ field: "name", code: "reservedCategory" }]);
    }
    const otherCategories = (await selectCategories(db)).filter((other) => other.id !== id);
    if (otherCategories.some(({ name }) => foldCase(name) === foldCase(fields.name))) {
      throw new ValidationError([{ field: "name", code: "duplicateCategory" }]);
    }
    const identity = id ? await getEntity(db, "categories", id) : createIdentity(context);
    const category = { ...identity, ...fields };
    await upsertEntities(db, "categories", [category]);
    return category;
  });
}

// The foreign key sets `categoryId` to null on the category's items.
export function deleteCategory(context, categoryId) {
  return context.commitChanges((db) => deleteEntity(db, "categories", categoryId));
}

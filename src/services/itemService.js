import { selectItemAttachments } from "@/repositories/attachmentRepository";
import { deleteEntity, getEntity, upsertEntities } from "@/repositories/entityRepository";
import { selectItemTasks } from "@/repositories/taskRepository";
import { getStorageName } from "@/rules/attachments";
import { itemInputSchema } from "@/validation/itemValidation";
import { validateInput } from "@/validation/validate";
import { assignCategories } from "./categoryService";
import { applyChanges, createIdentity } from "./entityIdentity";
import { deleteUnreferencedFiles } from "./fileStorageService";

async function copyTasks(context, db, sourceItemId, targetItemId) {
  const sourceTasks = await selectItemTasks(db, sourceItemId);
  const copies = sourceTasks.map((task) => ({
    ...task,
    ...createIdentity(context),
    itemId: targetItemId,
    reminderId: null,
  }));
  await upsertEntities(db, "tasks", copies);
}

// Updates the item `id`, or creates one. A new item receives copies of the tasks of `sourceItemId`.
export function saveItem(context, { id, sourceItemId, ...input }) {
  return context.commitChanges(async (db) => {
    const storedEntity = id ? await getEntity(db, "items", id) : null;
    const validationContext = { latestDate: context.getToday(), storedEntity };
    const fields = validateInput(itemInputSchema, { ...storedEntity, ...input }, validationContext);
    const [item] = await assignCategories(context, db, [
      applyChanges(context, storedEntity ?? createIdentity(context), fields),
    ]);
    await upsertEntities(db, "items", [item]);
    if (sourceItemId) await copyTasks(context, db, sourceItemId, item.id);
    return item;
  });
}

export function setItemArchived(context, { itemId, isArchived }) {
  return context.commitChanges(async (db) => {
    const item = await getEntity(db, "items", itemId);
    const archivedOn = isArchived ? context.getToday() : null;
    await upsertEntities(db, "items", [applyChanges(context, item, { archivedOn })]);
  });
}

// Foreign keys cascade to the item's tasks, records and attachment rows.
export async function deleteItem(context, itemId) {
  const attachments = await context.commitChanges(async (db) => {
    const itemAttachments = await selectItemAttachments(db, itemId);
    await deleteEntity(db, "items", itemId);
    return itemAttachments;
  });
  context.alerts.dismissDeliveredAlerts(itemId);
  await deleteUnreferencedFiles(context, attachments.map(getStorageName));
}

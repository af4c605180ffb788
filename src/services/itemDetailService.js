import { selectItemAttachments } from "@/repositories/attachmentRepository";
import { findEntity, getEntity } from "@/repositories/entityRepository";
import { selectCostTotals, selectItemRecords } from "@/repositories/recordRepository";
import { selectItemTasks } from "@/repositories/taskRepository";

export function getItem(context, itemId) {
  return context.runQueries((db) => getEntity(db, "items", itemId));
}

// Returns the item with everything that belongs to it, or null when it does not exist.
// `recordLimit` caps the history; without it, all records are returned.
export function getItemDetail(context, itemId, recordLimit) {
  return context.runQueries(async (db) => {
    const item = await findEntity(db, "items", itemId);
    if (!item) return null;
    return {
      item,
      category: await findEntity(db, "categories", item.categoryId),
      tasks: await selectItemTasks(db, itemId),
      records: await selectItemRecords(db, itemId, recordLimit),
      costTotals: await selectCostTotals(db, itemId),
      attachments: await selectItemAttachments(db, itemId),
    };
  });
}

import {
  deleteEntity,
  findEntity,
  getEntity,
  upsertEntities,
} from "@/repositories/entityRepository";
import { completionSchema, recordFieldsSchema, repairSchema } from "@/validation/recordValidation";
import { validateInput } from "@/validation/validate";
import { applyChanges, createIdentity } from "./entityIdentity";

export function getRecord(context, recordId) {
  return context.runQueries((db) => getEntity(db, "records", recordId));
}

// Adds a history record and moves the task to `nextDueDateSet`. Returns the input of undoCompletion.
export function completeTask(context, { taskId, ...input }) {
  return context.commitChanges(async (db) => {
    const fields = validateInput(completionSchema, input, { latestDate: context.getToday() });
    const task = await getEntity(db, "tasks", taskId);
    const record = { ...createIdentity(context), ...fields, taskId, itemId: task.itemId };
    const updatedTask = applyChanges(context, task, { nextDueDate: record.nextDueDateSet });
    await upsertEntities(db, "records", [record]);
    await upsertEntities(db, "tasks", [updatedTask]);
    return { record, previousDueDate: task.nextDueDate };
  });
}

// Deletes the record and restores the due date, unless that date has been changed again since.
export function undoCompletion(context, { record, previousDueDate }) {
  return context.commitChanges(async (db) => {
    const { taskId } = await getEntity(db, "records", record.id);
    await deleteEntity(db, "records", record.id);
    const task = await findEntity(db, "tasks", taskId);
    if (task && task.nextDueDate === record.nextDueDateSet) {
      const restoredTask = applyChanges(context, task, { nextDueDate: previousDueDate });
      await upsertEntities(db, "tasks", [restoredTask]);
    }
  });
}

export function logRepair(context, { itemId, ...input }) {
  return context.commitChanges(async (db) => {
    const fields = validateInput(repairSchema, input, { latestDate: context.getToday() });
    await getEntity(db, "items", itemId);
    const record = { ...createIdentity(context), ...fields, itemId };
    await upsertEntities(db, "records", [record]);
    return record;
  });
}

// Corrects a history record. The task's schedule does not change.
export function updateRecord(context, { id, ...input }) {
  return context.commitChanges(async (db) => {
    const storedEntity = await getEntity(db, "records", id);
    const schema = storedEntity.title === null ? recordFieldsSchema : repairSchema;
    const validationContext = { latestDate: context.getToday(), storedEntity };
    const fields = validateInput(schema, { ...storedEntity, ...input }, validationContext);
    const record = { ...storedEntity, ...fields };
    // `nextDueDateSet` must stay later than `completedOn`, or the record would not restore.
    if (record.nextDueDateSet && record.nextDueDateSet <= record.completedOn) {
      record.nextDueDateSet = null;
    }
    await upsertEntities(db, "records", [record]);
  });
}

export function deleteRecord(context, recordId) {
  return context.commitChanges((db) => deleteEntity(db, "records", recordId));
}

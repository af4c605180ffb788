import { deleteEntity, getEntity, upsertEntities } from "@/repositories/entityRepository";
import { findLastCompletionDate } from "@/repositories/recordRepository";
import { selectItemTasks } from "@/repositories/taskRepository";
import { addCalendarDays } from "@/rules/calendar";
import { getAnchorDate, getDeferralStartDate, getNextDueDate } from "@/rules/schedule";
import { activeTaskSchema, deferralSchema, taskFieldsSchema } from "@/validation/taskValidation";
import { validateInput } from "@/validation/validate";
import { applyChanges, createIdentity } from "./entityIdentity";

// Returns what the task forms start from. `task` is null when `taskId` is absent.
export function getTaskDetail(context, { itemId, taskId = null }) {
  return context.runQueries(async (db) => ({
    item: await getEntity(db, "items", itemId),
    itemTasks: await selectItemTasks(db, itemId),
    task: taskId && (await getEntity(db, "tasks", taskId)),
    lastCompletedOn: await findLastCompletionDate(db, taskId),
  }));
}

// Updates the given fields of the task `id`, or creates a task.
export function saveTask(context, { id, ...input }) {
  return context.commitChanges(async (db) => {
    const storedTask = id ? await getEntity(db, "tasks", id) : null;
    const schema = storedTask?.nextDueDate === null ? taskFieldsSchema : activeTaskSchema;
    const fields = validateInput(schema, { ...storedTask, ...input });
    await getEntity(db, "items", fields.itemId);
    const isFixedSchedule = input.isFixedSchedule ?? Boolean(storedTask?.anchorDate);
    const anchorDate = getAnchorDate({ ...fields, isFixedSchedule }, storedTask);
    const task = applyChanges(context, storedTask ?? createIdentity(context), {
      ...fields,
      anchorDate,
    });
    await upsertEntities(db, "tasks", [task]);
    return task;
  });
}

// The foreign key sets `taskId` to null on the task's records.
export function deleteTask(context, taskId) {
  return context.commitChanges((db) => deleteEntity(db, "tasks", taskId));
}

// Moves the due date to `getDueDate(task, startDate)` and returns it. History and anchor are untouched.
function deferTask(context, taskId, getDueDate) {
  return context.commitChanges(async (db) => {
    const task = await getEntity(db, "tasks", taskId);
    const startDate = getDeferralStartDate(task, context.getToday());
    const changes = validateInput(
      deferralSchema,
      { nextDueDate: getDueDate(task, startDate) },
      { startDate },
    );
    await upsertEntities(db, "tasks", [applyChanges(context, task, changes)]);
    return changes.nextDueDate;
  });
}

// Postpones to `nextDueDate`, or by `dayCount` days when that is given.
export function postponeTask(context, { taskId, dayCount, nextDueDate }) {
  return deferTask(context, taskId, (_task, startDate) =>
    dayCount ? addCalendarDays(startDate, dayCount) : nextDueDate,
  );
}

export function skipTask(context, taskId) {
  return deferTask(context, taskId, getNextDueDate);
}

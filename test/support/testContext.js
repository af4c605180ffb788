import { ATTACHMENT_DIRECTORY } from "@/rules/attachments";
import { addCalendarDays } from "@/rules/calendar";
import { addAttachment } from "@/services/attachmentService";
import { saveItem } from "@/services/itemService";
import { completeTask } from "@/services/recordService";
import { createServiceContext } from "@/services/serviceContext";
import { saveTask } from "@/services/taskService";
import { createFakeDevice, IMAGE_MARKER, TODAY } from "../fakes/fakeDevice";

export { TODAY };

const DATA_TABLES = ["settings", "categories", "items", "tasks", "records", "attachments"];

export function getOffsetDate(dayOffset) {
  return addCalendarDays(TODAY, dayOffset);
}

export function createTestContext(deviceOptions) {
  return createServiceContext(createFakeDevice(deviceOptions));
}

export function addItem(context, fields) {
  return saveItem(context, { name: "Dishwasher", ...fields });
}

// Adds a task that is due tomorrow with its reminder on, to a new item unless `itemId` is given.
export async function addTask(context, fields = {}) {
  const itemId = fields.itemId ?? (await addItem(context)).id;
  return saveTask(context, {
    title: "Clean filter",
    nextDueDate: getOffsetDate(1),
    reminderEnabled: true,
    ...fields,
    itemId,
  });
}

export function addCompletion(context, task, fields) {
  return completeTask(context, {
    taskId: task.id,
    completedOn: TODAY,
    nextDueDateSet: getOffsetDate(30),
    ...fields,
  });
}

export function addReceipt(context, itemId, content = `${IMAGE_MARKER}receipt`, name = "Till.png") {
  return addAttachment(context, {
    itemId,
    kind: "receipt",
    file: context.device.createPickedFile(content, name),
  });
}

// Adds one item with a category, a warranty, a task, a record and a receipt.
export async function addPopulatedItem(context, name = "Dishwasher") {
  const item = await addItem(context, {
    name,
    categoryName: "Kitchen",
    warrantyEndDate: getOffsetDate(60),
  });
  const task = await addTask(context, { itemId: item.id, intervalDays: 30 });
  const completion = await addCompletion(context, task);
  const receipt = await addReceipt(context, item.id, `${IMAGE_MARKER}${name}`);
  return { item, task, completion, receipt };
}

// Waits for the reconciliation in progress, then returns the pending alerts, soonest first.
export async function getPendingAlerts(context) {
  await context.alerts.getAlertStatus();
  const { pending } = context.device.reminders.getState();
  return pending.toSorted((first, second) => first.fireAt.localeCompare(second.fireAt));
}

// Reads every table directly, without the columns that the reconciler owns.
export function readTables(context) {
  return context.runQueries(async (db) => {
    const tables = {};
    for (const name of DATA_TABLES) {
      const rows = await db.getAllAsync(`SELECT * FROM ${name} ORDER BY rowid`);
      tables[name] = rows.map(
        ({ reminderId, warrantyReminderId, notificationPermission, ...row }) => row,
      );
    }
    return tables;
  });
}

export function listStoredFiles(context) {
  return context.device.files.listFileNames(ATTACHMENT_DIRECTORY);
}

// Resolves to the `{ field: code }` of the ValidationError that `promise` rejects with.
export async function getFieldErrorCodes(promise) {
  const error = await getRejection(promise);
  return Object.fromEntries(error.fieldErrors.map(({ field, code }) => [field, code]));
}

export function getRejection(promise) {
  return promise.then(
    () => Promise.reject(new Error("Expected the promise to reject")),
    (error) => error,
  );
}

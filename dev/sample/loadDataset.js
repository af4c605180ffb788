import { addCalendarDays, addCalendarMonths } from "@/rules/calendar";
import { addAttachment } from "@/services/attachmentService";
import { deleteAllData } from "@/services/dataDeletionService";
import { saveItem } from "@/services/itemService";
import { completeTask, logRepair } from "@/services/recordService";
import { restoreBackup } from "@/services/restoreService";
import { saveTask } from "@/services/taskService";
import { generateBackup } from "../../test/support/generatedBackup";
import { SAMPLE_ITEMS } from "./sampleHousehold";
import { drawReceipt } from "./sampleReceipt";

const GENERATED_ITEM_COUNT = 5000;

function getOffsetDate(context, dayOffset) {
  return addCalendarDays(context.getToday(), dayOffset);
}

async function addSampleTask(context, itemId, { dueOffset, completionNotes, ...fields }) {
  const nextDueDate = getOffsetDate(context, dueOffset);
  const task = await saveTask(context, { ...fields, itemId, nextDueDate, reminderEnabled: true });
  if (!completionNotes) return;
  await completeTask(context, {
    taskId: task.id,
    completedOn: addCalendarDays(nextDueDate, -task.intervalDays),
    notes: completionNotes,
    nextDueDateSet: nextDueDate,
  });
}

function addSampleReceipt(context, item) {
  const { formatCalendarDate, formatMoney } = context.formatters;
  const rule = "-".repeat(30);
  const lines = [
    item.store.toUpperCase(),
    formatCalendarDate(item.purchaseDate),
    rule,
    item.name,
    `${item.brand} ${item.model}`,
    item.serialNumber,
    rule,
    `TOTAL ${formatMoney(item.priceMinor, item.currency)}`,
    "Paid by card",
    rule,
    "Keep this receipt",
  ];
  return addAttachment(context, { itemId: item.id, kind: "receipt", file: drawReceipt(lines) });
}

async function addSampleItem(context, { warranty, tasks = [], repair, hasReceipt, ...fields }) {
  const warrantyEndDate = warranty && getOffsetDate(context, warranty.endOffset);
  const purchaseDate = warranty && addCalendarMonths(warrantyEndDate, -12 * warranty.years);
  const { currency } = context.device.locale;
  const item = await saveItem(context, { ...fields, purchaseDate, warrantyEndDate, currency });

  for (const task of tasks) await addSampleTask(context, item.id, task);
  if (hasReceipt) await addSampleReceipt(context, item);
  if (repair) {
    const completedOn = getOffsetDate(context, repair.offset);
    await logRepair(context, { ...repair, itemId: item.id, completedOn, currency });
  }
}

// Replaces all data with the dataset "household" or "generated".
export async function loadDataset(context, datasetName) {
  if (datasetName === "generated") {
    await restoreBackup(
      context,
      generateBackup({ itemCount: GENERATED_ITEM_COUNT, today: context.getToday() }),
    );
    return;
  }
  await deleteAllData(context);
  for (const sampleItem of SAMPLE_ITEMS) await addSampleItem(context, sampleItem);
  await context.alerts.getAlertStatus();
}

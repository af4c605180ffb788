import { deleteAttachment } from "@/services/attachmentService";
import { deleteCategory } from "@/services/categoryService";
import { deleteAllData } from "@/services/dataDeletionService";
import { deleteUnusedFiles } from "@/services/fileStorageService";
import { deleteItem, saveItem, setItemArchived } from "@/services/itemService";
import { savePreferences } from "@/services/preferencesService";
import { deleteRecord, logRepair, undoCompletion, updateRecord } from "@/services/recordService";
import { createServiceContext } from "@/services/serviceContext";
import { deleteTask, postponeTask, saveTask, skipTask } from "@/services/taskService";
import { IMAGE_MARKER } from "../fakes/fakeDevice";
import { addCompletion, addReceipt, addTask, readTables } from "../support/testContext";
import {
  exportArchiveBytes,
  exportJsonText,
  importCsv,
  restoreContent,
} from "../support/transfers";
import { createEmptyModel, shiftDate } from "./alertModel";

const INTERVAL_DAYS = 30;

const getDeferralStart = ({ dueDate }, today) => (dueDate > today ? dueDate : today);

// Each action changes the app and the model alike. These act on one `item`, and can therefore
// overlap with actions on other items.
export const ITEM_ACTIONS = {
  async editItem({ context, random, today }, item) {
    item.name = `Item ${random.getInteger(1, 999)}`;
    item.endDate = random.getBoolean(0.8) ? shiftDate(today, random.getInteger(-5, 60)) : null;
    await saveItem(context, {
      id: item.id,
      name: item.name,
      warrantyEndDate: item.endDate,
      categoryName: random.pickValue(["A", "B"]),
    });
  },
  async toggleArchived({ context }, item) {
    item.isArchived = !item.isArchived;
    await setItemArchived(context, { itemId: item.id, isArchived: item.isArchived });
  },
  async deleteItem({ context, model }, item) {
    model.items = model.items.filter((other) => other !== item);
    model.tasks = model.tasks.filter((task) => task.itemId !== item.id);
    await deleteItem(context, item.id);
  },
  async duplicateItem({ context, model }, item) {
    const { id } = await saveItem(context, { name: "Copy", sourceItemId: item.id });
    model.items.push({ id, name: "Copy" });
    const copies = (await readTables(context)).tasks.filter((task) => task.itemId === id);
    model.tasks.push(
      ...copies.map((task) => ({
        id: task.id,
        itemId: id,
        dueDate: task.nextDueDate,
        isOn: Boolean(task.reminderEnabled),
      })),
    );
  },
  async addTask({ context, model, random, today }, { id: itemId }) {
    const dueDate = shiftDate(today, random.getInteger(-3, 20));
    const { id } = await addTask(context, {
      itemId,
      nextDueDate: dueDate,
      intervalDays: INTERVAL_DAYS,
    });
    model.tasks.push({ id, itemId, dueDate, isOn: true });
  },
  async addAndMaybeDeleteReceipt({ context, random }, item) {
    const receipt = await addReceipt(context, item.id, IMAGE_MARKER + random.getInteger(1, 3));
    if (random.getBoolean(0.3)) await deleteAttachment(context, receipt);
  },
  async logAndChangeRepair({ context, random, today }, item) {
    const { id } = await logRepair(context, { itemId: item.id, title: "Fix", completedOn: today });
    await (random.getBoolean()
      ? updateRecord(context, { id, notes: "Edited" })
      : deleteRecord(context, id));
  },
};

export const TASK_ACTIONS = {
  async editTask({ context, random, today }, task) {
    Object.assign(task, {
      isOn: random.getBoolean(0.7),
      dueDate: shiftDate(today, random.getInteger(0, 9)),
    });
    await saveTask(context, { id: task.id, reminderEnabled: task.isOn, nextDueDate: task.dueDate });
  },
  async completeAndMaybeUndo({ context, random, today }, task) {
    const nextDueDateSet = random.getBoolean(0.8)
      ? shiftDate(today, random.getInteger(1, 30))
      : null;
    const completion = await addCompletion(context, task, { completedOn: today, nextDueDateSet });
    if (random.getBoolean(0.3)) await undoCompletion(context, completion);
    else task.dueDate = nextDueDateSet;
  },
  async postponeTask({ context, today }, task) {
    task.dueDate = shiftDate(getDeferralStart(task, today), 7);
    await postponeTask(context, { taskId: task.id, dayCount: 7 });
  },
  async skipTask({ context, today }, task) {
    task.dueDate = shiftDate(getDeferralStart(task, today), INTERVAL_DAYS);
    await skipTask(context, task.id);
  },
  async deleteTask({ context, model }, task) {
    model.tasks = model.tasks.filter((other) => other !== task);
    await deleteTask(context, task.id);
  },
};

// These affect everything, so they run alone. They may replace members of `state`.
export const GLOBAL_ACTIONS = {
  async importItems({ context, model, random, today }) {
    const prefix = `Batch ${random.getInteger(1, 1e9)}`;
    const rows = Array.from({ length: random.pickValue([4, 80]) }, (_value, index) => ({
      name: `${prefix} ${index}`,
      endDate: shiftDate(today, random.getInteger(10, 200)),
    }));
    await importCsv(
      context,
      ["Name,Expires", ...rows.map((row) => `${row.name},${row.endDate}`)].join("\n"),
    );
    const { items } = await readTables(context);
    model.items.push(
      ...rows.map((row) => ({ ...row, id: items.find(({ name }) => name === row.name).id })),
    );
  },
  async changePreferences({ context, model, random }) {
    Object.assign(model, {
      leadDays: random.getInteger(1, 30),
      areWarrantyAlertsOn: random.getBoolean(0.8),
    });
    await savePreferences(context, {
      warrantyLeadDays: model.leadDays,
      warrantyRemindersOn: model.areWarrantyAlertsOn,
    });
  },
  async deleteCategories({ context }) {
    for (const { id } of (await readTables(context)).categories) await deleteCategory(context, id);
  },
  async changeDeviceState({ context, random, today }) {
    const { clock, reminders } = context.device;
    reminders.setPermission(
      random.pickValue(["granted", "granted", "granted", "denied", "unknown"]),
    );
    clock.setLocalTime(
      `${shiftDate(today, random.getInteger(-10, 30))}T${random.pickValue(["00:00", "08:59", "09:00", "23:59"])}`,
    );
    if (random.getBoolean()) clock.setUtcOffsetHours(random.getInteger(-12, 14));
    const dueAlerts = reminders
      .getState()
      .pending.filter(({ fireAt }) => fireAt <= clock.getLocalTime());
    dueAlerts.forEach(({ id }) => reminders.deliverAlert(id));
    // The app returns to the foreground.
    await context.alerts.reconcileAlerts();
  },
  async restartApp(state) {
    state.context = await createServiceContext(state.context.device);
    await Promise.all([state.context.alerts.reconcileAlerts(), deleteUnusedFiles(state.context)]);
  },
  async exportOrRestoreBackup(state) {
    const { context, model, random, savedBackup } = state;
    if (savedBackup) {
      await restoreContent(context, savedBackup.content);
      Object.assign(state, { model: savedBackup.model, savedBackup: null });
    } else {
      const exportBackup = random.pickValue([exportArchiveBytes, exportJsonText]);
      state.savedBackup = {
        content: await exportBackup(context),
        model: JSON.parse(JSON.stringify(model)),
      };
    }
  },
  async deleteAllData(state) {
    state.model = createEmptyModel();
    await deleteAllData(state.context);
  },
};

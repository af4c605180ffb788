import { deleteItem, saveItem, setItemArchived } from "@/services/itemService";
import { savePreferences } from "@/services/preferencesService";
import { undoCompletion } from "@/services/recordService";
import { createServiceContext } from "@/services/serviceContext";
import { postponeTask, saveTask, skipTask } from "@/services/taskService";
import {
  addCompletion,
  addItem,
  addTask,
  createTestContext,
  getOffsetDate,
  getPendingAlerts,
  TODAY,
} from "../support/testContext";
import { exportJsonText, restoreContent, restoreGeneratedItems } from "../support/transfers";

let context;
let reminders;
beforeEach(async () => {
  context = await createTestContext();
  reminders = context.device.reminders;
});

const getFireTimes = async () => (await getPendingAlerts(context)).map(({ fireAt }) => fireAt);

async function relaunchApp() {
  await context.alerts.getAlertStatus();
  context = await createServiceContext(context.device);
  await context.alerts.reconcileAlerts();
}

// Returns how many schedule and cancel calls `action` causes.
async function countDeviceCalls(action) {
  await context.alerts.getAlertStatus();
  const spies = ["schedule", "cancel", "cancelAll"].map((method) => jest.spyOn(reminders, method));
  await action();
  await context.alerts.getAlertStatus();
  return spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
}

describe("a task's alert", () => {
  test("has the task's time, text and item", async () => {
    const task = await addTask(context, { reminderTime: "18:30" });
    expect(await getPendingAlerts(context)).toEqual([
      {
        id: `task:${task.id}`,
        fireAt: "2026-11-11T18:30",
        title: "Maintenance due",
        body: "Clean filter – Dishwasher",
        itemId: task.itemId,
      },
    ]);
  });

  test("keeps a title that looks like a placeholder", async () => {
    await addTask(context, { title: "%{item} $&" });
    expect(await getPendingAlerts(context)).toMatchObject([{ body: "%{item} $& – Dishwasher" }]);
  });

  test("follows a renamed item", async () => {
    const task = await addTask(context);
    await saveItem(context, { id: task.itemId, name: "Old dishwasher" });
    expect(await getPendingAlerts(context)).toMatchObject([
      { body: "Clean filter – Old dishwasher" },
    ]);
  });

  test.each([
    { reminderEnabled: false },
    { nextDueDate: TODAY, reminderTime: "08:00" },
    { nextDueDate: getOffsetDate(-1) },
  ])("does not exist for %j", async (fields) => {
    await addTask(context, fields);
    expect(await getFireTimes()).toEqual([]);
  });

  test("keeps its wall-clock time across a daylight saving change", async () => {
    context.device.clock.setLocalTime("2026-03-02T10:00");
    const task = await addTask(context, { nextDueDate: "2026-03-02", intervalDays: 7 });
    await addCompletion(context, task, { completedOn: "2026-03-02", nextDueDateSet: "2026-03-09" });
    expect(await getFireTimes()).toEqual(["2026-03-09T09:00"]);
  });

  test.each([
    [
      "moving the date",
      (task) => saveTask(context, { id: task.id, nextDueDate: "2027-04-20" }),
      ["2027-04-20T09:00"],
    ],
    ["completing early", (task) => addCompletion(context, task), ["2026-12-10T09:00"]],
    [
      "undoing",
      async (task) => undoCompletion(context, await addCompletion(context, task)),
      ["2026-11-13T09:00"],
    ],
    [
      "postponing",
      (task) => postponeTask(context, { taskId: task.id, dayCount: 1 }),
      ["2026-11-14T09:00"],
    ],
    ["skipping", (task) => skipTask(context, task.id), ["2026-12-13T09:00"]],
    ["archiving", ({ itemId }) => setItemArchived(context, { itemId, isArchived: true }), []],
    ["deleting the item", ({ itemId }) => deleteItem(context, itemId), []],
  ])("is right after %s", async (_name, changeTask, expectedTimes) => {
    await changeTask(await addTask(context, { nextDueDate: "2026-11-13", intervalDays: 30 }));
    expect(await getFireTimes()).toEqual(expectedTimes);
  });

  test("its id is stored on the task", async () => {
    const task = await addTask(context);
    await context.alerts.getAlertStatus();
    expect(await context.device.db.getAllAsync("SELECT reminderId FROM tasks")).toEqual([
      { reminderId: `task:${task.id}` },
    ]);
  });
});

describe("a warranty's alert", () => {
  test("fires at 09:00, the lead time before the end", async () => {
    await addItem(context, { warrantyEndDate: "2026-12-31" });
    await savePreferences(context, { warrantyLeadDays: 30 });
    expect(await getPendingAlerts(context)).toMatchObject([
      {
        fireAt: "2026-12-01T09:00",
        title: "Warranty expiring",
        body: "Dishwasher – ends Dec 31, 2026",
      },
    ]);
  });

  test.each([{ lifetimeWarranty: true }, { warrantyEndDate: getOffsetDate(13) }])(
    "does not exist for %j",
    async (fields) => {
      await addItem(context, fields);
      expect(await getFireTimes()).toEqual([]);
    },
  );

  test("is cancelled when warranty reminders are switched off", async () => {
    await addItem(context, { warrantyEndDate: getOffsetDate(60) });
    await savePreferences(context, { warrantyRemindersOn: false });
    expect(await getFireTimes()).toEqual([]);
  });

  test("exists once after three launches and two restores", async () => {
    await addItem(context, { warrantyEndDate: getOffsetDate(60) });
    const backupText = await exportJsonText(context);
    await relaunchApp();
    await restoreContent(context, backupText);
    await relaunchApp();
    await restoreContent(context, backupText);
    await relaunchApp();
    expect(await getFireTimes()).toHaveLength(1);
  });
});

describe("with 100 warranties, the soonest entered last", () => {
  const getAlertTime = (offset) => `${getOffsetDate(offset)}T09:00`;
  beforeEach(async () => {
    for (let offset = 100; offset >= 1; offset -= 1)
      await addItem(context, { warrantyEndDate: getOffsetDate(offset + 14) });
  });

  test("the soonest 60 are pending, and an overflow alert at the time of the next", async () => {
    const alerts = await getPendingAlerts(context);
    expect(alerts.map(({ fireAt }) => fireAt)).toEqual(
      Array.from({ length: 61 }, (_value, index) => getAlertTime(index + 1)),
    );
    expect(alerts.at(-1)).toMatchObject({ id: "overflow", itemId: null });
  });

  test("the rest follow on a later launch", async () => {
    context.device.clock.setLocalTime(getAlertTime(60));
    await relaunchApp();
    expect(await getFireTimes()).toEqual(
      Array.from({ length: 40 }, (_value, index) => getAlertTime(index + 61)),
    );
  });
});

describe("with 5,000 items", () => {
  beforeEach(() => restoreGeneratedItems(context, 5000));

  test("changing one task makes at most four device calls", async () => {
    const { id } = await context.device.db.getFirstAsync(
      "SELECT id FROM tasks WHERE reminderId IS NOT NULL",
    );
    const callCount = await countDeviceCalls(() =>
      saveTask(context, { id, nextDueDate: "2030-01-01" }),
    );
    expect([2, 3, 4]).toContain(callCount);
  });

  test("a launch with nothing changed makes no device call", async () => {
    expect(await countDeviceCalls(relaunchApp)).toBe(0);
  });
});

describe("reconciliation", () => {
  test.each(["unknown", "denied"])(
    "schedules nothing while permission is %s",
    async (permission) => {
      reminders.setPermission(permission);
      await addTask(context);
      expect(await getFireTimes()).toEqual([]);
    },
  );

  test("a launch reschedules alerts that the device lost", async () => {
    await addTask(context);
    await context.alerts.getAlertStatus();
    await reminders.cancelAll();
    await relaunchApp();
    expect(await getFireTimes()).toHaveLength(1);
  });

  test("a scheduling failure is reported, and retried on the next run", async () => {
    const scheduleSpy = jest
      .spyOn(reminders, "schedule")
      .mockRejectedValue(new Error("Injected failure"));
    const task = await addTask(context);
    expect(await context.alerts.getAlertStatus()).toMatchObject({
      hasFailed: true,
      scheduledIds: [],
    });
    scheduleSpy.mockRestore();
    expect(await context.alerts.reconcileAlerts()).toMatchObject({
      hasFailed: false,
      scheduledIds: [`task:${task.id}`],
    });
  });

  test("deleting an item dismisses its delivered alerts only", async () => {
    const [deletedTask, keptTask] = [await addTask(context), await addTask(context)];
    for (const { id } of await getPendingAlerts(context)) reminders.deliverAlert(id);
    await deleteItem(context, deletedTask.itemId);
    await context.alerts.getAlertStatus();
    expect(reminders.getState().delivered).toMatchObject([{ itemId: keptTask.itemId }]);
  });
});

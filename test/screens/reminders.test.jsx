import { screen } from "@testing-library/react-native";
import { deleteItem } from "@/services/itemService";
import { createScreenContext, renderApp } from "../support/renderApp";
import { fillField, openTab, pressButton, runAndSettle, setSwitch } from "../support/screenActions";
import {
  addItem,
  addTask,
  getOffsetDate,
  getPendingAlerts,
  readTables,
} from "../support/testContext";

jest.useFakeTimers();

let context;
beforeEach(async () => {
  context = await createScreenContext();
});

const getReminderState = () => context.device.reminders.getState();

async function switchOnNewReminder(permission) {
  context.device.reminders.setPermission(permission);
  await addItem(context);
  await renderApp(context);
  await pressButton(/^Dishwasher/);
  await pressButton("Add task");
  await fillField("Title", "Descale");
  await setSwitch("Reminder", true);
}

async function deliverTaskAlert() {
  await addTask(context);
  const [alert] = await getPendingAlerts(context);
  context.device.reminders.deliverAlert(alert.id);
  return alert;
}

describe("the permission explainer", () => {
  test("Allow returns to the filled form, and saving schedules the alert", async () => {
    await switchOnNewReminder("unknown");
    await pressButton("Allow");
    await pressButton("Save");
    expect(getReminderState().pending).toMatchObject([
      { fireAt: "2026-11-10T09:00", body: "Descale – Dishwasher" },
    ]);
  });

  test.each([
    ["unknown", 0],
    ["denied", 1],
  ])(
    "after Not now with permission %s, reminderEnabled is saved as %i",
    async (permission, reminderEnabled) => {
      await switchOnNewReminder(permission);
      await pressButton("Not now");
      await pressButton("Save");
      expect((await readTables(context)).tasks).toMatchObject([
        { title: "Descale", reminderEnabled },
      ]);
    },
  );

  test("refusing the system prompt shows the banner on the form", async () => {
    context = await createScreenContext({ promptUser: async () => "denied" });
    await switchOnNewReminder("unknown");
    await pressButton("Allow");
    expect(screen.getByText("Alerts will not fire")).toBeOnTheScreen();
  });

  test("is offered on Due while permission is unknown", async () => {
    context.device.reminders.setPermission("unknown");
    await addItem(context, { warrantyEndDate: getOffsetDate(90) });
    await renderApp(context);
    await openTab("Due");
    await pressButton("Turn on alerts");
    await pressButton("Allow");
    expect(getReminderState().pending).toHaveLength(1);
  });
});

test("alerts are scheduled when the app returns with permission granted", async () => {
  context.device.reminders.setPermission("denied");
  await addTask(context);
  await renderApp(context);
  context.device.reminders.setPermission("granted");
  await runAndSettle(context.device.simulateForeground);
  expect(getReminderState().pending).toHaveLength(1);
});

test("later alerts are scheduled when earlier ones fire while the app is open", async () => {
  const { itemId } = await addTask(context, { nextDueDate: "2027-01-01" });
  for (let count = 0; count < 61; count += 1)
    await addTask(context, { itemId, nextDueDate: "2026-11-10" });
  await renderApp(context);
  context.device.clock.setLocalTime("2026-11-10T09:01");
  await runAndSettle(() => jest.advanceTimersByTime(60_000));
  expect(getReminderState().pending).toMatchObject([{ fireAt: "2027-01-01T09:00" }]);
});

test("a scheduling failure is shown and does not fail the save", async () => {
  jest.spyOn(context.device.reminders, "schedule").mockRejectedValue(new Error("Injected failure"));
  await switchOnNewReminder("granted");
  await pressButton("Save");
  expect(screen.getByText("Descale")).toBeOnTheScreen();
  expect(screen.getByText(/^Some alerts couldn’t be set/)).toBeOnTheScreen();
});

test.each([
  [{}, "granted", /^Alert on Nov 11, 2026 at 9:00\sAM$/],
  [{ reminderEnabled: false }, "granted", "No alert: the reminder is off"],
  [{ nextDueDate: getOffsetDate(-1) }, "granted", /^No alert: Nov 9, 2026 .* has passed$/],
  [{}, "denied", "No alert: notifications aren’t turned on"],
])(
  "item detail explains the alert of a task with %j and permission %s",
  async (fields, permission, expectedText) => {
    context.device.reminders.setPermission(permission);
    await addTask(context, fields);
    await renderApp(context);
    await pressButton(/^Dishwasher/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe("tapping an alert", () => {
  test("opens its item from a cold start", async () => {
    context.device.reminders.tapAlert((await deliverTaskAlert()).id);
    await renderApp(context);
    expect(screen.getByRole("heading", { name: "Dishwasher" })).toBeOnTheScreen();
  });

  test("keeps an open form", async () => {
    const alert = await deliverTaskAlert();
    await renderApp(context);
    await pressButton("Add item");
    await fillField("Name", "Kettle");
    await runAndSettle(() => context.device.reminders.tapAlert(alert.id));
    await pressButton("Close");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kettle");
  });

  test("and completing the task is not undone by saving the open form", async () => {
    const alert = await deliverTaskAlert();
    await renderApp(context);
    await pressButton(/^Dishwasher/);
    await pressButton(/^Clean filter/);
    await fillField("Title", "Rinse filter");
    await runAndSettle(() => context.device.reminders.tapAlert(alert.id));
    await pressButton("Mark done");
    await pressButton("Save");
    await pressButton("Close");
    await pressButton("Save");
    expect((await readTables(context)).tasks).toMatchObject([
      { title: "Rinse filter", nextDueDate: null },
    ]);
  });

  test("says so when the item is gone", async () => {
    const alert = await deliverTaskAlert();
    context.device.reminders.tapAlert(alert.id);
    await deleteItem(context, alert.itemId);
    await renderApp(context);
    expect(screen.getByText("This item is gone")).toBeOnTheScreen();
  });
});

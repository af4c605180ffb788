import { screen } from "@testing-library/react-native";
import { PALETTES } from "@/constants/palette";
import { createScreenContext, renderApp } from "../support/renderApp";
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from "../support/screenActions";
import { addItem, addTask, getOffsetDate, readTables, TODAY } from "../support/testContext";

jest.useFakeTimers();

let context;
beforeEach(async () => {
  context = await createScreenContext();
});

async function openDueWithTask(fields) {
  await addTask(context, { nextDueDate: TODAY, intervalDays: 90, ...fields });
  await renderApp(context);
  await openTab("Due");
}

test("a task 40 days overdue is listed in red", async () => {
  await openDueWithTask({ nextDueDate: getOffsetDate(-40) });
  expect(screen.getByText("40 days overdue")).toHaveStyle({ color: PALETTES.light.danger });
});

test("the tab shows how many entries are due", async () => {
  await addItem(context, { warrantyEndDate: TODAY });
  await openDueWithTask();
  expect(screen.getByRole("button", { name: "Due, 2 entries" })).toBeOnTheScreen();
});

test("the list is right after midnight without a restart", async () => {
  await openDueWithTask({ nextDueDate: getOffsetDate(8) });
  context.device.clock.setLocalTime(`${getOffsetDate(1)}T00:00`);
  await runAndSettle(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByText("In 7 days")).toBeOnTheScreen();
});

describe("marking a task done", () => {
  test.each([0, -40])(
    "that was due in %i days records it and takes it off Due",
    async (dueOffset) => {
      await openDueWithTask({ nextDueDate: getOffsetDate(dueOffset) });
      await pressButton("Mark done");
      await fillField("Notes", "Filter replaced");
      await pressButton("Save");
      expect(screen.getByText("Nothing due. You're all caught up.")).toBeOnTheScreen();
      expect(await readTables(context)).toMatchObject({
        tasks: [{ nextDueDate: getOffsetDate(90) }],
        records: [{ completedOn: TODAY, notes: "Filter replaced" }],
      });
    },
  );

  test("the next date follows the completion date", async () => {
    await openDueWithTask();
    await pressButton("Mark done");
    await fillField("Completion date", getOffsetDate(-5));
    expect(screen.getByLabelText("Next due date")).toHaveDisplayValue(getOffsetDate(85));
  });

  test("an edited next date no longer follows it", async () => {
    await openDueWithTask();
    await pressButton("Mark done");
    await fillField("Next due date", "2027-06-01");
    await fillField("Completion date", getOffsetDate(-5));
    expect(screen.getByLabelText("Next due date")).toHaveDisplayValue("2027-06-01");
  });

  test("Undo puts it back on Due", async () => {
    await openDueWithTask();
    await pressButton("Mark done");
    await pressButton("Save");
    await pressButton("Undo");
    expect(
      screen.getByRole("button", { name: "Clean filter, Dishwasher, Today" }),
    ).toBeOnTheScreen();
  });

  test("twice on one day advances it once", async () => {
    await openDueWithTask({ intervalDays: 30 });
    await pressButton(/^Clean filter/);
    for (let count = 0; count < 2; count += 1) {
      await pressButton("Mark done");
      await pressButton("Save");
    }
    expect(screen.getByText("Due Dec 10, 2026")).toBeOnTheScreen();
  });

  test("without an interval makes it Inactive", async () => {
    await openDueWithTask({ intervalDays: null });
    await pressButton(/^Clean filter/);
    await pressButton("Mark done");
    await pressButton("Save");
    expect(screen.getByText("Inactive")).toBeOnTheScreen();
  });
});

describe("the task menu", () => {
  test.each([
    ["Postpone by a day", 1],
    ["Postpone by a week", 7],
    ["Skip this time", 90],
  ])("%s moves the date by %i", async (action, expectedOffset) => {
    await openDueWithTask();
    await pressButton("Options for Clean filter");
    await pressButton(action);
    expect((await readTables(context)).tasks).toMatchObject([
      { nextDueDate: getOffsetDate(expectedOffset) },
    ]);
  });

  test("postpones to a chosen date", async () => {
    await openDueWithTask();
    await pressButton("Options for Clean filter");
    await pressButton("Postpone to a date…");
    await fillField("Next due date", getOffsetDate(4));
    await pressButton("Save");
    expect(screen.getByText("In 4 days")).toBeOnTheScreen();
  });

  test("offers no skip for a one-off task", async () => {
    await openDueWithTask({ intervalDays: null });
    await pressButton("Options for Clean filter");
    expect(screen.queryByText("Skip this time")).toBeNull();
  });
});

describe("the task form", () => {
  beforeEach(async () => {
    await addItem(context);
    await renderApp(context);
    await pressButton(/^Dishwasher/);
    await pressButton("Add task");
  });

  test("a suggestion fills the title and the interval", async () => {
    await pressButton("Run a cleaning cycle");
    await pressButton("Save");
    expect(
      screen.getByRole("button", { name: /^Run a cleaning cycle, Every 3 months/ }),
    ).toBeOnTheScreen();
  });

  test("the schedule is stated in a sentence", async () => {
    await pressButton("Clean the filter");
    await fillField("Next due date", "2027-01-31");
    await pressControl("radio", "On fixed dates");
    expect(
      screen.getByText(/^Every month on fixed dates.*Jan 31, 2027, then Feb 28, 2027/),
    ).toBeOnTheScreen();
  });

  test("an interval error is stated in the chosen unit", async () => {
    await pressControl("radio", "Years");
    await fillField("Interval in years", "11");
    await pressButton("Save");
    expect(screen.getByText("Use a whole number from 1 to 10.")).toBeOnTheScreen();
  });
});

import { getDueCounts, getDuePage } from "@/services/dueService";
import { getItemDetail } from "@/services/itemDetailService";
import { setItemArchived } from "@/services/itemService";
import { logRepair, undoCompletion, updateRecord } from "@/services/recordService";
import { deleteTask, postponeTask, saveTask, skipTask } from "@/services/taskService";
import {
  addCompletion,
  addItem,
  addTask,
  createTestContext,
  getFieldErrorCodes,
  getOffsetDate,
  readTables,
  TODAY,
} from "../support/testContext";
import { restoreGeneratedItems } from "../support/transfers";

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const readTask = async () => (await readTables(context)).tasks[0];

describe("saving a task", () => {
  test("a title, a valid interval and a due date are required", async () => {
    const saving = addTask(context, { title: "", intervalDays: 3651, nextDueDate: null });
    expect(await getFieldErrorCodes(saving)).toEqual({
      title: "required",
      intervalDays: "outOfRange",
      nextDueDate: "required",
    });
  });

  test("giving an inactive task a date makes it active", async () => {
    const task = await addTask(context);
    await addCompletion(context, task, { nextDueDateSet: null });
    await saveTask(context, { id: task.id, nextDueDate: TODAY });
    expect(await readTask()).toMatchObject({ status: "Active" });
  });

  test("renaming a postponed fixed task keeps its anchor", async () => {
    const task = await addTask(context, { intervalMonths: 1, isFixedSchedule: true });
    await postponeTask(context, { taskId: task.id, dayCount: 7 });
    await saveTask(context, { id: task.id, title: "Renamed", isFixedSchedule: true });
    expect(await readTask()).toMatchObject({ anchorDate: task.nextDueDate });
  });
});

describe("completing a task", () => {
  test.each(["00:10", "23:50"])("today is accepted at %s", async (time) => {
    context.device.clock.setLocalTime(`${TODAY}T${time}`);
    const { record } = await addCompletion(context, await addTask(context));
    expect(record.completedOn).toBe(TODAY);
  });

  test.each(["00:10", "23:50"])("tomorrow is rejected at %s", async (time) => {
    context.device.clock.setLocalTime(`${TODAY}T${time}`);
    const completing = addCompletion(context, await addTask(context), {
      completedOn: getOffsetDate(1),
    });
    expect(await getFieldErrorCodes(completing)).toEqual({ completedOn: "inFuture" });
  });

  test("the next date must be after the completion date", async () => {
    const completing = addCompletion(context, await addTask(context), { nextDueDateSet: TODAY });
    expect(await getFieldErrorCodes(completing)).toEqual({ nextDueDateSet: "notAfterCompletion" });
  });

  test("a blank next date makes the task inactive", async () => {
    await addCompletion(context, await addTask(context), { nextDueDateSet: null });
    expect(await readTask()).toMatchObject({ status: "Inactive", nextDueDate: null });
  });

  test("undo restores the task and the history", async () => {
    const task = await addTask(context);
    const tablesBefore = await readTables(context);
    await undoCompletion(context, await addCompletion(context, task, { nextDueDateSet: null }));
    expect(await readTables(context)).toEqual(tablesBefore);
  });

  test("undo keeps a due date that was edited after the completion", async () => {
    const task = await addTask(context);
    const completion = await addCompletion(context, task);
    await saveTask(context, { id: task.id, nextDueDate: "2027-06-01" });
    await undoCompletion(context, completion);
    expect(await readTask()).toMatchObject({ nextDueDate: "2027-06-01" });
  });
});

describe("postponing and skipping", () => {
  test.each([
    [-40, 7],
    [3, 10],
  ])(
    "a task due in %i days, postponed by a week, is due in %i days",
    async (dueOffset, expectedOffset) => {
      const task = await addTask(context, { nextDueDate: getOffsetDate(dueOffset) });
      expect(await postponeTask(context, { taskId: task.id, dayCount: 7 })).toBe(
        getOffsetDate(expectedOffset),
      );
    },
  );

  test("postponing to a date that is not later is rejected", async () => {
    const task = await addTask(context);
    const postponing = postponeTask(context, { taskId: task.id, nextDueDate: task.nextDueDate });
    expect(await getFieldErrorCodes(postponing)).toEqual({ nextDueDate: "notLater" });
  });

  test("neither shifts a fixed schedule", async () => {
    const task = await addTask(context, {
      nextDueDate: "2026-10-01",
      intervalMonths: 12,
      isFixedSchedule: true,
    });
    await postponeTask(context, { taskId: task.id, dayCount: 7 });
    expect(await skipTask(context, task.id)).toBe("2027-10-01");
  });

  test("neither writes history", async () => {
    const task = await addTask(context, { intervalDays: 30 });
    await postponeTask(context, { taskId: task.id, dayCount: 1 });
    await skipTask(context, task.id);
    expect((await readTables(context)).records).toEqual([]);
  });
});

describe("history", () => {
  test("is newest first", async () => {
    const task = await addTask(context);
    for (const offset of [-5, 0, -9])
      await addCompletion(context, task, { completedOn: getOffsetDate(offset) });
    const { records } = await getItemDetail(context, task.itemId);
    expect(records.map(({ completedOn }) => completedOn)).toEqual([0, -5, -9].map(getOffsetDate));
  });

  test("outlives its task", async () => {
    const task = await addTask(context);
    await addCompletion(context, task);
    await deleteTask(context, task.id);
    expect(await readTables(context)).toMatchObject({ tasks: [], records: [{ taskId: null }] });
  });

  test("a correction leaves the task's schedule alone", async () => {
    const { record } = await addCompletion(context, await addTask(context));
    await updateRecord(context, { id: record.id, completedOn: "2026-10-01" });
    expect(await readTables(context)).toMatchObject({
      records: [{ completedOn: "2026-10-01" }],
      tasks: [{ nextDueDate: record.nextDueDateSet }],
    });
  });

  test("costs are totalled per currency", async () => {
    const task = await addTask(context);
    const repair = { itemId: task.itemId, title: "Pump", completedOn: TODAY };
    await addCompletion(context, task, { costMinor: 1250, currency: "USD" });
    await logRepair(context, { ...repair, costMinor: 8000, currency: "USD" });
    await logRepair(context, { ...repair, costMinor: 500, currency: "EUR" });
    expect((await getItemDetail(context, task.itemId)).costTotals).toEqual([
      { currency: "EUR", amountMinor: 500 },
      { currency: "USD", amountMinor: 9250 },
    ]);
  });
});

describe("the due list", () => {
  test("holds tasks up to seven days ahead, soonest first", async () => {
    for (const offset of [8, 7, 0, -40])
      await addTask(context, { nextDueDate: getOffsetDate(offset) });
    const { tasks } = await getDuePage(context, null);
    expect(tasks.map(({ nextDueDate }) => nextDueDate)).toEqual([-40, 0, 7].map(getOffsetDate));
  });

  test("holds warranties within the window, soonest first", async () => {
    for (const offset of [31, 30, 0, -1])
      await addItem(context, { warrantyEndDate: getOffsetDate(offset) });
    const { items } = await getDuePage(context, null);
    expect(items.map(({ warrantyEndDate }) => warrantyEndDate)).toEqual([0, 30].map(getOffsetDate));
  });

  test("omits archived items and their tasks", async () => {
    const item = await addItem(context, { warrantyEndDate: TODAY });
    await addTask(context, { itemId: item.id });
    await setItemArchived(context, { itemId: item.id, isArchived: true });
    expect(await getDueCounts(context)).toEqual({ tasks: 0, warranties: 0 });
  });

  test("its pages add up to its counts", async () => {
    await restoreGeneratedItems(context, 5000);
    const rowCounts = { tasks: 0, warranties: 0 };
    let page = { nextCursor: null };
    do {
      page = await getDuePage(context, page.nextCursor);
      rowCounts.tasks += page.tasks.length;
      rowCounts.warranties += page.items.length;
    } while (page.nextCursor);
    expect(rowCounts).toEqual(await getDueCounts(context));
  });
});

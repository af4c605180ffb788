import * as fc from "fast-check";
import { addCalendarDays } from "@/rules/calendar";
import { getNextDueDate, getTaskState } from "@/rules/schedule";
import { createDateArbitrary } from "../support/arbitraries";

const createFixedTask = (anchorDate, interval) => ({
  ...interval,
  anchorDate,
  nextDueDate: anchorDate,
});

// Completes the task once per entry of `delays`, that many days after each due date.
function listDueDates(task, delays) {
  let { nextDueDate } = task;
  return delays.map((delay) => {
    nextDueDate = getNextDueDate({ ...task, nextDueDate }, addCalendarDays(nextDueDate, delay));
    return nextDueDate;
  });
}

test.each([
  [null, "inactive"],
  ["2026-11-09", "overdue"],
  ["2026-11-10", "due"],
  ["2026-11-17", "upcoming"],
  ["2026-11-18", "scheduled"],
])("a task due %s is %s on 2026-11-10", (nextDueDate, expected) => {
  expect(getTaskState({ nextDueDate }, "2026-11-10")).toBe(expected);
});

describe("counted from completion", () => {
  test("the next date is the completion date plus the interval", () => {
    expect(getNextDueDate({ intervalDays: 30, nextDueDate: "2026-10-01" }, "2026-11-10")).toBe(
      "2026-12-10",
    );
  });

  test("a task without an interval has no next date", () => {
    expect(getNextDueDate({ nextDueDate: "2026-11-10" }, "2026-11-10")).toBeNull();
  });

  test("a completion dated before the latest one does not rewind the schedule", () => {
    expect(
      getNextDueDate({ intervalDays: 30, nextDueDate: "2026-12-10" }, "2026-09-01", "2026-11-10"),
    ).toBe("2026-12-10");
  });
});

describe("on fixed dates", () => {
  test("a month end recovers after February", () => {
    expect(listDueDates(createFixedTask("2027-01-31", { intervalMonths: 1 }), [0, 0])).toEqual([
      "2027-02-28",
      "2027-03-31",
    ]);
  });

  test("a leap day recovers in the next leap year", () => {
    expect(listDueDates(createFixedTask("2028-02-29", { intervalMonths: 24 }), [0, 0])).toEqual([
      "2030-02-28",
      "2032-02-29",
    ]);
  });

  test("a late completion skips the dates that have passed", () => {
    expect(getNextDueDate(createFixedTask("2026-11-02", { intervalDays: 7 }), "2026-11-19")).toBe(
      "2026-11-23",
    );
  });

  test("an early completion moves on to the following date", () => {
    expect(
      getNextDueDate(createFixedTask("2026-10-01", { intervalMonths: 12 }), "2026-09-20"),
    ).toBe("2027-10-01");
  });

  test("a second completion on the same day leaves the date alone", () => {
    expect(
      getNextDueDate(
        createFixedTask("2026-11-16", { intervalDays: 7 }),
        "2026-11-10",
        "2026-11-10",
      ),
    ).toBe("2026-11-16");
  });
});

describe("properties", () => {
  const dateArbitrary = createDateArbitrary(-2000, 2000);

  test("the next date is always after the completion", () => {
    const intervalArbitrary = fc.oneof(
      fc.record({ intervalDays: fc.integer({ min: 1, max: 3650 }) }),
      fc.record({ intervalMonths: fc.integer({ min: 1, max: 120 }) }),
    );
    const datesArbitrary = fc.record({
      anchorDate: fc.option(dateArbitrary),
      nextDueDate: fc.option(dateArbitrary),
      lastCompletedOn: fc.option(dateArbitrary),
      completedOn: dateArbitrary,
    });
    const property = fc.property(intervalArbitrary, datesArbitrary, (interval, dates) => {
      const nextDueDate = getNextDueDate(
        { ...interval, ...dates },
        dates.completedOn,
        dates.lastCompletedOn,
      );
      expect(nextDueDate > dates.completedOn).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test("a fixed monthly schedule has not drifted after 20 years of early and late completions", () => {
    const delaysArbitrary = fc.array(fc.integer({ min: -20, max: 27 }), {
      minLength: 240,
      maxLength: 240,
    });
    const property = fc.property(dateArbitrary, delaysArbitrary, (anchorDate, delays) => {
      const dueDates = listDueDates(createFixedTask(anchorDate, { intervalMonths: 1 }), delays);
      expect(dueDates.at(-1)).toBe(`${Number(anchorDate.slice(0, 4)) + 20}${anchorDate.slice(4)}`);
    });
    fc.assert(property, { seed: 2, numRuns: 100 });
  });
});

import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  isCalendarDate,
} from "@/rules/calendar";

test.each(["2027-02-29", "2026-04-31", "2026-13-01", "2026-1-1", "0202-09-30", "", null, 20260101])(
  "%p is not a calendar date",
  (value) => {
    expect(isCalendarDate(value)).toBe(false);
  },
);

test("a leap day is a calendar date", () => {
  expect(isCalendarDate("2028-02-29")).toBe(true);
});

test("days are counted whole across a daylight saving change", () => {
  expect(countDaysBetween("2026-03-02", "2026-03-09")).toBe(7);
});

test("adding days crosses a year end", () => {
  expect(addCalendarDays("2026-11-10", 90)).toBe("2027-02-08");
});

test.each([
  ["2026-11-10", 6, "2027-05-10"],
  ["2027-01-31", 1, "2027-02-28"],
  ["2028-02-29", 12, "2029-02-28"],
])("%s plus %i months is %s", (date, monthCount, expected) => {
  expect(addCalendarMonths(date, monthCount)).toBe(expected);
});

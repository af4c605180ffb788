import { addMonths } from "date-fns/addMonths";
import { millisecondsInDay } from "date-fns/constants";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { formatISO } from "date-fns/formatISO";

// A calendar date is a "YYYY-MM-DD" string. Days are counted in UTC, which has no daylight saving.

// The pattern checks ranges because Hermes parses month 13 as January of the next year.
const CALENDAR_DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

// date-fns reads and writes local fields. Local noon has the same date in any zone and on any day.
function toLocalNoon(date) {
  const [year, month, day] = date.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
}

// Returns false for malformed strings and for dates that do not exist, such as "2027-02-30".
export function isCalendarDate(value) {
  return (
    typeof value === "string" &&
    CALENDAR_DATE_PATTERN.test(value) &&
    new Date(value).getUTCDate() === Number(value.slice(8))
  );
}

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

// Clamps to the last day of the target month.
export function addCalendarMonths(date, monthCount) {
  return formatISO(addMonths(toLocalNoon(date), monthCount), { representation: "date" });
}

// Negative when `endDate` precedes `startDate`.
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

// Counts month boundaries and ignores the day of the month.
export function countMonthsBetween(startDate, endDate) {
  return differenceInCalendarMonths(toLocalNoon(endDate), toLocalNoon(startDate));
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

// Splits a wall-clock time, "YYYY-MM-DDTHH:mm".
export function splitLocalTime(localTime) {
  const [date, time] = localTime.split("T");
  return { date, time };
}

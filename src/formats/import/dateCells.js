import { parse } from "date-fns/parse";
import { addCalendarDays, isCalendarDate } from "@/rules/calendar";

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;
// Day 0 of spreadsheet serial numbers.
const SERIAL_EPOCH = "1899-12-30";
const MAX_DATE_LENGTH = 60;

const TIME_SUFFIX_PATTERN = /(?:T|,? (?:at )?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
const DAY_THEN_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?(?: of)?[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d{2})$/i;
const NAME_THEN_DAY_PATTERN = /^([a-z]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d{2})$/i;
const SERIAL_PATTERN = /^(\d{5,6})(?:[.,]\d+)?$/;

// Drops a weekday and a time. The date is taken as written, whatever the time's zone.
function extractDateText(cell) {
  if (cell.length > MAX_DATE_LENGTH) return "";
  return cell
    .replace(/\s+/g, " ")
    .replace(TIME_SUFFIX_PATTERN, "")
    .replace(WEEKDAY_PREFIX_PATTERN, "");
}

// Returns 1 to 12, or NaN.
function parseMonthName(name) {
  return parse(name.replace(/^sept$/i, "sep"), "MMMM", new Date(0)).getMonth() + 1;
}

// Returns `[year, month, day]`, or null when `text` matches no date pattern.
function splitDate(text, dateOrder) {
  let match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) return match.slice(1);
  match = YEAR_LAST_PATTERN.exec(text);
  if (match)
    return dateOrder === "monthFirst"
      ? [match[3], match[1], match[2]]
      : [match[3], match[2], match[1]];
  match = DAY_THEN_NAME_PATTERN.exec(text);
  if (match) return [match[3], parseMonthName(match[2]), match[1]];
  match = NAME_THEN_DAY_PATTERN.exec(text);
  if (match) return [match[3], parseMonthName(match[1]), match[2]];
  match = SERIAL_PATTERN.exec(text);
  return match && addCalendarDays(SERIAL_EPOCH, Number(match[1])).split("-");
}

// A two-digit year is the latest year with those digits that is not after `pivotYear`.
function expandYear(yearText, pivotYear) {
  const year = Number(yearText);
  return yearText.length === 2 ? pivotYear - ((pivotYear - year) % 100) : year;
}

// Returns `{ value }` with a calendar date, or `{ code }` with the cause of the failure.
export function parseDateCell(cell, dateOrder, pivotYear) {
  const text = extractDateText(cell);
  if (/^\d{4}$/.test(text)) return { code: "bareYear" };
  const parts = splitDate(text, dateOrder);
  if (!parts || Number.isNaN(parts[1])) return { code: "unreadableDate" };

  const [yearText, month, day] = parts;
  const year = expandYear(yearText, pivotYear);
  if (year < MIN_YEAR || year > MAX_YEAR) return { code: "yearOutOfRange" };
  const value = `${year}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isCalendarDate(value) ? { value } : { code: "impossibleDate" };
}

// Returns the date order that `cell` proves, "ambiguous" when the two orders give different dates,
// or null when the order is irrelevant to it.
export function getDateOrderEvidence(cell) {
  if (!YEAR_LAST_PATTERN.test(extractDateText(cell))) return null;
  const dayFirstDate = parseDateCell(cell, "dayFirst", 2099).value;
  const monthFirstDate = parseDateCell(cell, "monthFirst", 2099).value;
  if (dayFirstDate === monthFirstDate) return null;
  if (dayFirstDate && monthFirstDate) return "ambiguous";
  return dayFirstDate ? "dayFirst" : "monthFirst";
}

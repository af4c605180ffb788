import { MAX_INTERVAL_DAYS, MAX_INTERVAL_MONTHS } from "@/constants/limits";

// Weeks are stored as days and years as months.
const UNITS = {
  days: { field: "intervalDays", multiplier: 1, maxValue: MAX_INTERVAL_DAYS },
  weeks: { field: "intervalDays", multiplier: 7, maxValue: MAX_INTERVAL_DAYS },
  months: { field: "intervalMonths", multiplier: 1, maxValue: MAX_INTERVAL_MONTHS },
  years: { field: "intervalMonths", multiplier: 12, maxValue: MAX_INTERVAL_MONTHS },
};

export const INTERVAL_UNITS = Object.keys(UNITS);

export function getMaxIntervalCount(unit) {
  return Math.floor(UNITS[unit].maxValue / UNITS[unit].multiplier);
}

// Converts `count` of `unit` to the task's stored fields. A null `count` means no repetition.
export function toIntervalFields({ count, unit }) {
  const { field, multiplier } = UNITS[unit];
  return {
    intervalDays: null,
    intervalMonths: null,
    [field]: count === null ? null : count * multiplier,
  };
}

// Converts the stored fields to the largest unit that divides them.
export function getInterval({ intervalDays, intervalMonths }) {
  if (intervalMonths) {
    return intervalMonths % 12 === 0
      ? { count: intervalMonths / 12, unit: "years" }
      : { count: intervalMonths, unit: "months" };
  }
  if (intervalDays && intervalDays % 7 === 0) return { count: intervalDays / 7, unit: "weeks" };
  return { count: intervalDays ?? null, unit: "days" };
}

import { addCalendarDays, countDaysBetween } from "./calendar";

export const WARRANTY_STATUSES = ["active", "expiring", "expired", "none"];

// Returns the inclusive range of end dates that count as "expiring". Badges and SQL filters share it.
export function getExpiringRange(today, windowDays) {
  return { firstDate: today, lastDate: addCalendarDays(today, windowDays) };
}

export function getWarrantyStatus({ warrantyEndDate, lifetimeWarranty }, expiringRange) {
  if (lifetimeWarranty) return "active";
  if (!warrantyEndDate) return "none";
  if (warrantyEndDate < expiringRange.firstDate) return "expired";
  return warrantyEndDate <= expiringRange.lastDate ? "expiring" : "active";
}

// Returns the elapsed fraction of the warranty (0 to 1), or null unless both dates are set.
export function getWarrantyProgress({ purchaseDate, warrantyEndDate }, today) {
  if (!purchaseDate || !warrantyEndDate) return null;
  if (today >= warrantyEndDate) return 1;
  if (today <= purchaseDate) return 0;
  return countDaysBetween(purchaseDate, today) / countDaysBetween(purchaseDate, warrantyEndDate);
}

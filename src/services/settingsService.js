import { countEntities } from "@/repositories/entityRepository";
import { selectSettings } from "@/repositories/settingsRepository";
import { getLastUpcomingDate } from "@/rules/schedule";
import { getExpiringRange } from "@/rules/warranty";

export function getSettings(context) {
  return context.runQueries(selectSettings);
}

export function getEntityCounts(context) {
  return context.runQueries(countEntities);
}

// Returns today's bounds for "expiring soon" and "due", under the stored settings.
export async function selectDateBounds(context, db) {
  const { expiringWindowDays } = await selectSettings(db);
  const today = context.getToday();
  return {
    expiringRange: getExpiringRange(today, expiringWindowDays),
    lastUpcomingDate: getLastUpcomingDate(today),
  };
}

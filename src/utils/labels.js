import { i18n } from "@/constants/i18n";
import { countDaysBetween } from "@/rules/calendar";
import { getInterval } from "@/rules/interval";
import { getTaskState, isRepeatingTask } from "@/rules/schedule";

// Joins the non-empty `parts` into one line.
export function joinLabels(parts, separator = ", ") {
  return parts.filter(Boolean).join(separator);
}

// Shortens `text` to one line of at most `maxLength` code points, plus an ellipsis.
export function truncateText(text, maxLength = 40) {
  const characters = Array.from(text.slice(0, 4 * maxLength).replace(/\s+/g, " "));
  return characters.slice(0, maxLength).join("") + (characters.length > maxLength ? "…" : "");
}

export function getCategoryLabel(category) {
  return category?.name ?? i18n.t("categories.uncategorised");
}

export function getInventoryGroupLabel(group, grouping) {
  return grouping === "category"
    ? getCategoryLabel(group)
    : (group.name ?? i18n.t("inventory.noLocation"));
}

// "20 days left", "Ends today", "Ended 3 days ago", "Lifetime" or "No warranty recorded".
export function getWarrantyTimeLabel({ warrantyEndDate, lifetimeWarranty }, today) {
  if (lifetimeWarranty) return i18n.t("warranty.lifetime");
  if (!warrantyEndDate) return i18n.t("warranty.notRecorded");
  const dayCount = countDaysBetween(today, warrantyEndDate);
  return dayCount < 0
    ? i18n.t("warranty.daysAgo", { count: -dayCount })
    : i18n.t("warranty.daysLeft", { count: dayCount });
}

// "3 days overdue", "Today", "In 5 days" or "Inactive". Null when the task is more than a week off.
export function getRelativeDueLabel(task, today) {
  const state = getTaskState(task, today);
  if (state === "inactive") return i18n.t("tasks.inactive");
  if (state === "scheduled") return null;
  const dayCount = countDaysBetween(today, task.nextDueDate);
  return state === "overdue"
    ? i18n.t("tasks.overdue", { count: -dayCount })
    : i18n.t("tasks.dueIn", { count: dayCount });
}

// "Every 3 months" for `{ count: 3, unit: "months" }`.
export function getIntervalLabel({ count, unit }) {
  return i18n.t(`tasks.every.${unit}`, { count });
}

export function getRepeatLabel(task) {
  if (!isRepeatingTask(task)) return i18n.t("tasks.oneOff");
  const interval = getIntervalLabel(getInterval(task));
  return task.anchorDate ? i18n.t("tasks.onFixedDates", { interval }) : interval;
}

// Returns a repair's own title, its task's title, or the text of `fallbackKey`.
export function getRecordTitle(record, tasks, fallbackKey = "history.taskRemoved") {
  const task = tasks.find(({ id }) => id === record.taskId);
  return record.title ?? task?.title ?? i18n.t(fallbackKey);
}

// Returns `{ field, label, value }` for each of `fields`, with the value formatted; "" when unset.
export function getItemFacts(item, fields, formatters) {
  const formattedItem = {
    ...item,
    purchaseDate: item.purchaseDate && formatters.formatCalendarDate(item.purchaseDate),
    warrantyEndDate: item.warrantyEndDate && formatters.formatCalendarDate(item.warrantyEndDate),
    price: item.currency && formatters.formatMoney(item.priceMinor, item.currency),
  };
  return fields.map((field) => ({
    field,
    label: i18n.t(`fields.${field}`),
    value: formattedItem[field] ?? "",
  }));
}

import { i18n } from "@/constants/i18n";
import { addCalendarDays, splitLocalTime } from "./calendar";

// iOS keeps 64 pending notifications. The plan stays below that, including the overflow alert.
export const MAX_PLANNED_ALERTS = 60;
export const OVERFLOW_ALERT_ID = "overflow";
export const TASK_ALERT_PREFIX = "task:";
export const WARRANTY_ALERT_PREFIX = "warranty:";
const WARRANTY_ALERT_TIME = "09:00";

// Returns `{ id, fireAt }`, or null when the task has no alert.
export function getTaskTrigger(task) {
  if (!task.reminderEnabled || !task.nextDueDate) return null;
  return { id: TASK_ALERT_PREFIX + task.id, fireAt: `${task.nextDueDate}T${task.reminderTime}` };
}

// Returns `{ id, fireAt }`, or null when the item has no warranty alert.
export function getWarrantyTrigger(item, settings) {
  if (!settings.warrantyRemindersOn || !item.warrantyEndDate) return null;
  const date = addCalendarDays(item.warrantyEndDate, -settings.warrantyLeadDays);
  return { id: WARRANTY_ALERT_PREFIX + item.id, fireAt: `${date}T${WARRANTY_ALERT_TIME}` };
}

// Returns the earliest warranty end date whose alert is still ahead of `now`.
export function getFirstAlertableEndDate(now, settings) {
  const { date, time } = splitLocalTime(now);
  return addCalendarDays(date, settings.warrantyLeadDays + (time < WARRANTY_ALERT_TIME ? 0 : 1));
}

function createTaskAlert(task) {
  return {
    ...getTaskTrigger(task),
    title: i18n.t("alerts.taskTitle"),
    body: i18n.t("alerts.taskBody", { task: task.title, item: task.itemName }),
    itemId: task.itemId,
  };
}

function createWarrantyAlert(item, settings, formatters) {
  const date = formatters.formatCalendarDate(item.warrantyEndDate);
  return {
    ...getWarrantyTrigger(item, settings),
    title: i18n.t("alerts.warrantyTitle"),
    body: i18n.t("alerts.warrantyBody", { item: item.name, date }),
    itemId: item.id,
  };
}

function createOverflowAlert(fireAt) {
  return {
    id: OVERFLOW_ALERT_ID,
    fireAt,
    title: i18n.t("alerts.overflowTitle"),
    body: i18n.t("alerts.overflowBody"),
    itemId: null,
  };
}

// Returns the alerts that should be pending at the wall-clock time `now`, soonest first.
// Beyond MAX_PLANNED_ALERTS, one overflow alert fires at the time of the first omitted alert.
export function planAlerts({ tasks, items, settings, now, formatters }) {
  const isFutureTrigger = (trigger) => trigger !== null && trigger.fireAt > now;
  const alerts = [
    ...tasks.filter((task) => isFutureTrigger(getTaskTrigger(task))).map(createTaskAlert),
    ...items
      .filter((item) => isFutureTrigger(getWarrantyTrigger(item, settings)))
      .map((item) => createWarrantyAlert(item, settings, formatters)),
  ].sort((first, second) => Date.parse(`${first.fireAt}Z`) - Date.parse(`${second.fireAt}Z`));

  if (alerts.length <= MAX_PLANNED_ALERTS) return alerts;
  const overflowAlert = createOverflowAlert(alerts[MAX_PLANNED_ALERTS].fireAt);
  return [...alerts.slice(0, MAX_PLANNED_ALERTS), overflowAlert];
}

// Returns whether the alert of `trigger` will fire, or why not, given the reconciler's `alertStatus`.
export function getAlertState(trigger, item, alertStatus) {
  if (!trigger) return "off";
  if (item.archivedOn) return "archived";
  if (trigger.fireAt <= alertStatus.now) return "past";
  if (alertStatus.permission !== "granted") return "notPermitted";
  if (alertStatus.scheduledIds.includes(trigger.id)) return "scheduled";
  if (alertStatus.overflowAt && trigger.fireAt >= alertStatus.overflowAt) return "queued";
  return alertStatus.hasFailed ? "failed" : "scheduled";
}

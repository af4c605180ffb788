import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  getLaterDate,
} from "./calendar";

const UPCOMING_DAY_COUNT = 7;

// Returns the latest due date that the Due tab and the "has due maintenance" filter include.
export function getLastUpcomingDate(today) {
  return addCalendarDays(today, UPCOMING_DAY_COUNT);
}

export function getTaskState({ nextDueDate }, today) {
  if (!nextDueDate) return "inactive";
  if (nextDueDate < today) return "overdue";
  if (nextDueDate === today) return "due";
  return nextDueDate <= getLastUpcomingDate(today) ? "upcoming" : "scheduled";
}

export function isRepeatingTask({ intervalDays, intervalMonths }) {
  return Boolean(intervalDays || intervalMonths);
}

function addIntervals(date, { intervalDays, intervalMonths }, intervalCount) {
  return intervalMonths
    ? addCalendarMonths(date, intervalMonths * intervalCount)
    : addCalendarDays(date, intervalDays * intervalCount);
}

// Every occurrence is computed from `anchorDate`, so a clamped month end does not accumulate.
function getFirstOccurrenceAfter(task, date) {
  const elapsedIntervals = task.intervalMonths
    ? countMonthsBetween(task.anchorDate, date) / task.intervalMonths
    : countDaysBetween(task.anchorDate, date) / task.intervalDays;
  const index = Math.max(0, Math.floor(elapsedIntervals));
  const occurrence = addIntervals(task.anchorDate, task, index);
  return occurrence > date ? occurrence : addIntervals(task.anchorDate, task, index + 1);
}

// Returns the due date that follows a completion on `completedOn`, or null for a one-off task.
// A completion that is not later than `lastCompletedOn` leaves the due date unchanged.
export function getNextDueDate(task, completedOn, lastCompletedOn = null) {
  const currentDueDate = task.nextDueDate ?? completedOn;
  const isLatestCompletion = lastCompletedOn === null || completedOn > lastCompletedOn;
  if (!isLatestCompletion && currentDueDate > completedOn) return currentDueDate;
  if (!isRepeatingTask(task)) return null;
  if (!task.anchorDate) return addIntervals(completedOn, task, 1);
  return getFirstOccurrenceAfter(task, getLaterDate(completedOn, currentDueDate));
}

// Returns the date that postponing and skipping count from.
export function getDeferralStartDate(task, today) {
  return getLaterDate(task.nextDueDate ?? today, today);
}

// Returns `anchorDate` for an edited task. An edit that leaves the schedule alone keeps the stored anchor.
export function getAnchorDate(editedTask, storedTask) {
  if (!editedTask.isFixedSchedule || !isRepeatingTask(editedTask)) return null;
  const isScheduleUnchanged = ["intervalDays", "intervalMonths", "nextDueDate"].every(
    (field) => editedTask[field] === storedTask?.[field],
  );
  return (isScheduleUnchanged && storedTask.anchorDate) || editedTask.nextDueDate;
}

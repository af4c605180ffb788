import {
  replaceReminderIds,
  selectReminderIds,
  selectSoonestReminderTasks,
  selectSoonestWarranties,
} from "@/repositories/alertRepository";
import { selectSettings, updateNotificationPermission } from "@/repositories/settingsRepository";
import {
  getFirstAlertableEndDate,
  MAX_PLANNED_ALERTS,
  OVERFLOW_ALERT_ID,
  planAlerts,
} from "@/rules/alertPlan";
import { splitLocalTime } from "@/rules/calendar";
import { createSerialQueue } from "@/utils/serialQueue";

// One row beyond the plan's size tells whether an overflow alert is needed.
const CANDIDATE_LIMIT = MAX_PLANNED_ALERTS + 1;

async function selectPlanInputs(db, now) {
  const settings = await selectSettings(db);
  const firstEndDate = getFirstAlertableEndDate(now, settings);
  return {
    settings,
    tasks: await selectSoonestReminderTasks(db, splitLocalTime(now), CANDIDATE_LIMIT),
    items: await selectSoonestWarranties(db, firstEndDate, CANDIDATE_LIMIT),
    storedIds: await selectReminderIds(db),
  };
}

function isSameAlert(first, second) {
  return ["id", "fireAt", "title", "body", "itemId"].every((key) => first[key] === second[key]);
}

// Cancels before it schedules, so the pending count never exceeds the plan's size.
// One rejected call does not prevent the others.
async function applyPlan(reminders, plan) {
  const pendingAlerts = await reminders.listPending();
  const obsoleteAlerts = pendingAlerts.filter(({ id }) => !plan.some((alert) => alert.id === id));
  const shouldCancelAll = plan.length === 0 && pendingAlerts.length > 0;
  const cancelResults = await Promise.allSettled(
    shouldCancelAll
      ? [reminders.cancelAll()]
      : obsoleteAlerts.map(({ id }) => reminders.cancel(id)),
  );
  const scheduleResults = await Promise.allSettled(
    plan.map(async (alert) => {
      if (pendingAlerts.some((pendingAlert) => isSameAlert(pendingAlert, alert))) return;
      await reminders.schedule(alert.id, alert.fireAt, alert.title, alert.body, alert.itemId);
    }),
  );
  return {
    hasFailed: [...cancelResults, ...scheduleResults].some(({ status }) => status === "rejected"),
    scheduledIds: plan
      .filter(
        ({ id }, index) =>
          id !== OVERFLOW_ALERT_ID && scheduleResults[index].status === "fulfilled",
      )
      .map(({ id }) => id),
  };
}

// The only code that schedules or cancels alerts. Runs are serialized and never reject.
export function createAlertReconciler({ connection, device, formatters }) {
  const { reminders, clock } = device;
  const enqueueJob = createSerialQueue();
  // Item ids whose delivered alerts await dismissal; null stands for all items.
  const pendingDismissals = new Set();
  let latestRun = null;

  async function storeResult({ settings, storedIds }, permission, scheduledIds) {
    const isUnchanged =
      settings.notificationPermission === permission &&
      storedIds.length === scheduledIds.length &&
      storedIds.every((id) => scheduledIds.includes(id));
    if (isUnchanged) return;
    await connection.runTransaction(async (db) => {
      await updateNotificationPermission(db, permission);
      await replaceReminderIds(db, scheduledIds);
    });
  }

  async function runReconciliation() {
    const now = clock.getLocalTime();
    const status = { now, permission: "unknown", scheduledIds: [], hasFailed: false };
    try {
      status.permission = await reminders.getPermission();
      const inputs = await connection.runQueries((db) => selectPlanInputs(db, now));
      const plan =
        status.permission === "granted" ? planAlerts({ ...inputs, now, formatters }) : [];
      status.overflowAt = plan.find(({ id }) => id === OVERFLOW_ALERT_ID)?.fireAt;
      status.firstFireAt = plan.at(0)?.fireAt;
      status.lastFireAt = plan.at(-1)?.fireAt;
      Object.assign(status, await applyPlan(reminders, plan));
      for (const itemId of pendingDismissals) {
        await reminders.dismissDelivered(itemId);
        pendingDismissals.delete(itemId);
      }
      await storeResult(inputs, status.permission, status.scheduledIds);
      return status;
    } catch {
      return { ...status, hasFailed: true };
    }
  }

  // Makes the device's pending alerts match the plan, and resolves to the resulting status.
  function reconcileAlerts() {
    latestRun = enqueueJob(runReconciliation);
    return latestRun;
  }

  return {
    reconcileAlerts,

    // Resolves to the status of the latest run, waiting for it if it is still in progress.
    getAlertStatus: () => latestRun ?? reconcileAlerts(),

    async requestPermission() {
      await reminders.requestPermission();
      return reconcileAlerts();
    },

    // Removes the delivered alerts of `itemId`, or all of them when it is null. Retried until it works.
    dismissDeliveredAlerts(itemId) {
      pendingDismissals.add(itemId);
      return reconcileAlerts();
    },
  };
}

// An independent model of the alerts. It deliberately shares no code with src/.
const MILLISECONDS_PER_DAY = 86_400_000;

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

// `items` are `{ id, name, endDate, isArchived }`; `tasks` are `{ id, itemId, dueDate, isOn }`.
export function createEmptyModel() {
  return { items: [], tasks: [], leadDays: 14, areWarrantyAlertsOn: true };
}

// Returns every future alert as `{ id, fireAt, itemId, itemName }`, soonest first and without a cap.
export function listFutureAlerts(model, now) {
  const alerts = [];
  for (const item of model.items.filter(({ isArchived }) => !isArchived)) {
    const addAlert = (id, date) =>
      alerts.push({ id, fireAt: `${date}T09:00`, itemId: item.id, itemName: item.name });
    if (model.areWarrantyAlertsOn && item.endDate)
      addAlert(`warranty:${item.id}`, shiftDate(item.endDate, -model.leadDays));
    for (const task of model.tasks) {
      if (task.itemId === item.id && task.isOn && task.dueDate)
        addAlert(`task:${task.id}`, task.dueDate);
    }
  }
  return alerts
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.localeCompare(second.fireAt));
}

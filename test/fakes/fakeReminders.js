const MAX_PENDING_ALERTS = 64;
const LOCAL_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$/;

// An in-memory implementation of the reminders interface, shared by the tests and the preview.
// `promptUser()` resolves to the answer to the system prompt. `onChange(state)` observes every update.
export function createFakeReminders({
  initialState,
  promptUser = async () => "granted",
  onChange,
} = {}) {
  let state = { permission: "unknown", pending: [], delivered: [], ...initialState };
  let openListener = null;
  let unhandledAlert = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange?.(state);
  }

  const omitAlert = (alerts, id) => alerts.filter((alert) => alert.id !== id);

  return {
    async schedule(id, fireAt, title, body, itemId) {
      if (!LOCAL_TIME_PATTERN.test(fireAt)) throw new RangeError(`Malformed fireAt=${fireAt}`);
      const otherAlerts = omitAlert(state.pending, id);
      // iOS drops alerts beyond its limit without an error.
      if (otherAlerts.length >= MAX_PENDING_ALERTS) return;
      updateState({ pending: [...otherAlerts, { id, fireAt, title, body, itemId }] });
    },
    cancel: async (id) => updateState({ pending: omitAlert(state.pending, id) }),
    cancelAll: async () => updateState({ pending: [] }),
    listPending: async () => state.pending,
    getPermission: async () => state.permission,

    // iOS shows the prompt only once.
    async requestPermission() {
      if (state.permission === "unknown") updateState({ permission: await promptUser() });
      return state.permission;
    },

    onOpen(listener) {
      openListener = listener;
      if (unhandledAlert) listener(unhandledAlert.itemId);
      unhandledAlert = null;
      return () => {
        openListener = null;
      };
    },

    async dismissDelivered(itemId) {
      updateState({
        delivered: state.delivered.filter((alert) => itemId !== null && alert.itemId !== itemId),
      });
    },

    // The controls below simulate iOS and the user. They are not part of the interface.
    getState: () => state,
    setPermission: (permission) => updateState({ permission }),

    deliverAlert(id) {
      const alert = state.pending.find((candidate) => candidate.id === id);
      updateState({
        pending: omitAlert(state.pending, id),
        delivered: [...omitAlert(state.delivered, id), alert],
      });
    },

    // A tap while no listener is registered is kept, like one that launches the app.
    tapAlert(id) {
      const alert = state.delivered.find((candidate) => candidate.id === id);
      updateState({ delivered: omitAlert(state.delivered, id) });
      if (openListener) openListener(alert.itemId);
      else unhandledAlert = alert;
    },
  };
}

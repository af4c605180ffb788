import { findIntegrityProblems, NO_INTEGRITY_PROBLEMS } from "../support/integrity";
import { createRandom } from "../support/random";
import { createTestContext, getPendingAlerts, readTables } from "../support/testContext";
import { exportArchiveBytes, restoreContent } from "../support/transfers";
import { createEmptyModel, listFutureAlerts } from "./alertModel";
import { GLOBAL_ACTIONS, ITEM_ACTIONS, TASK_ACTIONS } from "./modelActions";

const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 6);
const STEP_COUNT = 50;
const ALERT_LIMIT = 60;

// Starts one action on each of the first few items, without waiting in between.
function runOverlappingActions(state) {
  const { model, random } = state;
  const actions = model.items.slice(0, random.getInteger(1, 4)).map((item) => {
    const task = model.tasks.find(({ itemId }) => itemId === item.id);
    if (task && random.getBoolean())
      return random.pickValue(Object.values(TASK_ACTIONS))(state, task);
    return random.pickValue([ITEM_ACTIONS.addTask, ...Object.values(ITEM_ACTIONS)])(state, item);
  });
  return Promise.all(actions);
}

function runRandomStep(state) {
  state.today = state.context.getToday();
  if (state.model.items.length === 0) return GLOBAL_ACTIONS.importItems(state);
  if (state.random.getBoolean(0.65)) return runOverlappingActions(state);
  return state.random.pickValue(Object.values(GLOBAL_ACTIONS))(state);
}

// Alerts that tie at the limit may be chosen either way, so times and identities are compared apart.
async function expectAlertsToMatchModel({ context, model }) {
  const { clock, reminders } = context.device;
  const isGranted = reminders.getState().permission === "granted";
  const futureAlerts = isGranted ? listFutureAlerts(model, clock.getLocalTime()) : [];
  const pendingAlerts = await getPendingAlerts(context);
  const itemAlerts = pendingAlerts.filter(({ itemId }) => itemId !== null);

  const getTimes = (alerts) => alerts.map(({ fireAt }) => fireAt);
  expect(getTimes(pendingAlerts)).toEqual(getTimes(futureAlerts.slice(0, ALERT_LIMIT + 1)));
  expect(getTimes(itemAlerts)).toEqual(getTimes(futureAlerts.slice(0, ALERT_LIMIT)));
  const identities = itemAlerts.map(({ id, fireAt, itemId, body }) => ({
    id,
    fireAt,
    itemId,
    itemName: body.replace(/^Clean filter – | – ends .*$/, ""),
  }));
  expect(identities).toEqual(
    identities.map(({ id }) => futureAlerts.find((alert) => alert.id === id)),
  );
}

test.each(Array.from({ length: SEED_COUNT }, (_value, index) => index + 1))(
  "random actions keep alerts, files and backups consistent (seed %i)",
  async (seed) => {
    const state = {
      context: await createTestContext(),
      model: createEmptyModel(),
      random: createRandom(seed),
    };
    const restoreTarget = await createTestContext({ permission: "denied" });

    for (let step = 0; step < STEP_COUNT; step += 1) {
      await runRandomStep(state);

      await expectAlertsToMatchModel(state);
      expect(await findIntegrityProblems(state.context)).toEqual(NO_INTEGRITY_PROBLEMS);
      await restoreContent(restoreTarget, await exportArchiveBytes(state.context));
      expect(await readTables(restoreTarget)).toEqual(await readTables(state.context));
    }
  },
);

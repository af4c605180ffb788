import { createReminders } from "@/device/reminders";
import { createFakeReminders } from "../fakes/fakeReminders";
import * as nativeMock from "../mocks/expoNotifications";

jest.mock("expo-notifications", () => require("../mocks/expoNotifications"));
jest.useFakeTimers({ now: new Date("2026-11-10T12:00:00Z") });

const { nativeState } = nativeMock;
const ALERT = {
  id: "task:1",
  fireAt: "2027-03-09T09:05",
  title: "Title",
  body: "Body",
  itemId: "item-1",
};

let reminders;
beforeEach(nativeMock.resetNativeState);

function scheduleAlert(changes) {
  const { id, fireAt, title, body, itemId } = { ...ALERT, ...changes };
  return reminders.schedule(id, fireAt, title, body, itemId);
}

// Each returns the implementation and the controls of the system behind it.
function setUpFake() {
  const fake = createFakeReminders();
  return [fake, { ...fake, listDeliveredIds: () => fake.getState().delivered.map(({ id }) => id) }];
}

function setUpAdapter() {
  return [
    createReminders(),
    { ...nativeMock, listDeliveredIds: () => [...nativeState.presented.keys()] },
  ];
}

describe.each([
  ["the fake", setUpFake],
  ["the iPhone adapter", setUpAdapter],
])("%s", (_name, setUpImplementation) => {
  let system;
  beforeEach(() => {
    [reminders, system] = setUpImplementation();
  });

  async function deliverAndTapAlert() {
    await scheduleAlert();
    system.deliverAlert(ALERT.id);
    system.tapAlert(ALERT.id);
  }

  test.each(["item-1", null])("lists a scheduled alert with itemId=%p", async (itemId) => {
    await scheduleAlert({ itemId });
    expect(await reminders.listPending()).toEqual([{ ...ALERT, itemId }]);
  });

  test("replaces an alert with the same id", async () => {
    await scheduleAlert();
    await scheduleAlert({ body: "New" });
    expect(await reminders.listPending()).toMatchObject([{ body: "New" }]);
  });

  test("cancels one alert", async () => {
    await scheduleAlert();
    await scheduleAlert({ id: "task:2" });
    await reminders.cancel(ALERT.id);
    expect(await reminders.listPending()).toMatchObject([{ id: "task:2" }]);
  });

  test("cancels all alerts", async () => {
    await scheduleAlert();
    await reminders.cancelAll();
    expect(await reminders.listPending()).toEqual([]);
  });

  test("permission is unknown until it is requested", async () => {
    expect([await reminders.getPermission(), await reminders.requestPermission()]).toEqual([
      "unknown",
      "granted",
    ]);
  });

  test("reports every tap on the same id", async () => {
    const listener = jest.fn();
    reminders.onOpen(listener);
    await deliverAndTapAlert();
    await deliverAndTapAlert();
    expect(listener.mock.calls).toEqual([["item-1"], ["item-1"]]);
  });

  test("reports the tap that launched the app once", async () => {
    const listener = jest.fn();
    await deliverAndTapAlert();
    const unsubscribe = reminders.onOpen(listener);
    unsubscribe();
    reminders.onOpen(listener);
    expect(listener.mock.calls).toEqual([["item-1"]]);
  });

  test.each([
    ["item-1", ["task:2"]],
    [null, []],
  ])("dismissDelivered(%p) leaves %j", async (itemId, expectedIds) => {
    await scheduleAlert();
    await scheduleAlert({ id: "task:2", itemId: "item-2" });
    ["task:1", "task:2"].forEach(system.deliverAlert);
    await reminders.dismissDelivered(itemId);
    expect(system.listDeliveredIds()).toEqual(expectedIds);
  });
});

describe("what the adapter sends to iOS", () => {
  beforeEach(() => {
    reminders = createReminders();
  });

  test("a calendar trigger with a 1-based month and no time zone", async () => {
    await scheduleAlert();
    expect(nativeState.scheduled.get(ALERT.id)).toStrictEqual({
      identifier: "task:1",
      content: {
        title: "Title",
        body: "Body",
        sound: true,
        data: { itemId: "item-1", fireAt: ALERT.fireAt },
      },
      trigger: {
        type: "calendar",
        year: 2027,
        month: 3,
        day: 9,
        hour: 9,
        minute: 5,
        repeats: false,
      },
    });
  });

  test("a date trigger when iOS cannot resolve the calendar trigger", async () => {
    nativeState.isCalendarSupported = false;
    await scheduleAlert();
    expect(nativeState.scheduled.get(ALERT.id).trigger).toEqual({
      type: "date",
      date: new Date(2027, 2, 9, 9, 5),
    });
  });

  test("a handler that shows alerts in the foreground", async () => {
    expect(await nativeState.handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

test("provisional authorization counts as granted", async () => {
  nativeState.authorizationStatus = nativeMock.IosAuthorizationStatus.PROVISIONAL;
  expect(await createReminders().getPermission()).toBe("granted");
});

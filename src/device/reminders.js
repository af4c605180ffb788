import { millisecondsInDay } from "date-fns/constants";
import * as Notifications from "expo-notifications";

const { IosAuthorizationStatus, SchedulableTriggerInputTypes } = Notifications;

// The top-level `status` reports provisional and ephemeral authorization as undetermined.
function toPermission({ ios }) {
  if (ios.status === IosAuthorizationStatus.NOT_DETERMINED) return "unknown";
  return ios.status === IosAuthorizationStatus.DENIED ? "denied" : "granted";
}

function getItemId(request) {
  return request.content.data?.itemId || null;
}

// A calendar trigger without a time zone keeps its wall-clock time through travel and daylight saving.
// If iOS resolves it to another date, as it may under a non-Gregorian calendar, an instant is used.
async function createTrigger(fireAt) {
  const [year, month, day, hour, minute] = fireAt.split(/\D/).map(Number);
  const trigger = {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year,
    month,
    day,
    hour,
    minute,
    repeats: false,
  };
  const resolvedTime = await Notifications.getNextTriggerDateAsync(trigger);
  if (Math.abs(resolvedTime - Date.parse(`${fireAt}Z`)) < millisecondsInDay) return trigger;

  const date = new Date(year, month - 1, day, hour, minute);
  if (date <= Date.now()) throw new RangeError(`fireAt=${fireAt} is not in the future`);
  return { type: SchedulableTriggerInputTypes.DATE, date };
}

// Local alerts. `fireAt` is a wall-clock time, "YYYY-MM-DDTHH:mm"; `itemId` may be null.
export function createReminders() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    // Replaces any pending alert with the same `id`.
    async schedule(id, fireAt, title, body, itemId) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { itemId: itemId ?? "", fireAt } },
        trigger: await createTrigger(fireAt),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => ({
        id: request.identifier,
        fireAt: request.content.data?.fireAt,
        title: request.content.title,
        body: request.content.body,
        itemId: getItemId(request),
      }));
    },

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(request));
    },

    // Calls `listener(itemId)` for each tapped alert, including the one that launched the app.
    // Returns the unsubscribe function.
    onOpen(listener) {
      function reportTap(response) {
        Notifications.clearLastNotificationResponse();
        listener(getItemId(response.notification.request));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },

    // Removes the delivered alerts of `itemId` from Notification Centre, or all when it is null.
    async dismissDelivered(itemId) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (itemId === null || getItemId(request) === itemId) {
          await Notifications.dismissNotificationAsync(request.identifier);
        }
      }
    },
  };
}

// A mock of expo-notifications on iOS, following its JavaScript and Swift source.
export const IosAuthorizationStatus = {
  NOT_DETERMINED: 0,
  DENIED: 1,
  AUTHORIZED: 2,
  PROVISIONAL: 3,
  EPHEMERAL: 4,
};
export const SchedulableTriggerInputTypes = { CALENDAR: "calendar", DATE: "date" };

const TOP_LEVEL_STATUSES = ["undetermined", "denied", "granted", "undetermined", "undetermined"];

export const nativeState = {};

export function resetNativeState() {
  Object.assign(nativeState, {
    authorizationStatus: IosAuthorizationStatus.NOT_DETERMINED,
    scheduled: new Map(),
    presented: new Map(),
    listeners: new Set(),
    lastResponse: null,
    handler: null,
    isCalendarSupported: true,
  });
}
resetNativeState();

export function deliverAlert(identifier) {
  nativeState.presented.set(identifier, nativeState.scheduled.get(identifier));
  nativeState.scheduled.delete(identifier);
}

export function tapAlert(identifier) {
  const response = { notification: { request: nativeState.presented.get(identifier) } };
  nativeState.presented.delete(identifier);
  nativeState.lastResponse = response;
  nativeState.listeners.forEach((listener) => listener(response));
}

export function setNotificationHandler(handler) {
  nativeState.handler = handler;
}

export async function scheduleNotificationAsync(request) {
  nativeState.scheduled.set(request.identifier, request);
  // An unrecognised trigger type is parsed as null, which delivers immediately.
  if (!Object.values(SchedulableTriggerInputTypes).includes(request.trigger.type))
    deliverAlert(request.identifier);
  return request.identifier;
}

export async function getNextTriggerDateAsync({ year, month, day, hour, minute }) {
  const time = new Date(year, month - 1, day, hour, minute).getTime();
  return nativeState.isCalendarSupported && time > Date.now() ? time : null;
}

export async function getPermissionsAsync() {
  const status = nativeState.authorizationStatus;
  return { status: TOP_LEVEL_STATUSES[status], ios: { status } };
}

export function requestPermissionsAsync() {
  nativeState.authorizationStatus ||= IosAuthorizationStatus.AUTHORIZED;
  return getPermissionsAsync();
}

export function addNotificationResponseReceivedListener(listener) {
  nativeState.listeners.add(listener);
  return { remove: () => nativeState.listeners.delete(listener) };
}

export function clearLastNotificationResponse() {
  nativeState.lastResponse = null;
}

export const getLastNotificationResponse = () => nativeState.lastResponse;
export const getAllScheduledNotificationsAsync = async () => [...nativeState.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => nativeState.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => nativeState.scheduled.clear();
export const dismissNotificationAsync = async (id) => nativeState.presented.delete(id);
export const getPresentedNotificationsAsync = async () =>
  [...nativeState.presented.values()].map((request) => ({ request }));

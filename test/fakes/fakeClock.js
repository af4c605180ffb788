const MILLISECONDS_PER_HOUR = 3_600_000;

// A clock that moves only when told to. It starts at the wall-clock time `localTime`, in UTC.
export function createFakeClock(localTime) {
  let currentTime = Date.parse(`${localTime}Z`);
  let utcOffset = 0;
  return {
    getLocalTime: (instant = currentTime) =>
      new Date(Number(instant) + utcOffset).toISOString().slice(0, 16),
    getTimestamp: () => new Date(currentTime).toISOString(),

    // The controls below are not part of the interface.
    setLocalTime(newLocalTime) {
      currentTime = Date.parse(`${newLocalTime}Z`) - utcOffset;
    },
    setUtcOffsetHours(hours) {
      utcOffset = hours * MILLISECONDS_PER_HOUR;
    },
  };
}

const WALL_CLOCK_OPTIONS = {
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
  hourCycle: "h23",
};

// Returns the wall-clock time of `instant` in the device's time zone, as "YYYY-MM-DDTHH:mm".
// On Hermes, Date keeps the launch time zone until restart, but a new DateTimeFormat does not.
function getLocalTime(instant = new Date()) {
  const text = new Intl.DateTimeFormat("en-US", WALL_CLOCK_OPTIONS).format(instant);
  const [month, day, year, hourText, minute] = text.match(/\d+/g);
  // iOS can override `hourCycle` with the user's 12-hour setting.
  const [dayPeriod] = text.match(/[AP]M/) ?? [];
  const hour = dayPeriod
    ? (Number(hourText) % 12) + (dayPeriod === "PM" ? 12 : 0)
    : Number(hourText) % 24;
  return `${year}-${month}-${day}T${String(hour).padStart(2, "0")}:${minute}`;
}

export const clock = {
  getLocalTime,
  getTimestamp: () => new Date().toISOString(),
};

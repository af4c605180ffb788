import { clock } from "@/device/clock";

const { DateTimeFormat } = Intl;

afterEach(() => {
  Intl.DateTimeFormat = DateTimeFormat;
});

test.each([
  [{ timeZone: "Pacific/Honolulu" }, "2026-03-01T05:30Z", "2026-02-28T19:30"],
  [{ timeZone: "Pacific/Kiritimati" }, "2026-02-28T10:10Z", "2026-03-01T00:10"],
  [{ timeZone: "UTC", hourCycle: "h24" }, "2026-03-01T00:10Z", "2026-03-01T00:10"],
  [{ timeZone: "UTC", hourCycle: "h12" }, "2026-03-01T00:10Z", "2026-03-01T00:10"],
  [{ timeZone: "UTC", hourCycle: "h12" }, "2026-03-01T23:50Z", "2026-03-01T23:50"],
])("with the device settings %j, %s is %s", (deviceSettings, instant, expected) => {
  Intl.DateTimeFormat = jest.fn(
    (locale, options) => new DateTimeFormat(locale, { ...options, ...deviceSettings }),
  );
  expect(clock.getLocalTime(new Date(instant))).toBe(expected);
});

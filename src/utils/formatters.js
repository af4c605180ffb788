import { splitLocalTime } from "@/rules/calendar";
import { getFractionDigitCount, parseTypedAmount, toDecimalText } from "@/rules/money";

// Caches `compute` by its single argument. Intl calls cross into native code on Hermes.
function memoizeByKey(compute) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key);
  };
}

// Creates the date and money conversions for the device's region.
export function createFormatters({ languageTag, decimalMark }) {
  const dateFormat = new Intl.DateTimeFormat(languageTag, {
    year: "numeric",
    month: "short",
    day: "numeric",
    timeZone: "UTC",
  });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { timeStyle: "short", timeZone: "UTC" });
  const getMoneyFormat = memoizeByKey(
    (currency) =>
      new Intl.NumberFormat(languageTag, {
        style: "currency",
        currency,
        minimumFractionDigits: getFractionDigitCount(currency),
        maximumFractionDigits: getFractionDigitCount(currency),
      }),
  );

  const formatCalendarDate = memoizeByKey((date) => dateFormat.format(new Date(date)));
  const formatMoney = (amountMinor, currency) =>
    getMoneyFormat(currency).format(amountMinor / 10 ** getFractionDigitCount(currency));

  return {
    formatCalendarDate,
    formatMoney,
    // Returns `{ date, time }` for a wall-clock time.
    formatLocalTime: (localTime) => ({
      date: formatCalendarDate(splitLocalTime(localTime).date),
      time: timeFormat.format(new Date(`${localTime}Z`)),
    }),
    // Lists one amount per currency; different currencies are never summed.
    formatTotals: (totals) =>
      totals.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency)).join(" + "),
    formatAmountInput: (amountMinor, currency) =>
      amountMinor === null ? "" : toDecimalText(amountMinor, currency, decimalMark),
    parseAmountInput: (text, currency) => parseTypedAmount(text, decimalMark, currency),
  };
}

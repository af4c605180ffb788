import { getLocales } from "expo-localization";

// Combines the preferred language with the Region setting, which the language's own tag may lack.
export function getLocale() {
  const [{ languageCode, regionCode, decimalSeparator, currencyCode }] = getLocales();
  return {
    languageTag: [languageCode ?? "en", regionCode].filter(Boolean).join("-"),
    regionCode,
    decimalMark: decimalSeparator === "," ? "," : ".",
    currency: currencyCode ?? "USD",
  };
}

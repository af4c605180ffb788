import { I18n } from "i18n-js";
import en from "./locales/en.json";

export const i18n = new I18n({ en }, { locale: "en" });

const numberFormat = new Intl.NumberFormat();

// Single-pass interpolation. The default also rewrites placeholders found inside user-entered values.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name) =>
    typeof values[name] === "number" ? numberFormat.format(values[name]) : values[name],
  );

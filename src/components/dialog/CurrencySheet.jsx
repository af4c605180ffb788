import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { CURRENCY_CODES } from "@/rules/currencies";
import { OptionSheet } from "./OptionSheet";

const COMMON_CURRENCIES = ["USD", "EUR", "GBP"];

// Lists the selected, the device's and the common currencies first, then the rest alphabetically.
export function CurrencySheet({ overlay, currency, onSelect }) {
  const { locale } = useDevice();
  const codes = new Set([currency, locale.currency, ...COMMON_CURRENCIES, ...CURRENCY_CODES]);
  const options = [...codes].map((code) => ({ value: code, label: code }));
  return (
    <OptionSheet
      overlay={overlay}
      title={i18n.t("fields.currency")}
      options={options}
      selectedValues={[currency]}
      onSelect={onSelect}
    />
  );
}

import { useDevice } from "@/contexts/DeviceContext";
import { useFormatters } from "@/contexts/ServicesContext";

const EXAMPLE_AMOUNT_MINOR = 24990;

// Converts between an entity's `amountField` and `currency`, and the form values of a MoneyField.
export function useMoneyValues(amountField) {
  const { locale } = useDevice();
  const { formatAmountInput, parseAmountInput } = useFormatters();
  return {
    toFormValues: (entity) => ({
      amountText: formatAmountInput(entity?.[amountField] ?? null, entity?.currency),
      currency: entity?.currency ?? locale.currency,
    }),
    toServiceInput: ({ amountText, ...values }) => ({
      ...values,
      [amountField]: parseAmountInput(amountText, values.currency),
    }),
    mapFieldError(error, { currency }) {
      if (error.field !== amountField) return error;
      const example = formatAmountInput(EXAMPLE_AMOUNT_MINOR, currency);
      return { field: "amountText", code: "amountExample", params: { example } };
    },
  };
}

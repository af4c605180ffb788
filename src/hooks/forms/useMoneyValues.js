import { useDevice } from "@/contexts/DeviceContext";
import { useFormatters } from "@/contexts/ServicesContext";
import { pickChangedFields } from "./changedFields";

const EXAMPLE_AMOUNT_MINOR = 24990;

// Converts between an entity's `amountField` and `currency`, and the form values of a MoneyField.
export function useMoneyValues(amountField) {
  const { locale } = useDevice();
  const { formatAmountInput, parseAmountInput } = useFormatters();
  const toServiceInput = ({ amountText, ...values }) => ({
    ...values,
    [amountField]: parseAmountInput(amountText, values.currency),
  });
  return {
    toFormValues: (entity) => ({
      amountText: formatAmountInput(entity?.[amountField] ?? null, entity?.currency),
      currency: entity?.currency ?? locale.currency,
    }),
    toServiceInput,
    // Like toServiceInput, with only the fields that differ from `defaultValues`.
    toServiceChanges(values, defaultValues) {
      const changes = pickChangedFields(toServiceInput(values), toServiceInput(defaultValues));
      // An entity without an amount has no stored currency, so a new amount always brings its own.
      return amountField in changes ? { ...changes, currency: values.currency } : changes;
    },
    mapFieldError(error, { currency }) {
      if (error.field !== amountField) return error;
      const example = formatAmountInput(EXAMPLE_AMOUNT_MINOR, currency);
      return { field: "amountText", code: "amountExample", params: { example } };
    },
  };
}

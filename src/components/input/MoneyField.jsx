import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { FIELD_TOP_OFFSET, MIN_FIELD_HEIGHT, SPACING } from "@/constants/sizes";
import { useFormField } from "@/hooks/forms/useFormField";
import { useOverlay } from "@/hooks/useOverlay";
import { joinLabels } from "@/utils/labels";
import { ChipButton } from "../button/ChipButton";
import { CurrencySheet } from "../dialog/CurrencySheet";
import { TextField } from "./TextField";

// Edits the form fields `amountText` and `currency`, which useMoneyValues converts.
export function MoneyField({ label }) {
  const { value: currency, setValue: setCurrency } = useFormField("currency");
  const sheet = useOverlay();
  return (
    <View style={styles.row}>
      <TextField name="amountText" label={label} keyboardType="decimal-pad" style={styles.amount} />
      <View style={styles.currency}>
        <ChipButton
          variant="unselected"
          label={currency}
          aria-label={joinLabels([i18n.t("fields.currency"), currency])}
          trailingIcon="chevron-down"
          onPress={sheet.openOverlay}
        />
      </View>
      <CurrencySheet overlay={sheet} currency={currency} onSelect={setCurrency} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  amount: { flex: 1 },
  currency: { minHeight: MIN_FIELD_HEIGHT, marginTop: FIELD_TOP_OFFSET, justifyContent: "center" },
});

import { useState } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { i18n } from "@/constants/i18n";
import { MoneyField } from "../input/MoneyField";
import { SuggestionField } from "../input/SuggestionField";
import { TextField } from "../input/TextField";
import { ActionRow } from "../list/ActionRow";
import { RowGroup } from "../themed/OutlinedCard";

const DETAIL_FIELDS = ["brand", "model", "store", "amountText", "warrantyContact"];

// The purchase details. They start collapsed unless one has a value, and expand to reveal an error.
export function MoreDetailsFields() {
  const { getValues } = useFormContext();
  const { errors } = useFormState();
  const [isExpanded, setIsExpanded] = useState(() => getValues(DETAIL_FIELDS).some(Boolean));
  if (!isExpanded && DETAIL_FIELDS.some((field) => errors[field])) setIsExpanded(true);

  return (
    <>
      <RowGroup>
        <ActionRow
          label={i18n.t("itemEdit.moreDetails")}
          description={i18n.t("itemEdit.moreDetailsDescription")}
          aria-expanded={isExpanded}
          trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && (
        <>
          <SuggestionField name="brand" label={i18n.t("fields.brand")} />
          <TextField
            name="model"
            label={i18n.t("fields.model")}
            autoCorrect={false}
            spellCheck={false}
          />
          <SuggestionField name="store" label={i18n.t("fields.store")} />
          <MoneyField label={i18n.t("fields.price")} />
          <TextField
            name="warrantyContact"
            label={i18n.t("fields.warrantyContact")}
            hint={i18n.t("itemEdit.contactHint")}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </>
  );
}

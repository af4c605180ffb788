import { TextField } from "@/components/input/TextField";
import { FormPage } from "@/components/layout/FormPage";
import { i18n } from "@/constants/i18n";
import { MAX_WARRANTY_LEAD_DAYS } from "@/constants/limits";
import { useFormController } from "@/hooks/forms/useFormController";
import { usePreferenceFormMutation } from "@/hooks/queries/settings/useSettingsMutation";
import { useSettings } from "@/hooks/queries/settings/useSettingsQuery";
import { parseIntegerText } from "@/utils/numbers";

export function WarrantyLeadTimeScreen() {
  const { warrantyLeadDays } = useSettings();
  const mutation = usePreferenceFormMutation();
  const controller = useFormController({
    defaultValues: { leadDaysText: String(warrantyLeadDays) },
    saveValues: ({ leadDaysText }) =>
      mutation.mutateAsync({ warrantyLeadDays: parseIntegerText(leadDaysText) }),
    mapFieldError: (error) => ({ ...error, field: "leadDaysText" }),
  });
  return (
    <FormPage title={i18n.t("settings.remindMe")} controller={controller}>
      <TextField
        autoFocus
        selectTextOnFocus
        name="leadDaysText"
        label={i18n.t("settings.leadDays")}
        hint={i18n.t("settings.leadDaysHint", { max: MAX_WARRANTY_LEAD_DAYS })}
        keyboardType="number-pad"
      />
    </FormPage>
  );
}

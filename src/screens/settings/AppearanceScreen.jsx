import { ScrollPage } from "@/components/layout/ScrollPage";
import { OptionRow } from "@/components/list/OptionRow";
import { RowGroup } from "@/components/themed/OutlinedCard";
import { i18n } from "@/constants/i18n";
import { APPEARANCE_CHOICES } from "@/constants/settings";
import { usePreferenceMutation } from "@/hooks/queries/settings/useSettingsMutation";
import { useSettings } from "@/hooks/queries/settings/useSettingsQuery";

const APPEARANCE_ICONS = {
  system: "cellphone",
  light: "white-balance-sunny",
  dark: "weather-night",
};

export function AppearanceScreen() {
  const settings = useSettings();
  const mutation = usePreferenceMutation();
  return (
    <ScrollPage>
      <RowGroup role="radiogroup" aria-label={i18n.t("appearance.title")}>
        {APPEARANCE_CHOICES.map((appearance) => (
          <OptionRow
            key={appearance}
            icon={APPEARANCE_ICONS[appearance]}
            label={i18n.t(`appearance.choices.${appearance}`)}
            description={
              appearance === "system" ? i18n.t("appearance.systemDescription") : undefined
            }
            isChecked={settings.appearance === appearance}
            onPress={() => mutation.mutate({ appearance })}
          />
        ))}
      </RowGroup>
    </ScrollPage>
  );
}

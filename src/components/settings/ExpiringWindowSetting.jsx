import { i18n } from "@/constants/i18n";
import { EXPIRING_WINDOW_CHOICES } from "@/constants/settings";
import { usePreferenceMutation } from "@/hooks/queries/settings/useSettingsMutation";
import { useSettings } from "@/hooks/queries/settings/useSettingsQuery";
import { SegmentedControl } from "../input/SegmentedControl";
import { PageSection } from "../layout/PageSection";

const WINDOW_OPTIONS = EXPIRING_WINDOW_CHOICES.map((count) => ({
  value: count,
  label: i18n.t("common.days", { count }),
}));

export function ExpiringWindowSetting() {
  const { expiringWindowDays } = useSettings();
  const mutation = usePreferenceMutation();
  return (
    <PageSection
      title={i18n.t("settings.expiringWindow")}
      note={i18n.t("settings.expiringWindowNote")}
    >
      <SegmentedControl
        label={i18n.t("settings.expiringWindow")}
        options={WINDOW_OPTIONS}
        value={expiringWindowDays}
        onChange={(dayCount) => mutation.mutate({ expiringWindowDays: dayCount })}
      />
    </PageSection>
  );
}

import { useNavigation } from "@react-navigation/native";
import { i18n } from "@/constants/i18n";
import { useFormatters } from "@/contexts/ServicesContext";
import { useAlertStatus } from "@/hooks/queries/alert/useAlertQuery";
import { usePreferenceMutation } from "@/hooks/queries/settings/useSettingsMutation";
import { useSettings } from "@/hooks/queries/settings/useSettingsQuery";
import { PageSection } from "../layout/PageSection";
import { ActionRow } from "../list/ActionRow";
import { SwitchRow } from "../list/SwitchRow";
import { AlertStatusNotice } from "../reminder/AlertStatusNotice";
import { RowGroup } from "../themed/OutlinedCard";

// Says how many alerts are pending and how far ahead they reach.
function getCoverageText({ scheduledIds, overflowAt, lastFireAt }, { formatLocalTime }) {
  if (!lastFireAt) return i18n.t("settings.noAlerts");
  const params = { count: scheduledIds.length, ...formatLocalTime(lastFireAt) };
  return i18n.t(overflowAt ? "settings.partialCoverage" : "settings.fullCoverage", params);
}

export function ReminderSettings() {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { warrantyRemindersOn, warrantyLeadDays } = useSettings();
  const alertStatus = useAlertStatus();
  const mutation = usePreferenceMutation();
  const permission = alertStatus?.permission;

  return (
    <PageSection
      title={i18n.t("settings.reminders")}
      note={permission === "granted" && getCoverageText(alertStatus, formatters)}
    >
      <AlertStatusNotice />
      <RowGroup>
        <ActionRow
          icon="bell-outline"
          label={i18n.t("settings.notifications")}
          value={permission && i18n.t(`settings.permissions.${permission}`)}
        />
        <SwitchRow
          icon="shield-check-outline"
          label={i18n.t("settings.warrantyReminders")}
          isOn={warrantyRemindersOn}
          onChange={(isOn) => mutation.mutate({ warrantyRemindersOn: isOn })}
        />
        {warrantyRemindersOn && (
          <ActionRow
            icon="clock-outline"
            label={i18n.t("settings.remindMe")}
            value={i18n.t("settings.daysBefore", { count: warrantyLeadDays })}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate("WarrantyLeadTime")}
          />
        )}
      </RowGroup>
    </PageSection>
  );
}

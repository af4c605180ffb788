import { StyleSheet } from "react-native";
import { PageSection } from "@/components/layout/PageSection";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { ActionRow } from "@/components/list/ActionRow";
import { ExpiringWindowSetting } from "@/components/settings/ExpiringWindowSetting";
import { ReminderSettings } from "@/components/settings/ReminderSettings";
import { BackupSettings, SpreadsheetSettings } from "@/components/settings/TransferSettings";
import { AppText } from "@/components/themed/AppText";
import { Notice } from "@/components/themed/Notice";
import { RowGroup } from "@/components/themed/OutlinedCard";
import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { useSettings } from "@/hooks/queries/settings/useSettingsQuery";

export function SettingsTabScreen({ navigation }) {
  const { system } = useDevice();
  const { appearance } = useSettings();
  const getLinkProps = (routeName) => ({
    trailingIcon: "chevron-right",
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <ScrollPage>
      <RowGroup>
        <ActionRow
          icon="chart-box-outline"
          label={i18n.t("inventory.title")}
          {...getLinkProps("HomeInventory")}
        />
        <ActionRow
          icon="shape-outline"
          label={i18n.t("categories.title")}
          {...getLinkProps("Categories")}
        />
        <ActionRow
          icon="theme-light-dark"
          label={i18n.t("appearance.title")}
          value={i18n.t(`appearance.choices.${appearance}`)}
          {...getLinkProps("Appearance")}
        />
      </RowGroup>
      <ReminderSettings />
      <ExpiringWindowSetting />
      <BackupSettings />
      <SpreadsheetSettings />
      <PageSection title={i18n.t("settings.privacy")}>
        <Notice
          icon="lock-outline"
          color="textMuted"
          title={i18n.t("settings.privacyTitle")}
          text={i18n.t("settings.privacyText")}
        />
        <RowGroup>
          <ActionRow
            isDestructive
            icon="trash-can-outline"
            label={i18n.t("deleteAll.title")}
            {...getLinkProps("DeleteAllData")}
          />
        </RowGroup>
      </PageSection>
      <AppText variant="caption" color="textMuted" style={styles.version}>
        {i18n.t("settings.version", { version: system.appVersion })}
      </AppText>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: "center" },
});

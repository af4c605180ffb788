import { useEffect, useState } from "react";
import { ActionButton } from "@/components/button/ActionButton";
import { ModalPage } from "@/components/layout/ModalPage";
import { PageIntro } from "@/components/layout/PageIntro";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { ActionRow } from "@/components/list/ActionRow";
import { RowGroup } from "@/components/themed/OutlinedCard";
import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { useRequestPermissionMutation } from "@/hooks/queries/alert/useAlertMutation";
import { useAlertStatus } from "@/hooks/queries/alert/useAlertQuery";

const POINT_ICONS = {
  maintenance: "wrench-outline",
  warranty: "shield-check-outline",
  privacy: "lock-outline",
};

export function PermissionExplainerScreen({ navigation }) {
  const { system } = useDevice();
  const permission = useAlertStatus()?.permission ?? "unknown";
  const [initialPermission] = useState(permission);
  const requestMutation = useRequestPermissionMutation();
  const isDenied = initialPermission === "denied";

  // Closes once the user has answered the system prompt or changed the permission in Settings.
  useEffect(() => {
    if (permission !== initialPermission) navigation.goBack();
  }, [navigation, permission, initialPermission]);

  const footer = (
    <>
      {isDenied ? (
        <ActionButton label={i18n.t("common.openSettings")} onPress={system.openSettings} />
      ) : (
        <ActionButton label={i18n.t("permission.allow")} onPress={requestMutation.mutate} />
      )}
      <ActionButton variant="neutral" label={i18n.t("common.notNow")} onPress={navigation.goBack} />
    </>
  );
  return (
    <ModalPage title={i18n.t("settings.reminders")} closeLabel={i18n.t("common.close")}>
      <ScrollPage footer={footer}>
        <PageIntro
          icon="bell-ring-outline"
          title={i18n.t("permission.title")}
          text={i18n.t(isDenied ? "permission.deniedIntro" : "permission.intro")}
        />
        <RowGroup>
          {Object.entries(POINT_ICONS).map(([point, icon]) => (
            <ActionRow
              key={point}
              icon={icon}
              label={i18n.t(`permission.points.${point}.title`)}
              description={i18n.t(`permission.points.${point}.text`)}
            />
          ))}
        </RowGroup>
      </ScrollPage>
    </ModalPage>
  );
}

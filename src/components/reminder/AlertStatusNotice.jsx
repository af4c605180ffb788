import { useNavigation } from "@react-navigation/native";
import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { useRetryAlertsMutation } from "@/hooks/queries/alert/useAlertMutation";
import { useAlertStatus } from "@/hooks/queries/alert/useAlertQuery";
import { Notice } from "../themed/Notice";

// Explains why alerts will not fire and offers the remedy. Renders nothing when they will.
export function AlertStatusNotice() {
  const navigation = useNavigation();
  const { system } = useDevice();
  const { permission, hasFailed } = useAlertStatus() ?? {};
  const retryMutation = useRetryAlertsMutation();

  if (permission === "denied") {
    return (
      <Notice
        icon="bell-off-outline"
        color="warning"
        title={i18n.t("permission.deniedTitle")}
        text={i18n.t("permission.deniedText")}
        action={{ label: i18n.t("common.openSettings"), onPress: system.openSettings }}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice
        icon="bell-alert-outline"
        color="danger"
        title={i18n.t("permission.failedTitle")}
        text={i18n.t("permission.failedText")}
        action={{ label: i18n.t("common.tryAgain"), onPress: retryMutation.mutate }}
      />
    );
  }
  if (permission === "unknown") {
    return (
      <Notice
        icon="bell-ring-outline"
        color="accent"
        title={i18n.t("permission.offerTitle")}
        text={i18n.t("permission.offerText")}
        action={{
          label: i18n.t("permission.offerAction"),
          onPress: () => navigation.navigate("PermissionExplainer"),
        }}
      />
    );
  }
  return null;
}

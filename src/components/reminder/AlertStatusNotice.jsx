import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { useRetryAlertsMutation } from "@/hooks/queries/alert/useAlertMutation";
import { useAlertStatus } from "@/hooks/queries/alert/useAlertQuery";
import { useScreenLinks } from "@/hooks/useScreenLinks";
import { Notice } from "../themed/Notice";

const NOTICE_STYLES = {
  denied: { icon: "bell-off-outline", color: "warning" },
  failed: { icon: "bell-alert-outline", color: "danger" },
  unknown: { icon: "bell-ring-outline", color: "accent" },
};

// Explains why alerts will not fire and offers the remedy. Renders nothing when they will.
export function AlertStatusNotice() {
  const { openPermissionExplainer } = useScreenLinks();
  const { system } = useDevice();
  const { permission, hasFailed } = useAlertStatus() ?? {};
  const retryMutation = useRetryAlertsMutation();
  const cause = hasFailed ? "failed" : permission;
  if (!NOTICE_STYLES[cause]) return null;

  const handlers = {
    denied: system.openSettings,
    failed: retryMutation.mutate,
    unknown: openPermissionExplainer,
  };
  const { title, text, action } = i18n.t(`permission.notices.${cause}`);
  return (
    <Notice
      {...NOTICE_STYLES[cause]}
      title={title}
      text={text}
      action={{ label: action, onPress: handlers[cause] }}
    />
  );
}

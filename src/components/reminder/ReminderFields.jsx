import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { useFormField } from "@/hooks/forms/useFormField";
import { useAlertStatus } from "@/hooks/queries/alert/useAlertQuery";
import { useScreenLinks } from "@/hooks/useScreenLinks";
import { getTaskTrigger } from "@/rules/alertPlan";
import { DateTimeField } from "../input/DateTimeField";
import { SwitchRow } from "../list/SwitchRow";
import { RowGroup } from "../themed/OutlinedCard";
import { AlertStatusNotice } from "./AlertStatusNotice";

// The task form's reminder switch and time. Switching on without permission opens the explainer.
export function ReminderFields() {
  const navigation = useNavigation();
  const { openPermissionExplainer } = useScreenLinks();
  const { clock, reminders } = useDevice();
  const permission = useAlertStatus()?.permission;
  const { value: isEnabled, setValue: setIsEnabled } = useFormField("reminderEnabled");
  const trigger = getTaskTrigger(useWatch());
  const isExplainerOpenRef = useRef(false);

  // Leaving the explainer without answering the system prompt switches the reminder off again.
  // The device is asked directly, because this component may not have rendered the answer yet.
  useEffect(
    () =>
      navigation.addListener("focus", async () => {
        if (!isExplainerOpenRef.current) return;
        isExplainerOpenRef.current = false;
        if ((await reminders.getPermission()) === "unknown") setIsEnabled(false);
      }),
    [navigation, reminders, setIsEnabled],
  );

  function handleSwitchChange(isOn) {
    setIsEnabled(isOn);
    if (!isOn || permission === "granted") return;
    isExplainerOpenRef.current = true;
    openPermissionExplainer();
  }

  const isInPast = trigger !== null && trigger.fireAt <= clock.getLocalTime();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          label={i18n.t("fields.reminderEnabled")}
          isOn={isEnabled}
          onChange={handleSwitchChange}
        />
      </RowGroup>
      {(isEnabled || permission === "denied") && <AlertStatusNotice />}
      {isEnabled && (
        <DateTimeField
          mode="time"
          name="reminderTime"
          label={i18n.t("fields.reminderTime")}
          hint={isInPast && i18n.t("taskEdit.pastReminder")}
        />
      )}
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useProgressStore } from "@/hooks/store/useProgressStore";
import { ActionButton } from "../button/ActionButton";
import { AppText } from "../themed/AppText";
import { FractionBar } from "../themed/FractionBar";
import { DialogFrame } from "./DialogFrame";

// Blocks the screen while a job started by runWithProgress runs.
export function ProgressDialog() {
  const { isRunning, label, fraction, cancelJob } = useProgressStore();
  const navigation = useNavigation();

  // Swiping the screen away would look like cancelling, yet the job would continue.
  useEffect(() => {
    if (!isRunning) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isRunning]);

  return (
    <DialogFrame isVisible={isRunning} label={label}>
      <AppText variant="heading" style={styles.label}>
        {label}
      </AppText>
      <FractionBar label={label} fraction={fraction} />
      <ActionButton variant="neutral" label={i18n.t("common.cancel")} onPress={cancelJob} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, textAlign: "center" },
});

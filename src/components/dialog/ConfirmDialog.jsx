import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { ActionButton } from "../button/ActionButton";
import { PageIntro } from "../layout/PageIntro";
import { DialogFrame } from "./DialogFrame";

// Asks before an action. `overlay` comes from useOverlay.
export function ConfirmDialog({
  overlay,
  icon = "trash-can-outline",
  isDestructive = true,
  title,
  text,
  cancelLabel = i18n.t("common.cancel"),
  confirmLabel,
  onConfirm,
}) {
  function handleConfirm() {
    overlay.closeOverlay();
    onConfirm();
  }

  return (
    <DialogFrame isVisible={overlay.isVisible} label={title} onDismiss={overlay.closeOverlay}>
      <PageIntro
        icon={icon}
        color={isDestructive ? "danger" : "accent"}
        title={title}
        titleVariant="heading"
        text={text}
      />
      <View style={styles.actions}>
        <ActionButton
          variant="neutral"
          label={cancelLabel}
          onPress={overlay.closeOverlay}
          style={styles.action}
        />
        <ActionButton
          variant={isDestructive ? "destructive" : "primary"}
          label={confirmLabel}
          onPress={handleConfirm}
          style={styles.action}
        />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
});

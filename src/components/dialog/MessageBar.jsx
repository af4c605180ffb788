import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { i18n } from "@/constants/i18n";
import { MIN_TARGET_SIZE } from "@/constants/sizes";
import { TEXT_VARIANTS } from "@/constants/typography";
import { usePalette } from "@/contexts/AppearanceContext";
import { useCurrentMessage, useMessages } from "@/contexts/MessageContext";

// Displays the current message `bottomOffset` points above the home indicator.
export function MessageBar({ bottomOffset }) {
  const palette = usePalette();
  const message = useCurrentMessage();
  const { dismissMessage } = useMessages();
  if (!message) return null;

  // Paper dismisses the message after any action, so an error's button needs no handler.
  const action = (message.action || message.isError) && {
    label: i18n.t("common.ok"),
    ...message.action,
    textColor: palette.page,
    rippleColor: "transparent",
    labelStyle: styles.actionLabel,
    contentStyle: styles.action,
  };
  return (
    <Snackbar
      visible
      role={message.isError ? "alert" : "status"}
      duration={Infinity}
      onDismiss={dismissMessage}
      action={action}
      wrapperStyle={{ bottom: bottomOffset }}
      style={message.isError && { backgroundColor: palette.danger }}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: MIN_TARGET_SIZE },
  actionLabel: { ...TEXT_VARIANTS.heading, fontSize: 15 },
});

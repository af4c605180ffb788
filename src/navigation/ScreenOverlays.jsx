import { useIsFocused } from "@react-navigation/native";
import { Fragment, useEffect, useState } from "react";
import { MessageBar } from "@/components/dialog/MessageBar";
import { OverlayHost } from "@/components/dialog/OverlayHost";
import { ProgressDialog } from "@/components/dialog/ProgressDialog";
import { useMessages } from "@/contexts/MessageContext";
import { isPresentedModally } from "./routes";

const TAB_BAR_HEIGHT = 49;

function FocusedOverlays({ hasTabBar }) {
  if (!useIsFocused()) return null;
  return (
    <>
      <MessageBar bottomOffset={hasTabBar ? TAB_BAR_HEIGHT : 0} />
      <ProgressDialog />
    </>
  );
}

// Wraps each stack screen. A native modal covers the app's root overlay host, so it gets its own,
// and the app-wide message and progress dialog are drawn by whichever screen is focused.
export function ScreenOverlays({ navigation, route, children }) {
  const [isModal] = useState(() => isPresentedModally(navigation.getState(), route));
  const { dismissMessage } = useMessages();
  // A message about the previous screen would cover the buttons of a newly opened one.
  useEffect(dismissMessage, [dismissMessage]);

  const Host = isModal ? OverlayHost : Fragment;
  return (
    <Host>
      {children}
      <FocusedOverlays hasTabBar={route.name === "Tabs"} />
    </Host>
  );
}

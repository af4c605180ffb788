import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

// Controls a dialog or sheet. `subject` outlives closing, so the content is stable while it fades out.
export function useOverlay() {
  const [state, setState] = useState({ isVisible: false, subject: null });
  const openOverlay = useCallback((subject = null) => {
    // Paper's overlays do not avoid the keyboard.
    Keyboard.dismiss();
    setState({ isVisible: true, subject });
  }, []);
  const closeOverlay = useCallback(
    () => setState((current) => ({ ...current, isVisible: false })),
    [],
  );
  return { ...state, openOverlay, closeOverlay };
}

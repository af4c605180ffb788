import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { getErrorText } from "@/errors/errorText";
import { useDevice } from "./DeviceContext";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 9000;

const CurrentMessageContext = createContext(null);
const MessageActionsContext = createContext(null);

// Holds the one transient message. It is kept above the navigator so that it outlives a closing screen.
export function MessageProvider({ children }) {
  const { system } = useDevice();
  const [message, setMessage] = useState(null);
  const actions = useMemo(
    () => ({
      // `action` is an optional `{ label, onPress }`.
      showMessage: (text, action) => setMessage({ text, action }),
      showError: (error, fallbackCode) =>
        setMessage({ text: getErrorText(error, fallbackCode), isError: true }),
      dismissMessage: () => setMessage(null),
    }),
    [],
  );

  useEffect(() => {
    if (!message) return undefined;
    system.announceText(message.text);
    const duration = message.action || message.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(actions.dismissMessage, duration);
    return () => clearTimeout(timeoutId);
  }, [system, message, actions]);

  return (
    <MessageActionsContext value={actions}>
      <CurrentMessageContext value={message}>{children}</CurrentMessageContext>
    </MessageActionsContext>
  );
}

export function useMessages() {
  return useContext(MessageActionsContext);
}

export function useCurrentMessage() {
  return useContext(CurrentMessageContext);
}

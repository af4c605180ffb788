import { useDevice } from "@/contexts/DeviceContext";
import { useMessages } from "@/contexts/MessageContext";

// Returns a function that opens the document picker and passes the chosen file to `onPick`.
export function useDocumentPicker(onPick) {
  const device = useDevice();
  const { showError } = useMessages();
  return async function pickFile() {
    try {
      const file = await device.pickDocument();
      if (file) onPick(file);
    } catch (error) {
      showError(error, "fileUnreadable");
    }
  };
}

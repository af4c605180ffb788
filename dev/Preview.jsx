import { App } from "@/App";
import { useEffect, useState } from "react";
import { createPreviewDevice } from "./device";
import { ControlPanel } from "./panel/ControlPanel";
import { PermissionPrompt } from "./panel/PermissionPrompt";
import { PrintPreview } from "./panel/PrintPreview";
import { usePreviewStore } from "./previewStore";

// Only one tab can open the database. The lock is held until this tab closes.
function acquireDatabaseLock() {
  return new Promise((resolve) => {
    navigator.locks.request("housekept-database", () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

// The real app in a phone frame, beside the controls that simulate the phone.
export function Preview() {
  const [device, setDevice] = useState(null);
  const isLoadingData = usePreviewStore((state) => state.isLoadingData);
  const isTextLarge = usePreviewStore((state) => state.isTextLarge);

  useEffect(() => {
    acquireDatabaseLock().then(createPreviewDevice).then(setDevice);
  }, []);

  if (!device) {
    return (
      <p className="lock-message">
        The preview is open in another tab. Close that tab to continue in this one.
      </p>
    );
  }
  return (
    <div className="preview">
      <main className={isTextLarge ? "phone large-text" : "phone"}>
        {isLoadingData ? (
          <p className="loading-message">Loading data…</p>
        ) : (
          <App key={isTextLarge} device={device} />
        )}
        <PermissionPrompt />
      </main>
      <ControlPanel device={device} />
      <PrintPreview />
    </div>
  );
}

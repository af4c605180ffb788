import { usePreviewStore } from "../previewStore";
import { DataControls } from "./DataControls";
import { NotificationControls } from "./NotificationControls";

function StoreCheckbox({ stateKey, label }) {
  const isChecked = usePreviewStore((state) => state[stateKey]);
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => usePreviewStore.setState({ [stateKey]: !isChecked })}
      />
      {label}
    </label>
  );
}

// Simulates what iOS controls. In a narrow window it is hidden behind a handle.
export function ControlPanel({ device }) {
  const isOpen = usePreviewStore((state) => state.isPanelOpen);
  return (
    <aside className={isOpen ? "panel open" : "panel"} aria-label="Preview">
      <button
        className="handle"
        aria-label="Preview controls"
        aria-expanded={isOpen}
        onClick={() => usePreviewStore.setState({ isPanelOpen: !isOpen })}
      />
      <div className="panel-content">
        <NotificationControls device={device} />
        <DataControls device={device} />
        <h2>Phone</h2>
        <StoreCheckbox stateKey="isCameraAllowed" label="Camera access" />
        <StoreCheckbox stateKey="isTextLarge" label="Text at twice the size" />
      </div>
    </aside>
  );
}

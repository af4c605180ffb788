import { memo } from "react";
import { usePreviewStore } from "../previewStore";

const AlertEntry = memo(function AlertEntry({ alert, actionLabel, onAction }) {
  return (
    <li>
      <div>
        <time>{alert.fireAt.replace("T", " ")}</time> <strong>{alert.title}</strong>{" "}
        <span>{alert.body}</span>
      </div>
      <button onClick={() => onAction(alert.id)}>{actionLabel}</button>
    </li>
  );
});

function AlertList({ title, alerts, ...entryProps }) {
  const sortedAlerts = alerts.toSorted((first, second) =>
    first.fireAt.localeCompare(second.fireAt),
  );
  return (
    <>
      <h3>
        {title} ({alerts.length})
      </h3>
      <ul aria-label={title}>
        {sortedAlerts.map((alert) => (
          <AlertEntry key={alert.id} alert={alert} {...entryProps} />
        ))}
      </ul>
    </>
  );
}

export function NotificationControls({ device: { reminders, system } }) {
  const { permission, pending, delivered } = usePreviewStore((state) => state.reminderState);
  const isHighlighted = usePreviewStore((state) => state.isPanelOpen);

  // On a phone, the user changes the permission in Settings and then returns to the app.
  function changePermission(event) {
    reminders.setPermission(event.target.value);
    system.simulateForeground();
  }

  return (
    <>
      <h2>iOS</h2>
      <div className={isHighlighted ? "permission highlighted" : "permission"}>
        <label htmlFor="permission">Notification permission</label>
        <select id="permission" value={permission} onChange={changePermission}>
          <option>unknown</option>
          <option>granted</option>
          <option>denied</option>
        </select>
      </div>
      <AlertList
        title="Pending alerts"
        alerts={pending}
        actionLabel="Deliver"
        onAction={reminders.deliverAlert}
      />
      <AlertList
        title="Delivered alerts"
        alerts={delivered}
        actionLabel="Tap"
        onAction={reminders.tapAlert}
      />
    </>
  );
}

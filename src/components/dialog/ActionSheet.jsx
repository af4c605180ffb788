import { ActionRow } from "../list/ActionRow";
import { SheetFrame } from "./SheetFrame";

// A menu of `actions` (`{ icon, label, onPress }`). Falsy entries are skipped.
export function ActionSheet({ overlay, title, actions }) {
  function renderAction({ onPress, ...rowProps }) {
    function handlePress() {
      overlay.closeOverlay();
      onPress();
    }
    return <ActionRow {...rowProps} onPress={handlePress} />;
  }
  return (
    <SheetFrame
      overlay={overlay}
      title={title}
      rows={actions.filter(Boolean)}
      renderRow={renderAction}
    />
  );
}

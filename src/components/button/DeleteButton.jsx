import { i18n } from "@/constants/i18n";
import { useOverlay } from "@/hooks/useOverlay";
import { ConfirmDialog } from "../dialog/ConfirmDialog";
import { ActionButton } from "./ActionButton";

// A destructive button that asks `question` before it calls `onDelete`.
export function DeleteButton({ label, question, explanation, onDelete }) {
  const dialog = useOverlay();
  return (
    <>
      <ActionButton
        variant="destructiveSecondary"
        icon="trash-can-outline"
        label={label}
        onPress={dialog.openOverlay}
      />
      <ConfirmDialog
        overlay={dialog}
        title={question}
        text={explanation}
        confirmLabel={i18n.t("common.delete")}
        onConfirm={onDelete}
      />
    </>
  );
}

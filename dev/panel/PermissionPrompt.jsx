import { usePreviewStore } from "../previewStore";

// Imitates the iOS notification prompt.
export function PermissionPrompt() {
  const answerPrompt = usePreviewStore((state) => state.answerPermissionPrompt);
  if (!answerPrompt) return null;
  return (
    <div className="system-prompt-backdrop">
      <div className="system-prompt" role="alertdialog" aria-labelledby="system-prompt-title">
        <strong id="system-prompt-title">“Housekept” Would Like to Send You Notifications</strong>
        <button onClick={() => answerPrompt("denied")}>Don’t Allow</button>
        <button onClick={() => answerPrompt("granted")}>Allow</button>
      </div>
    </div>
  );
}

import { createFakeReminders } from "../../test/fakes/fakeReminders";
import { usePreviewStore } from "../previewStore";

const STORAGE_KEY = "housekept-reminders";

async function promptUser() {
  const permission = await new Promise((resolve) =>
    usePreviewStore.setState({ answerPermissionPrompt: resolve }),
  );
  usePreviewStore.setState({ answerPermissionPrompt: null });
  return permission;
}

function storeState(reminderState) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(reminderState));
  usePreviewStore.setState({ reminderState });
}

// The tests' fake reminders, kept across reloads and shown in the panel.
export function createBrowserReminders() {
  const initialState = JSON.parse(localStorage.getItem(STORAGE_KEY));
  const reminders = createFakeReminders({ initialState, promptUser, onChange: storeState });
  storeState(reminders.getState());
  return reminders;
}

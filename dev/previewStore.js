import { create } from "zustand";

// State shared by the preview's fake device and its panel.
export const usePreviewStore = create(() => ({
  // The fake reminders' `{ permission, pending, delivered }`.
  reminderState: null,
  // While the system prompt shows, the function that takes the chosen permission.
  answerPermissionPrompt: null,
  // While the print preview shows, its `{ html, checksum, sharedFile }`.
  printJob: null,
  isPanelOpen: false,
  isCameraAllowed: true,
  isTextLarge: false,
  isLoadingData: false,
}));

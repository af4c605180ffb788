import { Dimensions } from "react-native";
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
  isAppStarted: false,
  isLoadingData: false,
}));

// react-native-web always reports a font scale of 1. The app reads this one when it is remounted.
usePreviewStore.subscribe(({ isTextLarge }) => {
  Dimensions.get("window").fontScale = isTextLarge ? 2 : 1;
});

import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export const haptics = {
  // Feedback is optional, so a failure is ignored.
  playConfirmation: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};

import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo, Appearance, AppState, Linking } from "react-native";

export const system = {
  appVersion: Constants.expoConfig.version,
  copyText: (text) => setStringAsync(text),
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: () => SplashScreen.hide(),

  // Has VoiceOver read `text` once it has finished its current speech.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),

  // Applies `appearance` to native views such as the keyboard and the share sheet.
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),

  // Calls `listener` whenever the app becomes active. Returns the unsubscribe function.
  onForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};

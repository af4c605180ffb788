import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { AppText } from "../themed/AppText";
import { FractionBar } from "../themed/FractionBar";

// Most reads finish sooner than this, and an indicator would only flicker.
const INDICATOR_DELAY_MS = 200;

// Shows a bar when `progress` (0 to 1) is given, and a spinner otherwise.
export function LoadingView({ label = i18n.t("common.loading"), progress }) {
  const palette = usePalette();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (progress === undefined && !hasDelayElapsed) return null;
  return (
    <View style={styles.container}>
      {progress === undefined ? (
        <ActivityIndicator accessibilityLabel={label} color={palette.accent} />
      ) : (
        <FractionBar label={label} fraction={progress} />
      )}
      <AppText color="textMuted">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: 2 * SPACING.xl,
  },
});

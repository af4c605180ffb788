import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ErrorView } from "@/components/layout/ErrorView";
import { usePalette } from "@/contexts/AppearanceContext";
import { useDevice } from "@/contexts/DeviceContext";

// Replaces the whole app when the database cannot be opened or rendering throws.
export function FatalErrorScreen(errorViewProps) {
  const { system } = useDevice();
  const backgroundColor = usePalette().page;
  const insets = useSafeAreaInsets();
  useEffect(() => {
    system.hideSplashScreen();
  }, [system]);

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: insets.top }]}>
      <ErrorView {...errorViewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

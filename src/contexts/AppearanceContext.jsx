import { StatusBar } from "expo-status-bar";
import { createContext, useContext, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { createPaperTheme } from "@/constants/libraryThemes";
import { PALETTES } from "@/constants/palette";
import { useDevice } from "./DeviceContext";

const PaletteContext = createContext(null);

// Themes the app and Paper for `appearance`: "system", "light" or "dark".
export function AppearanceProvider({ appearance, children }) {
  const { system } = useDevice();
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const palette = PALETTES[appearance] ?? PALETTES[systemScheme] ?? PALETTES.light;
  const paperTheme = useMemo(
    () => createPaperTheme(palette, isMotionReduced),
    [palette, isMotionReduced],
  );

  useEffect(() => {
    system.setAppearance(appearance);
  }, [system, appearance]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.colorScheme === "dark" ? "light" : "dark"} />
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}

export function usePalette() {
  return useContext(PaletteContext);
}

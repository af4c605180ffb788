// Paper's Babel plugin cannot map MD3DarkTheme, so importing it would bundle every Paper component.
import { configureFonts, DefaultTheme } from "react-native-paper";
import { RADIUS } from "./sizes";
import { FONTS } from "./typography";

export function createPaperTheme(palette, isMotionReduced) {
  return {
    ...DefaultTheme,
    dark: palette.colorScheme === "dark",
    roundness: RADIUS.control,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent,
      onPrimary: palette.textOnFill,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.textMuted,
      outline: palette.inputBorder,
      error: palette.danger,
      backdrop: palette.backdrop,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
    },
  };
}

export function createNavigationTheme(palette) {
  return {
    dark: palette.colorScheme === "dark",
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.page,
      text: palette.text,
      border: palette.divider,
      notification: palette.danger,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular },
      medium: { fontFamily: FONTS.medium },
      bold: { fontFamily: FONTS.semibold },
      heavy: { fontFamily: FONTS.semibold },
    },
  };
}

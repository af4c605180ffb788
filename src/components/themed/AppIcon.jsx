import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo } from "react";
import { ICON_SIZE } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";

// A decorative glyph. `color` is a palette role.
export const AppIcon = memo(function AppIcon({
  name,
  color = "textMuted",
  size = ICON_SIZE.regular,
}) {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
});

import { StyleSheet, View } from "react-native";
import { TILE_SIZE } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { AppIcon } from "./AppIcon";

// An icon on a tinted rounded square.
export function IconTile({ icon, color = "accent", size = TILE_SIZE.row }) {
  const backgroundColor = usePalette()[`${color}Background`];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <AppIcon name={icon} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

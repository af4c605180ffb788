import { StyleSheet, View } from "react-native";
import { SPACING, TILE_SIZE } from "@/constants/sizes";
import { getStorageName } from "@/rules/attachments";
import { getCategoryLabel } from "@/utils/labels";
import { AppText } from "../themed/AppText";
import { ItemTile } from "./ItemTile";

export function ItemSummary({ item, category, attachments }) {
  const photo = attachments.find(({ kind }) => kind === "photo");
  return (
    <View style={styles.summary}>
      <ItemTile
        photoName={photo && getStorageName(photo)}
        categoryIcon={category?.icon}
        size={TILE_SIZE.large}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {item.name}
        </AppText>
        <AppText color="textMuted">{getCategoryLabel(category)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1 },
});

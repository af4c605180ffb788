import { StyleSheet, View } from "react-native";
import { SPACING, TILE_SIZE } from "@/constants/sizes";
import { AppText } from "../themed/AppText";
import { IconTile } from "../themed/IconTile";

// A centred icon, title and explanation at the top of a page or dialog.
export function PageIntro({ icon, color, title, titleVariant = "title", text }) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} color={color} size={TILE_SIZE.large} />
      <AppText role="heading" variant={titleVariant} style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {text ? (
        <AppText color="textMuted" style={styles.text}>
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: SPACING.sm, paddingTop: SPACING.sm },
  title: { marginTop: SPACING.sm },
  text: { alignSelf: "stretch", textAlign: "center" },
});

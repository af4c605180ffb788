import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { i18n } from "@/constants/i18n";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { BarButton } from "../button/BarButton";
import { AppText } from "../themed/AppText";
import { OverlayModal } from "./OverlayHost";

const MAX_HEIGHT_FRACTION = 0.7;

// A bottom sheet that lists `rows` through `renderRow(row)`. `overlay` comes from useOverlay.
export function SheetFrame({
  overlay,
  title,
  closeLabel = i18n.t("common.cancel"),
  rows,
  renderRow,
}) {
  const backgroundColor = usePalette().card;
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <OverlayModal
      label={title}
      isVisible={overlay.isVisible}
      onDismiss={overlay.closeOverlay}
      style={styles.container}
      contentContainerStyle={[styles.sheet, { backgroundColor }]}
    >
      <View role="dialog" aria-label={title} style={{ maxHeight }}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <BarButton label={closeLabel} onPress={overlay.closeOverlay} />
        </View>
        <FlatList
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          initialNumToRender={30}
          alwaysBounceVertical={false}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.sm }}
        />
      </View>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "flex-end", marginBottom: 0 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
});

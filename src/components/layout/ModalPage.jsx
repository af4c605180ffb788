import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { MAX_BAR_FONT_SCALE, MIN_HEADER_HEIGHT, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { BarButton } from "../button/BarButton";
import { AppText } from "../themed/AppText";

// A modal screen. It draws its own header so that its dialogs and sheets can cover that header.
export function ModalPage({ title, closeLabel = i18n.t("common.cancel"), headerAction, children }) {
  const navigation = useNavigation();
  const borderColor = usePalette().divider;
  return (
    <View style={styles.page}>
      <View role="toolbar" style={[styles.header, { borderColor }]}>
        <View style={styles.leading}>
          <BarButton label={closeLabel} onPress={navigation.goBack} />
        </View>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.trailing}>{headerAction}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    minHeight: MIN_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  leading: { flex: 1, minWidth: 88, alignItems: "flex-start" },
  trailing: { flex: 1, minWidth: 88, alignItems: "flex-end" },
  title: { flexShrink: 1 },
});

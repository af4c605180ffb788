import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { OverlayModal } from "./OverlayHost";

const MAX_HEIGHT_FRACTION = 0.8;

// A centred dialog. Without `onDismiss`, a tap on the backdrop does not close it.
export function DialogFrame({ isVisible, label, onDismiss, children }) {
  const backgroundColor = usePalette().card;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <OverlayModal
      label={label}
      isVisible={isVisible}
      dismissable={Boolean(onDismiss)}
      onDismiss={onDismiss}
      contentContainerStyle={[styles.dialog, { backgroundColor }]}
    >
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
        <View role="dialog" aria-label={label} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: SPACING.xl, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.xl, padding: SPACING.lg },
});

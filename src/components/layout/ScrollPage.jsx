import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { useBottomInset } from "@/hooks/useBottomInset";

// Scrolling content that clears the keyboard, the tab bar and an optional pinned `footer`.
export function ScrollPage({ gap = SPACING.xl, footer, children }) {
  const borderColor = usePalette().divider;
  const bottomInset = useBottomInset();
  const paddingBottom = SPACING.xl + (footer ? 0 : bottomInset);
  return (
    <>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { gap, paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View
          style={[styles.footer, { borderColor, paddingBottom: Math.max(bottomInset, SPACING.md) }]}
        >
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.page, paddingTop: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/sizes";
import { usePalette } from "@/contexts/AppearanceContext";
import { PageScrollContext } from "@/contexts/PageScrollContext";
import { useBottomInset } from "@/hooks/useBottomInset";

// Scrolling content that clears the tab bar and an optional pinned `footer`. Only a page with
// `hasTextInputs` adjusts for the keyboard; otherwise typing in a modal would scroll the page below it.
export function ScrollPage({ gap = SPACING.xl, hasTextInputs = false, footer, children }) {
  const scrollViewRef = useRef(null);
  const borderColor = usePalette().divider;
  const bottomInset = useBottomInset();
  const paddingBottom = SPACING.xl + (footer ? 0 : bottomInset);
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets={hasTextInputs}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { gap, paddingBottom }]}
      >
        <PageScrollContext value={scrollViewRef}>{children}</PageScrollContext>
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

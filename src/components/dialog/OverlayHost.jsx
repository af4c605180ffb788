import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { i18n } from "@/constants/i18n";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const OpenCountSetterContext = createContext(null);

// Draws overlays above `children`. Paper does not confine VoiceOver to an open overlay,
// so the host hides `children` from it meanwhile.
export function OverlayHost({ children }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountSetterContext value={setOpenCount}>
      <Portal.Host>
        <View
          accessibilityElementsHidden={openCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OpenCountSetterContext>
  );
}

// The base of dialogs and sheets. VoiceOver announces `label` when it opens.
export function OverlayModal({ isVisible, label, ...modalProps }) {
  const setOpenCount = useContext(OpenCountSetterContext);
  useAnnouncement(isVisible && label);
  useEffect(() => {
    if (!isVisible) return undefined;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isVisible, setOpenCount]);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel={i18n.t("common.dismiss")}
        {...modalProps}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/button/ActionButton";
import { ModalPage } from "@/components/layout/ModalPage";
import { ScrollPage } from "@/components/layout/ScrollPage";
import { StatusPage } from "@/components/layout/StatusView";
import { Viewfinder } from "@/components/scanner/Viewfinder";
import { AppText } from "@/components/themed/AppText";
import { i18n } from "@/constants/i18n";
import { SPACING } from "@/constants/sizes";
import { useDevice } from "@/contexts/DeviceContext";
import { useScannerStore } from "@/hooks/store/useScannerStore";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCameraPermission } from "@/hooks/useCameraPermission";

// Holds the first code until the user confirms or rescans: labels often carry several barcodes,
// and iOS drops the leading zero of an EAN-13.
function ScannerContent({ onAccept }) {
  const { haptics } = useDevice();
  const [code, setCode] = useState(null);
  useAnnouncement(code);
  useEffect(() => {
    if (code) haptics.playConfirmation();
  }, [code, haptics]);

  const footer = (
    <>
      <ActionButton
        label={i18n.t("scanner.accept")}
        disabled={!code}
        onPress={() => onAccept(code)}
      />
      <ActionButton
        variant="neutral"
        label={i18n.t("scanner.rescan")}
        disabled={!code}
        onPress={() => setCode(null)}
      />
    </>
  );
  return (
    <ScrollPage gap={SPACING.sm} footer={footer}>
      <Viewfinder onScan={(scannedCode) => setCode((heldCode) => heldCode || scannedCode)} />
      <AppText variant="heading" numberOfLines={3} style={styles.text}>
        {code || i18n.t("scanner.aim")}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {i18n.t(code ? "scanner.checkHint" : "scanner.aimHint")}
      </AppText>
    </ScrollPage>
  );
}

export function BarcodeScannerScreen({ navigation }) {
  const { system } = useDevice();
  const isCameraGranted = useCameraPermission();
  const onCodeAccepted = useScannerStore((state) => state.onCodeAccepted);

  function acceptCode(code) {
    onCodeAccepted(code);
    navigation.goBack();
  }

  return (
    <ModalPage title={i18n.t("scanner.title")}>
      {isCameraGranted && <ScannerContent onAccept={acceptCode} />}
      {isCameraGranted === false && (
        <StatusPage
          icon="camera-off-outline"
          title={i18n.t("camera.deniedTitle")}
          text={i18n.t("camera.deniedText")}
          action={{ label: i18n.t("common.openSettings"), onPress: system.openSettings }}
        />
      )}
    </ModalPage>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});

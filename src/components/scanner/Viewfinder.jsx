import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { i18n } from "@/constants/i18n";
import { PALETTES } from "@/constants/palette";
import { RADIUS, SPACING } from "@/constants/sizes";
import { useDevice } from "@/contexts/DeviceContext";
import { ToggleChip } from "../button/ChipButton";

// The camera image with an aiming frame and a torch switch.
export function Viewfinder({ onScan }) {
  const { BarcodeCamera } = useDevice().scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.viewfinder}>
      <BarcodeCamera isTorchOn={isTorchOn} onScan={onScan} />
      <View style={styles.frame} />
      <View style={styles.torch}>
        <ToggleChip
          icon="flashlight"
          label={i18n.t("scanner.torch")}
          isChecked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 280,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: PALETTES.dark.recessed,
  },
  // The shadow's spread dims everything outside the frame.
  frame: {
    width: "80%",
    height: 140,
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: PALETTES.dark.text,
    boxShadow: `0 0 0 600px ${PALETTES.light.backdrop}`,
    pointerEvents: "none",
  },
  torch: { position: "absolute", bottom: SPACING.md },
});

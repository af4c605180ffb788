import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

const SCANNER_SETTINGS = {
  barcodeTypes: [
    "code128",
    "code39",
    "code93",
    "codabar",
    "datamatrix",
    "qr",
    "pdf417",
    "aztec",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "itf14",
  ],
};

// Fills its parent with the camera image and calls `onScan(text)` repeatedly while a code is in view.
function BarcodeCamera({ isTorchOn, onScan }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const scanner = {
  // Resolves to whether the camera may be used. iOS prompts only the first time.
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  BarcodeCamera,
};

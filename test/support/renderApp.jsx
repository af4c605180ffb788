import { render } from "@testing-library/react-native";
import { TextInput, View } from "react-native";
import { App } from "@/App";
import { resetScreenState } from "@/hooks/store/resetScreenState";
import { runAndSettle } from "./screenActions";
import { createTestContext } from "./testContext";

function FakeDateTimePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function FakeBarcodeCamera({ onScan }) {
  return <TextInput aria-label="Barcode in view" onChangeText={onScan} />;
}

// Returns a service context for arranging data, whose device also has the parts that screens use.
export async function createScreenContext(deviceOptions) {
  const context = await createTestContext(deviceOptions);
  const { device } = context;
  const foregroundListeners = new Set();
  Object.assign(device, {
    haptics: { playConfirmation: jest.fn() },
    photos: { ...device.photos, takePhoto: jest.fn(), pickPhoto: jest.fn() },
    scanner: { requestPermission: jest.fn(async () => true), BarcodeCamera: FakeBarcodeCamera },
    system: {
      appVersion: "1.0.0",
      announceText: jest.fn(),
      copyText: jest.fn(),
      hideSplashScreen: jest.fn(),
      openSettings: jest.fn(),
      setAppearance: jest.fn(),
      onForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    pickDocument: jest.fn(),
    shareFile: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
    PdfView: View,
    simulateForeground: () => foregroundListeners.forEach((listener) => listener()),
  });
  return context;
}

export async function renderApp(context) {
  await context.alerts.getAlertStatus();
  resetScreenState();
  render(<App device={context.device} />);
  await runAndSettle();
}

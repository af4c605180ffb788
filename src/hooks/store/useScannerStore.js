import { useNavigation } from "@react-navigation/native";
import { create } from "zustand";

// Holds the callback for an accepted code, since route params must be serializable.
export const useScannerStore = create(() => ({ onCodeAccepted: null }));

// Returns a function that opens the scanner and passes the accepted code to `onCodeAccepted`.
export function useScannerLauncher(onCodeAccepted) {
  const navigation = useNavigation();
  return function openScanner() {
    useScannerStore.setState({ onCodeAccepted });
    navigation.navigate("BarcodeScanner");
  };
}

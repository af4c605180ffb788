import { i18n } from "@/constants/i18n";
import { useScannerLauncher } from "@/hooks/store/useScannerStore";
import { GlyphButton } from "../button/GlyphButton";

export function ScanButton({ onCodeAccepted }) {
  const openScanner = useScannerLauncher(onCodeAccepted);
  return <GlyphButton icon="barcode-scan" label={i18n.t("scanner.title")} onPress={openScanner} />;
}

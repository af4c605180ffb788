import { printToFileAsync } from "expo-print";

// Sizes are in points.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
const LETTER_REGIONS = ["US", "CA", "MX", "PH", "CL", "CO", "VE", "PR"];

export function createPrinter({ regionCode }) {
  const pageSize = LETTER_REGIONS.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
  return {
    // Renders `html` to a temporary PDF and resolves to its path.
    async printToFile(html) {
      const { uri } = await printToFileAsync({ html, ...pageSize, margins: MARGINS });
      return uri;
    },
  };
}

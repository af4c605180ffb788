import { clock } from "@/device/clock";
import { openDatabase } from "@/device/database";
import { pickDocument } from "@/device/documentPicker";
import { haptics } from "@/device/haptics";
import { getLocale } from "@/device/locale";
import { photos } from "@/device/photos";
import { system } from "@/device/system";
import { AppError } from "@/errors/AppError";
import appConfig from "../../app.json";
import { usePreviewStore } from "../previewStore";
import { createBrowserFiles } from "./browserFiles";
import { createBrowserOutput } from "./browserOutput";
import { createBrowserReminders } from "./browserReminders";
import { BarcodeCamera, DateTimePicker, PdfView } from "./browserViews";

// Browsers do not report the region's currency.
const EURO_REGIONS = "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK".split(" ");
const CURRENCIES_BY_REGION = {
  ...Object.fromEntries(EURO_REGIONS.map((region) => [region, "EUR"])),
  AU: "AUD",
  CA: "CAD",
  CH: "CHF",
  GB: "GBP",
  IN: "INR",
  JP: "JPY",
};

// WebAssembly SQLite cannot roll back an interrupted transaction whose pages spilled to the file.
async function openBrowserDatabase() {
  const db = await openDatabase();
  await db.execAsync("PRAGMA cache_spill = off");
  return db;
}

function createBrowserSystem() {
  const foregroundListeners = new Set();
  return {
    ...system,
    appVersion: appConfig.expo.version,
    // Browsers announce the "alert" and "status" roles themselves.
    announceText: () => {},
    hideSplashScreen: () => usePreviewStore.setState({ isAppStarted: true }),
    openSettings: () => usePreviewStore.setState({ isPanelOpen: true }),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === "system" ? "" : appearance;
    },
    onForeground(listener) {
      const unsubscribe = system.onForeground(listener);
      foregroundListeners.add(listener);
      return () => {
        unsubscribe();
        foregroundListeners.delete(listener);
      };
    },
    simulateForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}

async function isCameraAllowed() {
  return usePreviewStore.getState().isCameraAllowed;
}

async function takePhoto() {
  if (!(await isCameraAllowed())) throw new AppError("cameraDenied");
  return photos.takePhoto();
}

// Builds the preview's device from the adapters that work in a browser and fakes for the others.
export async function createPreviewDevice() {
  const files = await createBrowserFiles();
  const locale = getLocale();
  return {
    clock,
    files,
    haptics,
    locale: { ...locale, currency: CURRENCIES_BY_REGION[locale.regionCode] ?? locale.currency },
    photos: { ...photos, takePhoto },
    reminders: createBrowserReminders(),
    scanner: { requestPermission: isCameraAllowed, BarcodeCamera },
    system: createBrowserSystem(),
    openDatabase: openBrowserDatabase,
    pickDocument,
    ...createBrowserOutput(files),
    DateTimePicker,
    PdfView,
  };
}

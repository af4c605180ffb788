// Boots the real index.js over mocks of the native modules.
import { fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import * as SplashScreen from "expo-splash-screen";
import "../../index";
import { File, Paths } from "../mocks/expoFileSystem";
import { IosAuthorizationStatus, nativeState } from "../mocks/expoNotifications";
import { fillField, openTab, pressButton, runAndSettle } from "../support/screenActions";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: "CameraView",
}));
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.json").expo }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => require("../mocks/expoFileSystem"));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageCode: "en", regionCode: "GB", decimalSeparator: ".", currencyCode: "GBP" },
  ],
}));
jest.mock("expo-notifications", () => require("../mocks/expoNotifications"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => require("../fakes/nodeDatabase").createNodeDatabase(),
}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

// These load the real library and record that they did.
jest.mock("fflate", () => mockLoadLibrary("fflate"));
jest.mock("joi", () => mockLoadLibrary("joi"));
jest.mock("papaparse", () => mockLoadLibrary("papaparse"));
jest.mock("pdf-lib", () => mockLoadLibrary("pdf-lib"));
jest.mock("unzipit", () => mockLoadLibrary("unzipit"));

// The record is global because imports run before this file's own variables exist.
function mockLoadLibrary(name) {
  global.loadedLibraries = [...(global.loadedLibraries ?? []), name];
  return jest.requireActual(name);
}

jest.useFakeTimers({ now: new Date("2026-11-10T12:00:00Z") });

const [[RootComponent]] = registerRootComponent.mock.calls;
let librariesLoadedAtLaunch;

beforeEach(async () => {
  render(<RootComponent />);
  await runAndSettle();
  librariesLoadedAtLaunch ??= global.loadedLibraries ?? [];
});

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return { uri: file.uri };
}

async function startNewItem() {
  await pressButton("Add item");
  await fillField("Name", "Kettle");
}

async function openNewItem() {
  await startNewItem();
  await pressButton("Save");
  await pressButton(/^Kettle/);
}

test("the app starts and hides the splash screen", () => {
  expect(screen.getByText("No items yet")).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("no import, archive, report or validation library runs at launch", () => {
  expect(librariesLoadedAtLaunch).toEqual([]);
});

test("a date from the native picker becomes a native alert", async () => {
  nativeState.authorizationStatus = IosAuthorizationStatus.AUTHORIZED;
  await startNewItem();
  await pressButton("Warranty end date, Add date");
  const nativeEvent = { timestamp: Date.parse("2027-03-15T12:00:00Z") };
  await runAndSettle(() =>
    screen.getByLabelText("Warranty end date").props.onChange({ nativeEvent }),
  );
  await pressButton("Save");
  expect([...nativeState.scheduled.values()]).toMatchObject([
    {
      content: { body: "Kettle – ends 15 Mar 2027" },
      trigger: { year: 2027, month: 3, day: 1, hour: 9 },
    },
  ]);
});

test("a code from the native camera reaches the form", async () => {
  await startNewItem();
  await pressButton("Scan barcode");
  await runAndSettle(() =>
    fireEvent(screen.UNSAFE_getByType("CameraView"), "barcodeScanned", { data: "SN-1" }),
  );
  await pressButton("Use this code");
  expect(screen.getByLabelText("Serial number")).toHaveDisplayValue("SN-1");
});

test("a shared backup can be picked and previewed", async () => {
  await startNewItem();
  await pressButton("Save");
  await openTab("Settings");
  await pressButton("Export backup with files");
  const [uri] = shareAsync.mock.lastCall;
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "backup.zip" }] });
  await pressButton("Restore from backup");
  expect(screen.getByLabelText(/^Items: 1 from the backup/)).toBeOnTheScreen();
});

test("a picked photo is scaled down and attached", async () => {
  const image = {
    width: 8000,
    height: 6000,
    saveAsync: async () => createCacheFile("scaled.jpg"),
    release: jest.fn(),
  };
  const manipulator = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(manipulator);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [createCacheFile("original.heic")],
  });
  await openNewItem();
  await pressButton("Add photo");
  await pressButton("Library");
  expect(manipulator.resize).toHaveBeenCalledWith({ width: 2581 });
  expect(screen.getByRole("button", { name: /^Photo, / })).toBeOnTheScreen();
});

test("a claim sheet is printed on the region's paper and shared", async () => {
  printToFileAsync.mockResolvedValue(createCacheFile("print.pdf"));
  await openNewItem();
  await pressButton("Share claim sheet");
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(shareAsync).toHaveBeenLastCalledWith(
    `${Paths.cache.uri}/exports/Claim sheet - Kettle.pdf`,
  );
});

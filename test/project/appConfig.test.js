import { execFileSync } from "node:child_process";

let config;
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  config = JSON.parse(
    execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { env }),
  );
});

test("the app is for iPhone only", () => {
  expect(config).toMatchObject({ platforms: ["ios"], ios: { supportsTablet: false } });
});

test("there is no push entitlement", () => {
  expect(config.ios.entitlements).toEqual({});
});

test("only the camera and the photo library have usage texts", () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  expect(usageKeys.sort()).toEqual(["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"]);
});

test("arbitrary network loads are not allowed", () => {
  expect(config.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("scene support is enabled", () => {
  expect(config.ios.infoPlist).toHaveProperty("UIApplicationSceneManifest.UISceneConfigurations");
});

test("the privacy manifest declares no tracking and no collected data", () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

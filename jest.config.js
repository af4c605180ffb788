// Packages that ship untranspiled or as ES modules only.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "react-error-boundary",
  "i18n-js",
  "make-plural",
  "uuid",
];

module.exports = {
  preset: "jest-expo/ios",
  roots: ["<rootDir>/test", "<rootDir>/src"],
  testMatch: ["**/*.test.js?(x)"],
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: "100%",
  testTimeout: 60_000,
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/mockLibraries.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupTests.js"],
  // Resolves the swipeable as Metro does. The worklets plugin cannot transform its CommonJS build.
  moduleNameMapper: {
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
};

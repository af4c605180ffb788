// Paper always requests the native animation driver, and react-native-web warns that it has none.
// The warning says nothing about the app, so the preview drops it. All others pass through.
const IGNORED_WARNING_PREFIX = "Animated: `useNativeDriver` is not supported";
const printWarning = console.warn;

console.warn = (...args) => {
  if (!String(args[0]).startsWith(IGNORED_WARNING_PREFIX)) printWarning(...args);
};

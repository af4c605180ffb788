import { moderateScale } from "react-native-size-matters";

const SCALE_FACTOR = 0.3;
const MAX_SCALE = 1.1;

// Scales a layout size with the screen width. Text is not scaled here; Dynamic Type does that.
export function scaleSize(size) {
  return Math.round(Math.min(moderateScale(size, SCALE_FACTOR), size * MAX_SCALE));
}

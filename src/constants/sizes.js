import { scaleSize } from "@/utils/scale";

// All values are in points.
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, page: scaleSize(15) };
export const RADIUS = { control: 10, card: 14, sheet: 20, pill: 999 };
export const ICON_SIZE = { small: 16, regular: 22, large: 28, illustration: scaleSize(70) };
export const TILE_SIZE = { row: 40, large: 64, attachment: scaleSize(88) };
export const MIN_TARGET_SIZE = 44;
export const MIN_HEADER_HEIGHT = 56;
export const MIN_ROW_HEIGHT = 60;

// The geometry of Paper's outlined input, which other fields match. The offset is room for its label.
export const MIN_FIELD_HEIGHT = 50;
export const FIELD_TOP_OFFSET = 6;

// Bars have a fixed height, so their text scales less than content does.
export const MAX_BAR_FONT_SCALE = 1.3;

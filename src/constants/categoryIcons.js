export const DEFAULT_CATEGORY_ICON = "box";

// Maps the icon keys that categories store to glyph names, so stored data is independent of the font.
export const CATEGORY_GLYPHS = new Map(
  Object.entries({
    box: "package-variant-closed",
    appliance: "washing-machine",
    electronics: "television",
    furniture: "sofa-outline",
    kitchen: "silverware-fork-knife",
    fridge: "fridge-outline",
    computer: "laptop",
    phone: "cellphone",
    camera: "camera-outline",
    audio: "headphones",
    games: "gamepad-variant-outline",
    bed: "bed-outline",
    lighting: "lamp-outline",
    bathroom: "shower",
    heating: "radiator",
    safety: "shield-home-outline",
    house: "home-outline",
    tools: "hammer-wrench",
    garden: "flower-outline",
    bicycle: "bike",
    car: "car-outline",
    sport: "dumbbell",
    music: "guitar-acoustic",
    valuables: "diamond-stone",
  }),
);

export const CATEGORY_ICON_KEYWORDS = {
  kitchen: ["kitchen"],
  appliance: ["appliance", "laundry"],
  electronics: ["electronic", "tv"],
  furniture: ["furniture", "sofa"],
  computer: ["computer", "office"],
  bed: ["bed", "bedroom"],
  lighting: ["lamp", "lighting"],
  bathroom: ["bathroom"],
  heating: ["heating"],
  safety: ["safety"],
  tools: ["tool"],
  garden: ["garden", "outdoor"],
};

// Unknown keys, which a backup may hold, fall back to the default icon.
export function getCategoryGlyph(icon) {
  return CATEGORY_GLYPHS.get(icon) ?? CATEGORY_GLYPHS.get(DEFAULT_CATEGORY_ICON);
}

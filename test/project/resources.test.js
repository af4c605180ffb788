import fs from "node:fs";
import path from "node:path";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { CATEGORY_GLYPHS } from "@/constants/categoryIcons";
import en from "@/constants/locales/en.json";
import { PALETTES } from "@/constants/palette";
import { TASK_CATALOG } from "@/constants/taskCatalog";
import { COLUMN_TARGETS } from "@/formats/import/columnMapping";

const SOURCE_DIRECTORY = path.join(__dirname, "../../src");
const SOURCE_TEXT = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((name) => /\.jsx?$/.test(name))
  .map((name) => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), "utf8"))
  .join("\n");

const findInSource = (pattern) => [...SOURCE_TEXT.matchAll(pattern)].map((match) => match[1]);

// Plural forms and arrays count as one key.
function listLocaleKeys(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) => {
    const isLeaf = typeof value === "string" || Array.isArray(value) || "other" in value;
    return isLeaf ? prefix + name : listLocaleKeys(value, `${prefix}${name}.`);
  });
}

describe("the locale file", () => {
  const localeKeys = listLocaleKeys(en);

  test("has every key that the code refers to", () => {
    const referencedKeys = [
      ...findInSource(
        new RegExp(`"((?:${Object.keys(en).join("|")})\\.(?!json|name|sortKey)[\\w.]+)"`, "g"),
      ),
      ...findInSource(/(?:\bcode: |createFieldError\(helpers, )"(\w+)"/g).map(
        (code) => `validation.${code}`,
      ),
      ...findInSource(/new AppError\(\s*"(?!cancelled|cameraDenied)(\w+)"/g).map(
        (code) => `errors.${code}`,
      ),
      ...TASK_CATALOG.flatMap(({ tasks }) => Object.keys(tasks)).map((key) => `taskCatalog.${key}`),
      ...[...CATEGORY_GLYPHS.keys()].map((icon) => `categories.icons.${icon}`),
      ...COLUMN_TARGETS.map((field) => `fields.${field}`),
    ];
    expect(referencedKeys.filter((key) => !localeKeys.includes(key))).toEqual([]);
  });

  test("has no unused key", () => {
    const computedPrefixes = findInSource(/`([\w.]+\.)\$\{/g);
    const isComputed = (key) =>
      computedPrefixes.some((prefix) => key.startsWith(prefix)) &&
      SOURCE_TEXT.includes(key.split(".").at(-1));
    expect(
      localeKeys.filter((key) => !SOURCE_TEXT.includes(`"${key}"`) && !isComputed(key)),
    ).toEqual([]);
  });
});

test("every icon name exists in the icon font", () => {
  const names = [
    ...findInSource(/(?:\bicon|Icon|AppIcon name)(?:=|: )"([\w-]+)"/g),
    ...CATEGORY_GLYPHS.values(),
  ];
  expect(names.filter((name) => !(name in MaterialCommunityIcons.glyphMap))).toEqual([]);
});

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(PALETTES))(
  "every %s text pair has a contrast of at least 4.5",
  (_name, palette) => {
    const statusRoles = ["accent", "success", "warning", "danger"];
    const pairs = [
      ...["text", "textMuted", ...statusRoles].flatMap((role) =>
        ["page", "card", "recessed"].map((surface) => [role, surface]),
      ),
      ...statusRoles.flatMap((role) => [
        [role, `${role}Background`],
        ["text", `${role}Background`],
        ["textOnFill", role],
      ]),
    ];
    const getContrast = (pair) => {
      const luminances = pair.map((role) => getLuminance(palette[role]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances);
    };
    expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
  },
);

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const UI_LAYERS = ["navigation", "screens", "components", "hooks", "contexts"];
const STORAGE_LAYERS = ["repositories", "database"];
const PURE_LAYERS = ["rules", "validation", "formats", "errors"];

// Maps each directory of src/ to the directories that it must not import.
const FORBIDDEN_IMPORTS = {
  navigation: ["services", ...STORAGE_LAYERS],
  screens: ["navigation", "services", ...STORAGE_LAYERS],
  components: ["navigation", "screens", "services", ...STORAGE_LAYERS],
  hooks: ["navigation", "screens", "components", ...STORAGE_LAYERS],
  contexts: ["navigation", "screens", "components", "hooks", ...STORAGE_LAYERS],
  services: UI_LAYERS,
  repositories: [...UI_LAYERS, "services"],
  database: [...UI_LAYERS, "services", "repositories"],
  ...Object.fromEntries(
    [...PURE_LAYERS, "utils", "constants"].map((layer) => [
      layer,
      [...UI_LAYERS, "services", ...STORAGE_LAYERS],
    ]),
  ),
};

const importZones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
    message: "Imports run one way: screens, hooks, services, repositories, database.",
  })),
  {
    target: ["./src/*.jsx", ...Object.keys(FORBIDDEN_IMPORTS).map((layer) => `./src/${layer}`)],
    from: "./src/device",
    message: "Only an entry point imports src/device.",
  },
  { target: ["./src", "./index.js"], from: ["./dev", "./test", "./bench"] },
];

const missingInHermes = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "test-results/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
    rules: {
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", "parent", "sibling"],
        },
      ],
      "no-shadow": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**", "index.js"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        "fetch",
        "XMLHttpRequest",
        "WebSocket",
        "window",
        "document",
      ],
      "no-restricted-properties": [
        "error",
        ...missingInHermes,
        { property: "localeCompare", message: "Hermes builds a collator per call. Use sortKey." },
        { object: "Platform", message: "src/ targets iOS only. Inject differences as a device." },
      ],
    },
  },
  {
    files: [...PURE_LAYERS, "services", ...STORAGE_LAYERS].map((layer) => `src/${layer}/**`),
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo)\\b" }] }] },
  },
  {
    files: ["test/**", "bench/**", "dev/scripts/**", "plugins/**", "**/*.config.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], ignores: ["test/browser/**"], languageOptions: { globals: globals.jest } },
]);

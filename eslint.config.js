const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// A layer imports only from the layers after it.
const LAYERS = [
  ["app"],
  ["hooks"],
  ["context"],
  ["sync"],
  ["api", "database"],
  ["domain"],
  ["utils"],
  ["constants"],
];
const LAYER_DIRECTORIES = LAYERS.flat();
const DATA_DIRECTORIES = ["app", "hooks", "context", "sync", "api", "database"];
const APP_DIRECTORIES = [...LAYER_DIRECTORIES, "components", "styles"];

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: "api", from: "database" },
  { target: "database", from: "api" },
  { target: ["components", "styles"], from: DATA_DIRECTORIES },
  { target: "styles", from: "components" },
  { target: ["sync", "api", "database", "domain", "utils", "constants"], from: "styles" },
  { target: LAYER_DIRECTORIES.slice(1), from: "components" },
  { target: APP_DIRECTORIES, from: "device" },
  { target: [...APP_DIRECTORIES, "device", "index.js"], from: ["dev", "tests"] },
];

// The app reaches these through `services`, so that the preview and the tests can replace them.
const DEVICE_PACKAGES = [
  "expo-*",
  "!expo-font",
  "!expo-image",
  "!expo-status-bar",
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "react-native-device-info",
  "react-native-view-shot",
];

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/.venv/",
    "dev/.data/",
    "android/",
    "ios/",
    "api/schema.d.ts",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-empty": "error",
      "import/no-restricted-paths": ["error", { zones: restrictedZones }],
    },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      "no-restricted-imports": ["error", { patterns: DEVICE_PACKAGES }],
      // A phone has no console to read: logError records an error for problem reports.
      "no-console": "error",
      // Hermes implements these only in part, and a phone has no DOM.
      "no-restricted-globals": ["error", "Intl", "URL", "URLSearchParams", "document", "window"],
    },
  },
  {
    files: ["*.config.js", "plugins/**", "dev/**", "tests/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Playwright's fixture callback is named `use`, like React's hook.
    files: ["tests/e2e/**", "dev/screenshots/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);

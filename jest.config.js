const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

// Packages that publish untranspiled JSX, Flow or ES modules.
const TRANSFORMED_PACKAGE_PREFIXES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify/flash-list",
  "expo",
  "immer",
  "react-native",
  "react-redux",
  "standard-navigation",
];

// The source that these directories test imports neither React nor React Native.
const REACT_FREE_DIRECTORIES = ["api", "config", "database", "domain", "sync", "utils"];

function createPhoneProject({ watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    roots: ["<rootDir>/tests"],
    testMatch,
    testPathIgnorePatterns: REACT_FREE_DIRECTORIES.map((name) => `<rootDir>/tests/${name}/`),
    transform: { ...preset.transform, "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/setUpNode.js",
      "<rootDir>/tests/support/setUpReactNative.js",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // A worker retains memory from every screen test file, and Jest allows it only 500 ms to exit.
  workerIdleMemoryLimit: "500MB",
  projects: [
    {
      displayName: "Node",
      roots: ["<rootDir>/tests"],
      testMatch: REACT_FREE_DIRECTORIES.map((name) => `<rootDir>/tests/${name}/**/*.test.js`),
      setupFilesAfterEnv: ["<rootDir>/tests/support/setUpNode.js"],
    },
    createPhoneProject(getIOSPreset(), ["**/*.test.js", "!**/*.android.test.js"]),
    createPhoneProject(getAndroidPreset(), ["**/*.android.test.js"]),
  ],
};

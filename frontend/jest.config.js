const path = require("node:path");

// These ship as ES modules or as TypeScript.
const compiledPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@sentry/react-native",
  "@gluestack",
  "@legendapp",
  "@gorhom",
  "@shopify/flash-list",
  "react-redux",
  "@reduxjs",
  "immer",
  "uuid",
  "country-to-currency",
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform["\\.[jt]sx?$"];
  const configFile = path.join(__dirname, "babel.config.js");
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, ".."),
    roots: ["<rootDir>/test/phone"],
    testMatch: ["**/*.test.tsx"],
    transform: { "\\.[jt]sx?$": [babelJest, { ...babelOptions, configFile }] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${compiledPackages.join("|")}))`,
      "/node_modules/(@react-native/babel-|react-native-worklets/plugin)",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setUp.ts"],
  };
}

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120_000, maxWorkers: 2 };

const path = require("node:path");

const platformPackages = ["react-native/", "@react-native/", "expo", "@expo"];
// These ship as ES modules or as TypeScript.
const otherCompiledPackages = [
  "react-native-",
  "@react-native-",
  "@react-navigation",
  "standard-navigation",
  "@gluestack",
  "@legendapp",
  "@gorhom",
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
    // Only the platform's own code needs Babel, which takes many times as long as Sucrase.
    transform: {
      [`/node_modules/(${platformPackages.join("|")}).*\\.[jt]sx?$`]: [
        babelJest,
        { ...babelOptions, configFile },
      ],
      "\\.[jt]sx?$": ["@sucrase/jest-plugin", { jsxRuntime: "automatic" }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...platformPackages, ...otherCompiledPackages].join("|")}))`,
      "/node_modules/(@react-native/babel-|react-native-worklets/plugin)",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setUp.ts"],
  };
}

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120_000, maxWorkers: 1 };

import { defineConfig } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import { importZones } from "./eslint.imports.js";

const tests = ["**/*.test.{ts,tsx}", "test/**"];
const browserGlobals = [
  "window",
  "document",
  "localStorage",
  "sessionStorage",
  "navigator",
  "location",
  "history",
  "crypto",
  "Notification",
  "confirm",
];
const missingInHermes = [
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
  "DisplayNames",
  "Locale",
  "Segmenter",
  "supportedValuesOf",
];
const appOnlyRules = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => /^(expo|react-hooks)\//.test(rule));

export default defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".cache/", "test-results/"] },
  expo,
  {
    settings: { react: { version: "19.2" } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "no-nested-ternary": "error",
      // TypeScript checks these, and far faster.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/export": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    ignores: ["frontend/**", "dev/app/**"],
    rules: Object.fromEntries(appOnlyRules.map((rule) => [rule, "off"])),
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    // Phones run this code on Hermes.
    files: ["{contract,frontend}/**/*.{ts,tsx}"],
    ignores: ["**/*.web.{ts,tsx}", ...tests],
    rules: {
      "no-restricted-globals": ["error", ...browserGlobals],
      "no-restricted-properties": [
        "error",
        ...missingInHermes.map((property) => ({ object: "Intl", property })),
        { property: "formatToParts" },
        { property: "toSorted" },
        { object: "Object", property: "groupBy" },
      ],
    },
  },
  { files: tests, rules: { "import/no-restricted-paths": "off", "no-empty-pattern": "off" } },
]);

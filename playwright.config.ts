import { defineConfig } from "@playwright/test";
import { exitOnStartupError } from "./backend/src/platform/StartupError";
import { chromiumPath } from "./dev/chromiumPath";

// Chromium draws two pages of its own for each window's address bar, which slows every test.
// The flag replaces Playwright's list, so the rest repeat what we need of that.
const disabledFeatures = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "MediaRouter",
  "PaintHolding",
  "OptimizationHints",
  "NetworkTimeServiceQuerying",
  "AimEnabled",
  "PreconnectToSearch",
  "LensOverlay",
];

export default defineConfig({
  globalSetup: "./test/support/templateDatabase.ts",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-DE",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: await chromiumPath().catch(exitOnStartupError),
      args: ["--use-fake-device-for-media-stream", "--disable-gpu", `--disable-features=${disabledFeatures}`],
    },
  },
  projects: [
    // Side roads are tagged, and run with the release's checks, so that `npm test` stays short.
    { name: "flows", testDir: "test/browser", grepInvert: /@extra/ },
    { name: "extra-flows", testDir: "test/browser", grep: /@extra/ },
    { name: "release", testDir: "test/release" },
  ],
});

import { defineConfig } from "@playwright/test";
import { exitOnStartupError } from "./backend/src/platform/StartupError";
import { chromiumPath } from "./dev/chromiumPath";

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
      args: ["--use-fake-device-for-media-stream", "--disable-gpu"],
    },
  },
  projects: [
    { name: "flows", testDir: "test/browser" },
    { name: "release", testDir: "test/release" },
  ],
});

import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{contract,backend,frontend,dev,test,bench}/**/*.test.ts"],
    globalSetup: "test/support/templateDatabase.ts",
    // Each file has a database and a server of its own, so files can share the loaded modules.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
  },
});

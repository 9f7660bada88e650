import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/scripts/findChromium";

const PORT = 8099;

export default defineConfig({
  testDir: "test/browser",
  outputDir: "test-results/browser",
  // The first page waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/status`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});

import { defineConfig } from "@playwright/test";
import { findChromium } from "../../dev/scripts/findChromium";

// These tests hand Chromium a finished page, so they need no preview.
export default defineConfig({
  outputDir: "../../test-results/print",
  timeout: 240_000,
  workers: 1,
  reporter: "list",
  use: { launchOptions: { executablePath: findChromium() } },
});

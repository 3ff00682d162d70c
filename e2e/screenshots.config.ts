import { defineConfig } from "@playwright/test"

import { baseConfig } from "./support/base-config"

export default defineConfig(baseConfig, {
  testDir: "screenshots",
  testMatch: "*.screenshots.ts",
  timeout: 300_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
})

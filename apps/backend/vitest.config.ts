import { defineConfig } from "vitest/config"

export default defineConfig({
  resolve: { dedupe: ["zod", "libphonenumber-js"] },
  test: {
    globalSetup: "./test/global-setup.ts",
    setupFiles: "./test/setup.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})

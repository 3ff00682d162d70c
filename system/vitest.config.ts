import { defineConfig } from "vitest/config"

export default defineConfig({
  // The app's fakes expect the global test functions that Jest has.
  test: {
    globals: true,
    root: import.meta.dirname,
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
})

import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    root: import.meta.dirname,
    fileParallelism: false,
    // Each request of a device listens to the one abort signal of its sync engine.
    execArgv: ["--disable-warning=MaxListenersExceededWarning"],
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
})

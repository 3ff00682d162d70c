import path from "node:path"

import type { PlaywrightTestConfig } from "@playwright/test"
import which from "which"

import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "./paths"
import { VIEWPORTS } from "./viewports"

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"]

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.")
  return executablePath
}

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(ROOT_DIRECTORY, "e2e/support/global-setup.ts"),
  outputDir: path.join(OUTPUT_DIRECTORY, "test-results"),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-background-networking", "--disable-component-update", "--no-pings"],
    },
  },
}

import path from "node:path"

import type { Page } from "@playwright/test"

import { expectAccessible } from "./accessibility"
import { OUTPUT_DIRECTORY } from "./paths"
import { VIEWPORTS } from "./viewports"

// Menu rows and tabs are named by their title. This rule also requires their description or count.
const IGNORED_AXE_RULE_IDS = ["label-content-name-mismatch"]

// Runs in the page.
async function waitForPaint(): Promise<void> {
  await document.fonts.ready
  await Promise.allSettled(
    Array.from(document.images)
      .filter((image) => image.loading !== "lazy")
      .map((image) => image.decode()),
  )
  // A theme or size change takes several frames: the media query, React's render, then onLayout.
  for (let frameIndex = 0; frameIndex < 10; frameIndex++) await new Promise(requestAnimationFrame)
}

/**
 * Writes `output/screenshots/<name>-<width>-<light|dark>.png` at phone size, or at every size.
 * Then fails on a serious axe violation.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { allSizes = false } = {},
): Promise<void> {
  const initialViewport = page.viewportSize() ?? VIEWPORTS.phone
  for (const viewport of allSizes ? Object.values(VIEWPORTS) : [VIEWPORTS.phone]) {
    await page.setViewportSize(viewport)
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme })
      await page.evaluate(waitForPaint)
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          "screenshots",
          `${name}-${viewport.width}-${colorScheme}.png`,
        ),
        animations: "disabled",
      })
    }
  }
  await page.setViewportSize(initialViewport)
  await page.evaluate(waitForPaint)
  await expectAccessible(page, IGNORED_AXE_RULE_IDS)
}

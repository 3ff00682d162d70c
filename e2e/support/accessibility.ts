import { expect, type Page } from "@playwright/test"
import axe from "axe-core"

declare global {
  interface Window {
    axe: typeof axe
  }
}

/** Fails on any serious or critical axe violation in the current screen. */
export async function expectAccessible(page: Page, ignoredRuleIds: string[] = []): Promise<void> {
  // Evaluated, because the content security policy refuses an injected script tag.
  await page.evaluate(axe.source)
  const listViolations = async (): Promise<string[]> => {
    const { violations } = await page.evaluate(() =>
      window.axe.run({ resultTypes: ["violations"] }),
    )
    return violations
      .filter(({ id }) => !ignoredRuleIds.includes(id))
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))
  }
  // Polled, because text that is still fading in fails the contrast rule.
  await expect.poll(listViolations, { message: "axe violations" }).toEqual([])
}

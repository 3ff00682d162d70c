import type { Page } from "@playwright/test"

const FIRST_SYNC_TIMEOUT_MS = 120_000
const POLLING_INTERVAL_MS = 20
/** A lead's row shows its type; the filter pills show the plural. */
const LEAD_ROW_PATTERN = /(Prospect|Customer)(?!s)/
const LIST_COUNT_PATTERN = /\d (leads|properties)/

// A locator would compute roles and visibility on the thread that is being timed.
async function waitForText(page: Page, pattern: RegExp): Promise<number> {
  const time = await page.waitForFunction(
    (expected) => expected.test(document.body?.textContent ?? "") && performance.now(),
    pattern,
    { polling: POLLING_INTERVAL_MS, timeout: FIRST_SYNC_TIMEOUT_MS },
  )
  return Number(await time.jsonValue())
}

/** Resolves to the milliseconds from the page's navigation to its first row of a lead. */
export function waitForLeadRows(page: Page): Promise<number> {
  return waitForText(page, LEAD_ROW_PATTERN)
}

/** Resolves to the milliseconds from the page's navigation until every list is whole. */
export function waitForAllLists(page: Page): Promise<number> {
  return waitForText(page, LIST_COUNT_PATTERN)
}

import type { Page } from "@playwright/test"

import type { TestFile } from "./files"

export function createCsvFile(lines: string[]): TestFile {
  return { name: "customers.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) }
}

export async function openLead(page: Page, name: string, tabName?: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(name) }).click()
  if (tabName) await page.getByRole("tab", { name: tabName }).click()
}

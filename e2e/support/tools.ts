import type { Locator, Page } from "@playwright/test"

export function getResultCard(page: Page): Locator {
  return page.getByRole("region", { name: "Result" })
}

export function getKeypadKey(page: Page, name: string): Locator {
  return page.getByRole("group", { name: "Keypad" }).getByRole("button", { name, exact: true })
}

export async function tapKeys(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getKeypadKey(page, name).tap()
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true })
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text)
}

export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${label}\\b`) }).tap()
  await page.getByRole("radio", { name: option, exact: true }).tap()
  await page.getByRole("dialog").waitFor({ state: "hidden" })
}

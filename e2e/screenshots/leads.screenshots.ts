import { randomUUID } from "node:crypto"

import type { Locator, Page } from "@playwright/test"

import { captureScreen, expect, goOffline, test } from "../support"

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true })
}

async function captureWithText(
  page: Page,
  text: string,
  name: string,
  allSizes = false,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeInViewport({
    ratio: 0.2,
  })
  await captureScreen(page, name, { allSizes })
}

test.describe("sample company", () => {
  test.use({ seed: "sample" })

  test("Leads list", async ({ page, openApp }) => {
    await openApp("/leads")
    await captureWithText(page, "Rachel Whitcomb", "leads", true)
    await getButton(page, "Filter leads").click()
    await captureWithText(page, "Reset", "leads-filter")
    await getButton(page, "Close").click()
    await page.getByRole("searchbox").fill("zebra")
    await captureWithText(page, "No matches", "leads-no-matches")
    await getButton(page, "Add lead").click()
    await captureWithText(page, "Find a lead by number", "leads-add")
    await getButton(page, "Phone Entry").click()
    await getButton(page, "Create prospect").click()
    await captureWithText(page, "Enter a complete number", "phone-entry-error")
    await page.getByRole("textbox", { name: "Phone number" }).fill("6105550142")
    await captureWithText(page, "Open lead", "phone-entry-match")
  })

  test("Lead Workspace", async ({ page, openApp }) => {
    await openApp("/leads")
    await getButton(page, /Rachel Whitcomb/).click()
    await captureWithText(page, "History", "lead", true)
    await page.getByRole("tab", { name: "Property", exact: true }).click()
    await captureWithText(page, "Change property", "lead-property")
    await getButton(page, "Change property").click()
    await page.getByRole("searchbox", { name: "Search or type an address" }).fill("Orchard")
    await captureWithText(page, "Choose a property", "property-picker")
    await getButton(page, "Close").click()
    await goOffline(page)
    await page.getByRole("tab", { name: "Notes" }).click()
    await page.getByRole("textbox", { name: "Add a note" }).fill("Wants the quote by Friday.")
    await getButton(page, "Save note").click()
    await captureWithText(page, "pending sync", "lead-notes-offline")
    await getButton(page, "More actions").click()
    await getButton(page, "Edit details").click()
    await page.getByRole("textbox", { name: "Email" }).fill("rachel@")
    await getButton(page, "Save").click()
    await captureWithText(page, "Enter an email", "lead-edit")
    await getButton(page, "Close").click()
    await captureWithText(page, "Keep editing", "lead-discard")
  })

  test("Properties", async ({ page, openApp }) => {
    await openApp("/properties")
    await captureWithText(page, "418 Orchard Lane", "properties")
    await getButton(page, /418 Orchard Lane/).click()
    await captureWithText(page, "Linked leads", "property", true)
    await page.goto("/properties/new")
    await captureWithText(page, "Save property", "property-add")
  })
})

test("empty lists and a missing lead", async ({ page, openApp }) => {
  await openApp("/leads")
  await captureWithText(page, "No leads yet", "leads-empty")
  await page.getByRole("tab", { name: "Properties" }).click()
  await captureWithText(page, "No properties yet", "properties-empty")
  await page.goto(`/leads/${randomUUID()}`)
  await captureWithText(page, "Lead not found", "lead-missing")
})

test("loading list", async ({ page, openApp }) => {
  await page.route("**/api/sync/changes*", () => {})
  await openApp("/leads")
  await captureWithText(page, "Loading…", "leads-loading")
})

test("long content", async ({ page, api, openApp }) => {
  const lead = await api.post("/leads", {
    id: randomUUID(),
    source: "phone",
    name: "Swarthmore Presbyterian Church Buildings and Grounds Council",
    phone: "6105550199",
    workRequest: "Repoint the bell tower and reset the coping on the north parapet. ".repeat(3),
  })
  const body = "The joints on the west face are open to half an inch. ".repeat(37)
  await api.post(`/leads/${lead.id}/activities`, { id: randomUUID(), kind: "note", body })
  await openApp("/leads")
  await captureWithText(page, "Swarthmore", "leads-long")
  await getButton(page, /Swarthmore/).click()
  await captureWithText(page, "History", "lead-long")
})

import { fileURLToPath } from "node:url"

import type { Locator, Page } from "@playwright/test"

import { captureScreen, expect, goOffline, pickFiles, test } from "../support"
import { openLead } from "../support/lead-intake"

const CSV_PATH = fileURLToPath(
  new URL("../../apps/backend/src/lead-imports/fixtures/jobber-clients.csv", import.meta.url),
)

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true })
}

async function captureWith(locator: Locator, name: string): Promise<void> {
  await expect(locator.filter({ visible: true }).first()).toBeInViewport({ ratio: 0.99 })
  await captureScreen(locator.page(), name)
}

test.use({ seed: "sample", role: "admin" })

test("Follow-ups", async ({ page, openApp }) => {
  await openApp("/leads")
  await page.getByRole("radio", { name: /^Due \d/ }).click()
  await captureWith(page.getByText("Overdue 2 days"), "follow-ups-due")
  await openLead(page, "Priya Raman")
  await captureWith(getButton(page, "Mark done"), "follow-ups-overdue")
  await getButton(page, /Overdue 2 days/).click()
  await captureWith(getButton(page, "Next month"), "follow-ups-calendar")
  await getButton(page, "Tomorrow").click()
  await page.getByRole("tab", { name: "Notes" }).click()
  await page.getByLabel("Add a note").fill("Call back with the price")
  await page.getByRole("checkbox", { name: "Next week" }).click()
  await captureWith(getButton(page, "Save note"), "follow-ups-note")
  await getButton(page, "More actions").click()
  await captureWith(getButton(page, "Delete lead"), "lead-menu")
})

test("Attachments", async ({ page, openApp }) => {
  await openApp("/leads")
  await openLead(page, "Rachel Whitcomb", "Attachments")
  await expect(getButton(page, /^Photo 1 of 2/).locator("img")).toBeVisible()
  await captureWith(page.getByText("Voicemail.wav"), "attachments")
  await getButton(page, /Voicemail/).click()
  await getButton(page, "Forward 10 seconds").click()
  await expect(page.getByText("0:10")).toBeVisible()
  await captureWith(getButton(page, "Remove"), "attachments-audio")
  await getButton(page, "Close").click()
  await getButton(page, "Back").click()
  await openLead(page, "Tom O’Rourke", "Attachments")
  await captureWith(page.getByText("No attachments yet"), "attachments-empty")
  await goOffline(page)
  await pickFiles(getButton(page, "File or audio"), [
    { name: "Estimate.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") },
    { name: "Walkthrough.mov", mimeType: "video/quicktime", buffer: Buffer.from("video") },
  ])
  await captureWith(page.getByText("Estimate.pdf"), "attachments-refused")
})

test("CSV Import", async ({ page, openApp }) => {
  await openApp("/leads/import")
  await captureWith(getButton(page, "Choose a file"), "import-start")
  await pickFiles(getButton(page, "Choose a file"), [CSV_PATH])
  await captureWith(getButton(page, "Preview"), "import-columns")
  await getButton(page, "Preview").click()
  await captureWith(getButton(page, /^Import \d/), "import-preview")
  await getButton(page, /^Import \d/).click()
  await captureWith(getButton(page, "Done"), "import-report")
})

test("Quote-request link and form", async ({ page, openApp, api }) => {
  await openApp("/leads/quote-link")
  await captureWith(getButton(page, "Share link"), "quote-link")
  await page.goto((await api.get("/quote-link")).url)
  await captureScreen(page, "quote-form", { allSizes: true })
  await page.getByLabel("Your name").fill("Nadia Brooks")
  await page.getByLabel("Phone", { exact: true }).fill("(610) 555-014")
  await getButton(page, "Send request").scrollIntoViewIfNeeded()
  await captureScreen(page, "quote-form-end")
  await getButton(page, "Send request").click()
  await captureWith(page.getByText("Enter a complete number"), "quote-form-error")
  await page.getByLabel("Phone", { exact: true }).fill("(610) 555-0149")
  await getButton(page, "Send request").click()
  await captureWith(page.getByText("Request sent"), "quote-form-sent")
})

import type { Page } from "@playwright/test"

import {
  downloadFile,
  drawWallPhoto,
  expect,
  extractPdfText,
  goOffline,
  goOnline,
  signInWithPassword,
  test,
  type TestFile,
} from "./support"
import { addPhotos } from "./support/inspections"

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click()
}

async function createLeadWithNote(page: Page) {
  await pressButton(page, "Add lead")
  await pressButton(page, "Phone Entry")
  await page.getByRole("textbox", { name: "Phone number" }).fill("6105550142")
  await page.getByRole("textbox", { name: "Name (optional)" }).fill("Rachel Whitcomb")
  await pressButton(page, "Create prospect")
  await page.getByRole("tab", { name: "Notes" }).click()
  await page.getByRole("textbox", { name: "Add a note" }).fill("Pieces are landing on the porch.")
  await pressButton(page, "Save note")
}

async function addProperty(page: Page) {
  await page.getByRole("tab", { name: "Property", exact: true }).click()
  await pressButton(page, "Link a property")
  await page
    .getByRole("searchbox", { name: "Search or type an address" })
    .fill("418 Orchard Lane, Media, PA 19063")
  await pressButton(page, /^Add “/)
  await pressButton(page, /^418 Orchard Lane/)
}

async function recordFindings(page: Page, [crownPhoto, ...wallPhotos]: TestFile[]) {
  await pressButton(page, "New inspection")
  await pressButton(page, "Chimney")
  await pressButton(page, "Chimney A")
  await pressButton(page, /^Broken crown/)
  await page.getByRole("checkbox", { name: "North face" }).click()
  await addPhotos(page, [crownPhoto])
  await pressButton(page, "Done")

  await pressButton(page, "Add section")
  await pressButton(page, "Brick wall")
  await pressButton(page, "Front Wall")
  await pressButton(page, /^Mortar eroded/)
  await page.getByRole("textbox", { name: "Quantity" }).fill("40")
  await page.getByRole("textbox", { name: "Notes" }).fill("Worst below the downspout.")
  await addPhotos(page, wallPhotos)
  await pressButton(page, "Done")
}

test("takes a lead to a PDF report, with all field work done offline", async ({
  page,
  company,
  api,
}) => {
  const photos = await Promise.all([1, 2, 3].map((seed) => drawWallPhoto(page, { seed })))
  await signInWithPassword(page, company.logins.field)
  await expect(page.getByText("No leads yet")).toBeVisible()
  await goOffline(page)

  await createLeadWithNote(page)
  await addProperty(page)
  await recordFindings(page, photos)
  await pressButton(page, "Complete")
  await pressButton(page, "Complete and view report")
  await expect(page.getByRole("heading", { name: "Broken crown" })).toBeVisible()

  await page.reload()
  await expect(page.getByRole("button", { name: "Download PDF" })).toContainText("Needs connection")
  await expect(page.getByRole("button", { name: "Photo 1 of 2" }).locator("img")).toHaveJSProperty(
    "naturalWidth",
    1200,
  )
  expect((await api.get("/leads")).items).toEqual([])

  await goOnline(page)
  const pdf = await downloadFile(page.getByRole("button", { name: "Download PDF" }))

  const pdfText = await extractPdfText(pdf.buffer)
  for (const expectedText of [
    "418 Orchard Lane",
    "Chimney A",
    "Broken crown",
    "North face",
    "Front Wall",
    "Mortar eroded",
    "40 sq ft",
    "Worst below the downspout.",
  ]) {
    expect(pdfText).toContain(expectedText)
  }
  const [{ id: leadId, propertyId }] = (await api.get("/leads")).items
  const { activities } = await api.get(`/leads/${leadId}`)
  const { inspections } = await api.get(`/properties/${propertyId}`)
  expect(activities.filter(({ kind }) => kind === "note")).toMatchObject([
    { body: "Pieces are landing on the porch." },
  ])
  expect(inspections).toMatchObject([{ status: "complete", photoIds: { length: 3 } }])
})

import { randomUUID } from "node:crypto"

import type { Page } from "@playwright/test"

import { captureScreen, drawWallPhoto, expect, goOffline, pickFiles, test } from "../support"
import {
  addPhotos,
  completeInspection,
  createDraftInspection,
  type FindingInput,
} from "../support/inspections"

const CHIMNEY = { assemblyKind: "chimney", assembly: "Chimney" } as const
const SUMMARY =
  "The chimney needs work before winter. The front wall is sound apart from one crack."

async function buildFindings(page: Page): Promise<FindingInput[]> {
  const photos = await Promise.all(
    [1, 2, 3, 4].map((seed) => drawWallPhoto(page, { seed, hasCrack: seed === 4 })),
  )
  return [
    {
      ...CHIMNEY,
      conditionCode: "joint_eroded",
      location: "Above roofline",
      quantity: 40,
      photos: photos.slice(0, 2),
    },
    {
      ...CHIMNEY,
      conditionCode: "unit_loose_overhead",
      location: "Crown, North face",
      quantity: 6,
      notes: "Pieces are landing on the porch.",
      photos: photos.slice(2, 3),
    },
    {
      assemblyKind: "wall",
      assembly: "Front Wall",
      conditionCode: "crack_stepped",
      location: "Left corner",
      quantity: 8,
      photos: photos.slice(3),
    },
    { assemblyKind: "steps", assembly: "Front Steps", conditionCode: "good" },
  ]
}

async function captureWhenShown(
  page: Page,
  text: string,
  name: string,
  options?: { allSizes: boolean },
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
  await captureScreen(page, name, options)
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true })
}

test("new inspection, offline", async ({ page, api, openApp }) => {
  const { inspectionId } = await createDraftInspection(api)
  await openApp(`/inspections/${inspectionId}`)
  await captureWhenShown(page, "What are you looking at first?", "inspection-empty")
  await goOffline(page)
  await getButton(page, "Chimney").click()
  await captureWhenShown(page, "Chimney A", "inspection-section-name")
  await getButton(page, "Chimney A").click()
  await captureWhenShown(page, "Broken crown", "inspection-conditions")
  await getButton(page, /Broken crown/).click()
  await addPhotos(page, [await drawWallPhoto(page)])
  await pickFiles(getButton(page, "From library"), [
    { name: "estimate.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-") },
  ])
  await captureWhenShown(page, "Not added", "finding-pending")
  await getButton(page, "Done").click()
  await captureWhenShown(page, "pending sync", "inspection-pending")
  await getButton(page, "Complete").click()
  await getButton(page, "Complete and view report").click()
  await captureWhenShown(page, "Needs connection", "report-offline")
})

test("draft, report and viewer", async ({ page, api, openApp }) => {
  const { inspectionId, propertyId } = await createDraftInspection(api, await buildFindings(page))
  await openApp(`/inspections/${inspectionId}`)
  await expect(page.locator("img")).toHaveCount(3)
  await captureWhenShown(page, "Front Wall", "inspection", { allSizes: true })
  await getButton(page, /Mortar eroded/).click()
  await captureWhenShown(page, "Severity", "finding", { allSizes: true })
  await page.getByRole("textbox", { name: "Notes" }).scrollIntoViewIfNeeded()
  await captureScreen(page, "finding-end")
  await getButton(page, "Done").click()
  await getButton(page, "Complete").click()
  await page.getByRole("textbox", { name: "Summary for the customer" }).fill(SUMMARY)
  await captureScreen(page, "inspection-complete")
  await getButton(page, "Complete and view report").click()
  await expect(getButton(page, "Download PDF")).toBeEnabled()
  await captureScreen(page, "report", { allSizes: true })
  await getButton(page, /Photo 1 of 2/).click()
  await expect(page.getByAltText("Full-resolution photo")).toBeVisible()
  await captureScreen(page, "photo-viewer")
  await page.goto(`/properties/${propertyId}`)
  await expect(page.locator("img")).toHaveCount(3)
  await captureWhenShown(page, "Inspection report", "property-inspection-history")
})

test("rejected edit", async ({ page, api, openApp }) => {
  const { inspectionId, findingIds } = await createDraftInspection(api, await buildFindings(page))
  await openApp(`/inspections/${inspectionId}/findings/${findingIds[0]}`)
  const problem = {
    status: 422,
    code: "inspection_locked",
    title: "Locked",
    detail: "This inspection is complete and can't be changed.",
  }
  await page.route("**/findings/*", (route) =>
    route.request().method() === "PUT"
      ? route.fulfill({ status: 422, contentType: "application/problem+json", json: problem })
      : route.fallback(),
  )
  await page.getByRole("radio", { name: "High" }).click()
  await captureWhenShown(page, problem.detail, "finding-rejected")
})

test("long content", async ({ page, api, openApp }) => {
  const photo = await drawWallPhoto(page, { width: 400, height: 300 })
  const { inspectionId } = await createDraftInspection(api, [
    {
      ...CHIMNEY,
      assembly: "Northeast chimney above the original carriage house kitchen",
      conditionCode: "chimney_leaning",
      location: "Above roofline, At roofline, Shoulder, North face, East face",
      notes: "The stack has parted from the gable and the gap widens toward the top. ".repeat(28),
      photos: Array.from({ length: 50 }, () => photo),
    },
  ])
  await openApp(`/inspections/${inspectionId}`)
  await captureWhenShown(page, "Leaning", "inspection-long")
  await completeInspection(api, inspectionId)
  await captureWhenShown(page, "Download PDF", "report-long")
})

test("loading and error", async ({ page, openApp }) => {
  await openApp(`/reports/${randomUUID()}`)
  await captureWhenShown(page, "Report not found", "report-missing")
  await page.route("**/api/reports/*", (route) =>
    route.fulfill({
      status: 500,
      json: { code: "internal_error", detail: "The server had a problem." },
    }),
  )
  await page.reload()
  await captureWhenShown(page, "Retry", "report-error")
  await page.route("**/api/inspections/*", () => {})
  await page.goto(`/inspections/${randomUUID()}`)
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible()
  await captureScreen(page, "inspection-loading")
})

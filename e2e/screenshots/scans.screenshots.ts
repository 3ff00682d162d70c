import type { Page } from "@playwright/test"

import { captureScreen, drawWallPhoto, expect, goOffline, pickFiles, test } from "../support"
import { analyzeScan, createDraftScan } from "../support/scans"

function getControl(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first()
}

async function captureWithText(
  page: Page,
  text: string,
  name: string,
  allSizes = false,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
  await expect
    .poll(() =>
      page
        .locator("img")
        .evaluateAll((images: HTMLImageElement[]) => images.every((image) => image.complete)),
    )
    .toBe(true)
  await captureScreen(page, name, { allSizes })
}

test("no plan and no scans", async ({ page, openApp }) => {
  await openApp("/scans")
  await captureWithText(page, "No scans yet", "scans-no-plan")
})

test.describe("sample company", () => {
  test.use({ seed: "sample" })

  test("list, review and report", async ({ page, api, openApp }) => {
    test.slow()
    await createDraftScan(api)
    await openApp("/scans")
    await expect(page.locator("img")).toHaveCount(2)
    await captureWithText(page, "3 scans", "scans")
    await getControl(page, /905 North Providence/).click()
    await expect(page.getByTestId("photo-outlines").first()).toBeVisible()
    await captureWithText(page, "Finish report", "scan-review", true)
    await getControl(page, /^Edit Possible crack/).click()
    await page.getByRole("radio", { name: "¼ in." }).click()
    await captureWithText(page, "This width suggests", "scan-finding")
    await getControl(page, "Confirm").click()
    await getControl(page, "Add finding to Front Wall").click()
    await page.getByRole("img", { name: "Photo to mark" }).tap()
    await captureWithText(page, "Use this area", "scan-mark-region")
    await getControl(page, "Cancel").click()
    await captureWithText(page, "Add finding", "scan-review-confirmed")
    await getControl(page, "Finish report").click()
    await captureWithText(page, "Finish this report?", "scan-finish")
    await page.goto("/scans")
    await getControl(page, /418 Orchard Lane.*Done/).click()
    await expect(page.getByTestId("photo-outlines").first()).toBeVisible()
    await captureWithText(page, "Photo scan report", "scan-report")
  })

  test("builder and progress", async ({ page, api, openApp }) => {
    test.slow()
    const photos = await Promise.all([1, 2, 3, 4, 5].map((seed) => drawWallPhoto(page, { seed })))
    const { scanId, propertyId } = await createDraftScan(api, {
      "Chimney A": photos,
      "Front Steps": [],
    })
    await openApp(`/properties/${propertyId}`)
    await captureWithText(page, "Photo scan report", "property-scan-history")
    await page.goto(`/scans/${scanId}`)
    await expect(getControl(page, "Photo 4 of 5, Chimney A").locator("img")).toBeVisible()
    await captureWithText(page, "5/20", "scan-builder")
    await getControl(page, "Options for Chimney A").click()
    await getControl(page, "Move photos").click()
    await page.getByRole("checkbox", { name: "Photo 2" }).click()
    await captureWithText(page, "Move to", "scan-move-photos")
    await getControl(page, "Move to Front Steps").click()
    await pickFiles(getControl(page, "From library"), [
      { name: "cut.jpg", mimeType: "image/jpeg", buffer: photos[0].buffer.subarray(0, 100) },
    ])
    await expect(page.getByText("cut.jpg wasn’t uploaded")).toBeVisible()
    await getControl(page, "Submit").click()
    await captureWithText(page, "Uploading photos", "scan-progress")
    await getControl(page, "Back to the draft").click()
    await goOffline(page)
    await captureWithText(page, "Needs connection", "scan-builder-offline")
  })

  test("nothing found", async ({ page, api, openApp }) => {
    const { scanId } = await createDraftScan(api, {
      "Northeast chimney above the original carriage house kitchen": [
        await drawWallPhoto(page),
        await drawWallPhoto(page, { width: 40, height: 30 }),
      ],
    })
    await analyzeScan(api, scanId)
    await openApp(`/scans/${scanId}`)
    await captureWithText(page, "Finish report", "scan-nothing-found")
  })
})

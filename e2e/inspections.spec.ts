import {
  downloadFile,
  drawWallPhoto,
  expect,
  expectAccessible,
  pickFiles,
  pinchElement,
  swipeElement,
  test,
} from "./support"
import { completeInspection, createDraftInspection } from "./support/inspections"

const BROKEN_CROWN = {
  assemblyKind: "chimney",
  assembly: "Chimney",
  conditionCode: "crown_broken",
} as const

test("shows an edit to a draft on a second device", async ({ page, api, openApp, openDevice }) => {
  const { inspectionId, findingIds } = await createDraftInspection(api, [BROKEN_CROWN])
  const secondDevice = await openDevice({ role: "admin", path: `/inspections/${inspectionId}` })
  await openApp(`/inspections/${inspectionId}/findings/${findingIds[0]}`)

  await page.getByRole("checkbox", { name: "North face" }).click()

  await expect(secondDevice.getByRole("button", { name: /Broken crown/ })).toContainText(
    "North face",
  )
})

test("refuses a file that is not a photo by name and keeps the others", async ({
  page,
  api,
  openApp,
}) => {
  const { inspectionId, findingIds } = await createDraftInspection(api, [BROKEN_CROWN])
  await openApp(`/inspections/${inspectionId}/findings/${findingIds[0]}`)
  const document = {
    name: "estimate.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-"),
  }

  await pickFiles(page.getByRole("button", { name: "From library" }), [
    document,
    await drawWallPhoto(page),
  ])

  await expect(page.getByText(`"estimate.pdf" isn't a photo`)).toBeVisible()
  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible()
})

test("has no serious accessibility violation in the form", async ({ page, api, openApp }) => {
  const { inspectionId } = await createDraftInspection(api, [
    { ...BROKEN_CROWN, photos: [await drawWallPhoto(page)] },
  ])
  await openApp(`/inspections/${inspectionId}`)
  await expect(page.getByRole("button", { name: /Broken crown/ })).toBeVisible()
  await expectAccessible(page)

  await page.getByRole("button", { name: /Broken crown/ }).click()

  await expect(page.getByRole("button", { name: "Done" })).toBeVisible()
  await expectAccessible(page)
})

test.describe("a report with two photos", () => {
  test.beforeEach(async ({ page, api, openApp }) => {
    const photos = [
      await drawWallPhoto(page, { width: 2400, height: 1800 }),
      await drawWallPhoto(page, { seed: 2 }),
    ]
    const { inspectionId } = await createDraftInspection(api, [{ ...BROKEN_CROWN, photos }])
    await openApp(`/reports/${await completeInspection(api, inspectionId)}`)
    await expect(page.getByRole("heading", { name: "Broken crown" })).toBeVisible()
  })

  async function openViewer(page) {
    await page.getByRole("button", { name: "Photo 1 of 2" }).click()
    const photo = page.getByAltText("Full-resolution photo")
    await expect(photo).toHaveJSProperty("naturalWidth", 2400)
    return {
      viewer: page.getByRole("dialog", { name: "Photo viewer" }),
      getWidth: async () => (await photo.boundingBox()).width,
    }
  }

  test("zooms the full-resolution photo with a two-finger pinch", async ({ page }) => {
    const { viewer, getWidth } = await openViewer(page)

    await pinchElement(viewer, 3)

    await expect.poll(getWidth).toBeGreaterThan(390 * 1.5)
  })

  test("zooms the photo with the zoom button", async ({ page }) => {
    const { getWidth } = await openViewer(page)

    await page.getByRole("button", { name: "Zoom in" }).click()

    await expect.poll(getWidth).toBeCloseTo(390 * 2, 0)
  })

  test("moves to the next photo on a swipe", async ({ page }) => {
    const { viewer } = await openViewer(page)

    await swipeElement(viewer, -220)

    await expect(page.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible()
  })

  test("names the downloaded PDF after the street", async ({ page }) => {
    const { name } = await downloadFile(page.getByRole("button", { name: "Download PDF" }))

    expect(name).toBe("Masonry Inspection Report - 418 Orchard Lane.pdf")
  })

  test("has no serious accessibility violation in the report or the viewer", async ({ page }) => {
    await expectAccessible(page)
    await openViewer(page)
    await expectAccessible(page)
  })
})

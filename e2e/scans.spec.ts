import type { Page } from "@playwright/test"

import {
  downloadFile,
  drawWallPhoto,
  expect,
  expectAccessible,
  extractPdfText,
  goOffline,
  goOnline,
  pickFiles,
  pinchElement,
  swipeElement,
  test,
} from "./support"
import { analyzeScan, createDraftScan } from "./support/scans"

const SMALL_PHOTO = { width: 400, height: 300 }

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true })
}

test.describe("on the 20-photo plan", () => {
  test.beforeEach(async ({ company, devConsole }) => {
    await devConsole.post("/store/plans", { companyId: company.companyId, planCode: "crew" })
  })

  test("acceptance 9: at 20 photos the add buttons disable and the counter reads 20/20", async ({
    page,
    api,
    openApp,
  }) => {
    const { scanId } = await createDraftScan(api, { "Chimney A": [] })
    const photo = await drawWallPhoto(page, SMALL_PHOTO)
    await openApp(`/scans/${scanId}`)

    await pickFiles(
      getButton(page, "From library"),
      Array.from({ length: 20 }, (_, index) => ({ ...photo, name: `wall-${index}.jpg` })),
    )

    await expect(page.getByText("20/20")).toBeVisible()
    await expect(getButton(page, /^From library/)).toBeDisabled()
    await expect(getButton(page, /^Take photo/)).toBeDisabled()
    await expect.poll(async () => (await api.get(`/scans/${scanId}`)).photos.length).toBe(20)
  })

  test("acceptance 10: findings group under their sections, and a thumbnail opens full resolution with pinch zoom", async ({
    page,
    openApp,
  }) => {
    test.slow()
    const [chimneyPhoto, stepsPhoto] = await Promise.all(
      [1, 2].map((seed) =>
        drawWallPhoto(page, { seed, hasCrack: true, width: 2400, height: 1800 }),
      ),
    )
    await openApp("/scans")
    await getButton(page, "New scan").click()
    await page.getByRole("searchbox").fill("418 Orchard Lane, Media, PA 19063")
    await getButton(page, /Add “418 Orchard Lane/).click()
    await getButton(page, "Steps or paving").click()
    await getButton(page, "Front Steps").click()
    await pickFiles(getButton(page, "From library"), [stepsPhoto])
    await getButton(page, "Add section").click()
    await getButton(page, "Chimney").click()
    await getButton(page, "Chimney A").click()
    await pickFiles(getButton(page, "From library").nth(1), [chimneyPhoto])
    await expect(page.getByText("2/20")).toBeVisible()
    await page.setViewportSize({ width: 390, height: 3200 })

    await getButton(page, "Submit").click()

    await expect(getButton(page, "Finish report")).toBeVisible({ timeout: 120_000 })
    await expect
      .poll(async () => (await page.getByRole("heading").allTextContents()).join("|"))
      .toMatch(
        /Chimney A(\|Possible crack or open joint)+\|Front Steps(\|Possible crack or open joint)+/,
      )

    await page.setViewportSize({ width: 390, height: 844 })
    await getButton(page, "Photo 1 of 1, Possible crack or open joint").first().click()
    const fullPhoto = page.getByAltText("Full-resolution photo")
    await expect(fullPhoto).toHaveJSProperty("naturalWidth", 2400)
    await pinchElement(page.getByRole("dialog", { name: "Photo viewer" }), 3)
    await expect.poll(async () => (await fullPhoto.boundingBox()).width).toBeGreaterThan(390 * 1.5)
  })

  test("puts a marked finding in the PDF, and leaves an unreviewed suggestion out", async ({
    page,
    api,
    openApp,
  }) => {
    const { scanId } = await createDraftScan(api, {
      "Chimney A": [await drawWallPhoto(page, { hasCrack: true })],
    })
    await analyzeScan(api, scanId)
    await page.setViewportSize({ width: 390, height: 2000 })
    await openApp(`/scans/${scanId}`)

    await getButton(page, "Add finding to Chimney A").click()
    await swipeElement(page.getByRole("img", { name: "Photo to mark" }), 195)
    await getButton(page, "Use this area").click()
    await getButton(page, /Broken crown/).click()
    await getButton(page, "Done").click()
    await getButton(page, "Finish report").click()
    await getButton(page, "Finish and view report").click()
    await expect(getButton(page, "Download PDF")).toBeEnabled()

    const text = await extractPdfText((await downloadFile(getButton(page, "Download PDF"))).buffer)
    expect(text).toContain("Broken crown")
    expect(text).not.toContain("Possible crack")
    const [topLeft, topRight] = (await api.get(`/scans/${scanId}`)).findings.at(-1).photos[0]
      .outline
    expect([topLeft.x, topRight.x]).toEqual([expect.closeTo(0.25, 1), expect.closeTo(0.75, 1)])
  })

  test("uploads a draft's photo after a dropped connection and a reload", async ({
    page,
    api,
    openApp,
  }) => {
    const { scanId } = await createDraftScan(api, { "Chimney A": [] })
    await openApp(`/scans/${scanId}`)
    await page.route("**/api/attachments", (route) => route.abort())
    await pickFiles(getButton(page, "From library"), [await drawWallPhoto(page, SMALL_PHOTO)])
    await expect(page.getByText("1/20")).toBeVisible()

    await goOffline(page)
    await page.reload()
    await expect(getButton(page, /^Submit/)).toContainText("Needs connection")
    await page.unroute("**/api/attachments")
    await goOnline(page)

    await expect.poll(async () => (await api.get(`/scans/${scanId}`)).photos.length).toBe(1)
  })

  test("names a corrupt photo and analyzes the other", async ({ page, api, openApp }) => {
    const { scanId } = await createDraftScan(api, { "Chimney A": [] })
    const photo = await drawWallPhoto(page, { hasCrack: true })
    await openApp(`/scans/${scanId}`)

    await pickFiles(getButton(page, "From library"), [
      { ...photo, name: "cut.jpg", buffer: photo.buffer.subarray(0, 100) },
      photo,
    ])
    await getButton(page, /cut.jpg wasn’t uploaded/).click()
    await getButton(page, "Remove photo").click()
    await getButton(page, "Submit").click()

    await expect(getButton(page, "Confirm").first()).toBeVisible({ timeout: 60_000 })
  })

  test("has no accessibility violation in the builder or the review", async ({
    page,
    api,
    openApp,
  }) => {
    const { scanId } = await createDraftScan(api, {
      "Chimney A": [await drawWallPhoto(page, { hasCrack: true })],
    })
    await openApp(`/scans/${scanId}`)
    await expect(page.getByText("1/20")).toBeVisible()
    await expectAccessible(page)

    await analyzeScan(api, scanId)

    await expect(getButton(page, "Finish report")).toBeVisible()
    await expectAccessible(page)
  })
})

test.describe("with the sample company", () => {
  test.use({ seed: "sample" })

  test("has a finished scan with findings under Chimney A and Front Steps", async ({
    page,
    openApp,
  }) => {
    await page.setViewportSize({ width: 390, height: 2000 })
    await openApp("/scans")

    await getButton(page, /418 Orchard Lane/).click()

    await expect
      .poll(async () => (await page.getByRole("heading").allTextContents()).join("|"))
      .toMatch(/Chimney A\|Wide crack.*\|Front Steps\|Moss or stains/)
  })
})

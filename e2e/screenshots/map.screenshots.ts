import { captureScreen, expect, goOffline, test } from "../support"
import { addProperty, getMap, showMap, waitForTiles } from "../support/geo"

test.describe("sample company", () => {
  test.use({ seed: "sample" })

  test("Map", async ({ page, openApp }) => {
    await openApp("/properties")
    await showMap(page)
    await captureScreen(page, "map", { allSizes: true })
    await page.getByRole("searchbox").fill("orchard")
    await expect(getMap(page).getByText(/^\d+ ft$/)).toBeVisible()
    await captureScreen(page, "map-street")
    await page.getByRole("button", { name: "Map key" }).click()
    await expect(page.getByText("Approximate position")).toBeInViewport()
    await captureScreen(page, "map-key")
  })

  test("Large map", async ({ page, openApp }) => {
    await openApp("/properties/map")
    await expect(getMap(page).getByRole("button").first()).toBeVisible()
    await captureScreen(page, "map-large", { allSizes: true })
  })

  test("Address suggestions", async ({ page, openApp }) => {
    await openApp("/properties/new")
    await page.getByLabel("Address", { exact: true }).fill("12 mil")
    await expect(page.getByText(/Approximate pin/).first()).toBeVisible()
    await captureScreen(page, "address-suggestions")
    await goOffline(page)
    await expect(page.getByText("Needs connection")).toBeVisible()
    await captureScreen(page, "address-suggestions-offline")
  })
})

test("Map without properties", async ({ page, openApp }) => {
  await openApp("/properties")
  await showMap(page)
  await captureScreen(page, "map-empty")
})

test("Approximate pins", async ({ page, openApp, api }) => {
  for (const address of [
    "5 Kiln Road, Media, PA 19063",
    "8 Lime Road, Media, PA 19063",
    "3 Mortar Way 19086",
    "The old mill",
  ])
    await addProperty(api, address)
  await openApp("/properties")
  await showMap(page)
  await captureScreen(page, "map-approximate")
  await getMap(page)
    .getByRole("button", { name: /^2 properties/ })
    .click()
  await expect(page.getByText("8 Lime Road")).toBeInViewport()
  await captureScreen(page, "map-shared-position")
})

test("Correct pin", async ({ page, openApp, api }) => {
  const id = await addProperty(api, "5 Kiln Road, Media, PA 19063", {
    lat: 39.92,
    lng: -75.39,
    locationPrecision: "pin",
  })
  await openApp(`/properties/${id}/pin`)
  await waitForTiles(page)
  await captureScreen(page, "correct-pin")
})

import { expect, expectAccessible, goOffline, goOnline, test } from "./support"
import {
  addProperty,
  countProperties,
  getMap,
  hasTileColor,
  importParkTile,
  PARK_POSITION,
  showMap,
  waitForTiles,
} from "./support/geo"

const LIGHT_WATER_COLOR = "#c9dbe9"
const LIGHT_PARK_COLOR = "#dde8d8"
const ORCHARD_LANE = "418 Orchard Lane, Media, PA 19063"
const EXACT_POSITION = { lat: 39.9212, lng: -75.3931, locationPrecision: "address" }

test.describe("autocomplete", () => {
  test("adds a property from a mistyped address, at its real position", async ({
    page,
    openApp,
    api,
  }) => {
    await openApp("/properties/new")

    await page.getByLabel("Address", { exact: true }).pressSequentially("6007 aplegate")
    await page.getByRole("button", { name: /^6007 Applegate Lane/ }).click()

    await expect(page.getByRole("heading", { name: "6007 Applegate Lane" })).toBeVisible()
    await expect
      .poll(async () => (await api.get("/sync/changes?wait=false")).summaries.property)
      .toMatchObject([
        {
          address: "6007 Applegate Lane, Louisville, KY 40219",
          lat: 38.1343013,
          locationPrecision: "address",
        },
      ])
  })

  test("puts the house number before a chosen street", async ({ page, openApp, api }) => {
    await addProperty(api, ORCHARD_LANE)
    await openApp("/properties/new")
    const field = page.getByLabel("Address", { exact: true })
    await field.fill("orchard la")

    await page.getByRole("button", { name: /^Orchard Lane Media/ }).click()
    await page.keyboard.type("420")

    await expect(field).toHaveValue("420 Orchard Lane, Media, PA 19063")
  })

  test("keeps one property when two offline phones add one address", async ({
    openDevice,
    api,
  }) => {
    const phones = []
    for (const address of [ORCHARD_LANE, "418 orchard ln media"]) {
      const phone = await openDevice({ path: "/properties/new" })
      await phone.getByLabel("Address", { exact: true }).waitFor()
      await goOffline(phone)
      await phone.getByLabel("Address", { exact: true }).fill(address)
      await phone.getByRole("button", { name: /^Use as typed/ }).click()
      await expect(phone.getByText("pending sync").filter({ visible: true })).toBeVisible()
      phones.push(phone)
    }

    await Promise.all(phones.map(goOnline))

    for (const phone of phones)
      await expect(phone.getByRole("heading", { name: "418 Orchard Lane" })).toBeVisible()
    await expect.poll(() => countProperties(api)).toBe(1)
  })
})

test.describe("map", () => {
  test("opens a property from its pin", async ({ page, openApp, api }) => {
    await addProperty(api, ORCHARD_LANE, EXACT_POSITION)
    await openApp("/properties")
    await showMap(page)

    await getMap(page).getByRole("button", { name: "418 Orchard Lane, Not visited" }).tap()

    await expect(page.getByRole("heading", { name: "418 Orchard Lane" })).toBeVisible()
  })

  test("splits a cluster when it is tapped", async ({ page, openApp, api }) => {
    await addProperty(api, ORCHARD_LANE, EXACT_POSITION)
    await addProperty(api, "420 Orchard Lane, Media, PA 19063", {
      ...EXACT_POSITION,
      lng: -75.3929,
    })
    await openApp("/properties")
    await showMap(page)
    await page.getByRole("button", { name: "Zoom out" }).click()

    await getMap(page).getByRole("button", { name: "2 properties" }).tap()

    await expect(getMap(page).getByRole("button", { name: /Orchard Lane/ })).toHaveCount(2)
  })

  test("lists the properties that share a ZIP code's center", async ({ page, openApp, api }) => {
    await addProperty(api, "5 Kiln Road, Media, PA 19063")
    await addProperty(api, "8 Lime Road, Media, PA 19063")
    await openApp("/properties")
    await showMap(page)

    await getMap(page).getByRole("button", { name: "2 properties, approximate positions" }).tap()

    await expect(page.getByRole("dialog").getByRole("button", { name: /Road/ })).toHaveCount(2)
  })

  test("shows markup in an address as text", async ({ page, openApp, api }) => {
    await addProperty(api, "5 <i>Kiln</i> Road, Media, PA 19063", EXACT_POSITION)
    await openApp("/properties")

    await showMap(page)

    await expect(getMap(page).getByText("5 <i>Kiln</i> Road")).toBeVisible()
  })

  test("draws the overview when it is first opened offline", async ({ page, openApp }) => {
    await openApp("/properties")
    await expect(page.getByText("No properties yet")).toBeVisible()
    await goOffline(page)

    await showMap(page)

    await expect.poll(() => hasTileColor(page, LIGHT_WATER_COLOR)).toBe(true)
  })

  test("keeps imported streets that it has shown for offline use", async ({
    page,
    openApp,
    api,
  }) => {
    await importParkTile()
    await addProperty(api, "1 Park Way, Wichita, KS 67202", PARK_POSITION)
    await openApp("/properties")
    await showMap(page)
    await expect.poll(() => hasTileColor(page, LIGHT_PARK_COLOR)).toBe(true)

    await goOffline(page)
    await page.reload()

    await expect.poll(() => hasTileColor(page, LIGHT_PARK_COLOR)).toBe(true)
  })

  test("moves a pin to where the map was dragged", async ({ page, openApp, api }) => {
    const id = await addProperty(api, ORCHARD_LANE, EXACT_POSITION)
    await openApp(`/properties/${id}/pin`)
    await waitForTiles(page)
    const degreesPerPixelAtZoom19 = 360 / (256 * 2 ** 19)
    const expectedLng = EXACT_POSITION.lng + 100 * degreesPerPixelAtZoom19

    await page.mouse.move(200, 500)
    await page.mouse.down()
    await page.mouse.move(100, 500, { steps: 5 })
    await page.mouse.up()
    await page.getByRole("button", { name: "Save pin" }).click()

    await expect
      .poll(() => api.get(`/properties/${id}`))
      .toMatchObject({
        lat: expect.closeTo(EXACT_POSITION.lat, 5),
        lng: expect.closeTo(expectedLng, 5),
        locationPrecision: "pin",
      })
  })

  test("centers on the device's location", async ({ openDevice }) => {
    const phone = await openDevice({
      path: "/properties",
      permissions: ["geolocation"],
      geolocation: { latitude: 39.92, longitude: -75.39 },
    })
    await showMap(phone)

    await phone.getByRole("button", { name: "Show my location" }).click()

    await expect(getMap(phone).getByText(/^\d+ ft$/)).toBeVisible()
    await expect(phone.locator(".map-user-position")).toBeInViewport()
  })

  test("has no accessibility violation", async ({ page, openApp, api }) => {
    await addProperty(api, ORCHARD_LANE, EXACT_POSITION)
    await openApp("/properties")

    await showMap(page)

    await expectAccessible(page)
  })
})

import { act, screen, waitFor } from "@testing-library/react-native"

import { buildPropertySummary } from "../../../test/builders"
import { FakeExternalLinks } from "../../../test/fakes/fake-external-links"
import { FakeLocationService } from "../../../test/fakes/fake-location-service"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { findMapPage } from "../../../test/map-page"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

jest.mock("../../components/map/page/map-page", () => require("../../../test/map-page"))

const orchardLane = buildPropertySummary({
  address: "418 Orchard Lane, Media, PA 19063",
  lat: 39.92,
  lng: -75.39,
  locationPrecision: "address",
  lastVisitOutcome: "interested",
  lastActivityAt: "2027-01-03T12:00:00.000Z",
})
const kilnRoad = buildPropertySummary({
  address: "5 Kiln Road, Media, PA 19063",
  lat: 39.91,
  lng: -75.41,
  locationPrecision: "postalCode",
  doNotKnock: true,
  lastActivityAt: "2027-01-02T12:00:00.000Z",
})
const denverJob = buildPropertySummary({
  address: "9 Larimer St, Denver, CO 80202",
  lat: 39.75,
  lng: -105,
  locationPrecision: "pin",
  lastActivityAt: "2027-01-01T12:00:00.000Z",
})
const oldMill = buildPropertySummary({
  address: "The old mill",
  lat: null,
  lng: null,
  locationPrecision: null,
})

const MEDIA_SOURCE = {
  id: "first-import",
  west: -75.5,
  south: 39.8,
  east: -75.3,
  north: 40,
  maxZoom: 15,
}
const MEDIA_TILE = [15, 9521, 12415] as const

async function renderProperties({
  url = "/properties",
  properties = [orchardLane, kilnRoad, denverJob, oldMill],
  services = {},
} = {}) {
  const server = createLeadServer({ leads: [], properties })
  server.handle("GET /api/map-sources", () => ({
    tileSources: [MEDIA_SOURCE],
    addressCredits: ["Delaware County GIS"],
  }))
  server.handle("GET /api/tiles/:z/:x/:y", () => ({ data: "c3RyZWV0cw==" }))
  const app = await renderApp({ server, url, services })
  return { app, server }
}

async function renderMap(options = {}) {
  const result = await renderProperties(options)
  await pressControl("radio", "Map")
  await screen.findByText(/© OpenStreetMap/)
  return result
}

async function selectPins(...properties) {
  const page = await findMapPage()
  await act(() => page.onSelect(properties.map(({ id }) => id)))
}

async function moveMap(viewport) {
  const page = await findMapPage()
  await act(() => page.onMove(viewport))
}

describe("Properties map", () => {
  test("gives each pin its last outcome, and marks an approximate one", async () => {
    await renderMap({ properties: [orchardLane, kilnRoad, oldMill] })

    expect(await (await findMapPage()).loadPins()).toEqual([
      [orchardLane.id, 39.92, -75.39, "interested", false, "418 Orchard Lane"],
      [kilnRoad.id, 39.91, -75.41, "doNotKnock", true, "5 Kiln Road"],
    ])
  })

  test("opens on the pins around the latest work", async () => {
    await renderMap()

    expect((await findMapPage()).camera.bounds).toEqual({
      west: -75.41,
      south: 39.91,
      east: -75.39,
      north: 39.92,
    })
  })

  test("shows a distant pin on request", async () => {
    await renderMap()

    await pressButton("Show all pins")

    expect((await findMapPage()).camera.bounds.west).toBe(-105)
  })

  test("moves to the matches of a search", async () => {
    await renderMap()

    await fillField("Search by address", "larimer")

    await waitFor(async () => expect((await findMapPage()).camera.bounds.east).toBe(-105))
  })

  test("says so when the company has no property", async () => {
    await renderMap({ properties: [] })

    expect(screen.getByText("No properties yet")).toBeOnTheScreen()
  })

  test("opens the property of a pin", async () => {
    await renderMap()

    await selectPins(orchardLane)

    expect(await screen.findByRole("heading", { name: "418 Orchard Lane" })).toBeOnTheScreen()
  })

  test("lists the properties of a cluster that cannot split", async () => {
    await renderMap()

    await selectPins(orchardLane, kilnRoad)
    await pressButton(/5 Kiln Road/)

    expect(await screen.findByRole("heading", { name: "5 Kiln Road" })).toBeOnTheScreen()
  })

  test("offers to place a property that has no position", async () => {
    await renderMap()

    await pressButton(/1 property not on the map/)
    await pressButton(/The old mill/)

    expect(await screen.findByRole("heading", { name: "Place pin" })).toBeOnTheScreen()
  })

  test("credits the imported addresses in the map key", async () => {
    await renderMap()

    await pressButton("Map key")

    expect(await screen.findByText("Addresses: Delaware County GIS.")).toBeOnTheScreen()
  })
})

describe("street tiles", () => {
  test("a tile that was shown is available offline after a restart", async () => {
    const { app } = await renderMap()
    await (await findMapPage()).loadStreetTile(...MEDIA_TILE)

    await app.setOnline(false)
    await app.restart()
    await screen.findByText(/© OpenStreetMap/)

    expect(await (await findMapPage()).loadStreetTile(...MEDIA_TILE)).toBe("c3RyZWV0cw==")
  })

  test("a tile is requested once", async () => {
    const { server } = await renderMap()
    const page = await findMapPage()

    await page.loadStreetTile(...MEDIA_TILE)
    await page.loadStreetTile(...MEDIA_TILE)

    expect(server.listRequests("GET /api/tiles/:z/:x/:y")).toHaveLength(1)
  })

  test("a tile is requested again after a new import", async () => {
    const { app, server } = await renderMap()
    await (await findMapPage()).loadStreetTile(...MEDIA_TILE)
    server.handle("GET /api/map-sources", () => ({
      tileSources: [{ ...MEDIA_SOURCE, id: "second-import" }],
      addressCredits: [],
    }))
    server.handle("GET /api/tiles/:z/:x/:y", () => ({ data: "bmV3" }))

    await app.restart()

    await waitFor(async () =>
      expect(await (await findMapPage()).loadStreetTile(...MEDIA_TILE)).toBe("bmV3"),
    )
  })

  test("no tile is requested outside the imported area", async () => {
    const { server } = await renderMap()

    await (await findMapPage()).loadStreetTile(15, 100, 100)

    expect(server.listRequests("GET /api/tiles/:z/:x/:y")).toEqual([])
  })
})

describe("location", () => {
  test("is not asked for when the map opens", async () => {
    const location = new FakeLocationService()

    await renderMap({ services: { location } })

    expect(location.requestCount).toBe(0)
  })

  test("centers the map", async () => {
    await renderMap({
      services: {
        location: new FakeLocationService({ status: "granted", position: { lat: 40, lng: -75 } }),
      },
    })

    await pressButton("Show my location")

    await waitFor(async () =>
      expect((await findMapPage()).camera.bounds).toMatchObject({ north: 40, west: -75 }),
    )
  })

  test("links to Settings when it is refused", async () => {
    const externalLinks = new FakeExternalLinks()
    await renderMap({ services: { externalLinks } })

    await pressButton("Show my location")
    await pressButton("Open Settings")

    await waitFor(() => expect(externalLinks.openedLinks).toMatchObject([{ kind: "settings" }]))
  })

  test("says so when the device has no fix", async () => {
    await renderMap({ services: { location: new FakeLocationService(new Error("No fix")) } })

    await pressButton("Show my location")

    expect(await screen.findByText(/Couldn’t find where you are/)).toBeOnTheScreen()
  })
})

describe("Correct pin", () => {
  test("sends the position under the crosshair once the connection returns", async () => {
    const { app, server } = await renderProperties({ url: `/properties/${kilnRoad.id}/pin` })
    await moveMap({ lat: 39.915, lng: -75.405, zoom: 18 })
    await app.setOnline(false)

    await pressButton("Save pin")
    await screen.findByText("Pin saved")
    await app.setOnline(true)

    await waitFor(() =>
      expect(listRequestBodies(server, "PATCH /api/properties/:id")).toEqual([
        { lat: 39.915, lng: -75.405 },
      ]),
    )
  })

  test("cannot be saved from too far out", async () => {
    await renderProperties({ url: `/properties/${kilnRoad.id}/pin` })

    await moveMap({ lat: 39.915, lng: -75.405, zoom: 12 })

    expect(screen.getByRole("button", { name: "Save pin" })).toBeDisabled()
  })

  test("resets a pin that was placed by hand", async () => {
    const { server } = await renderProperties({ url: `/properties/${denverJob.id}/pin` })

    await pressButton("Reset")

    await waitFor(() =>
      expect(listRequestBodies(server, "PATCH /api/properties/:id")).toEqual([
        { lat: null, lng: null },
      ]),
    )
  })
})

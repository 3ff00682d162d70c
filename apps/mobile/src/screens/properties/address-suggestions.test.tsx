import { screen, waitFor } from "@testing-library/react-native"

import { buildPropertySummary } from "../../../test/builders"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { fillField, pressButton } from "../../../test/user-actions"

const orchardLane = buildPropertySummary({ address: "418 Orchard Lane, Media, PA 19063" })
const elmStreet = {
  kind: "address",
  address: "12 Elm St, Media, PA 19063",
  postalCode: "19063",
  lat: 39.92,
  lng: -75.39,
  locationPrecision: "address",
  propertyId: null,
}

async function renderAddressForm(places, url = "/properties/new") {
  const server = createLeadServer({ leads: [], properties: [orchardLane] })
  server.handle("GET /api/places", () => ({ items: places }))
  const app = await renderApp({ server, url })
  await screen.findByText("1 property", { includeHiddenElements: true })
  return { app, server }
}

test("saves a suggestion with its position", async () => {
  const { server } = await renderAddressForm([elmStreet])

  await fillField("Address", "12 el")
  await pressButton(/^12 Elm St/)

  await waitFor(() =>
    expect(listRequestBodies(server, "POST /api/properties")).toMatchObject([
      { address: elmStreet.address, lat: 39.92, lng: -75.39, locationPrecision: "address" },
    ]),
  )
})

test("opens a suggested property instead of adding it again", async () => {
  const { server } = await renderAddressForm([
    { ...elmStreet, kind: "property", address: orchardLane.address, propertyId: orchardLane.id },
  ])

  await fillField("Address", "418 orchrd")
  await pressButton("418 Orchard Lane")

  expect(await screen.findByRole("heading", { name: "418 Orchard Lane" })).toBeOnTheScreen()
  expect(server.listRequests("POST /api/properties")).toEqual([])
})

test("asks for the house number after a street is chosen", async () => {
  await renderAddressForm([{ ...elmStreet, kind: "street", address: "Elm St, Media, PA 19063" }])

  await fillField("Address", "elm")
  await pressButton(/^Elm St/)

  expect(screen.getByText("Now type the house number")).toBeOnTheScreen()
  expect(screen.getByLabelText("Address")).toHaveDisplayValue(" Elm St, Media, PA 19063")
})

test("marks a suggestion whose position is approximate", async () => {
  await renderAddressForm([{ ...elmStreet, kind: "completion", locationPrecision: "postalCode" }])

  await fillField("Address", "12 elm st")

  expect(await screen.findByText(/Approximate pin/)).toBeOnTheScreen()
})

test("saves the typed text while offline, and asks the server for nothing", async () => {
  const { app, server } = await renderAddressForm([elmStreet])
  await app.setOnline(false)

  await fillField("Address", "7 Kiln Road")
  await screen.findByText("Needs connection")
  await pressButton(/^Use as typed/)

  expect(await screen.findByRole("heading", { name: "7 Kiln Road" })).toBeOnTheScreen()
  expect(server.listRequests("GET /api/places")).toEqual([])
})

test("suggests the company's own properties while offline", async () => {
  const { app } = await renderAddressForm([])
  await app.setOnline(false)

  await fillField("Address", "418 orch")

  expect(await screen.findByRole("button", { name: "Saved" })).toHaveTextContent(/418 Orchard Lane/)
})

test("loads the suggestions on Retry after a failure", async () => {
  const { server } = await renderAddressForm([])
  server.handle("GET /api/places", () => createProblem(500, "internal_error", "Failed"))
  await fillField("Address", "12 el")
  await screen.findByText("Suggestions didn’t load")
  server.handle("GET /api/places", () => ({ items: [elmStreet] }))

  await pressButton(/Retry/)

  expect(await screen.findByText("12 Elm St")).toBeOnTheScreen()
})

test("sends only the address of a suggestion that edits a property", async () => {
  const { server } = await renderAddressForm([elmStreet], `/properties/${orchardLane.id}/edit`)

  await fillField("Address", "12 el")
  await pressButton(/^12 Elm St/)

  await waitFor(() =>
    expect(listRequestBodies(server, "PATCH /api/properties/:id")).toEqual([
      { address: elmStreet.address },
    ]),
  )
})

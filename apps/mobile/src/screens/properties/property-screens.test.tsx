import { screen, waitFor } from "@testing-library/react-native"

import { buildLeadSummary, buildPropertySummary } from "../../../test/builders"
import { FakeExternalLinks } from "../../../test/fakes/fake-external-links"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton } from "../../../test/user-actions"

const orchardLane = buildPropertySummary({ address: "418 Orchard Lane, Media, PA 19063" })
const millraceCourt = buildPropertySummary({ address: "12 Millrace Court, Media, PA 19063" })
const linkedLead = buildLeadSummary({ name: "Rachel Whitcomb", propertyId: orchardLane.id })
const unlinkedLead = buildLeadSummary({ name: "Priya Raman", propertyId: null })

async function renderProperties(url) {
  const server = createLeadServer({
    leads: [linkedLead, unlinkedLead],
    properties: [orchardLane, millraceCourt],
  })
  const externalLinks = new FakeExternalLinks()
  const app = await renderApp({ server, url, services: { externalLinks } })
  return { app, server, externalLinks }
}

describe("Properties list", () => {
  test("shows the empty state for a company without properties", async () => {
    await renderApp({ url: "/properties" })

    expect(await screen.findByText("No properties yet")).toBeOnTheScreen()
  })

  test("finds a property by part of its address", async () => {
    await renderProperties("/properties")

    await fillField("Search by address", "millr")

    expect(await screen.findByText("12 Millrace Court")).toBeOnTheScreen()
    expect(screen.queryByText("418 Orchard Lane")).toBeNull()
  })
})

describe("Add Property", () => {
  test("opens the new property as pending while offline", async () => {
    const { app } = await renderProperties("/properties/new")
    await app.setOnline(false)

    await fillField("Address", "1430 Keswick Avenue, Glenside, PA 19038")
    await pressButton("Save property")

    expect(await screen.findByRole("heading", { name: "1430 Keswick Avenue" })).toBeOnTheScreen()
    expect(screen.getByText("pending sync")).toBeOnTheScreen()
  })

  test("opens the existing property for another spelling of its address", async () => {
    const { server } = await renderProperties("/properties")
    await screen.findByText("418 Orchard Lane")

    await pressButton("Add property")
    await fillField("Address", "418 orchard ln, media, pa 19063")
    await pressButton("Save property")

    expect(await screen.findByRole("heading", { name: "418 Orchard Lane" })).toBeOnTheScreen()
    expect(server.listRequests("POST /api/properties")).toEqual([])
  })

  test("refuses a blank address", async () => {
    await renderProperties("/properties/new")

    await pressButton("Save property")

    expect(await screen.findByRole("alert")).toHaveTextContent(/address/)
  })
})

describe("Property Detail", () => {
  const url = `/properties/${orchardLane.id}`

  test("lists only the linked leads", async () => {
    await renderProperties(url)

    expect(await screen.findByText("Rachel Whitcomb")).toBeOnTheScreen()
    expect(screen.queryByText("Priya Raman")).toBeNull()
  })

  test("links the lead that is chosen in the picker", async () => {
    const { server } = await renderProperties(url)

    await pressButton("Link a lead")
    await pressButton(/Priya Raman/)

    await waitFor(() =>
      expect(server.listRequests("PATCH /api/leads/:id")).toMatchObject([
        { params: { id: unlinkedLead.id }, body: { propertyId: orchardLane.id } },
      ]),
    )
  })

  test("adds a lead from a name that is typed in the picker", async () => {
    const { server } = await renderProperties(url)

    await pressButton("Link a lead")
    await fillField("Search or type a name or number", "Walter Nyquist")
    await pressButton(/^Add “/)

    await waitFor(() =>
      expect(listRequestBodies(server, "POST /api/leads")).toMatchObject([
        { name: "Walter Nyquist" },
      ]),
    )
  })

  test("opens directions to the address", async () => {
    const { externalLinks } = await renderProperties(url)

    await pressButton("Directions")

    expect(externalLinks.openedLinks).toEqual([{ kind: "directions", target: orchardLane.address }])
  })

  test("shows the edited address", async () => {
    await renderProperties(url)

    await pressButton("Edit address")
    await fillField("Address", "420 Orchard Lane, Media, PA 19063")
    await pressButton("Save address")

    expect(await screen.findByRole("heading", { name: "420 Orchard Lane" })).toBeOnTheScreen()
  })

  test("refuses another property's address", async () => {
    await renderProperties(`${url}/edit`)

    await fillField("Address", millraceCourt.address)
    await pressButton("Save address")

    expect(await screen.findByText("Another property has this address")).toBeOnTheScreen()
  })
})

import { screen } from "@testing-library/react-native"

import { buildLeadSummary, buildPropertySummary } from "../../../test/builders"
import { createLeadServer } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const orchardLane = buildPropertySummary({ address: "418 Orchard Lane, Media, PA 19063" })
const leads = [
  buildLeadSummary({
    name: "Rachel Whitcomb",
    phoneE164: "+16105550142",
    type: "prospect",
    source: "phone",
    workRequest: "Chimney",
    propertyId: orchardLane.id,
  }),
  buildLeadSummary({
    name: "Tom O’Rourke",
    phoneE164: "+18565550177",
    type: "customer",
    source: "canvass",
    workRequest: "Front steps",
  }),
]

async function renderLeadList() {
  const server = createLeadServer({ leads, properties: [orchardLane] })
  await renderApp({ server, url: "/leads" })
  await screen.findByText("2 leads")
  return server
}

test("shows the empty state for a company without leads", async () => {
  await renderApp({ url: "/leads" })

  expect(await screen.findByText("No leads yet")).toBeOnTheScreen()
})

test("shows a lead's name, phone and type in its row", async () => {
  await renderLeadList()

  const row = screen.getByRole("button", { name: /Tom O’Rourke/ })

  expect(row).toHaveTextContent(/\(856\) 555-0177 · Front steps.*Customer/)
})

test.each([
  ["name", "whit", "Rachel Whitcomb"],
  ["name without its apostrophe", "orourke", "Tom O’Rourke"],
  ["formatted phone", "(856) 555", "Tom O’Rourke"],
  ["property address", "418 orchard", "Rachel Whitcomb"],
])("finds a lead by %s", async (_field, query, expectedName) => {
  await renderLeadList()

  await fillField("Search name, phone or address", query)

  expect(screen.getByText("1 lead")).toBeOnTheScreen()
  expect(screen.getByText(expectedName)).toBeOnTheScreen()
})

test("restores the list from the no-matches state", async () => {
  await renderLeadList()
  await fillField("Search name, phone or address", "zebra")

  await pressButton("Show all leads")

  expect(screen.getByText("2 leads")).toBeOnTheScreen()
})

test("filters by type", async () => {
  await renderLeadList()

  await pressControl("radio", "Customers")

  expect(screen.getByText("Tom O’Rourke")).toBeOnTheScreen()
  expect(screen.queryByText("Rachel Whitcomb")).toBeNull()
})

test("filters by source", async () => {
  await renderLeadList()

  await pressButton("Filter leads")
  await pressControl("checkbox", "Canvass")
  await pressButton("Show 1 lead")

  expect(await screen.findByText("Tom O’Rourke")).toBeOnTheScreen()
  expect(screen.queryByText("Rachel Whitcomb")).toBeNull()
})

test("shows a lead that another device adds", async () => {
  const server = await renderLeadList()

  server.publish({ summaries: { lead: [buildLeadSummary({ name: "Priya Raman" })] } })

  expect(await screen.findByText("Priya Raman")).toBeOnTheScreen()
})

test("opens Phone Entry from the floating button", async () => {
  await renderLeadList()

  await pressButton("Add lead")
  await pressButton("Phone Entry")

  expect(await screen.findByLabelText("Phone number")).toBeOnTheScreen()
})

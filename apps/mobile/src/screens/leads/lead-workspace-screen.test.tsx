import { screen, waitFor } from "@testing-library/react-native"

import { buildLeadSummary, buildPropertySummary } from "../../../test/builders"
import { FakeExternalLinks } from "../../../test/fakes/fake-external-links"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const NOTE = "Wants the quote by Friday"
const PATCH_LEAD = "PATCH /api/leads/:id"
const POST_ACTIVITY = "POST /api/leads/:id/activities"

const orchardLane = buildPropertySummary({ address: "418 Orchard Lane, Media, PA 19063" })

async function renderWorkspace({ tab = "activity", fields = {}, configureServer = () => {} } = {}) {
  const lead = buildLeadSummary({
    name: "Rachel Whitcomb",
    phoneE164: "+16105550142",
    type: "prospect",
    qualified: false,
    ...fields,
  })
  const server = createLeadServer({ leads: [lead], properties: [orchardLane] })
  configureServer(server)
  const externalLinks = new FakeExternalLinks()
  const app = await renderApp({
    server,
    url: `/leads/${lead.id}?tab=${tab}`,
    services: { externalLinks },
  })
  await screen.findByRole("heading", { name: "Rachel Whitcomb" })
  return { app, server, lead, externalLinks }
}

async function saveNote() {
  await fillField("Add a note", NOTE)
  await pressButton("Save note")
}

function failDetailRequests(server) {
  server.handle("GET /api/leads/:id", () => createProblem(403, "forbidden", "Try again later."))
}

test("sends only the type when it is toggled", async () => {
  const { server } = await renderWorkspace()

  await pressControl("radio", "Customer")

  await waitFor(() => expect(listRequestBodies(server, PATCH_LEAD)).toEqual([{ type: "customer" }]))
})

test("shows the qualified toggle's change while offline", async () => {
  const { app } = await renderWorkspace()
  await app.setOnline(false)

  await pressControl("switch", "Qualified")

  await waitFor(() => expect(screen.getByRole("switch", { name: "Qualified" })).toBeChecked())
})

test("logs a call after opening the dialer", async () => {
  const { server, externalLinks } = await renderWorkspace()

  await pressButton("Call")

  await waitFor(() =>
    expect(listRequestBodies(server, POST_ACTIVITY)).toMatchObject([{ kind: "call" }]),
  )
  expect(externalLinks.openedLinks).toEqual([{ kind: "dialer", target: "+16105550142" }])
})

test("logs no call on a device without a dialer", async () => {
  const { server, externalLinks } = await renderWorkspace()
  externalLinks.hasHandler = false

  await pressButton("Call")

  expect(await screen.findByText("This device can’t place calls.")).toBeOnTheScreen()
  expect(server.listRequests(POST_ACTIVITY)).toEqual([])
})

test("marks an offline note as pending until it uploads", async () => {
  const { app, server } = await renderWorkspace({ tab: "notes" })
  await app.setOnline(false)
  await saveNote()
  await screen.findByText("pending sync")

  await app.setOnline(true)

  await waitFor(() => expect(screen.queryByText("pending sync")).toBeNull())
  expect(listRequestBodies(server, POST_ACTIVITY)).toMatchObject([{ kind: "note", body: NOTE }])
})

test("keeps a rejected note beside the server's message", async () => {
  const { server } = await renderWorkspace({ tab: "notes" })
  server.handle(POST_ACTIVITY, () => createProblem(403, "forbidden", "You can’t add notes."))

  await saveNote()

  expect(await screen.findByText(/You can’t add notes/)).toBeOnTheScreen()
  expect(screen.getByText(NOTE)).toBeOnTheScreen()
})

test("keeps an overlong note in the composer with its error", async () => {
  await renderWorkspace({ tab: "notes" })
  const longNote = "a".repeat(10_001)

  await fillField("Add a note", longNote)
  await pressButton("Save note")

  expect(screen.getByText("Use at most 10,000 characters")).toBeOnTheScreen()
  expect(screen.getByLabelText("Add a note")).toHaveDisplayValue(longNote)
})

test("keeps a note's draft after leaving the lead", async () => {
  await renderWorkspace({ tab: "notes" })
  await fillField("Add a note", NOTE)

  await pressButton("Back")
  await pressButton(/Rachel Whitcomb/)
  await pressControl("tab", "Notes")

  expect(screen.getByLabelText("Add a note")).toHaveDisplayValue(NOTE)
})

test("follows a merge into another lead, with the draft", async () => {
  const { server, lead } = await renderWorkspace({ tab: "notes" })
  const survivingLead = buildLeadSummary({ name: "Rachel W. Whitcomb" })
  server.handle("GET /api/leads/:id", () => ({ ...survivingLead, activities: [] }))
  await fillField("Add a note", NOTE)

  server.publish({
    summaries: { lead: [survivingLead] },
    tombstones: [{ entityType: "lead", id: lead.id, mergedIntoId: survivingLead.id }],
  })

  await screen.findByRole("heading", { name: "Rachel W. Whitcomb" })
  await waitFor(() => expect(screen.getByLabelText("Add a note")).toHaveDisplayValue(NOTE))
})

test("accepts a note offline when the lead's history is not cached", async () => {
  const { app } = await renderWorkspace({ tab: "notes", configureServer: failDetailRequests })
  await app.setOnline(false)

  await saveNote()

  expect(await screen.findByText(NOTE)).toBeOnTheScreen()
  expect(screen.getByText("Earlier history needs a connection")).toBeOnTheScreen()
})

test("loads the history on Retry after an error", async () => {
  const { server, lead } = await renderWorkspace({
    tab: "notes",
    configureServer: failDetailRequests,
  })
  await screen.findByText("The history didn’t load")
  server.handle("GET /api/leads/:id", () => ({ ...lead, activities: [] }))

  await pressButton(/Retry/)

  expect(await screen.findByText("No notes yet")).toBeOnTheScreen()
})

test("creates a typed property and then links it", async () => {
  const { server } = await renderWorkspace({ tab: "property" })

  await pressButton("Link a property")
  await fillField("Search or type an address", "12 Millrace Court, Media, PA 19063")
  await pressButton(/^Add “/)

  await waitFor(() => expect(server.listRequests(PATCH_LEAD)).toHaveLength(1))
  const [property] = listRequestBodies(server, "POST /api/properties")
  expect(listRequestBodies(server, PATCH_LEAD)).toEqual([{ propertyId: property.id }])
})

test("links the property again on Undo", async () => {
  await renderWorkspace({ tab: "property", fields: { propertyId: orchardLane.id } })
  await pressButton("Unlink property")
  await screen.findByText("No property linked")

  await pressButton("Undo")

  expect(await screen.findByText("418 Orchard Lane")).toBeOnTheScreen()
})

test("says that an unknown lead was not found", async () => {
  await renderApp({ url: `/leads/${buildLeadSummary().id}` })

  expect(await screen.findByText("Lead not found")).toBeOnTheScreen()
})

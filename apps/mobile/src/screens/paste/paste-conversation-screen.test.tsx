import { screen, waitFor } from "@testing-library/react-native"
import { MAX_CONVERSATION_LENGTH } from "@wythe/domain/extraction"

import { buildLeadSummary, buildPropertySummary } from "../../../test/builders"
import { FakeClipboardService } from "../../../test/fakes/fake-clipboard-service"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const TEXT = "This is Rachel Whitcomb. Our chimney is leaning."
const CONVERSATION_ROUTE = "POST /api/leads/:id/conversations"
const EXTRACTION = {
  name: "Rachel Whitcomb",
  phoneE164: "+16105550142",
  email: "rachel@example.com",
  address: "418 Orchard Lane, Media, PA 19063",
  workRequest: "Our chimney is leaning.",
  notes: null,
}

async function renderPaste({ leads = [], properties = [], extraction = {} } = {}) {
  const server = createLeadServer({ leads, properties })
  server.handle("POST /api/extract", () => ({ ...EXTRACTION, ...extraction }))
  server.handle(CONVERSATION_ROUTE, ({ body }) => ({ id: body.id }))
  const clipboard = new FakeClipboardService()
  const app = await renderApp({ server, url: "/leads/paste", services: { clipboard } })
  return { server, app, clipboard }
}

async function renderReview(options = {}, text = TEXT) {
  const rendered = await renderPaste(options)
  await fillField("Conversation", text)
  await pressButton("Extract")
  await screen.findByLabelText("Name")
  return rendered
}

async function waitForBody(server, route) {
  await waitFor(() => expect(server.listRequests(route)).toHaveLength(1))
  return listRequestBodies(server, route)[0]
}

test("appends the clipboard to the text", async () => {
  const { clipboard } = await renderPaste()
  await fillField("Conversation", "First")
  await clipboard.copyText("Second")

  await pressButton("Paste more")

  expect(await screen.findByDisplayValue("First\nSecond")).toBeOnTheScreen()
})

test("says when the clipboard is empty", async () => {
  await renderPaste()

  await pressButton("Paste")

  expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen()
})

test.each([
  ["", /Paste a conversation first/],
  ["a".repeat(MAX_CONVERSATION_LENGTH + 1), /at most 50,000 characters/],
])("refuses text outside the limits without a request (%#)", async (text, message) => {
  const { server } = await renderPaste()
  await fillField("Conversation", text)

  await pressButton("Extract")

  expect(await screen.findByText(message)).toBeOnTheScreen()
  expect(server.listRequests("POST /api/extract")).toEqual([])
})

test("disables Extract offline", async () => {
  const { app } = await renderPaste()

  await app.setOnline(false)

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: /Extract/ })).toBeDisabled()
})

test("keeps the text when extraction fails", async () => {
  const { server } = await renderPaste()
  server.handle("POST /api/extract", () => createProblem(500, "internal_error", "Try again."))
  await fillField("Conversation", TEXT)

  await pressButton("Extract")

  expect(await screen.findByText("Couldn’t read the conversation")).toBeOnTheScreen()
  expect(screen.getByLabelText("Conversation")).toHaveDisplayValue(TEXT)
})

test("requires a name or a phone number", async () => {
  await renderReview({ extraction: { name: null, phoneE164: null } })

  await pressButton("Confirm")

  expect(await screen.findByText("Enter a name or a phone number")).toBeOnTheScreen()
})

test("keeps edited fields across a restart", async () => {
  const { app } = await renderReview()
  await fillField("Name", "Rachel W. Stone")

  await app.restart("/leads/paste")

  expect(await screen.findByDisplayValue("Rachel W. Stone")).toBeOnTheScreen()
})

test("creates the lead with the edited fields and its property", async () => {
  const { server } = await renderReview()
  await fillField("Name", "Rachel W. Stone")

  await pressButton("Confirm")

  const lead = await waitForBody(server, "POST /api/leads")
  const property = await waitForBody(server, "POST /api/properties")
  expect(lead).toMatchObject({ source: "paste", name: "Rachel W. Stone", propertyId: property.id })
})

test("links a property that exists", async () => {
  const property = buildPropertySummary({ address: "418 Orchard Ln, Media, PA 19063" })
  const { server } = await renderReview({ properties: [property] })
  await screen.findByText("Link the property")

  await pressButton("Confirm")

  expect((await waitForBody(server, "POST /api/leads")).propertyId).toBe(property.id)
})

test("keeps the address in a note when the property is declined", async () => {
  const { server } = await renderReview()
  await pressControl("switch", "Create the property")

  await pressButton("Confirm")

  const note = await waitForBody(server, "POST /api/leads/:id/activities")
  expect(note.body).toBe(`Address: ${EXTRACTION.address}`)
  expect(server.listRequests("POST /api/properties")).toEqual([])
})

test("sends a conversation of the maximum length, confirmed offline, after reconnecting", async () => {
  const text = "a".repeat(MAX_CONVERSATION_LENGTH)
  const { server, app } = await renderReview({}, text)
  await app.setOnline(false)
  await pressButton("Confirm")
  await screen.findByRole("button", { name: "Show all" })

  await app.setOnline(true)

  expect((await waitForBody(server, CONVERSATION_ROUTE)).text).toBe(text)
})

test("fills only the blanks of the lead with the same phone", async () => {
  const lead = buildLeadSummary({
    name: "R. Whitcomb",
    phoneE164: "+16105550142",
    email: null,
    workRequest: "Steps",
  })
  const { server } = await renderReview({ leads: [lead], extraction: { address: null } })

  await pressButton("Add to lead")

  expect(await waitForBody(server, "PATCH /api/leads/:id")).toEqual({ email: EXTRACTION.email })
  expect(server.listRequests("POST /api/leads")).toEqual([])
})

test.each([
  ["Confirm", ["Confirm"], "History"],
  ["Discard", ["Discard", "Discard conversation"], "No leads yet"],
])("starts empty after %s", async (_action, buttonNames, nextScreenText) => {
  const { app } = await renderReview()
  await fillField("Name", "Rachel W. Stone")
  for (const name of buttonNames) await pressButton(name)
  await screen.findByText(nextScreenText)

  await app.restart("/leads/paste")

  expect(await screen.findByLabelText("Conversation")).toHaveDisplayValue("")
})

import { screen, waitFor } from "@testing-library/react-native"

import { buildUser } from "../../../test/builders"
import { FakeClipboardService } from "../../../test/fakes/fake-clipboard-service"
import { listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { createTextingServer } from "../../../test/texting-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const LINE = {
  baseUrl: "https://gateway.example",
  accountSid: "AC1",
  phoneE164: "+12155550101",
  hasSigningKey: false,
}
const INBOUND_URL = "https://wythe.invalid/inbound"
const WEBHOOK_URL = "https://crm.example/hook"
const MEMBER = buildUser({ name: "Maria Ortiz" })

async function renderSettings(url, { line = LINE, webhookUrl = WEBHOOK_URL, role = "admin" } = {}) {
  const { server } = createTextingServer()
  const crm = { webhookUrl, isHandoffEnabled: false }
  server.handle("GET /api/texting", () => ({
    line,
    isSendingEnabled: false,
    inboundUrl: INBOUND_URL,
    statusUrl: "https://wythe.invalid/status",
  }))
  server.handle("GET /api/members", () => ({ items: [MEMBER] }))
  server.handle("GET /api/crm", () => crm)
  server.handle("PUT /api/crm/connection", ({ body }) => {
    crm.webhookUrl = body.webhookUrl
    return { signingSecret: "whsec_first" }
  })
  for (const route of [
    "PUT /api/texting/line",
    "PUT /api/texting/templates",
    "PATCH /api/texting",
    "PATCH /api/crm",
    "PATCH /api/members/:id",
  ])
    server.handle(route, () => ({}))
  const clipboard = new FakeClipboardService()
  await renderApp({ server, role, url, services: { clipboard } })
  return { server, clipboard }
}

function expectRequestBody(server, route, body) {
  return waitFor(() => expect(listRequestBodies(server, route)).toEqual([body]))
}

test("hides Connections from a field user", async () => {
  await renderSettings("/more", { role: "field" })

  await screen.findByText("Subscription")

  expect(screen.queryByText("Connections")).toBeNull()
})

describe("Texting", () => {
  test("connects a line", async () => {
    const { server } = await renderSettings("/more/texting", { line: null })

    await pressButton("Connect a line")
    await fillField("Line’s phone number", "215 555 0101")
    await fillField("Base URL", " https://gateway.example ")
    await fillField("Account ID", "AC1")
    await fillField("Secret", "token")
    await pressButton("Save line")

    await expectRequestBody(server, "PUT /api/texting/line", {
      phone: "+12155550101",
      baseUrl: "https://gateway.example",
      accountSid: "AC1",
      secret: "token",
      signingKey: "",
    })
  })

  test("asks for the secret again to change a line", async () => {
    await renderSettings("/more/texting/line")

    await pressButton("Save line")

    expect(await screen.findByText("Enter the secret")).toBeOnTheScreen()
  })

  test("turns sending on", async () => {
    const { server } = await renderSettings("/more/texting")

    await pressControl("switch", "Send texts")

    await expectRequestBody(server, "PATCH /api/texting", { isSendingEnabled: true })
  })

  test("permits a member to send", async () => {
    const { server } = await renderSettings("/more/texting")

    await pressControl("switch", "Maria Ortiz")

    await expectRequestBody(server, "PATCH /api/members/:id", { canSendTexts: true })
  })

  test("copies a callback URL", async () => {
    const { clipboard } = await renderSettings("/more/texting")

    await pressButton("Copy Incoming message URL")

    await waitFor(() => expect(clipboard.text).toBe(INBOUND_URL))
  })

  test("shows why a test failed", async () => {
    const { server } = await renderSettings("/more/texting")
    server.handle("POST /api/texting/test", () =>
      createProblem(422, "test_text_failed", "The gateway couldn’t be reached."),
    )

    await pressButton(/Send a test/)
    await fillField("Your mobile number", "215 555 0100")
    await pressButton("Send test text")

    expect(await screen.findByText("The gateway couldn’t be reached.")).toBeOnTheScreen()
  })

  test("saves an edited template", async () => {
    const { server } = await renderSettings("/more/texting")

    await pressButton(/On my way/)
    await fillField("Message", "Ten minutes out,")
    await pressButton("{first name}")
    await pressButton("Save template")

    await expectRequestBody(server, "PUT /api/texting/templates", {
      items: [{ name: "On my way", body: "Ten minutes out, {first name}" }],
    })
  })

  test("deletes a template after a confirmation", async () => {
    const { server } = await renderSettings("/more/texting")

    await pressButton(/On my way/)
    await pressButton("Delete template")
    await pressButton("Delete")

    await expectRequestBody(server, "PUT /api/texting/templates", { items: [] })
  })
})

describe("CRM handoff", () => {
  test("shows the signing secret of a new connection", async () => {
    await renderSettings("/more/crm", { webhookUrl: null })

    await pressButton("Connect a CRM")
    await fillField("Webhook URL", WEBHOOK_URL)
    await pressButton("Save")

    expect(await screen.findByText("whsec_first")).toBeOnTheScreen()
  })

  test("turns handoff on", async () => {
    const { server } = await renderSettings("/more/crm")

    await pressControl("switch", "Allow handoff")

    await expectRequestBody(server, "PATCH /api/crm", { isHandoffEnabled: true })
  })

  test("shows a replaced signing secret", async () => {
    const { server } = await renderSettings("/more/crm")
    server.handle("POST /api/crm/signing-secret", () => ({ signingSecret: "whsec_second" }))

    await pressButton(/Replace signing secret/)
    await pressButton("Replace")

    expect(await screen.findByText("whsec_second")).toBeOnTheScreen()
  })
})

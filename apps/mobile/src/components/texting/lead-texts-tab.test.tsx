import { screen, waitFor } from "@testing-library/react-native"

import { listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { buildText, createTextingServer } from "../../../test/texting-server"
import { fillField, pressButton } from "../../../test/user-actions"

const COMPOSER = "Text Rachel"
const POST_TEXT = "POST /api/leads/:id/texts"
const POST_RETRY = "POST /api/texts/:id/retry"
const REPLY = buildText({ direction: "in", status: "received", body: "Thursday works" })

async function renderThread(fields = {}, configureServer = () => {}) {
  const context = createTextingServer(fields)
  configureServer(context.server)
  const app = await renderApp({
    server: context.server,
    url: `/leads/${context.lead.id}?tab=texts`,
  })
  return { ...context, app }
}

async function sendText(body = "On my way") {
  await fillField(COMPOSER, body)
  await pressButton("Send text")
}

test.each([
  [
    "no line",
    {},
    (server) => (server.me.company.textingConfigured = false),
    /line isn’t turned on/,
  ],
  ["no permission", {}, (server) => (server.me.user.canSendTexts = false), /don’t have permission/],
  ["no phone number", { phoneE164: null }, () => {}, /has no phone number/],
  ["an opt-out", { textOptOut: { source: "reply" } }, () => {}, /opted out/],
])(
  "with %s, shows the history and the reason in place of the composer",
  async (_title, fields, configureServer, reason) => {
    await renderThread({ texts: [REPLY], ...fields }, configureServer)

    expect(await screen.findByText("Thursday works")).toBeOnTheScreen()
    expect(screen.getByText("Sending is off")).toBeOnTheScreen()
    expect(screen.getByText(reason)).toBeOnTheScreen()
    expect(screen.queryByLabelText(COMPOSER)).toBeNull()
  },
)

test("shows a sent text as queued, and clears the composer", async () => {
  await renderThread()

  await sendText()

  expect(await screen.findByText(/^Queued/)).toBeOnTheScreen()
  expect(screen.getByLabelText(COMPOSER)).toHaveDisplayValue("")
})

test("updates a status from the change feed", async () => {
  const text = buildText({ status: "sent" })
  const { updateLead } = await renderThread({ texts: [text] })
  await screen.findByText(/^Sent/)

  updateLead({ texts: [{ ...text, status: "delivered" }] })

  expect(await screen.findByText(/^Delivered/)).toBeOnTheScreen()
})

test("repeats the text's id after a lost response", async () => {
  const { server } = await renderThread({}, (stub) =>
    stub.handle(POST_TEXT, () => {
      throw new TypeError("Connection lost")
    }),
  )
  await sendText()
  await screen.findByText(/Can't reach the server/)

  await waitFor(() => expect(screen.getByRole("button", { name: "Send text" })).toBeEnabled())
  await pressButton("Send text")

  await waitFor(() => expect(server.listRequests(POST_TEXT)).toHaveLength(2))
  const [firstBody, secondBody] = listRequestBodies(server, POST_TEXT)
  expect(secondBody).toEqual(firstBody)
})

test("keeps an unsent text through a restart", async () => {
  const { app } = await renderThread()
  await fillField(COMPOSER, "Running late")

  await app.restart()

  expect(await screen.findByLabelText(COMPOSER)).toHaveDisplayValue("Running late")
})

test("offline, keeps the history and disables Send", async () => {
  const { app } = await renderThread({ texts: [REPLY] })
  await fillField(COMPOSER, "Great")

  await app.setOnline(false)

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen()
  expect(screen.getByText("Thursday works")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Send text" })).toBeDisabled()
})

test("counts segments while typing", async () => {
  await renderThread()

  await fillField(COMPOSER, "a".repeat(161))

  expect(await screen.findByText("161 characters · 2 segments")).toBeOnTheScreen()
})

test("refuses more than 1,600 characters", async () => {
  await renderThread()

  await fillField(COMPOSER, "a".repeat(1601))

  expect(await screen.findByText("Use at most 1,600 characters")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Send text" })).toBeDisabled()
})

test("fills a template with the lead's first name", async () => {
  await renderThread()

  await pressButton("Templates and opt-out")
  await pressButton("On my way")

  expect(await screen.findByDisplayValue("Hi Rachel, I'm on my way.")).toBeOnTheScreen()
})

test("retries the attempt that failed", async () => {
  const { server } = await renderThread({
    texts: [buildText({ status: "failed", failureReason: "The phone is off.", attemptNumber: 2 })],
  })
  await screen.findByText("The phone is off.")

  await pressButton("Retry")

  await screen.findByText(/^Queued/)
  expect(listRequestBodies(server, POST_RETRY)).toEqual([{ attemptNumber: 2 }])
})

test("asks before it resends an unconfirmed text", async () => {
  const { server } = await renderThread({ texts: [buildText({ status: "unconfirmed" })] })

  await pressButton("Retry")

  expect(await screen.findByText(/could get it twice/)).toBeOnTheScreen()
  expect(server.listRequests(POST_RETRY)).toEqual([])
})

test("turns sending off after an opt-out given in person", async () => {
  await renderThread()

  await pressButton("Templates and opt-out")
  await pressButton("Record an opt-out")
  await pressButton("Record opt-out")

  expect(await screen.findByText(/This number opted out/)).toBeOnTheScreen()
})

test("marks the thread read up to its last text", async () => {
  const { server } = await renderThread({ texts: [REPLY], unreadTextCount: 1 })

  await waitFor(() =>
    expect(listRequestBodies(server, "POST /api/leads/:id/texts/read")).toEqual([
      { textId: REPLY.id },
    ]),
  )
})

test("shows earlier texts on request", async () => {
  await renderThread({ texts: [REPLY], hasEarlierTexts: true }, (server) =>
    server.handle("GET /api/leads/:id/texts", () => ({
      texts: [buildText({ body: "Hello from May" })],
      hasEarlierTexts: false,
    })),
  )

  await pressButton("Show earlier texts")

  expect(await screen.findByText("Hello from May")).toBeOnTheScreen()
})

test("marks an unread lead in the list and on the Leads tab", async () => {
  const { server } = createTextingServer({ unreadTextCount: 2 })

  await renderApp({ server, url: "/leads" })

  expect(await screen.findByText("2 new texts")).toBeOnTheScreen()
  expect(screen.getByRole("tab", { name: /Leads/ })).toHaveTextContent(/1/)
})

import { screen, waitFor } from "@testing-library/react-native"

import { buildPropertySummary } from "../../../test/builders"
import { buildFinding, createInspectionServer } from "../../../test/inspection-server"
import { listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { buildHandoff, createTextingServer } from "../../../test/texting-server"
import { pressButton } from "../../../test/user-actions"

const POST_HANDOFF = "POST /api/leads/:id/handoff"

async function renderLead(fields = {}, configureServer = () => {}) {
  const { server, lead } = createTextingServer({ qualified: true, ...fields })
  configureServer(server)
  return renderApp({ server, url: `/leads/${lead.id}` })
}

function findHandoffButton() {
  return screen.findByRole("button", { name: /^Hand off to CRM/ })
}

test("hands off a qualified lead", async () => {
  await renderLead()

  await pressButton("Hand off to CRM")

  expect(await screen.findByRole("button", { name: /^Sent to CRM/ })).toBeOnTheScreen()
})

test.each([
  ["an unqualified lead", { qualified: false }, () => {}, /Qualify the lead/],
  [
    "a company without handoff",
    {},
    (server) => (server.me.company.crmHandoffEnabled = false),
    /An admin must/,
  ],
])("is disabled with the reason for %s", async (_title, fields, configureServer, reason) => {
  await renderLead(fields, configureServer)

  expect(await findHandoffButton()).toBeDisabled()
  expect(await findHandoffButton()).toHaveTextContent(reason)
})

test("is enabled for an unqualified lead whose property has a report", async () => {
  const property = buildPropertySummary()

  await renderLead({ qualified: false, propertyId: property.id }, (server) => {
    server.publish({ summaries: { property: [property] } })
    server.handle("GET /api/properties/:id", () => ({ ...property, hasReport: true }))
  })

  await waitFor(async () => expect(await findHandoffButton()).toBeEnabled())
})

test("needs a connection", async () => {
  const app = await renderLead()
  await findHandoffButton()

  await app.setOnline(false)

  await waitFor(async () => expect(await findHandoffButton()).toHaveTextContent(/Needs connection/))
})

test("retries the failed attempt that it shows", async () => {
  const handoff = buildHandoff({
    handoffStatus: "failed",
    failureReason: "The CRM couldn’t be reached.",
  })
  const { server } = await renderLead({ handoffStatus: "failed", handoff })
  await screen.findByText("The CRM couldn’t be reached.")

  await pressButton(/Handoff failed/)

  await waitFor(() =>
    expect(listRequestBodies(server, POST_HANDOFF)).toEqual([
      { previousAttempt: { id: handoff.id, attemptNumber: 1 } },
    ]),
  )
})

test("asks before it sends a lead again", async () => {
  const { server } = await renderLead({ handoffStatus: "sent", handoff: buildHandoff() })

  await pressButton(/Send again/)

  expect(await screen.findByText("Send to the CRM again?")).toBeOnTheScreen()
  expect(server.listRequests(POST_HANDOFF)).toEqual([])
})

test("hands off a report from its screen", async () => {
  const { server, inspection } = createInspectionServer({
    findings: [buildFinding()],
    isComplete: true,
  })
  server.me.company.crmHandoffEnabled = true
  server.handle("POST /api/reports/:id/handoff", () => buildHandoff())
  await renderApp({ server, url: `/reports/${inspection.reportId}` })
  await waitFor(async () => expect(await findHandoffButton()).toBeEnabled())

  await pressButton("Hand off to CRM")

  await waitFor(() =>
    expect(server.listRequests("POST /api/reports/:id/handoff")).toMatchObject([
      { params: { id: inspection.reportId } },
    ]),
  )
})

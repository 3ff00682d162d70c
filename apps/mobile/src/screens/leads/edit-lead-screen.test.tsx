import { screen, waitFor } from "@testing-library/react-native"

import { buildLeadSummary } from "../../../test/builders"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton } from "../../../test/user-actions"

const lead = buildLeadSummary({ name: "Rachel Whitcomb", phoneE164: "+16105550142" })
const otherLead = buildLeadSummary({ name: "Priya Raman", phoneE164: "+14845550127" })

async function renderEditLead() {
  const server = createLeadServer({ leads: [lead, otherLead] })
  await renderApp({ server, url: `/leads/${lead.id}/edit` })
  return server
}

test("sends only the changed fields", async () => {
  const server = await renderEditLead()

  await fillField("Work request", "Repoint the chimney")
  await pressButton("Save")

  await waitFor(() =>
    expect(listRequestBodies(server, "PATCH /api/leads/:id")).toEqual([
      { workRequest: "Repoint the chimney" },
    ]),
  )
})

test("names the lead that already has the number", async () => {
  await renderEditLead()

  await fillField("Phone number", "484-555-0127")
  await pressButton("Save")

  expect(
    await screen.findByText("This number belongs to another lead: Priya Raman"),
  ).toBeOnTheScreen()
})

test("requires a name or a phone number", async () => {
  await renderEditLead()

  await fillField("Name", "")
  await fillField("Phone number", "")
  await pressButton("Save")

  expect(await screen.findByText("Enter a name or a phone number")).toBeOnTheScreen()
})

test("keeps typed text when leaving is canceled", async () => {
  await renderEditLead()
  await fillField("Name", "Rachel Moore")

  await pressButton("Close")
  await pressButton("Keep editing")

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Rachel Moore")
})

test("leaves without saving when discarding is confirmed", async () => {
  const server = await renderEditLead()
  await fillField("Name", "Rachel Moore")

  await pressButton("Close")
  await pressButton("Discard")

  expect(await screen.findByText("Rachel Whitcomb")).toBeOnTheScreen()
  expect(server.listRequests("PATCH /api/leads/:id")).toEqual([])
})

import { screen, waitFor } from "@testing-library/react-native"
import { addDays, addMonths, format, setDate } from "date-fns"

import { buildLeadSummary } from "../../../test/builders"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const PATCH_LEAD = "PATCH /api/leads/:id"
const DELETE_LEAD = "DELETE /api/leads/:id"

function getDayFromToday(dayCount) {
  return format(addDays(new Date(), dayCount), "yyyy-MM-dd")
}

async function renderWorkspace({ fields = {}, role = "field", tab = "activity" } = {}) {
  const lead = buildLeadSummary({ name: "Rachel Whitcomb", ...fields })
  const server = createLeadServer({ leads: [lead] })
  server.handle("GET /api/members", () => ({
    items: [
      { id: "mason", name: "Maria Ortiz", role: "field" },
      { id: "outsider", name: "Owen Reviewer", role: "reviewer" },
    ],
  }))
  const app = await renderApp({ server, role, url: `/leads/${lead.id}?tab=${tab}` })
  await screen.findByRole("heading", { name: "Rachel Whitcomb" })
  return { app, server, lead }
}

async function renderList() {
  const leads = [
    buildLeadSummary({ name: "Tom Today", followUpOn: getDayFromToday(0) }),
    buildLeadSummary({ name: "Olga Late", followUpOn: getDayFromToday(-2) }),
    buildLeadSummary({ name: "Fay Future", followUpOn: getDayFromToday(3), assignedToId: "mason" }),
    buildLeadSummary({ name: "Archie Gone", followUpOn: getDayFromToday(-9), isArchived: true }),
  ]
  await renderApp({ server: createLeadServer({ leads }), url: "/leads" })
  await screen.findByText("Tom Today")
}

function listShownNames() {
  return screen
    .queryAllByText(/^(Tom|Olga|Fay|Archie) /)
    .map((text) => text.props.children)
    .sort((first, second) => first.localeCompare(second))
}

function expectChanges(server, changes) {
  return waitFor(() => expect(listRequestBodies(server, PATCH_LEAD)).toEqual(changes))
}

async function deleteOpenLead() {
  await pressButton("More actions")
  await pressButton("Delete lead")
  await pressButton("Delete")
}

test("marks an overdue lead in the list", async () => {
  await renderList()

  expect(screen.getByText("Overdue 2 days")).toBeOnTheScreen()
})

test("shows today's and overdue follow-ups under Due", async () => {
  await renderList()

  await pressControl("radio", "Due 2")

  await waitFor(() => expect(listShownNames()).toEqual(["Olga Late", "Tom Today"]))
})

test("leaves another member's leads out of Mine", async () => {
  await renderList()

  await pressControl("radio", "Mine")

  expect(await screen.findByText("None assigned to you")).toBeOnTheScreen()
})

test("hides an archived lead from All", async () => {
  await renderList()

  expect(listShownNames()).toEqual(["Fay Future", "Olga Late", "Tom Today"])
})

test("finds an archived lead by search", async () => {
  await renderList()

  await fillField("Search name, phone or address", "archie")

  await waitFor(() => expect(listShownNames()).toEqual(["Archie Gone"]))
})

test("saves a note with a follow-up while offline, and sends it later", async () => {
  const { app, server } = await renderWorkspace({ tab: "notes" })
  await app.setOnline(false)

  await fillField("Add a note", "Call about the quote")
  await pressControl("checkbox", "Next week")
  await pressButton("Save note")
  await screen.findByText("pending sync")
  await app.setOnline(true)

  await waitFor(() =>
    expect(listRequestBodies(server, "POST /api/leads/:id/activities")).toMatchObject([
      { followUpOn: getDayFromToday(7) },
    ]),
  )
})

test("sets the follow-up from the calendar", async () => {
  const { server } = await renderWorkspace()
  const date = setDate(addMonths(new Date(), 1), 15)

  await pressButton(/Set a follow-up/)
  await pressButton("Next month")
  await pressButton(format(date, "EEEE, MMMM d"))

  await expectChanges(server, [{ followUpOn: format(date, "yyyy-MM-dd") }])
})

test("marks a follow-up done", async () => {
  const { server } = await renderWorkspace({ fields: { followUpOn: getDayFromToday(0) } })

  await pressButton("Mark done")

  await expectChanges(server, [{ followUpOn: null }])
})

test("assigns the lead to a member", async () => {
  const { server } = await renderWorkspace()

  await pressButton(/Assign to someone/)
  await pressControl("radio", "Maria Ortiz")

  await expectChanges(server, [{ assignedToId: "mason" }])
})

test("offers no reviewer as an assignee", async () => {
  await renderWorkspace()

  await pressButton(/Assign to someone/)

  await screen.findByRole("radio", { name: "Maria Ortiz" })
  expect(screen.queryByRole("radio", { name: "Owen Reviewer" })).toBeNull()
})

test("archives the lead from its menu", async () => {
  const { server } = await renderWorkspace()

  await pressButton("More actions")
  await pressButton("Archive")

  await expectChanges(server, [{ isArchived: true }])
})

test("restores an archived lead", async () => {
  const { server } = await renderWorkspace({ fields: { isArchived: true } })

  await pressButton(/Restore/)

  await expectChanges(server, [{ isArchived: false }])
})

test("tells a field user who can delete a lead", async () => {
  await renderWorkspace()

  await pressButton("More actions")

  expect(await screen.findByText("Only an admin can delete a lead")).toBeOnTheScreen()
})

test("removes a deleted lead from the list while offline", async () => {
  const { app } = await renderWorkspace({ role: "admin" })
  await app.setOnline(false)

  await deleteOpenLead()

  expect(await screen.findByText("No leads yet")).toBeOnTheScreen()
})

test("shows the lead again when its deletion is rejected", async () => {
  const { server } = await renderWorkspace({ role: "admin" })
  server.handle(DELETE_LEAD, () => createProblem(422, "validation_failed", "Not now."))

  await deleteOpenLead()

  expect(await screen.findByText("Rejected: Not now.")).toBeOnTheScreen()
})

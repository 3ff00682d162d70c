import { fireEvent, screen, waitFor, within } from "@testing-library/react-native"

import { buildFinding, createInspectionServer } from "../../../test/inspection-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { pressButton } from "../../../test/user-actions"

async function renderInspection(options) {
  const context = createInspectionServer(options)
  const app = await renderApp({
    server: context.server,
    url: `/inspections/${context.inspection.id}`,
  })
  await screen.findByText("418 Orchard Lane · Draft")
  return { ...context, app }
}

test("records a condition with its suggested severity and repair in three taps", async () => {
  const { inspection } = await renderInspection()

  await pressButton("Chimney")
  await pressButton("Chimney A")
  await pressButton(/Broken crown/)

  expect(await screen.findByRole("radio", { name: "High" })).toBeChecked()
  await waitFor(() =>
    expect(inspection.findings).toMatchObject([
      {
        assembly: "Chimney A",
        severity: "high",
        repair: expect.stringContaining("Recast the crown"),
      },
    ]),
  )
})

test("records a condition outside the catalog under the searched text", async () => {
  const { inspection } = await renderInspection({ findings: [buildFinding()] })
  await pressButton("Add condition to Chimney")

  fireEvent.changeText(await screen.findByLabelText("Search conditions"), "Bird nest")
  await pressButton(/Use “Bird nest”/)

  await waitFor(() =>
    expect(inspection.findings[1]).toMatchObject({ title: "Bird nest", conditionCode: null }),
  )
})

test("refuses an empty section name", async () => {
  await renderInspection()
  await pressButton("Chimney")

  await pressButton("Continue")

  expect(await screen.findByText("Name this section")).toBeOnTheScreen()
})

test("renames a section in every one of its findings", async () => {
  const { inspection } = await renderInspection({ findings: [buildFinding(), buildFinding()] })
  await pressButton("Rename Chimney")

  await pressButton("Chimney B")

  await waitFor(() =>
    expect(inspection.findings.map(({ assembly }) => assembly)).toEqual(["Chimney B", "Chimney B"]),
  )
})

test("blocks Complete while a finding has no title", async () => {
  await renderInspection({ findings: [buildFinding({ conditionCode: null, title: "" })] })

  await pressButton("Complete")

  expect(
    await screen.findByText("Choose a condition for each finding in Chimney."),
  ).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Complete and view report" })).toBeDisabled()
})

test("shows the report with its summary at once when completed offline", async () => {
  const { app } = await renderInspection({ findings: [buildFinding()] })
  await app.setOnline(false)
  await pressButton("Complete")
  fireEvent.changeText(
    await screen.findByLabelText("Summary for the customer"),
    "Recast before winter.",
  )

  await pressButton("Complete and view report")

  expect(await screen.findByText("Inspection report")).toBeOnTheScreen()
  expect(screen.getByText("Recast before winter.")).toBeOnTheScreen()
})

test("enables the PDF once an offline Complete has synced", async () => {
  const { app } = await renderInspection({ findings: [buildFinding()] })
  await app.setOnline(false)
  await pressButton("Complete")
  await pressButton("Complete and view report")
  const shareButton = await screen.findByRole("button", { name: "Share PDF" })
  await within(shareButton).findByText("Needs connection")

  await app.setOnline(true)

  await waitFor(() => expect(screen.getByRole("button", { name: "Share PDF" })).toBeEnabled())
})

test("returns to the draft with the server's message when Complete is rejected", async () => {
  const { server } = await renderInspection({ findings: [buildFinding()] })
  server.handle("POST /api/inspections/:id/complete", () =>
    createProblem(422, "inspection_incomplete", "Record at least one condition."),
  )
  await pressButton("Complete")

  await pressButton("Complete and view report")

  expect(await screen.findByText(/Record at least one condition/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Add section" })).toBeOnTheScreen()
})

test("deletes a draft after confirmation", async () => {
  const { server } = await renderInspection({ findings: [buildFinding()] })
  server.handle("DELETE /api/inspections/:id", ({ params }) => params)
  await pressButton("Delete draft")

  await pressButton("Delete")

  await waitFor(() => expect(server.listRequests("DELETE /api/inspections/:id")).toHaveLength(1))
})

test("lists a draft started offline in its property's history", async () => {
  const { server, property } = createInspectionServer()
  const app = await renderApp({ server, url: `/properties/${property.id}` })
  await screen.findByRole("button", { name: "New inspection" })
  await app.setOnline(false)
  await pressButton("New inspection")
  await pressButton("Chimney")
  await pressButton("Chimney A")
  await pressButton(/Broken crown/)
  await screen.findByRole("button", { name: "Done" })

  await app.restart()

  const entry = await screen.findByRole("button", { name: "Inspection draft" })
  expect(await within(entry).findByText("1 high")).toBeOnTheScreen()
})

test("closes the form of a draft that another device deleted", async () => {
  const { server, inspection } = await renderInspection({ findings: [buildFinding()] })
  server.handle("GET /api/inspections/:id", () => createProblem(404, "not_found", "Not found."))

  server.publish({ invalidations: [{ entityType: "inspection", id: inspection.id }] })

  expect(await screen.findByText("Inspection not found")).toBeOnTheScreen()
  expect(screen.queryByText("Broken crown")).toBeNull()
})

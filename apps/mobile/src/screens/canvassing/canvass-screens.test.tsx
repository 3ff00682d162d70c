import { screen, waitFor } from "@testing-library/react-native"

import { buildPropertySummary } from "../../../test/builders"
import { createPickedPhoto } from "../../../test/fakes/fake-photo-picker"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const VISITS_ROUTE = "POST /api/properties/:id/visits"

function createCanvassServer(properties = []) {
  const server = createLeadServer({ properties })
  server.handle(VISITS_ROUTE, ({ body }) => body)
  return server
}

async function startAtDoor(houseNumber, properties = []) {
  const server = createCanvassServer(properties)
  const app = await renderApp({ server, url: "/canvass" })
  await fillField("Street", "Orchard Lane")
  await fillField("Town, state and ZIP", "Media, PA 19063")
  await pressButton("Start canvassing")
  await fillField("House number", houseNumber)
  return { app, server }
}

const expectHouseNumber = (houseNumber) =>
  waitFor(() => expect(screen.getByLabelText("House number")).toHaveDisplayValue(houseNumber))

test("opens from the Leads floating button", async () => {
  await renderApp({ server: createCanvassServer(), url: "/leads" })

  await pressButton("Add lead")
  await pressButton(/^Canvass/)

  expect(await screen.findByText("Choose a street")).toBeOnTheScreen()
})

test("saves the property and the visit with one tap", async () => {
  const { server } = await startAtDoor("418")

  await pressButton("No answer")

  await waitFor(
    () => expect(listRequestBodies(server, VISITS_ROUTE)).toMatchObject([{ outcome: "noAnswer" }]),
    { timeout: 40_000 },
  )
  expect(listRequestBodies(server, "POST /api/properties")).toMatchObject([
    { address: "418 Orchard Lane, Media, PA 19063" },
  ])
})

test("moves on in the direction of the last step", async () => {
  await startAtDoor("418")
  await pressButton("Step −2")

  await pressButton("No answer")

  await expectHouseNumber("414")
})

test("counts today's doors by outcome while offline", async () => {
  const { app } = await startAtDoor("418")
  await app.setOnline(false)

  await pressButton("Interested")

  expect(await screen.findByLabelText("Interested: 1 today")).toBeOnTheScreen()
})

test("Undo takes the visit back and returns to its door", async () => {
  const { app } = await startAtDoor("418")
  await app.setOnline(false)
  await pressButton("No answer")

  await pressButton("Undo")

  await expectHouseNumber("418")
  expect(screen.getByLabelText("No answer: 0 today")).toBeOnTheScreen()
})

test("shows the last visit and the Do not knock flag before the knock", async () => {
  const property = buildPropertySummary({
    address: "418 Orchard Ln, Media, PA 19063",
    doNotKnock: true,
    lastVisitOutcome: "notInterested",
    lastVisitAt: "2026-10-12T15:00:00Z",
  })

  await startAtDoor("418", [property])

  expect(await screen.findByText(/^Last visit .* · Not interested$/)).toBeOnTheScreen()
  expect(screen.getByRole("switch", { name: "Do not knock" })).toBeChecked()
})

test("flags a door that has no property yet", async () => {
  const { server } = await startAtDoor("418")

  await pressControl("switch", "Do not knock")

  await waitFor(() =>
    expect(listRequestBodies(server, "PATCH /api/properties/:id")).toEqual([{ doNotKnock: true }]),
  )
})

test("resumes at the next door after a restart", async () => {
  const { app } = await startAtDoor("418")
  await pressButton("No answer")
  await expectHouseNumber("420")

  await app.restart()

  await expectHouseNumber("420")
})

test("Create lead makes a canvass lead that is linked to the property", async () => {
  const property = buildPropertySummary()
  const server = createCanvassServer([property])
  await renderApp({ server, url: `/properties/${property.id}/visit` })

  await pressButton("Create lead")
  await fillField("Name", "Rachel Whitcomb")
  await pressButton("Save lead")

  await waitFor(
    () =>
      expect(listRequestBodies(server, "POST /api/leads")).toMatchObject([
        { name: "Rachel Whitcomb", source: "canvass", propertyId: property.id },
      ]),
    { timeout: 40_000 },
  )
})

test("shows a visit and its note in the property's history", async () => {
  const property = buildPropertySummary()
  await renderApp({ server: createCanvassServer([property]), url: `/properties/${property.id}` })
  await pressButton("Log canvass visit")
  await fillField("Note", "Asked about the chimney")

  await pressButton("Interested")

  expect(await screen.findByText("Canvass visit · Interested")).toBeOnTheScreen()
  expect(screen.getByText("Asked about the chimney")).toBeOnTheScreen()
})

test("uploads a photo that is taken at the property", async () => {
  const property = buildPropertySummary()
  const server = createCanvassServer([property])
  const app = await renderApp({ server, url: `/properties/${property.id}` })
  app.services.photoPicker.nextFiles = [createPickedPhoto()]

  await pressButton("Take photo")

  await waitFor(() =>
    expect(listRequestBodies(server, "POST /api/attachments")).toMatchObject([
      { ownerType: "property", ownerId: property.id },
    ]),
  )
})

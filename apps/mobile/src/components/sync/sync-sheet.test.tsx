import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { FakeDevice } from "../../../test/fakes/fake-device"
import { createPickedPhoto } from "../../../test/fakes/fake-photo-picker"
import { renderApp } from "../../../test/render-app"
import { createProblem, createStubServer } from "../../../test/stub-server"
import { NOTE_ROUTE, UPLOAD_ROUTE } from "../../../test/sync/lead-server"
import { NOTE_BODY, pressButton, renderAppWithQueuedNote } from "../../../test/sync/queued-note"
import { createDeferred } from "../../../test/wait"
import { createSession } from "../../session/session"
import { uploadInspectionPhoto } from "../../sync/operations/inspection"

async function openSheetWithRejectedNote() {
  const app = await renderAppWithQueuedNote()
  app.server.handle(NOTE_ROUTE, () =>
    createProblem(403, "forbidden", "Only field users add notes."),
  )
  await app.setOnline(true)
  await pressButton(/^.?1 change needs attention/)
  await screen.findByText("Note · Priya Raman")
  return app
}

async function openSheetWithFailingNote() {
  const app = await renderAppWithQueuedNote()
  app.server.handle(NOTE_ROUTE, () => createProblem(500, "internal_error", "The server failed."))
  await pressButton(/Offline/)
  await app.setOnline(true)
  await screen.findByText("Trying again soon. The server failed.")
  return app
}

test("the Offline bar opens the sheet, which lists the pending change", async () => {
  await renderAppWithQueuedNote()

  await pressButton(/Offline/)

  expect(await screen.findByText("Note · Priya Raman")).toBeOnTheScreen()
  expect(screen.getByText(/^Last synced/)).toBeOnTheScreen()
})

test("Sync now sends the change as soon as the server answers", async () => {
  const { server } = await renderAppWithQueuedNote()
  await pressButton(/Offline/)
  server.isReachable = true

  await pressButton("Sync now")

  expect(await screen.findByText("Nothing to send")).toBeOnTheScreen()
  expect(server.listNoteBodies()).toEqual([NOTE_BODY])
})

test("shows the server's message for a rejected change", async () => {
  await openSheetWithRejectedNote()

  expect(screen.getAllByText("Rejected: Only field users add notes.").length).toBeGreaterThan(0)
})

test("Retry sends a rejected change again", async () => {
  const { server } = await openSheetWithRejectedNote()
  server.handle(NOTE_ROUTE, server.saveNote)

  await pressButton("Retry")

  await screen.findByText("Nothing to send")
  expect(server.listNoteBodies()).toEqual([NOTE_BODY])
})

test("Copy text copies what the user typed", async () => {
  const { services } = await openSheetWithRejectedNote()

  await pressButton("Copy text")

  await screen.findByText("Copied")
  expect(await services.clipboard.readText()).toBe(NOTE_BODY)
})

test("Discard removes a rejected change only after a confirmation", async () => {
  await openSheetWithRejectedNote()
  await pressButton("Discard")
  expect(screen.getByText("1 change to send")).toBeOnTheScreen()

  await pressButton("Yes, discard")

  await waitFor(() => expect(screen.queryByText(NOTE_BODY)).toBeNull())
})

test("Copy text copies a change that the server keeps failing on", async () => {
  const { services } = await openSheetWithFailingNote()

  await pressButton("Copy text")

  await screen.findByText("Copied")
  expect(await services.clipboard.readText()).toBe(NOTE_BODY)
})

test("Discard removes a change that the server keeps failing on", async () => {
  await openSheetWithFailingNote()
  await pressButton("Discard")

  await pressButton("Yes, discard")

  expect(await screen.findByText("Nothing to send")).toBeOnTheScreen()
})

test("warns when a draft cannot be stored, and keeps its text on screen", async () => {
  const { device } = await renderAppWithQueuedNote()
  device.keyValueStore.isFull = true

  fireEvent.changeText(screen.getByLabelText("Add a note"), "Flue liner is cracked")

  expect(await screen.findByText(/^Your draft isn’t saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Add a note")).toHaveDisplayValue("Flue liner is cracked")
})

test("shows an unreadable change instead of dropping it", async () => {
  const app = await renderAppWithQueuedNote()
  const { values } = app.device.keyValueStore
  values.set(
    [...values.keys()].find((key) => key.includes("/outbox/")),
    "{",
  )
  await app.restart("/leads")

  await pressButton(/1 change needs attention/)

  expect(await screen.findByText("Unreadable change")).toBeOnTheScreen()
})

test("shows the progress of an upload", async () => {
  const server = createStubServer()
  server.handle(UPLOAD_ROUTE, () => createDeferred().promise)
  const device = new FakeDevice()
  const photo = createPickedPhoto()
  device.addFile(photo.uri, "x".repeat(4_200_000))
  const earlierSession = createSession(device.createServices())
  await earlierSession.signIn(server.issueToken())
  const payload = { id: "1", inspectionId: "2", findingId: "3", assembly: "Chimney A" }
  await earlierSession.state
    .get()
    .engine.outbox.enqueue([uploadInspectionPhoto.build(payload, photo)])
  earlierSession.stop()
  await renderApp({ server, device, url: "/more" })

  await pressButton(/1 change to send/)

  expect(await screen.findByText(/^2.* of 4.* MB$/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Uploading Photo · Chimney A")).toBeOnTheScreen()
})

import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio"

import { buildLeadSummary } from "../../../test/builders"
import { createPickedPhoto } from "../../../test/fakes/fake-photo-picker"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { createProblem, SERVER_URL } from "../../../test/stub-server"
import { pressButton } from "../../../test/user-actions"

const UPLOAD = "POST /api/attachments"
const SIGNED_PATH = "/api/files/signed"
const lead = buildLeadSummary({ name: "Rachel Whitcomb" })
const uploadedFields = {
  ownerId: lead.id,
  byteCount: 2048,
  createdAt: "2027-01-04T12:00:00.000Z",
  createdByName: null,
}
const plan = {
  ...uploadedFields,
  id: "plan",
  kind: "document",
  fileName: "Plan.pdf",
  mimeType: "application/pdf",
}
const voicemail = {
  ...uploadedFields,
  id: "voicemail",
  kind: "audio",
  fileName: "Voicemail.m4a",
  mimeType: "audio/mp4",
}

function createPickedFile(fileName, byteCount = 2048) {
  return {
    uri: `file:///picker/${fileName}`,
    fileName,
    mimeType: "application/octet-stream",
    byteCount,
  }
}

function stubAudioPlayer(status = {}) {
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) }
  useAudioPlayer.mockReturnValue(player)
  useAudioPlayerStatus.mockReturnValue({
    currentTime: 0,
    duration: 60,
    playing: false,
    error: null,
    ...status,
  })
  return player
}

async function renderAttachments(attachments = []) {
  const server = createLeadServer({ leads: [lead] })
  server.handle("GET /api/leads/:id", () => ({ ...lead, activities: [], attachments }))
  server.handle("GET /api/attachments/:id/url", () => ({ url: SIGNED_PATH }))
  server.handle("DELETE /api/attachments/:id", ({ params }) => params)
  server.handle(UPLOAD, ({ body }) => ({ id: body.id, byteCount: body.file.length }))
  const app = await renderApp({ server, url: `/leads/${lead.id}?tab=attachments` })
  await screen.findByText(attachments[0]?.fileName ?? "No attachments yet")
  return { app, server }
}

async function addFiles(app, files) {
  app.services.documentPicker.nextFiles = files
  await pressButton("File or audio")
}

test("uploads a file that was added offline once the device is online", async () => {
  const { app, server } = await renderAttachments()
  await app.setOnline(false)

  await addFiles(app, [createPickedFile("Plan.pdf")])
  await screen.findByText("pending sync")
  await app.setOnline(true)

  await waitFor(() =>
    expect(listRequestBodies(server, UPLOAD)).toMatchObject([
      { ownerType: "lead", ownerId: lead.id, fileName: "Plan.pdf" },
    ]),
  )
})

test("shows the progress of an upload", async () => {
  const { app, server } = await renderAttachments()
  server.handle(UPLOAD, () => new Promise(() => {}))

  await addFiles(app, [createPickedFile("Plan.pdf")])

  expect(await screen.findByLabelText("Uploading Plan.pdf")).toHaveAccessibilityValue({ now: 50 })
})

test.each([
  [createPickedFile("Walkthrough.mov"), /"Walkthrough.mov" can't be attached/],
  [createPickedFile("Survey.pdf", 51 * 1024 * 1024), /"Survey.pdf" is 51 MB/],
])("refuses $fileName by name and uploads the other file", async (refusedFile, message) => {
  const { app, server } = await renderAttachments()

  await addFiles(app, [refusedFile, createPickedFile("Plan.pdf")])

  expect(await screen.findByText(message)).toBeOnTheScreen()
  await waitFor(() =>
    expect(listRequestBodies(server, UPLOAD)).toMatchObject([{ fileName: "Plan.pdf" }]),
  )
})

test("sends a rejected upload again on Retry", async () => {
  const { app, server } = await renderAttachments()
  server.handle(UPLOAD, () => createProblem(422, "attachment_empty", "This file is empty."))
  await addFiles(app, [createPickedFile("Plan.pdf")])

  await pressButton(/Plan.pdf wasn’t uploaded/)

  await waitFor(() => expect(server.listRequests(UPLOAD)).toHaveLength(2))
})

test("opens a queued photo in the viewer", async () => {
  const { app } = await renderAttachments()
  await app.setOnline(false)
  app.services.photoPicker.nextFiles = [createPickedPhoto()]
  await pressButton("From library")

  await pressButton("Photo 1 of 1, lead")

  expect(await screen.findByRole("button", { name: "Zoom in" })).toBeOnTheScreen()
})

test("shares a document by its signed URL", async () => {
  const { app } = await renderAttachments([plan])

  await pressButton(/Plan.pdf/)
  await pressButton("Share")

  await waitFor(() =>
    expect(app.services.sharing.remoteFiles).toEqual([
      { url: SERVER_URL + SIGNED_PATH, fileName: "Plan.pdf", mimeType: "application/pdf" },
    ]),
  )
})

test("disables Open while offline", async () => {
  const { app } = await renderAttachments([plan])
  await app.setOnline(false)

  await pressButton(/Plan.pdf/)

  expect(await screen.findByRole("button", { name: "Open" })).toBeDisabled()
})

test("removes a file after confirmation", async () => {
  const { server } = await renderAttachments([plan])

  await pressButton(/Plan.pdf/)
  await pressButton("Remove")
  await pressButton("Remove file")

  await waitFor(() =>
    expect(server.listRequests("DELETE /api/attachments/:id")).toMatchObject([
      { params: { id: "plan" } },
    ]),
  )
})

test("plays a recording from its signed URL", async () => {
  const player = stubAudioPlayer()
  await renderAttachments([voicemail])

  await pressButton(/Voicemail.m4a/)
  await pressButton("Play")

  await waitFor(() => expect(player.play).toHaveBeenCalled())
  expect(useAudioPlayer).toHaveBeenLastCalledWith(
    { uri: SERVER_URL + SIGNED_PATH },
    expect.anything(),
  )
})

test("plays a queued recording from the device while offline", async () => {
  stubAudioPlayer()
  const { app } = await renderAttachments()
  await app.setOnline(false)
  await addFiles(app, [createPickedFile("Memo.mp3")])

  await pressButton(/Memo.mp3/)

  await screen.findByRole("button", { name: "Play" })
  expect(useAudioPlayer).toHaveBeenLastCalledWith(
    { uri: expect.stringMatching(/^file:.*\.mp3$/) },
    expect.anything(),
  )
})

test("starts a finished recording from its beginning", async () => {
  const player = stubAudioPlayer({ currentTime: 60 })
  await renderAttachments([voicemail])

  await pressButton(/Voicemail.m4a/)
  await pressButton("Play")

  await waitFor(() => expect(player.seekTo).toHaveBeenCalledWith(0))
})

test("seeks to where the bar is released", async () => {
  const player = stubAudioPlayer()
  await renderAttachments([voicemail])
  await pressButton(/Voicemail.m4a/)
  const seekBar = await screen.findByLabelText("Playback position")
  fireEvent(seekBar, "layout", { nativeEvent: { layout: { width: 200 } } })

  fireEvent(seekBar, "responderRelease", { nativeEvent: { locationX: 150 } })

  expect(player.seekTo).toHaveBeenCalledWith(45)
})

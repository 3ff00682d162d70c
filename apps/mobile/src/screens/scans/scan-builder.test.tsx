import { act, screen, waitFor } from "@testing-library/react-native"

import { createPickedPhoto } from "../../../test/fakes/fake-photo-picker"
import { ANALYZED, buildScanPhoto, CHIMNEY, renderScan, STEPS } from "../../../test/scan-server"
import { createProblem } from "../../../test/stub-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

async function pickPhotos(app, photoCount) {
  app.services.photoPicker.nextFiles = Array.from({ length: photoCount }, (_, index) =>
    createPickedPhoto({ fileName: `wall-${index}.jpg` }),
  )
  await pressButton("From library")
}

test("adds a section under a suggested name", async () => {
  const { scan } = await renderScan({ sections: [] })

  await pressButton("Chimney")
  await pressButton("Chimney A")

  await waitFor(() =>
    expect(scan.sections).toMatchObject([{ name: "Chimney A", assemblyKind: "chimney" }]),
  )
})

test("refuses a name that another section has in another case", async () => {
  await renderScan()
  await pressButton("Add section")
  await pressButton("Chimney")

  await fillField("Or type a name", "chimney a")
  await pressButton("Save name")

  expect(await screen.findByText(/already has a section named “Chimney A”/)).toBeOnTheScreen()
})

test("uploads a camera photo into its section", async () => {
  const { app, scan } = await renderScan()
  app.services.photoPicker.nextFiles = [createPickedPhoto()]

  await pressButton("Take photo")

  await waitFor(() => expect(scan.photos).toMatchObject([{ sectionId: CHIMNEY.id }]))
})

test("stops at the photo limit", async () => {
  const { app } = await renderScan({ scanPhotoLimit: 2 })

  await pickPhotos(app, 3)

  expect(await screen.findByText("2/2")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled()
})

test("moves a photo to another section", async () => {
  const { scan } = await renderScan({
    sections: [CHIMNEY, STEPS],
    photos: [buildScanPhoto(CHIMNEY), buildScanPhoto(CHIMNEY)],
  })
  await pressButton("Options for Chimney A")
  await pressButton("Move photos")

  await pressControl("checkbox", "Photo 2")
  await pressButton("Move to Front Steps")

  await waitFor(() =>
    expect(scan.photos).toMatchObject([{ sectionId: CHIMNEY.id }, { sectionId: STEPS.id }]),
  )
})

test.each(["Take photo", "From library", "Submit"])("disables %s offline", async (name) => {
  const { app } = await renderScan({ photos: [buildScanPhoto(CHIMNEY)] })
  await screen.findByText("1/20")

  await app.setOnline(false)

  expect(screen.getByRole("button", { name })).toBeDisabled()
  expect(screen.getByRole("button", { name })).toHaveTextContent(/Needs connection/)
})

test("keeps an unsent photo through a dropped connection and a restart", async () => {
  const { app, server } = await renderScan()
  server.handle("POST /api/attachments", () => createProblem(503, "unavailable", "Try again."))
  await pickPhotos(app, 1)
  await screen.findByText("1/20")

  await app.setOnline(false)
  await app.restart()

  expect(await screen.findByRole("button", { name: "Photo 1 of 1, Chimney A" })).toBeOnTheScreen()
})

test("shows how many photos have been analyzed", async () => {
  await renderScan({
    status: "processing",
    photos: [buildScanPhoto(CHIMNEY, ANALYZED), buildScanPhoto(CHIMNEY)],
  })

  expect(
    await screen.findByRole("progressbar", { name: "Analyzing photos" }),
  ).toHaveAccessibilityValue({ now: 50 })
})

test("holds Submit until a refused photo is removed, then sends the others", async () => {
  const { app, server, scan } = await renderScan({ photos: [buildScanPhoto(CHIMNEY)] })
  server.handle("POST /api/attachments", () =>
    createProblem(422, "photo_unreadable", "This photo is damaged."),
  )
  await pickPhotos(app, 1)
  await screen.findByText("This photo is damaged.")
  await pressButton("Submit")
  await screen.findByText(/Clear the problem above/)

  await pressButton(/wall-0.jpg wasn’t uploaded/)
  await pressButton("Remove photo")

  await waitFor(() => expect(scan.status).toBe("processing"))
})

test("submits again after the server refused a submit", async () => {
  const { server } = await renderScan({ photos: [buildScanPhoto(CHIMNEY)] })
  server.handle("POST /api/scans/:id/submit", () =>
    createProblem(402, "plan_required", "Plan required"),
  )
  await pressButton("Submit")
  await screen.findByText("Not saved: Submit scan")

  await pressButton("Submit")

  await waitFor(() => expect(server.listRequests("POST /api/scans/:id/submit")).toHaveLength(2))
})

test("offers Retry with the photos when the analysis fails", async () => {
  const { scan, updateScan } = await renderScan({ photos: [buildScanPhoto(CHIMNEY)] })
  await pressButton("Submit")
  await waitFor(() => expect(scan.status).toBe("processing"))

  await act(async () => void updateScan({ status: "failed" }))

  expect(await screen.findByRole("button", { name: "Retry" })).toBeEnabled()
  expect(screen.getByRole("button", { name: "Photo 1 of 1, Chimney A" })).toBeOnTheScreen()
})

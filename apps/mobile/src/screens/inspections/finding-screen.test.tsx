import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { FakeExternalLinks } from "../../../test/fakes/fake-external-links"
import { createPickedPhoto, FakePhotoPicker } from "../../../test/fakes/fake-photo-picker"
import { buildFinding, buildPhoto, createInspectionServer } from "../../../test/inspection-server"
import { renderApp } from "../../../test/render-app"
import { pressButton } from "../../../test/user-actions"

async function renderFinding({
  finding = buildFinding(),
  photoPicker = new FakePhotoPicker(),
  ...options
} = {}) {
  const context = createInspectionServer({ findings: [finding], ...options })
  const externalLinks = new FakeExternalLinks()
  const app = await renderApp({
    server: context.server,
    url: `/inspections/${context.inspection.id}/findings/${finding.id}`,
    services: { photoPicker, externalLinks },
  })
  await screen.findByRole("button", { name: options.isComplete ? "View report" : "Done" })

  function selectFiles(...files) {
    for (const file of files)
      app.device.addFile(file.uri, "x".repeat(Math.min(file.byteCount, 2048)))
    photoPicker.nextFiles = files
  }
  return { ...context, app, finding, photoPicker, externalLinks, selectFiles }
}

describe("fields", () => {
  test("saves a changed severity without a Save button", async () => {
    const { inspection } = await renderFinding()

    fireEvent.press(screen.getByRole("radio", { name: "Critical" }))

    await waitFor(() => expect(inspection.findings[0].severity).toBe("critical"))
  })

  test("joins the tapped locations", async () => {
    const { inspection } = await renderFinding()

    fireEvent.press(screen.getByRole("checkbox", { name: "Crown" }))
    fireEvent.press(screen.getByRole("checkbox", { name: "North face" }))

    await waitFor(() => expect(inspection.findings[0].location).toBe("Crown, North face"))
  })

  test("steps an area by five square feet", async () => {
    const { inspection } = await renderFinding({
      finding: buildFinding({ quantity: 40, quantityUnit: "sqft" }),
    })

    await pressButton("Increase quantity")

    await waitFor(() => expect(inspection.findings[0].quantity).toBe(45))
  })

  test("reads a quantity with a thousands separator", async () => {
    const { inspection } = await renderFinding()

    fireEvent.changeText(screen.getByLabelText("Quantity"), "1,200")

    await waitFor(() => expect(inspection.findings[0].quantity).toBe(1200))
  })

  test("saves the other fields while the quantity is invalid", async () => {
    const { inspection } = await renderFinding({ finding: buildFinding({ quantity: 3 }) })
    fireEvent.changeText(screen.getByLabelText("Quantity"), "3..5")

    fireEvent.changeText(screen.getByLabelText("Notes"), "Ladder needed")

    expect(screen.getByText("Enter a number")).toBeOnTheScreen()
    await waitFor(() =>
      expect(inspection.findings[0]).toMatchObject({ quantity: 3, notes: "Ladder needed" }),
    )
  })

  test("keeps the inspector's own repair when the condition changes", async () => {
    const { inspection } = await renderFinding({
      finding: buildFinding({ repair: "Pour a new crown." }),
    })
    await pressButton(/^Condition/)

    await pressButton(/No rain cap/)

    await waitFor(() =>
      expect(inspection.findings[0]).toMatchObject({
        title: "No rain cap",
        repair: "Pour a new crown.",
      }),
    )
  })

  test("keeps notes typed offline across a restart", async () => {
    const { app } = await renderFinding()
    await app.setOnline(false)
    fireEvent.changeText(screen.getByLabelText("Notes"), "Ladder needed")
    await pressButton("Done")
    await screen.findByText("pending sync")

    await app.restart()

    expect(await screen.findByDisplayValue("Ladder needed")).toBeOnTheScreen()
  })

  test("keeps the typed text and offers Retry when the device cannot store it", async () => {
    const { app, inspection } = await renderFinding()
    jest.spyOn(app.services.keyValueStore, "write").mockRejectedValueOnce(new Error("disk full"))
    fireEvent.changeText(screen.getByLabelText("Notes"), "Ladder needed")

    await pressButton(/Not saved/)

    await waitFor(() => expect(inspection.findings[0].notes).toBe("Ladder needed"))
  })

  test("offers no field once the inspection is complete", async () => {
    await renderFinding({ isComplete: true })

    expect(screen.getByText("This inspection is complete")).toBeOnTheScreen()
    expect(screen.queryByLabelText("Notes")).toBeNull()
  })
})

describe("photos", () => {
  test("uploads a camera photo under its finding", async () => {
    const { inspection, finding, selectFiles } = await renderFinding()
    selectFiles(createPickedPhoto())

    await pressButton("Take photo")

    await waitFor(() => expect(inspection.photos).toMatchObject([{ groupId: finding.id }]))
  })

  test("marks photos added offline as pending", async () => {
    const { app, selectFiles } = await renderFinding()
    await app.setOnline(false)
    selectFiles(createPickedPhoto({ fileName: "a.jpg" }), createPickedPhoto({ fileName: "b.jpg" }))

    await pressButton("From library")

    await waitFor(() => expect(screen.getAllByLabelText("Photo pending sync")).toHaveLength(2))
  })

  test.each([
    [{ fileName: "wall.jpg", byteCount: 60 * 1024 * 1024 }, /"wall.jpg" is 60 MB/],
    [{ fileName: "wall.heic", mimeType: "image/heic" }, /"wall.heic" is a HEIC photo/],
    [{ fileName: "wall.gif", mimeType: "image/gif" }, /"wall.gif" isn't a photo/],
  ])("refuses %j by name and adds the rest", async (overrides, expectedMessage) => {
    const { selectFiles } = await renderFinding()
    selectFiles(createPickedPhoto(overrides), createPickedPhoto())

    await pressButton("From library")

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Photo 1 of 1, Chimney" })).toBeOnTheScreen()
  })

  test("links to Settings when camera access is refused", async () => {
    const { photoPicker, externalLinks } = await renderFinding()
    photoPicker.isCameraGranted = false
    await pressButton("Take photo")

    await pressButton(/Camera access is off/)

    expect(externalLinks.openedLinks).toEqual([{ kind: "settings" }])
  })

  test("adds the photo that Android held while the app was destroyed", async () => {
    const { app, finding, inspection, photoPicker } = await renderFinding()
    const photo = createPickedPhoto()
    app.device.addFile(photo.uri, "x".repeat(photo.byteCount))
    photoPicker.recoverableFiles.set(finding.id, [photo])

    await app.restart()

    await waitFor(() => expect(inspection.photos).toHaveLength(1))
  })

  test("opens the viewer at the tapped photo", async () => {
    const finding = buildFinding()
    await renderFinding({ finding, photos: [buildPhoto(finding), buildPhoto(finding)] })

    await pressButton("Photo 2 of 2, Chimney")

    expect(await screen.findByText("Photo 2 of 2")).toBeOnTheScreen()
  })

  test("adds only the photos that fit under the inspection's limit", async () => {
    const photos = Array.from({ length: 199 }, () => buildPhoto(buildFinding()))
    const { selectFiles } = await renderFinding({ photos })
    selectFiles(createPickedPhoto({ fileName: "a.jpg" }), createPickedPhoto({ fileName: "b.jpg" }))

    await pressButton("From library")

    expect(await screen.findByText(/Only 1 of these 2 photos/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled()
  })

  test("removes an uploaded photo from the viewer after confirmation", async () => {
    const finding = buildFinding()
    const { inspection } = await renderFinding({ finding, photos: [buildPhoto(finding)] })
    await pressButton("Photo 1 of 1, Chimney")
    await pressButton("Remove photo")

    await pressButton("Remove")

    await waitFor(() => expect(inspection.photos).toEqual([]))
  })

  test("never uploads the queued photo of a removed finding", async () => {
    const { app, server, inspection, selectFiles } = await renderFinding()
    await app.setOnline(false)
    selectFiles(createPickedPhoto())
    await pressButton("Take photo")
    await screen.findByLabelText("Photo pending sync")
    await pressButton("Remove condition")
    await pressButton("Remove")
    await screen.findByText("What are you looking at first?")

    await app.setOnline(true)

    await waitFor(() => expect(inspection.findings).toEqual([]))
    expect(server.listRequests("POST /api/attachments")).toEqual([])
  })
})

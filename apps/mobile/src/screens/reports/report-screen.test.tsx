import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { FakeSharingService } from "../../../test/fakes/fake-sharing-service"
import { buildFinding, buildPhoto, createInspectionServer } from "../../../test/inspection-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { pressButton } from "../../../test/user-actions"

const CROWN = buildFinding()
const FINDINGS = [
  buildFinding({ assembly: "Front Wall", title: "Moss or stains", severity: "low" }),
  CROWN,
  buildFinding({ title: "Blocked flue", severity: "critical" }),
]

async function renderReport(configureServer = () => {}) {
  const context = createInspectionServer({
    findings: FINDINGS,
    photos: [buildPhoto(CROWN), buildPhoto(CROWN)],
    isComplete: true,
  })
  configureServer(context)
  const sharing = new FakeSharingService()
  const app = await renderApp({
    server: context.server,
    url: `/reports/${context.inspection.reportId}`,
    services: { sharing },
  })
  return { ...context, app, sharing }
}

test("lists findings by assembly, critical first", async () => {
  await renderReport()

  const titles = await screen.findAllByText(
    /^(Chimney|Front Wall|Blocked flue|Broken crown|Moss or stains)$/,
  )

  expect(titles.map((title) => title.props.children)).toEqual([
    "Chimney",
    "Blocked flue",
    "Broken crown",
    "Front Wall",
    "Moss or stains",
  ])
})

test("counts the findings of each severity", async () => {
  await renderReport()

  expect(await screen.findByLabelText("1 critical")).toBeOnTheScreen()
  expect(screen.getByLabelText("0 moderate")).toBeOnTheScreen()
})

test("sends the PDF to the share sheet", async () => {
  const { sharing } = await renderReport()

  await pressButton("Share PDF")

  await waitFor(() =>
    expect(sharing.remoteFiles).toEqual([
      {
        url: expect.stringMatching(/^https?:\/\/[^/]+\/api\/files\/report$/),
        fileName: "Report.pdf",
        mimeType: "application/pdf",
      },
    ]),
  )
})

test("shows the server's message when the PDF is refused", async () => {
  await renderReport(({ server }) =>
    server.handle("GET /api/reports/:id/pdf-url", () =>
      createProblem(403, "forbidden", "Ask your admin for access."),
    ),
  )

  await pressButton("Share PDF")

  expect(await screen.findByText("Ask your admin for access.")).toBeOnTheScreen()
})

test("disables the PDF offline", async () => {
  const { app } = await renderReport()
  await screen.findByText("Broken crown")

  await app.setOnline(false)

  expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled()
  expect(screen.getByText("Needs connection")).toBeOnTheScreen()
})

test("loads the report on Retry after an error", async () => {
  const { server, buildReport } = await renderReport((context) =>
    context.server.handle("GET /api/reports/:id", () =>
      createProblem(403, "forbidden", "Ask your admin for access."),
    ),
  )
  await screen.findByText("Ask your admin for access.")
  server.handle("GET /api/reports/:id", buildReport)

  await pressButton("Retry")

  expect(await screen.findByText("Broken crown")).toBeOnTheScreen()
})

test("opens a finding's first photo in the viewer", async () => {
  await renderReport()

  await pressButton("Photo 1 of 2, Broken crown")

  expect(await screen.findByText("Photo 1 of 2")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Previous photo" })).toBeDisabled()
})

test("moves to the next photo with the button", async () => {
  await renderReport()
  await pressButton("Photo 1 of 2, Broken crown")

  await pressButton("Next photo")

  expect(await screen.findByText("Photo 2 of 2")).toBeOnTheScreen()
})

test("hides a photo's outline when its switch is turned off", async () => {
  await renderReport(({ server, buildReport }) => {
    const report = buildReport()
    report.content.sections[0].findings[1].photos[0].outline = [
      { x: 0.1, y: 0.1 },
      { x: 0.9, y: 0.1 },
      { x: 0.5, y: 0.9 },
    ]
    server.handle("GET /api/reports/:id", () => report)
    server.handle("GET /api/attachments/:id/url", () => ({ url: "/api/files/photo" }))
    server.handle(
      "GET /api/files/photo",
      () => new Response("jpeg", { headers: { "Content-Type": "image/jpeg" } }),
    )
  })
  await pressButton("Photo 1 of 2, Broken crown")
  fireEvent(await screen.findByLabelText("Full-resolution photo"), "load", {
    nativeEvent: { source: { width: 400, height: 300 } },
  })
  expect(screen.getByTestId("photo-outlines")).toBeOnTheScreen()

  fireEvent.press(screen.getByRole("switch", { name: "Show outline" }))

  expect(screen.queryByTestId("photo-outlines")).toBeNull()
})

import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { FakeSharingService } from "../../../test/fakes/fake-sharing-service"
import { buildFinding, buildPhoto, createInspectionServer } from "../../../test/inspection-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"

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

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }))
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

test("opens the viewer at the tapped photo", async () => {
  await renderReport()

  await pressButton("Photo 2 of 2, Broken crown")

  expect(await screen.findByText("Photo 2 of 2")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Next photo" })).toBeDisabled()
})

test("moves to the next photo with the button", async () => {
  await renderReport()
  await pressButton("Photo 1 of 2, Broken crown")

  await pressButton("Next photo")

  expect(await screen.findByText("Photo 2 of 2")).toBeOnTheScreen()
})

import { screen, waitFor } from "@testing-library/react-native"

import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { pressButton, pressControl } from "../../../test/user-actions"

const IMPORT = "POST /api/lead-imports"
const FILE = {
  uri: "file:///picker/leads.csv",
  fileName: "leads.csv",
  mimeType: "text/csv",
  byteCount: 90,
}
const REPORT = {
  createdCount: 1,
  duplicateCount: 0,
  rejectedCount: 1,
  rowResults: [
    {
      rowNumber: 2,
      status: "created",
      cause: null,
      message: null,
      name: "Ana Peña",
      phoneE164: "+16105550101",
    },
    {
      rowNumber: 3,
      status: "rejected",
      cause: "phone_missing",
      message: "No phone number",
      name: "Bo Li",
      phoneE164: null,
    },
  ],
  columns: [
    { header: "Customer", field: "name", sampleValues: ["Ana Peña", "Bo Li"] },
    { header: "Cell", field: "phone", sampleValues: ["610-555-0101"] },
    { header: "Extra", field: "ignore", sampleValues: ["Steps"] },
    { header: "Pager", field: "ignore", sampleValues: [] },
  ],
  rejectedRowsCsv: "Customer,Cell\r\nBo Li,\r\n",
}

async function chooseFile({ file = FILE, respond = () => REPORT } = {}) {
  const server = createLeadServer()
  server.handle(IMPORT, respond)
  const app = await renderApp({ server, role: "admin", url: "/leads/import" })
  app.services.documentPicker.nextFiles = [file]
  await pressButton("Choose a file")
  return { app, server }
}

async function importChosenFile() {
  await pressButton("Preview")
  await pressButton("Import 1 lead")
}

test("lists only the columns that hold values", async () => {
  await chooseFile()

  expect(await screen.findByRole("button", { name: "Cell: Phone" })).toBeOnTheScreen()
  expect(screen.queryByText("Pager")).toBeNull()
})

test("sends only dry runs until Import is pressed", async () => {
  const { server } = await chooseFile()

  await pressButton("Preview")

  await screen.findByRole("button", { name: "Import 1 lead" })
  expect(listRequestBodies(server, IMPORT)).toMatchObject([{ dryRun: "true" }])
})

test("previews and imports with the changed mapping", async () => {
  const { server } = await chooseFile()
  await pressButton("Extra: Skip")
  await pressControl("radio", "Notes")

  await importChosenFile()

  await screen.findByText("Import finished")
  const columnMapping = JSON.stringify(["name", "phone", "notes", "ignore"])
  expect(listRequestBodies(server, IMPORT).slice(1)).toMatchObject([
    { columnMapping, dryRun: "true" },
    { columnMapping },
  ])
})

test("asks for a phone column before the preview", async () => {
  await chooseFile()

  await pressButton("Cell: Phone")
  await pressControl("radio", "Skip")

  expect(
    await screen.findByText("Choose the column that holds the phone number."),
  ).toBeOnTheScreen()
})

test("reports a rejected row with its number and cause", async () => {
  await chooseFile()

  await importChosenFile()

  expect(await screen.findByText("No phone number")).toBeOnTheScreen()
  expect(screen.getByText("Row 3")).toBeOnTheScreen()
})

test("shares the rejected rows as a file", async () => {
  const { app } = await chooseFile()
  await importChosenFile()

  await pressButton("Download rejected rows")

  await waitFor(() =>
    expect(app.services.sharing.textFiles).toMatchObject([{ text: REPORT.rejectedRowsCsv }]),
  )
})

test("retries a failed import with the same Idempotency-Key", async () => {
  const { server } = await chooseFile({
    respond: ({ body }) =>
      body.dryRun ? REPORT : createProblem(500, "internal_error", "Try again."),
  })
  await importChosenFile()
  await screen.findByText("Try again.")

  await pressButton("Import 1 lead")

  await waitFor(() => expect(server.listRequests(IMPORT)).toHaveLength(3))
  const [, firstKey, secondKey] = server
    .listRequests(IMPORT)
    .map(({ headers }) => new Headers(headers).get("Idempotency-Key"))
  expect(firstKey).toEqual(expect.any(String))
  expect(secondKey).toBe(firstKey)
})

test("shows why the server refused the file", async () => {
  await chooseFile({
    respond: () => createProblem(415, "import_workbook_unsupported", "Save it as CSV."),
  })

  expect(await screen.findByText("Save it as CSV.")).toBeOnTheScreen()
})

test("refuses a file over 20 MB without uploading it", async () => {
  const { server } = await chooseFile({ file: { ...FILE, byteCount: 21 * 1024 * 1024 } })

  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen()
  expect(server.listRequests(IMPORT)).toEqual([])
})

test("offers a field user no import", async () => {
  await renderApp({ server: createLeadServer(), role: "field", url: "/leads" })

  await pressButton("Add lead")

  await screen.findByRole("button", { name: "Phone Entry" })
  expect(screen.queryByRole("button", { name: "CSV Import" })).toBeNull()
})

import { screen, waitFor } from "@testing-library/react-native"

import { renderApp } from "../../../test/render-app"
import { createScanServer } from "../../../test/scan-server"
import { pressButton, pressControl } from "../../../test/user-actions"

async function renderList(fields = {}) {
  const context = createScanServer(fields)
  const app = await renderApp({ server: context.server, url: "/scans" })
  await screen.findByText("1 scan")
  return { ...context, app }
}

test.each([
  [{ status: "draft" }, "Draft"],
  [{ status: "processing" }, "Processing"],
  [{ status: "failed" }, "Failed"],
  [{ status: "done" }, "Ready to finish"],
  [{ status: "done", completedAt: "2027-01-05T15:00:00.000Z" }, "Done"],
])("lists a scan with %o as %s", async (fields, badge) => {
  await renderList(fields)

  expect(await screen.findByRole("button", { name: /418 Orchard Lane/ })).toHaveTextContent(badge, {
    exact: false,
  })
})

test("says that no scan matches a filter", async () => {
  await renderList()

  await pressControl("radio", "Failed")

  expect(await screen.findByText("No scan has that status.")).toBeOnTheScreen()
})

test("disables New scan offline", async () => {
  const { app } = await renderList()

  await app.setOnline(false)

  expect(screen.getByRole("button", { name: "New scan" })).toBeDisabled()
  expect(screen.getByText("Needs connection")).toBeOnTheScreen()
})

test("disables New scan without a plan", async () => {
  await renderList({ scanPhotoLimit: 0 })

  expect(screen.getByRole("button", { name: "New scan" })).toHaveTextContent(/Plan required/)
})

test("starts a scan from a property", async () => {
  const { server, property } = createScanServer()
  await renderApp({ server, url: `/properties/${property.id}` })

  await pressButton("New scan")

  expect(await screen.findByText("What are you photographing?")).toBeOnTheScreen()
  await waitFor(() =>
    expect(server.listRequests("POST /api/scans")).toMatchObject([
      { body: { propertyId: property.id } },
    ]),
  )
})

test("opens a scan from its property's history", async () => {
  const { server, property } = createScanServer()
  await renderApp({ server, url: `/properties/${property.id}` })

  await pressButton(/Photo scan/)

  expect(await screen.findByText("0/20")).toBeOnTheScreen()
})

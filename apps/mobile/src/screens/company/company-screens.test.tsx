import { screen, waitFor } from "@testing-library/react-native"

import { createPickedPhoto } from "../../../test/fakes/fake-photo-picker"
import { renderApp } from "../../../test/render-app"
import { createProblem, SERVER_URL } from "../../../test/stub-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

describe("Company settings", () => {
  async function renderSettings() {
    const app = await renderApp({ role: "admin", url: "/more/company" })
    app.server.handle("PATCH /api/company", ({ body }) =>
      Object.assign(app.server.me.company, body),
    )
    return app
  }

  test("sends only the changed fields", async () => {
    const { server } = await renderSettings()

    await fillField("License number", "PA-048213")
    await pressButton("Time zone: Eastern")
    await pressControl("radio", "Central")
    await pressButton("Save")

    await screen.findByText("Company settings saved")
    expect(server.listRequests("PATCH /api/company").map(({ body }) => body)).toEqual([
      { licenseNumber: "PA-048213", timeZone: "America/Chicago" },
    ])
  })

  test("shows the new name on More after saving", async () => {
    await renderSettings()

    await fillField("Company name", "Peña & Sons")
    await pressButton("Save")

    expect(await screen.findByText("Peña & Sons")).toBeOnTheScreen()
  })

  test("names an incomplete phone number", async () => {
    await renderSettings()

    await fillField("Phone", "555")
    await pressButton("Save")

    expect(await screen.findByText("Enter a complete number")).toBeOnTheScreen()
  })

  test("keeps what was typed when saving fails", async () => {
    const { server } = await renderSettings()
    server.handle("PATCH /api/company", () =>
      createProblem(500, "internal_error", "Server failed."),
    )

    await fillField("Address", "12 Quarry Road")
    await pressButton("Save")

    await screen.findByText("Server failed.")
    expect(screen.getByLabelText("Address")).toHaveDisplayValue("12 Quarry Road")
  })

  test("uploads a picked picture as the company's logo", async () => {
    const { server, services } = await renderSettings()
    server.handle("POST /api/attachments", ({ body }) => {
      server.me.company.logoAttachmentId = body.id
    })
    services.photoPicker.nextFiles = [createPickedPhoto({ fileName: "logo.png" })]

    await pressButton("Add logo")

    await screen.findByRole("button", { name: "Change logo" })
    expect(server.listRequests("POST /api/attachments")).toMatchObject([
      { body: { ownerType: "company", ownerId: server.me.company.id } },
    ])
  })
})

describe("Export", () => {
  test("hands the signed link to the browser", async () => {
    const { server, services } = await renderApp({ role: "admin", url: "/more/export" })
    server.handle("GET /api/export/url", () => ({ url: "/api/files/exports/1?signature=abc" }))

    await pressButton("Download export")

    await waitFor(() =>
      expect(services.browser.downloadUrls).toEqual([
        `${SERVER_URL}/api/files/exports/1?signature=abc`,
      ]),
    )
  })

  test("needs a connection", async () => {
    await renderApp({ role: "admin", url: "/more/export", isOnline: false })

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen()
  })
})

import { screen, waitFor } from "@testing-library/react-native"

import { createLeadServer } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { pressButton } from "../../../test/user-actions"

const FIRST_URL = "https://wythe.example/q/first"
const SECOND_URL = "https://wythe.example/q/second"

async function renderQuoteLink(role = "field") {
  const server = createLeadServer()
  let url = FIRST_URL
  server.handle("GET /api/quote-link", () => ({ url }))
  server.handle("POST /api/quote-link/rotate", () => {
    url = SECOND_URL
    return { url }
  })
  const app = await renderApp({ server, role, url: "/leads/quote-link" })
  await screen.findByText(FIRST_URL)
  return app
}

test("shares the link", async () => {
  const app = await renderQuoteLink()

  await pressButton("Share link")

  await waitFor(() =>
    expect(app.services.sharing.texts).toEqual([expect.stringContaining(FIRST_URL)]),
  )
})

test("shows the QR code after a restart without a connection", async () => {
  const app = await renderQuoteLink()
  await app.setOnline(false)

  await app.restart()

  expect(await screen.findByRole("img", { name: "QR code of the link" })).toBeOnTheScreen()
})

test("shows the new link after an admin replaces it", async () => {
  await renderQuoteLink("admin")

  await pressButton(/Make a new link/)
  await pressButton("Replace link")

  expect(await screen.findByText(SECOND_URL)).toBeOnTheScreen()
})

test("tells a field user who can replace the link", async () => {
  await renderQuoteLink()

  expect(screen.getByText("Only an admin can replace the link")).toBeOnTheScreen()
})

import { screen, waitFor } from "@testing-library/react-native"

import { buildUser } from "../../../test/builders"
import { createLeadServer } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { pressButton } from "../../../test/user-actions"

function openLeadsAs(role) {
  const server = createLeadServer()
  server.handle("GET /api/members", () => ({ items: [buildUser({ role })] }))
  server.handle("GET /api/invitations", () => ({ items: [] }))
  return renderApp({ server, role, url: "/leads" })
}

test("leads an admin who works alone to the team screen", async () => {
  await openLeadsAs("admin")

  await pressButton(/Finish setting up/)
  await pressButton(/Invite your crew/)

  expect(await screen.findByRole("heading", { name: "Team" })).toBeOnTheScreen()
})

test("can be hidden", async () => {
  await openLeadsAs("admin")

  await pressButton(/Finish setting up/)
  await pressButton(/Hide this guide/)

  await waitFor(() => expect(screen.queryByText("Finish setting up")).toBeNull())
})

test("is not shown to a field user", async () => {
  await openLeadsAs("field")

  await screen.findByText("No leads yet")

  expect(screen.queryByText("Finish setting up")).toBeNull()
})

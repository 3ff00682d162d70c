import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { renderApp } from "../../../test/render-app"
import { pressButton, renderAppWithQueuedNote } from "../../../test/sync/queued-note"

const countOperations = (device) =>
  [...device.keyValueStore.values.keys()].filter((key) => key.includes("/outbox/")).length

async function startSignOutWithUnsentNote() {
  const app = await renderAppWithQueuedNote()
  await app.restart("/more")
  await pressButton(/Sign out/)
  await screen.findByText("1 change not sent yet")
  return app
}

test("shows the user, their role and company, and the sync status", async () => {
  await renderApp({ url: "/more", role: "admin" })

  expect(await screen.findByText("All changes synced")).toBeOnTheScreen()
  for (const text of ["Dana Ortiz", "Admin", "Keystone Masonry"])
    expect(screen.getByText(text)).toBeOnTheScreen()
})

test("signs out after a confirmation, and revokes the token", async () => {
  const { server, device } = await renderApp({ url: "/more" })
  await pressButton(/Sign out/)
  await screen.findByText("Sign out?")

  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1))

  await screen.findByLabelText("Email")
  expect(device.tokenStore.token).toBeNull()
  await waitFor(() => expect(server.listRequests("POST /api/auth/sign-out")).toHaveLength(1))
})

test("states the unsent count and keeps the changes when signing out", async () => {
  const { device } = await startSignOutWithUnsentNote()

  await pressButton(/Sign out and keep changes/)

  await screen.findByLabelText("Email")
  expect(countOperations(device)).toBe(1)
})

test("discards unsent changes only after a second confirmation", async () => {
  const { device } = await startSignOutWithUnsentNote()
  await pressButton(/Discard changes/)
  await screen.findByText("Discard 1 change?")
  expect(countOperations(device)).toBe(1)

  await pressButton("Discard and sign out")

  await waitFor(() => expect(countOperations(device)).toBe(0))
})

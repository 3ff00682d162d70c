import { fireEvent, screen } from "@testing-library/react-native"

import { buildCompany, buildUser } from "../../../test/builders"
import { renderApp } from "../../../test/render-app"
import { createProblem, createStubServer } from "../../../test/stub-server"

const ACCEPT_ROUTE = "POST /api/invitations/accept"
const PREVIEW_ROUTE = "POST /api/invitations/preview"
const url = "/invitation?token=invited"

function createInvitingServer({ hasAccount = false } = {}) {
  const server = createStubServer()
  const account = { user: buildUser({ email: "sam@brandywine.example" }), company: buildCompany() }
  server.otherAccounts.push(account)
  server.handle(PREVIEW_ROUTE, () => ({
    companyName: "Brandywine Stone",
    email: account.user.email,
    role: "field",
    hasAccount,
  }))
  server.handle(ACCEPT_ROUTE, () => ({ token: server.issueToken(account) }))
  return server
}

async function acceptWithPassword(password: string) {
  fireEvent.changeText(await screen.findByLabelText("Password"), password)
  fireEvent.press(screen.getByRole("button", { name: "Accept invitation" }))
}

test("creates an account and opens the leads", async () => {
  const { server } = await renderApp({ server: createInvitingServer(), url, isSignedIn: false })
  fireEvent.changeText(await screen.findByLabelText("Your name"), "Sam Reed")

  await acceptWithPassword("a long password")

  expect(await screen.findByText("No leads yet")).toBeOnTheScreen()
  expect(server.listRequests(ACCEPT_ROUTE)[0].body).toEqual({
    token: "invited",
    name: "Sam Reed",
    password: "a long password",
  })
})

test("refuses a short new password", async () => {
  await renderApp({ server: createInvitingServer(), url, isSignedIn: false })

  await acceptWithPassword("short")

  expect(await screen.findByText("Use at least 10 characters")).toBeOnTheScreen()
})

test("asks an existing account for its password only", async () => {
  const { server } = await renderApp({
    server: createInvitingServer({ hasAccount: true }),
    url,
    isSignedIn: false,
  })

  await acceptWithPassword("short")

  await screen.findByText("No leads yet")
  expect(server.listRequests(ACCEPT_ROUTE)[0].body).toEqual({ token: "invited", password: "short" })
})

test("warns another signed-in user, and then switches accounts", async () => {
  const { device } = await renderApp({ server: createInvitingServer({ hasAccount: true }), url })
  await screen.findByText("Accepting signs out dana@keystone.example")

  await acceptWithPassword("a long password")

  expect(await screen.findByText("No leads yet")).toBeOnTheScreen()
  expect(device.tokenStore.token).toBe("token-2")
})

test("explains an expired invitation and leads to Sign-in", async () => {
  const server = createStubServer()
  server.handle(PREVIEW_ROUTE, () => createProblem(404, "invitation_invalid", "It has expired."))
  await renderApp({ server, url, isSignedIn: false })
  await screen.findByText("It has expired.")

  fireEvent.press(screen.getByRole("button", { name: "Go to sign-in" }))

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen()
})

test("loads the invitation on Retry after a lost connection", async () => {
  const app = await renderApp({
    server: createInvitingServer(),
    url,
    isSignedIn: false,
    isOnline: false,
  })
  const retryButton = await screen.findByRole("button", { name: "Retry" })

  await app.setOnline(true)
  fireEvent.press(retryButton)

  expect(await screen.findByText("Join Brandywine Stone")).toBeOnTheScreen()
})

import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { buildLeadSummary } from "../../../test/builders"
import { renderApp } from "../../../test/render-app"
import { createStubServer, PASSWORD } from "../../../test/stub-server"
import { createDeferred } from "../../../test/wait"

const SIGN_IN_ROUTE = "POST /api/auth/sign-in"

function createServerWithLead() {
  const server = createStubServer()
  server.publish({ summaries: { lead: [buildLeadSummary({ name: "Priya Raman" })] } })
  return server
}

async function submitForm({ email = "dana@keystone.example", password = PASSWORD } = {}) {
  fireEvent.changeText(await screen.findByLabelText("Email"), email)
  fireEvent.changeText(screen.getByLabelText("Password"), password)
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }))
}

test("signs in with an email typed in any case, and opens the leads", async () => {
  const { device } = await renderApp({ server: createServerWithLead(), isSignedIn: false })

  await submitForm({ email: " Dana@Keystone.example " })

  expect(await screen.findByText("Priya Raman")).toBeOnTheScreen()
  expect(device.tokenStore.token).toBe("token-1")
})

test("shows each field's error without sending a request", async () => {
  const { server } = await renderApp({ isSignedIn: false })

  await submitForm({ email: "dana", password: "" })

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen()
  expect(screen.getByText("Enter your password")).toBeOnTheScreen()
  expect(server.listRequests(SIGN_IN_ROUTE)).toEqual([])
})

test("shows the server's refusal and keeps the email", async () => {
  await renderApp({ isSignedIn: false })

  await submitForm({ password: "wrong" })

  expect(await screen.findByText("The email or password is wrong.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("dana@keystone.example")
})

test("shows progress while the server is slow", async () => {
  const { server } = await renderApp({ isSignedIn: false })
  const response = createDeferred()
  server.handle(SIGN_IN_ROUTE, () => response.promise.then(() => ({ token: server.issueToken() })))

  await submitForm()

  await waitFor(() => expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy())
  response.resolve()
  await screen.findByText("No leads yet")
})

test("offers Retry when the server cannot be reached", async () => {
  const app = await renderApp({
    server: createServerWithLead(),
    isSignedIn: false,
    isOnline: false,
  })
  await submitForm()
  const retryButton = await screen.findByRole("button", { name: "Retry" })

  await app.setOnline(true)
  fireEvent.press(retryButton)

  expect(await screen.findByText("Priya Raman")).toBeOnTheScreen()
})

test("asks a user with no company to get an invite", async () => {
  const server = createStubServer()
  server.me.company = null
  await renderApp({ server, isSignedIn: false })

  await submitForm()

  expect(await screen.findByText("Ask your admin for an invite")).toBeOnTheScreen()
})

test('opens a cached session offline, and says "Offline"', async () => {
  const app = await renderApp({ server: createServerWithLead() })
  await screen.findByText("Priya Raman")
  await app.setOnline(false)

  await app.restart()

  expect(await screen.findByText("Priya Raman")).toBeOnTheScreen()
  expect(await screen.findByText("Offline")).toBeOnTheScreen()
})

test("returns to Sign-in after a 401, with the email filled in", async () => {
  const { server, device } = await renderApp()
  await screen.findByText("No leads yet")

  server.revokeTokens()
  device.moveToForeground()

  expect(await screen.findByText("You were signed out")).toBeOnTheScreen()
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("dana@keystone.example")
})

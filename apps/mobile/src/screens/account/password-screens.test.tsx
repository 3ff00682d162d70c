import { screen } from "@testing-library/react-native"

import { renderApp } from "../../../test/render-app"
import { createProblem, createStubServer, PASSWORD } from "../../../test/stub-server"
import { fillField, pressButton } from "../../../test/user-actions"

const RESET_URL = "/reset-password?token=abc&email=dana%40keystone.example"

async function openResetLink(url = RESET_URL) {
  const server = createStubServer()
  server.handle("POST /api/auth/reset-password", () => ({}))
  return renderApp({ server, url, isSignedIn: false })
}

async function submitNewPassword(password = PASSWORD) {
  await fillField("New password", password)
  await pressButton("Save and sign in")
}

test("requests a reset link for the email typed on Sign-in", async () => {
  const { server } = await renderApp({ isSignedIn: false })
  server.handle("POST /api/auth/request-reset", () => ({}))
  await fillField("Email", "dana@keystone.example")

  await pressButton("Forgot password?")
  await pressButton("Send reset link")

  await screen.findByText("Check your email")
  expect(server.listRequests("POST /api/auth/request-reset")).toMatchObject([
    { body: { email: "dana@keystone.example" } },
  ])
})

describe("a reset link", () => {
  test("sets the password and signs in", async () => {
    const { server } = await openResetLink()

    await submitNewPassword()

    await screen.findByText("No leads yet")
    expect(server.listRequests("POST /api/auth/reset-password")).toMatchObject([
      { body: { token: "abc", password: PASSWORD } },
    ])
  })

  test("opens the tabs for someone who was already signed in", async () => {
    const server = createStubServer()
    server.handle("POST /api/auth/reset-password", () => ({}))
    await renderApp({ server, url: RESET_URL })

    await submitNewPassword()

    expect(await screen.findByText("No leads yet")).toBeOnTheScreen()
  })

  test("refuses a short password", async () => {
    await openResetLink()

    await submitNewPassword("short")

    expect(await screen.findByText("Use at least 10 characters")).toBeOnTheScreen()
  })

  test("leads to a new request when it has expired", async () => {
    const { server } = await openResetLink()
    server.handle("POST /api/auth/reset-password", () =>
      createProblem(404, "reset_link_invalid", "Expired."),
    )

    await submitNewPassword()
    await pressButton("Get a new link")

    expect(await screen.findByLabelText("Email")).toHaveDisplayValue("dana@keystone.example")
  })

  test("is not sent again when only the sign-in failed", async () => {
    const { server } = await openResetLink()
    server.handle("POST /api/auth/sign-in", () =>
      createProblem(500, "internal_error", "Server failed."),
    )
    await submitNewPassword()
    await screen.findByText("Server failed.")
    server.handle("POST /api/auth/sign-in", () => ({ token: server.issueToken() }))

    await pressButton("Save and sign in")

    await screen.findByText("No leads yet")
    expect(server.listRequests("POST /api/auth/reset-password")).toHaveLength(1)
  })

  test("is refused when it was cut short", async () => {
    await openResetLink("/reset-password?token=ab")

    expect(await screen.findByText("This link can’t be used")).toBeOnTheScreen()
  })
})

describe("Change password", () => {
  async function submitChange(response: object) {
    const { server } = await renderApp({ role: "reviewer", url: "/more" })
    server.handle("POST /api/auth/change-password", () => response)
    await pressButton(/Change password/)
    await fillField("Current password", PASSWORD)
    await fillField("New password", "lime-putty-and-sand")
    await pressButton("Save password")
  }

  test("confirms the change", async () => {
    await submitChange({})

    expect(await screen.findByText("Password changed")).toBeOnTheScreen()
  })

  test("names a wrong current password and keeps the new one", async () => {
    await submitChange(createProblem(422, "wrong_password", "That is not your current password."))

    expect(await screen.findByText("That is not your current password.")).toBeOnTheScreen()
    expect(screen.getByLabelText("New password")).toHaveDisplayValue("lime-putty-and-sand")
  })
})

import { createProblem, createStubServer, SERVER_URL } from "../../test/stub-server"
import { createDeferred } from "../../test/wait"
import { createApiClient } from "./client"
import { getErrorMessage } from "./errors"

const ROUTE = "POST /api/auth/sign-in"

function signIn() {
  return createApiClient({ serverUrl: SERVER_URL }).POST("/api/auth/sign-in", {
    body: { email: "", password: "" },
  })
}

afterEach(() => jest.useRealTimers())

test("throws a problem with its code, message and field errors", async () => {
  const fieldErrors = [{ path: "email", message: "Enter an email address" }]
  createStubServer().handle(ROUTE, () =>
    createProblem(422, "validation_failed", "Check the email.", fieldErrors),
  )

  await expect(signIn()).rejects.toMatchObject({
    kind: "problem",
    status: 422,
    code: "validation_failed",
    message: "Check the email.",
    fieldErrors,
  })
})

test("throws a network error when the server is unreachable", async () => {
  createStubServer().isReachable = false

  await expect(signIn()).rejects.toMatchObject({ kind: "network" })
})

test("throws a network error for a response body that ended early", async () => {
  const headers = { "Content-Type": "application/json" }
  createStubServer().handle(ROUTE, () => new Response('{"token":"ab', { headers }))

  await expect(signIn()).rejects.toMatchObject({ kind: "network" })
})

test("times out after 15 seconds", async () => {
  jest.useFakeTimers()
  createStubServer().handle(ROUTE, () => createDeferred().promise)
  const onError = jest.fn()
  void signIn().catch(onError)

  await jest.advanceTimersByTimeAsync(14_999)
  expect(onError).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: "timeout" }))
})

test("never shows a programmer's error message to the user", () => {
  expect(getErrorMessage(new TypeError("x is undefined"))).toBe("Something went wrong. Try again.")
})

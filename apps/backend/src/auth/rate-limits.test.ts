import { beforeAll, beforeEach, expect, test } from "vitest"

import { attemptSignIn, NEW_PASSWORD, queryRows, startServerWithMail } from "../../test/accounts"
import { createAuthenticatedClient, createClient } from "../../test/client"
import { getTestServer, startTestServer, type TestServer } from "../../test/server"

let firstServer: TestServer
let secondServer: TestServer

beforeAll(async () => {
  const smtpServer = await startServerWithMail()
  firstServer = await getTestServer()
  secondServer = await startTestServer({
    environment: {
      DATABASE_URL: firstServer.dependencies.config.DATABASE_URL,
      SMTP_URL: smtpServer.url,
    },
  })
})

beforeEach(() => queryRows({ server: firstServer }, "delete from rate_limits"))

/** Sends `count` requests at once, alternating between the two instances, and counts each status. */
async function countStatuses(count: number, path: string, body: object) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      createClient(index % 2 ? firstServer : secondServer).post(path, body),
    ),
  )
  const countByStatus: Record<number, number> = {}
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1
  return countByStatus
}

test("two instances together check 10 wrong passwords of one account", async () => {
  const { email } = await createAuthenticatedClient("field")

  const counts = await countStatuses(14, "/auth/sign-in", { email, password: "wrong-password" })

  expect(counts).toEqual({ 401: 10, 429: 4 })
})

test("two instances together check 50 wrong invitation tokens from one address", async () => {
  expect(await countStatuses(54, "/invitations/preview", { token: "wrong" })).toEqual({
    404: 50,
    429: 4,
  })
})

test("two instances together check 50 wrong reset tokens from one address", async () => {
  const counts = await countStatuses(54, "/auth/reset-password", {
    token: "wrong",
    password: NEW_PASSWORD,
  })

  expect(counts).toEqual({ 404: 50, 429: 4 })
})

test("two instances together accept 5 reset requests for one email", async () => {
  expect(await countStatuses(7, "/auth/request-reset", { email: "nobody@crew.example" })).toEqual({
    200: 5,
    429: 2,
  })
})

test("wrong passwords at sign-in also block guesses through change-password", async () => {
  const field = await createAuthenticatedClient("field")
  await countStatuses(10, "/auth/sign-in", { email: field.email, password: "wrong-password" })

  const { status } = await field.post("/auth/change-password", {
    currentPassword: "another-guess",
    newPassword: NEW_PASSWORD,
  })

  expect(status).toBe(429)
})

test("successful sign-ins are not counted", async () => {
  const field = await createAuthenticatedClient("field")
  for (let count = 0; count < 10; count++) await attemptSignIn(field)

  expect((await attemptSignIn(field)).status).toBe(200)
})

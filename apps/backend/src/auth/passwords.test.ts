import { beforeAll, describe, expect, test } from "vitest"

import type { StubSmtpServer } from "../../dev/stand-ins/stub-smtp-server"
import {
  attemptSignIn,
  getLinkToken,
  NEW_PASSWORD,
  openSecondSession,
  queryRows,
  startServerWithMail,
  UNDELIVERABLE_DOMAIN,
  waitForMail,
} from "../../test/accounts"
import {
  createAnonymousClient,
  createAuthenticatedClient,
  createClient,
  type TestClient,
} from "../../test/client"
import { startTestServer } from "../../test/server"

let smtpServer: StubSmtpServer

beforeAll(async () => {
  smtpServer = await startServerWithMail()
})

async function requestReset(email: string) {
  return (await createAnonymousClient()).post("/auth/request-reset", { email })
}

async function requestResetToken({ email }: TestClient) {
  const mailCount = smtpServer.listMail(email).length + 1
  await requestReset(email)
  return getLinkToken((await waitForMail(smtpServer, email, mailCount)).link)
}

async function resetPassword(token: string | null, password = NEW_PASSWORD) {
  return (await createAnonymousClient()).post("/auth/reset-password", { token, password })
}

describe("POST /auth/request-reset", () => {
  test("mails links to the web workspace and to the app", async () => {
    const { email, server } = await createAuthenticatedClient("field")

    await requestReset(email)

    const { text } = await waitForMail(smtpServer, email)
    expect(text).toContain(`${server.url}/reset-password?token=`)
    expect(text).toContain("wythe://reset-password?token=")
  })

  test("answers an unknown email as it does a known one", async () => {
    const { email } = await createAuthenticatedClient("field")

    const known = await requestReset(email)
    const unknown = await requestReset("nobody@crew.example")

    expect([unknown.status, unknown.bytes]).toEqual([known.status, known.bytes])
  })

  test("does not reveal an account whose mail is refused", async () => {
    const field = await createAuthenticatedClient("field")
    const email = `maria@${UNDELIVERABLE_DOMAIN}`
    await queryRows(field, "update users set email = $1 where id = $2", [email, field.userId])

    expect((await requestReset(email)).status).toBe(200)
  })

  test("stores no token in plain text", async () => {
    const field = await createAuthenticatedClient("field")

    const token = await requestResetToken(field)

    const rows = await queryRows(field, "select * from verifications where value = $1", [
      field.userId,
    ])
    expect(rows).toHaveLength(1)
    expect(JSON.stringify(rows)).not.toContain(token)
  })

  test("says so when the server has no SMTP_URL", async () => {
    const client = createClient(await startTestServer())

    const { body } = await client.post("/auth/request-reset", { email: "dan@crew.example" })

    expect(body.code).toBe("mail_not_configured")
  })
})

describe("POST /auth/reset-password", () => {
  test("replaces the password", async () => {
    const field = await createAuthenticatedClient("field")

    await resetPassword(await requestResetToken(field))

    expect((await attemptSignIn(field)).status).toBe(401)
    expect((await attemptSignIn(field, NEW_PASSWORD)).status).toBe(200)
  })

  test("ends the existing sessions", async () => {
    const field = await createAuthenticatedClient("field")

    await resetPassword(await requestResetToken(field))

    expect((await field.get("/me")).status).toBe(401)
  })

  test("ends older reset links", async () => {
    const field = await createAuthenticatedClient("field")
    const olderToken = await requestResetToken(field)

    await resetPassword(await requestResetToken(field))

    expect((await resetPassword(olderToken)).body.code).toBe("reset_link_invalid")
  })

  test("accepts one of several simultaneous uses of a token", async () => {
    const token = await requestResetToken(await createAuthenticatedClient("field"))

    const responses = await Promise.all([
      resetPassword(token),
      resetPassword(token),
      resetPassword(token),
    ])

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1)
  })

  test("refuses an expired token", async () => {
    const field = await createAuthenticatedClient("field")
    const token = await requestResetToken(field)
    await queryRows(
      field,
      "update verifications set expires_at = expires_at - interval '61 minutes' where value = $1",
      [field.userId],
    )

    expect((await resetPassword(token)).body.code).toBe("reset_link_invalid")
  })

  test("keeps the token when the password is too short", async () => {
    const token = await requestResetToken(await createAuthenticatedClient("field"))

    const refusal = await resetPassword(token, "short")

    expect(refusal.body.errors).toEqual([
      { path: "password", message: "Use at least 10 characters" },
    ])
    expect((await resetPassword(token)).status).toBe(200)
  })

  test("lifts a lockout from wrong passwords", async () => {
    const field = await createAuthenticatedClient("field")
    await Promise.all(Array.from({ length: 11 }, () => attemptSignIn(field, "wrong-password")))

    await resetPassword(await requestResetToken(field))

    expect((await attemptSignIn(field, NEW_PASSWORD)).status).toBe(200)
  })
})

describe("POST /auth/change-password", () => {
  function changePassword(client: TestClient, currentPassword = client.password) {
    return client.post("/auth/change-password", { currentPassword, newPassword: NEW_PASSWORD })
  }

  test("replaces the password", async () => {
    const reviewer = await createAuthenticatedClient("reviewer")

    await changePassword(reviewer)

    expect((await attemptSignIn(reviewer, NEW_PASSWORD)).status).toBe(200)
  })

  test("keeps the current session and ends the others", async () => {
    const phone = await createAuthenticatedClient("field")
    const tablet = await openSecondSession(phone)

    await changePassword(phone)

    expect((await phone.get("/me")).status).toBe(200)
    expect((await tablet.get("/me")).status).toBe(401)
  })

  test("ends reset links", async () => {
    const field = await createAuthenticatedClient("field")
    const token = await requestResetToken(field)

    await changePassword(field)

    expect((await resetPassword(token)).status).toBe(404)
  })

  test("refuses a wrong current password with 422, which signs nobody out", async () => {
    const field = await createAuthenticatedClient("field")

    const { body } = await changePassword(field, "not-the-password")

    expect(body).toMatchObject({ status: 422, code: "wrong_password" })
  })
})

import { describe, expect, test } from "vitest"

import { attemptSignIn, openSecondSession, queryRows } from "../../test/accounts"
import { createAnonymousClient, createAuthenticatedClient, createClient } from "../../test/client"

describe("POST /auth/sign-in", () => {
  test("returns a token for the user and their company", async () => {
    const field = await createAuthenticatedClient("field")

    const { body } = await (await openSecondSession(field)).get("/me")

    expect(body).toMatchObject({
      user: { id: field.userId },
      company: { id: field.member.companyId },
    })
  })

  test("ignores case and outer spaces in the email", async () => {
    const field = await createAuthenticatedClient("field")

    const response = await attemptSignIn({ ...field, email: ` ${field.email.toUpperCase()} ` })

    expect(response.status).toBe(200)
  })

  test("answers a wrong password and an unknown email alike", async () => {
    const field = await createAuthenticatedClient("field")

    const wrongPassword = await attemptSignIn(field, "not-the-password")
    const unknownEmail = await attemptSignIn({ ...field, email: "nobody@crew.example" })

    expect(wrongPassword.body).toMatchObject({ status: 401, code: "invalid_credentials" })
    expect(unknownEmail.body).toEqual(wrongPassword.body)
  })

  test("names the field of a malformed email", async () => {
    const client = await createAnonymousClient()

    const { body } = await client.post("/auth/sign-in", { email: "dan", password: "x" })

    expect(body).toMatchObject({ status: 422, errors: [{ path: "email" }] })
  })
})

describe("POST /auth/sign-out", () => {
  test("ends only the current session", async () => {
    const phone = await createAuthenticatedClient("field")
    const tablet = await openSecondSession(phone)

    await phone.post("/auth/sign-out")

    expect((await phone.get("/me")).status).toBe(401)
    expect((await tablet.get("/me")).status).toBe(200)
  })
})

describe("a session", () => {
  test("is renewed for 90 days when it is used", async () => {
    const field = await createAuthenticatedClient("field")
    await queryRows(
      field,
      "update sessions set updated_at = now() - interval '80 days', expires_at = now() + interval '10 days' where user_id = $1",
      [field.userId],
    )

    await field.get("/me")

    const rows = await queryRows(
      field,
      "select round(extract(epoch from expires_at - now()) / 86400)::int as day_count from sessions where user_id = $1",
      [field.userId],
    )
    expect(rows).toEqual([{ day_count: 90 }])
  })

  test("is refused after its expiry", async () => {
    const field = await createAuthenticatedClient("field")
    await queryRows(
      field,
      "update sessions set expires_at = now() - interval '1 minute' where user_id = $1",
      [field.userId],
    )

    expect((await field.get("/me")).body.code).toBe("unauthenticated")
  })

  test("cannot be opened with the token that the database holds", async () => {
    const field = await createAuthenticatedClient("field")
    const [{ token }] = await queryRows(field, "select token from sessions where user_id = $1", [
      field.userId,
    ])

    expect((await createClient(field.server, token).get("/me")).status).toBe(401)
  })
})

import { randomUUID } from "node:crypto"

import { beforeAll, describe, expect, test } from "vitest"

import type { StubSmtpServer } from "../../dev/stand-ins/stub-smtp-server"
import {
  acceptInvitation,
  attemptSignIn,
  createEmailAddress,
  getLinkToken,
  inviteMember,
  queryRows,
  startServerWithMail,
  UNDELIVERABLE_DOMAIN,
  waitForMail,
} from "../../test/accounts"
import {
  createAnonymousClient,
  createAuthenticatedClient,
  createClient,
  createTestCompany,
  type TestClient,
} from "../../test/client"
import { listTablesThatMention } from "../../test/every-route/company-rows"

let smtpServer: StubSmtpServer

beforeAll(async () => {
  smtpServer = await startServerWithMail()
})

function expireInvitation(admin: TestClient, id: string) {
  return queryRows(
    admin,
    "update invitations set expires_at = now() - interval '1 day' where id = $1",
    [id],
  )
}

describe("POST /invitations", () => {
  test("mails the link that it returns", async () => {
    const admin = await createAuthenticatedClient("admin")

    const { email, url } = await inviteMember(admin)

    expect(await waitForMail(smtpServer, email)).toMatchObject({
      subject: "Join Keystone Masonry on Wythe",
      link: url,
    })
  })

  test("shows markup in the company's name as text", async () => {
    const admin = await createAuthenticatedClient("admin")
    await admin.patch("/company", { name: "<b>Stone</b> & Sons" })

    const { email } = await inviteMember(admin)

    const { html } = await waitForMail(smtpServer, email)
    expect(html).toContain("&lt;b&gt;Stone&lt;/b&gt; &amp; Sons")
    expect(html).not.toContain("<b>")
  })

  test("returns a working link when the mail is refused", async () => {
    const admin = await createAuthenticatedClient("admin")

    const { body } = await admin.post("/invitations", {
      email: createEmailAddress(UNDELIVERABLE_DOMAIN),
      role: "field",
    })

    expect(body.isMailSent).toBe(false)
    expect((await acceptInvitation(getLinkToken(body.url))).status).toBe(200)
  })

  test("stores the token nowhere, also with an Idempotency-Key", async () => {
    const { admin, server, companyId } = await createTestCompany()

    const { body } = await admin.post(
      "/invitations",
      { email: createEmailAddress(), role: "field" },
      { "Idempotency-Key": randomUUID() },
    )

    expect(
      await listTablesThatMention(server, companyId, [String(getLinkToken(body.url))]),
    ).toEqual([])
  })

  test("refuses someone who is already a member", async () => {
    const { admin, field } = await createTestCompany()

    const { body } = await admin.post("/invitations", {
      email: field.email.toUpperCase(),
      role: "admin",
    })

    expect(body.code).toBe("already_member")
  })

  test("refuses an unknown role", async () => {
    const admin = await createAuthenticatedClient("admin")

    const { body } = await admin.post("/invitations", {
      email: createEmailAddress(),
      role: "owner",
    })

    expect(body).toMatchObject({ status: 422, errors: [{ path: "role" }] })
  })
})

describe("an open invitation", () => {
  test("is listed as expired after its expiry", async () => {
    const admin = await createAuthenticatedClient("admin")
    const { id } = await inviteMember(admin)

    await expireInvitation(admin, id)

    expect((await admin.get("/invitations")).body.items).toMatchObject([{ id, isExpired: true }])
  })

  test("gets a new link on resend, which ends the old one", async () => {
    const admin = await createAuthenticatedClient("admin")
    const { id, email, token } = await inviteMember(admin)

    await admin.post(`/invitations/${id}/resend`)

    const { link } = await waitForMail(smtpServer, email, 2)
    expect((await acceptInvitation(token)).body.code).toBe("invitation_invalid")
    expect((await acceptInvitation(getLinkToken(link))).status).toBe(200)
  })

  test("stops working when it is revoked", async () => {
    const admin = await createAuthenticatedClient("admin")
    const { id, token } = await inviteMember(admin)

    await admin.delete(`/invitations/${id}`)

    expect((await acceptInvitation(token)).body.code).toBe("invitation_invalid")
  })

  test("previews its company, email and role", async () => {
    const { email, token } = await inviteMember(
      await createAuthenticatedClient("admin"),
      undefined,
      "reviewer",
    )

    const { body } = await (await createAnonymousClient()).post("/invitations/preview", { token })

    expect(body).toEqual({
      companyName: "Keystone Masonry",
      email,
      role: "reviewer",
      hasAccount: false,
    })
  })
})

describe("POST /invitations/accept", () => {
  test("signs a new user in with the invited role", async () => {
    const { admin, server, companyId } = await createTestCompany()
    const { email, token } = await inviteMember(admin, undefined, "reviewer")

    const { body } = await acceptInvitation(token)

    expect((await createClient(server, body.token).get("/me")).body).toMatchObject({
      user: { name: "Luis Peña", email, role: "reviewer", canSendTexts: false },
      company: { id: companyId },
    })
  })

  test("accepts one of two simultaneous uses of a link", async () => {
    const { token } = await inviteMember(await createAuthenticatedClient("admin"))

    const responses = await Promise.all([acceptInvitation(token), acceptInvitation(token)])

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1)
  })

  test("joins one of two companies whose links are used at once", async () => {
    const { email, token } = await inviteMember(await createAuthenticatedClient("admin"))
    const otherInvitation = await inviteMember(await createAuthenticatedClient("admin"), email)

    const responses = await Promise.all([
      acceptInvitation(token),
      acceptInvitation(otherInvitation.token),
    ])

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 409]))
  })

  test("refuses an expired link", async () => {
    const admin = await createAuthenticatedClient("admin")
    const { id, token } = await inviteMember(admin)
    await expireInvitation(admin, id)

    expect((await acceptInvitation(token)).body.code).toBe("invitation_invalid")
  })

  test("keeps the link when the password is too short", async () => {
    const { token } = await inviteMember(await createAuthenticatedClient("admin"))

    expect((await acceptInvitation(token, { password: "short" })).status).toBe(422)
    expect((await acceptInvitation(token)).status).toBe(200)
  })

  test("never replaces the password of an existing account", async () => {
    const { admin, field } = await createTestCompany()
    await admin.delete(`/members/${field.userId}`)
    const { token } = await inviteMember(admin, field.email)

    const { body } = await acceptInvitation(token)

    expect(body.code).toBe("invalid_credentials")
    expect((await attemptSignIn(field)).status).toBe(200)
  })

  test("takes a removed member back with their own password", async () => {
    const { admin, field, companyId } = await createTestCompany()
    await admin.delete(`/members/${field.userId}`)
    const { token } = await inviteMember(admin, field.email)

    await acceptInvitation(token, { password: field.password })

    expect((await field.get("/me")).body.company.id).toBe(companyId)
  })

  test("refuses a member of another company", async () => {
    const outsider = await createAuthenticatedClient("field")
    const { token } = await inviteMember(await createAuthenticatedClient("admin"), outsider.email)

    const { body } = await acceptInvitation(token, { password: outsider.password })

    expect(body.code).toBe("already_in_company")
  })
})

import { describe, expect, test } from "vitest"

import { acceptInvitation, inviteMember, openSecondSession, queryRows } from "../../test/accounts"
import { createTestCompany, type TestClient } from "../../test/client"
import { addNote, createLead, getLead, readChanges } from "../../test/records"

function changeMember(admin: TestClient, { userId }: TestClient, changes: object) {
  return admin.patch(`/members/${userId}`, changes)
}

async function createAssignedLead(assignee: TestClient) {
  const lead = await createLead(assignee)
  await assignee.patch(`/leads/${lead.id}`, { assignedToId: assignee.userId })
  return lead
}

test("GET /members lists the company's own members by name", async () => {
  const { admin, field, reviewer } = await createTestCompany()
  await createTestCompany()

  const { body } = await field.get("/members")

  expect(body.items).toMatchObject([
    { id: admin.userId },
    { id: reviewer.userId },
    { id: field.userId },
  ])
})

describe("PATCH /members/:id", () => {
  test("applies a new role to the member's next request", async () => {
    const { admin, field } = await createTestCompany()

    await changeMember(admin, field, { role: "reviewer" })

    expect((await field.get("/leads")).body.code).toBe("forbidden")
  })

  test("changes canSendTexts and keeps the role", async () => {
    const { admin, field } = await createTestCompany()

    await changeMember(admin, field, { canSendTexts: false })

    expect((await field.get("/me")).body.user).toMatchObject({ role: "field", canSendTexts: false })
  })

  test("lets the last admin change their own canSendTexts", async () => {
    const { admin } = await createTestCompany()

    expect((await changeMember(admin, admin, { canSendTexts: false })).status).toBe(200)
  })

  test("never lets a reviewer send texts", async () => {
    const { admin, reviewer } = await createTestCompany()

    expect((await changeMember(admin, reviewer, { canSendTexts: true })).body.canSendTexts).toBe(
      false,
    )
  })

  test("unassigns the leads of someone who becomes a reviewer", async () => {
    const { admin, field } = await createTestCompany()
    const lead = await createAssignedLead(field)

    await changeMember(admin, field, { role: "reviewer" })

    expect((await getLead(admin, lead.id)).assignedToId).toBeNull()
  })

  test("refuses to demote the last admin", async () => {
    const { admin } = await createTestCompany()

    expect((await changeMember(admin, admin, { role: "field" })).body.code).toBe("last_admin")
  })

  test("keeps one admin when two demote each other at once", async () => {
    const { admin, field, companyId } = await createTestCompany()
    await changeMember(admin, field, { role: "admin" })

    await Promise.all([
      changeMember(admin, field, { role: "field" }),
      changeMember(field, admin, { role: "field" }),
    ])

    expect(
      await queryRows(admin, "select from users where company_id = $1 and role = 'admin'", [
        companyId,
      ]),
    ).toHaveLength(1)
  })

  test("refuses an unknown role", async () => {
    const { admin, field } = await createTestCompany()

    expect((await changeMember(admin, field, { role: "owner" })).status).toBe(422)
  })
})

describe("DELETE /members/:id", () => {
  test("ends access on the next request", async () => {
    const { admin, field } = await createTestCompany()

    await admin.delete(`/members/${field.userId}`)

    expect((await field.get("/leads")).body).toMatchObject({
      code: "no_company",
      detail: "Ask your admin for an invite",
    })
  })

  test("leaves an account that signs in to no company", async () => {
    const { admin, field } = await createTestCompany()

    await admin.delete(`/members/${field.userId}`)

    expect((await (await openSecondSession(field)).get("/me")).body.company).toBeNull()
  })

  test("keeps the member's history", async () => {
    const { admin, field } = await createTestCompany()
    const lead = await createLead(field)
    await addNote(field, lead.id, "Lintel is rusted")

    await admin.delete(`/members/${field.userId}`)

    expect((await getLead(admin, lead.id)).activities).toContainEqual(
      expect.objectContaining({ body: "Lintel is rusted", createdByName: field.member.name }),
    )
  })

  test("sends the member's leads to other devices as unassigned", async () => {
    const { admin, field } = await createTestCompany()
    const lead = await createAssignedLead(field)
    const { cursor } = await readChanges(admin)

    await admin.delete(`/members/${field.userId}`)

    expect((await readChanges(admin, cursor)).summaries.lead).toMatchObject([
      { id: lead.id, assignedToId: null },
    ])
  })

  test("answers the member's waiting change feed with no_company", async () => {
    const { admin, field } = await createTestCompany()
    const waitingFeed = field.get(`/sync/changes?cursor=${(await readChanges(field)).cursor}`)
    await readChanges(field)

    await admin.delete(`/members/${field.userId}`)

    expect((await waitingFeed).body.code).toBe("no_company")
  })

  test("ends the invitation links that a removed admin has seen", async () => {
    const { admin, field } = await createTestCompany()
    await changeMember(admin, field, { role: "admin" })
    const { token } = await inviteMember(field, undefined, "admin")

    await admin.delete(`/members/${field.userId}`)

    expect((await acceptInvitation(token)).body.code).toBe("invitation_invalid")
  })

  test("refuses to remove the last admin", async () => {
    const { admin } = await createTestCompany()

    expect((await admin.delete(`/members/${admin.userId}`)).body.code).toBe("last_admin")
  })
})

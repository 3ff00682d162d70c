import { expect, test } from "vitest"

import { attemptSignIn, queryRows } from "../../test/accounts"
import { createLeadOwner, listStoredKeys, uploadAttachment } from "../../test/attachments"
import { createTestCompany, type TestClient } from "../../test/client"
import { hashCompanyRows } from "../../test/every-route/company-rows"
import { addNote, createLead, getLead } from "../../test/records"
import { waitForJobs } from "../../test/server"

const COMPANY_NAME = "Keystone Masonry"

function deleteAccount(client: TestClient, fields: object = {}) {
  return client.post("/auth/delete-account", { password: client.password, ...fields })
}

test("ends the session and the password", async () => {
  const { field } = await createTestCompany()

  await deleteAccount(field)

  expect((await field.get("/me")).status).toBe(401)
  expect((await attemptSignIn(field)).status).toBe(401)
})

test("leaves the user's notes with the company, under their name", async () => {
  const { admin, field } = await createTestCompany()
  const lead = await createLead(field)
  await addNote(field, lead.id, "Chimney leans")

  await deleteAccount(field)

  expect((await getLead(admin, lead.id)).activities).toContainEqual(
    expect.objectContaining({ body: "Chimney leans", createdByName: field.member.name }),
  )
})

test("deletes an account that has no company", async () => {
  const { admin, field } = await createTestCompany()
  await admin.delete(`/members/${field.userId}`)

  await deleteAccount(field)

  expect((await attemptSignIn(field)).status).toBe(401)
})

test("refuses a wrong password", async () => {
  const { field } = await createTestCompany()

  expect((await deleteAccount(field, { password: "wrong" })).body.code).toBe("wrong_password")
})

test("refuses the last admin who does not name the company", async () => {
  const { admin } = await createTestCompany()

  expect((await deleteAccount(admin)).body.code).toBe("last_admin")
})

test("refuses the last admin who names another company", async () => {
  const { admin } = await createTestCompany()

  expect((await deleteAccount(admin, { companyName: "Keystone" })).body.code).toBe(
    "company_name_mismatch",
  )
})

test("keeps a named company that has another admin", async () => {
  const { admin, field, companyId } = await createTestCompany()
  await admin.patch(`/members/${field.userId}`, { role: "admin" })

  await deleteAccount(admin, { companyName: COMPANY_NAME })

  expect((await field.get("/me")).body.company.id).toBe(companyId)
})

test("keeps a company that a field user names", async () => {
  const { admin, field, companyId } = await createTestCompany()

  await deleteAccount(field, { companyName: COMPANY_NAME })

  expect((await admin.get("/me")).body.company.id).toBe(companyId)
})

test("deletes every row of the company that its last admin names", async () => {
  const { admin, companyId, server } = await createTestCompany({ seed: "sample" })
  await waitForJobs(server)

  await deleteAccount(admin, { companyName: " keystone masonry " })

  expect(await queryRows(admin, "select from companies where id = $1", [companyId])).toEqual([])
  expect(new Set(Object.values(await hashCompanyRows(server, companyId)))).toEqual(new Set([null]))
})

test("deletes the files of that company and of no other", async () => {
  const company = await createLeadOwner()
  const otherCompany = await createLeadOwner()
  for (const { client, owner } of [company, otherCompany]) await uploadAttachment(client, owner)

  await deleteAccount(company.admin, { companyName: COMPANY_NAME })
  await waitForJobs(company.server)

  expect(await listStoredKeys(company.server, company.companyId)).toEqual([])
  expect(await listStoredKeys(company.server, otherCompany.companyId)).not.toEqual([])
})

test("leaves the other members of a deleted company their accounts", async () => {
  const { admin, field } = await createTestCompany()

  await deleteAccount(admin, { companyName: COMPANY_NAME })

  expect((await field.get("/me")).body).toMatchObject({ user: { id: field.userId }, company: null })
})

import { randomUUID } from "node:crypto"
import { readdir } from "node:fs/promises"
import { request as sendHttpRequest } from "node:http"

import { MAX_ATTACHMENT_BYTE_COUNT } from "@wythe/domain/attachments"
import { afterEach, expect, test, vi } from "vitest"

import {
  createLeadOwner,
  createUploadForm,
  createWavFile,
  downloadAttachment,
  listStoredKeys,
  sendUpload,
  uploadAttachment,
} from "../../test/attachments"
import { createLead, createProperty, getLead, listActivityBodies } from "../../test/records"
import { createTemporaryDirectory, waitUntil } from "../../test/server"

afterEach(() => {
  vi.unstubAllEnvs()
  vi.restoreAllMocks()
})

async function useEmptyTemporaryDirectory() {
  const directory = await createTemporaryDirectory()
  vi.stubEnv("TMPDIR", directory)
  return directory
}

/** Starts an upload and sends the first half of its body. */
async function startPartialUpload(client, upload, contentLength?: number) {
  const encodedForm = new Response(await createUploadForm(upload))
  const body = Buffer.from(await encodedForm.arrayBuffer())
  const request = sendHttpRequest(`${client.server.url}/api/attachments`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${client.token}`,
      "content-type": encodedForm.headers.get("content-type"),
      "content-length": contentLength ?? body.length,
    },
  })
  const status = new Promise((resolve) => {
    request.on("response", (response) => resolve(response.statusCode))
    request.on("error", () => resolve("aborted"))
  })
  request.write(body.subarray(0, body.length / 2))
  return { request, status }
}

test("lists an upload on its lead, with an activity", async () => {
  const { client, owner } = await createLeadOwner()

  const attachment = await uploadAttachment(client, { ...owner, fileName: "Muñoz chimney.jpg" })

  expect((await getLead(client, owner.ownerId)).attachments).toEqual([attachment])
  expect(await listActivityBodies(client, owner.ownerId, "attachment")).toEqual([
    "Attached Muñoz chimney.jpg",
  ])
})

test("lists an upload on its property", async () => {
  const { client } = await createLeadOwner()
  const property = await createProperty(client)

  const attachment = await uploadAttachment(client, { ownerType: "property", ownerId: property.id })

  expect((await client.get(`/properties/${property.id}`)).body.attachments).toEqual([attachment])
})

test("attaches a file to the lead that its owner was merged into", async () => {
  const { client } = await createLeadOwner()
  const lead = await createLead(client, { phone: "6105550142" })
  const aliasId = randomUUID()
  await createLead(client, { id: aliasId, phone: "6105550142" })

  const attachment = await uploadAttachment(client, { ownerType: "lead", ownerId: aliasId })

  expect(attachment.ownerId).toBe(lead.id)
})

test.each([
  ["with", { "idempotency-key": "upload-1" }],
  ["without", {}],
])("stores parallel replays once, %s an Idempotency-Key", async (_description, headers) => {
  const { client, server, companyId, owner } = await createLeadOwner()
  const upload = { ...owner, id: randomUUID(), fileName: "call.wav", content: createWavFile() }

  const responses = await Promise.all([1, 2, 3].map(() => sendUpload(client, upload, headers)))

  const { attachments } = await getLead(client, owner.ownerId)
  expect(responses.map((response) => response.body)).toEqual([
    attachments[0],
    attachments[0],
    attachments[0],
  ])
  expect(await listActivityBodies(client, owner.ownerId, "attachment")).toHaveLength(1)
  expect(await listStoredKeys(server, companyId)).toEqual([attachments[0].storageKey])
})

test("refuses other content under a used id", async () => {
  const { client, owner } = await createLeadOwner()
  const { id } = await uploadAttachment(client, owner)

  const response = await sendUpload(client, { ...owner, id, content: createWavFile() })

  expect(response.body.code).toBe("attachment_id_taken")
})

test("stores one whole file when an upload is cut halfway and retried", async () => {
  const { client, server, companyId, owner } = await createLeadOwner()
  const temporaryDirectory = await useEmptyTemporaryDirectory()
  const upload = {
    ...owner,
    id: randomUUID(),
    fileName: "call.wav",
    content: createWavFile(500_000),
  }
  const { request } = await startPartialUpload(client, upload)
  await waitUntil(async () => expect(await readdir(temporaryDirectory)).toHaveLength(1))
  request.destroy()

  const attachment = await uploadAttachment(client, upload)

  expect((await downloadAttachment(client, attachment.id)).bytes.equals(upload.content)).toBe(true)
  expect(await listStoredKeys(server, companyId)).toEqual([attachment.storageKey])
  await waitUntil(async () => expect(await readdir(temporaryDirectory)).toEqual([]))
})

test("leaves no file behind when the owner does not exist", async () => {
  const { client, server, companyId } = await createLeadOwner()

  const response = await sendUpload(client, { ownerType: "lead", ownerId: randomUUID() })

  expect(response.status).toBe(404)
  expect(await listStoredKeys(server, companyId)).toEqual([])
})

test("deletes the temporary file of an upload with an invalid field", async () => {
  const { client, owner } = await createLeadOwner()
  const temporaryDirectory = await useEmptyTemporaryDirectory()

  const response = await sendUpload(client, { ...owner, ownerType: "invoice" })

  expect(response.body).toMatchObject({ status: 422, errors: [{ path: "ownerType" }] })
  await waitUntil(async () => expect(await readdir(temporaryDirectory)).toEqual([]))
})

test("refuses a request without a file", async () => {
  const { client, owner } = await createLeadOwner()
  const form = await createUploadForm(owner)
  form.delete("file")

  const response = await client.post("/attachments", form)

  expect(response.body).toMatchObject({
    status: 422,
    detail: expect.stringContaining("Choose a file"),
  })
})

test("refuses a multipart body without a boundary", async () => {
  const { client } = await createLeadOwner()

  const response = await client.post("/attachments", {}, { "content-type": "multipart/form-data" })

  expect(response.body.code).toBe("malformed_request")
})

test.each([
  [MAX_ATTACHMENT_BYTE_COUNT, 200],
  [MAX_ATTACHMENT_BYTE_COUNT + 1, 413],
])("answers a file of %i bytes with %i", async (byteCount, expectedStatus) => {
  const { client, owner } = await createLeadOwner()

  const response = await sendUpload(client, {
    ...owner,
    fileName: "call.wav",
    content: createWavFile(byteCount),
  })

  expect(response.status).toBe(expectedStatus)
})

test("refuses a far larger upload before its body has arrived", async () => {
  const { client, owner } = await createLeadOwner()

  const { request, status } = await startPartialUpload(
    client,
    owner,
    10 * MAX_ATTACHMENT_BYTE_COUNT,
  )

  expect(await status).toBe(413)
  request.destroy()
})

test("reports a full disk, and keeps neither a row nor a part of the file", async () => {
  const { client, server, companyId, owner } = await createLeadOwner()
  const cause = Object.assign(new Error("no space left on device"), { code: "ENOSPC" })
  vi.spyOn(server.dependencies.storage, "write").mockRejectedValueOnce(
    new Error("cannot write file", { cause }),
  )

  const response = await sendUpload(client, owner)

  expect(response.body).toMatchObject({ status: 507, code: "storage_full" })
  expect((await getLead(client, owner.ownerId)).attachments).toEqual([])
  expect(await listStoredKeys(server, companyId)).toEqual([])
})

test("deletes an attachment's files after its row", async () => {
  const { client, server, companyId, owner } = await createLeadOwner()
  const attachment = await uploadAttachment(client, owner)

  await client.delete(`/attachments/${attachment.id}`)

  expect((await getLead(client, owner.ownerId)).attachments).toEqual([])
  await waitUntil(async () => expect(await listStoredKeys(server, companyId)).toEqual([]))
})

test("acknowledges deleting an attachment that another device deleted", async () => {
  const { client, admin, owner } = await createLeadOwner()
  const attachment = await uploadAttachment(client, owner)
  await admin.delete(`/attachments/${attachment.id}`)

  expect((await client.delete(`/attachments/${attachment.id}`)).status).toBe(200)
})

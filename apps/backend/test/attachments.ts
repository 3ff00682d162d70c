import { randomUUID } from "node:crypto"

import sharp from "sharp"

import { createTestCompany, requireSuccess, type TestClient } from "./client"
import { createLead } from "./records"
import type { TestServer } from "./server"

export type Upload = {
  ownerType: string
  ownerId: string
  id?: string
  groupId?: string
  fileName?: string
  content?: Uint8Array
}

export function createImage(width = 64, height = 48, background = "#b4432b") {
  return sharp({ create: { width, height, channels: 3, background } })
}

/** An ISO media file, as MP4 and HEIC are, with `brand` and no tracks. */
export function createIsoMediaFile(brand: string) {
  return Buffer.concat([
    Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0${brand}isom`),
    Buffer.alloc(200),
  ])
}

export function createWavFile(byteCount = 1000) {
  return Buffer.concat([Buffer.from("RIFF\0\0\0\0WAVEfmt ")], byteCount)
}

export async function createUploadForm({
  id = randomUUID(),
  fileName = "wall.jpg",
  content,
  ...fields
}: Upload) {
  const form = new FormData()
  for (const [name, value] of Object.entries({ id, ...fields })) form.set(name, value)
  form.set("file", new Blob([content ?? (await createImage().jpeg().toBuffer())]), fileName)
  return form
}

/** Uploads `content`, or a small JPEG. */
export async function sendUpload(
  client: TestClient,
  upload: Upload,
  headers?: Record<string, string>,
) {
  return client.post("/attachments", await createUploadForm(upload), headers)
}

export function uploadAttachment(client: TestClient, upload: Upload) {
  return requireSuccess(sendUpload(client, upload))
}

/** A new company with one lead to attach files to. */
export async function createLeadOwner(server?: TestServer) {
  const company = await createTestCompany({ server })
  const lead = await createLead(company.field)
  return { ...company, client: company.field, owner: { ownerType: "lead", ownerId: lead.id } }
}

/** Fetches a signed URL without a token. */
export async function fetchSignedUrl(
  client: TestClient,
  url: string,
  headers?: Record<string, string>,
) {
  const response = await fetch(new URL(url, client.server.url), { headers })
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  }
}

export async function getAttachmentUrl(
  client: TestClient,
  attachmentId: string,
  variant = "original",
): Promise<string> {
  return (await requireSuccess(client.get(`/attachments/${attachmentId}/url?variant=${variant}`)))
    .url
}

export async function downloadAttachment(
  client: TestClient,
  attachmentId: string,
  variant = "original",
) {
  return fetchSignedUrl(client, await getAttachmentUrl(client, attachmentId, variant))
}

export async function listStoredKeys(server: TestServer, companyId: string) {
  const { objects } = await server.dependencies.storage.disk.listAll(companyId, { recursive: true })
  return [...objects].flatMap((object) => (object.isFile ? [object.key] : []))
}

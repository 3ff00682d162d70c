import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import path from "node:path"

import { extractText } from "unpdf"

import type { ApiClient } from "../../e2e/support/api-client"
import { ROOT_DIRECTORY } from "./server-process"
import { waitUntil } from "./wait-until"

const UPLOAD_TIMEOUT_MS = 60_000

export const FINDING_TITLE = "Broken crown"

export const SAMPLE_FINDING = {
  assemblyKind: "chimney",
  assembly: "Chimney A",
  conditionCode: null,
  title: FINDING_TITLE,
  severity: "high",
  location: "Top",
  notes: "",
  repair: "Recast the crown",
  quantity: null,
  quantityUnit: null,
} as const

export async function readSamplePhoto() {
  return {
    name: "wall.png",
    mimeType: "image/png",
    buffer: await readFile(path.join(ROOT_DIRECTORY, "apps/mobile/assets/icon.png")),
  }
}

/** Creates a property with a draft inspection that has one finding and one photo. */
export async function createDraftInspection(api: ApiClient) {
  const property = await api.post("/properties", {
    id: randomUUID(),
    address: "418 Orchard Lane, Media, PA 19063",
  })
  const { id: inspectionId } = await api.post("/inspections", {
    id: randomUUID(),
    propertyId: property.id,
  })
  const finding = await api.put(
    `/inspections/${inspectionId}/findings/${randomUUID()}`,
    SAMPLE_FINDING,
  )
  const fields = {
    id: randomUUID(),
    ownerType: "inspection",
    ownerId: inspectionId,
    groupId: finding.id,
  }
  const file = await readSamplePhoto()
  // A device repeats a failed upload under the same id, and a store that has just started can fail one.
  const photo = await waitUntil(() => api.upload("/attachments", fields, file), UPLOAD_TIMEOUT_MS)
  return { inspectionId, photoId: photo.id }
}

export async function completeInspection(api: ApiClient, inspectionId: string): Promise<string> {
  return (await api.post(`/inspections/${inspectionId}/complete`, { reportId: randomUUID() })).id
}

export async function downloadOriginal(api: ApiClient, attachmentId: string) {
  return api.download((await api.get(`/attachments/${attachmentId}/url?variant=original`)).url)
}

export async function readReportText(api: ApiClient, reportId: string) {
  const pdf = await api.download((await api.get(`/reports/${reportId}/pdf-url`)).url)
  return (await extractText(new Uint8Array(pdf), { mergePages: true })).text
}

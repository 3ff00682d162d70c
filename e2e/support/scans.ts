import { randomUUID } from "node:crypto"

import { expect } from "@playwright/test"

import type { ApiClient } from "./api-client"
import type { TestFile } from "./files"

/** Creates a draft through the API, with one section for each key of `photosBySection`. */
export async function createDraftScan(
  api: ApiClient,
  photosBySection: Record<string, TestFile[]> = {},
) {
  const address = "418 Orchard Lane, Media, PA 19063"
  const { id: propertyId } = await api.post("/properties", { id: randomUUID(), address })
  const { id: scanId } = await api.post("/scans", { id: randomUUID(), propertyId })
  for (const [name, photos] of Object.entries(photosBySection)) {
    const groupId = randomUUID()
    await api.put(`/scans/${scanId}/sections/${groupId}`, { name, assemblyKind: "chimney" })
    for (const photo of photos) {
      await api.upload(
        "/attachments",
        { id: randomUUID(), ownerType: "scan", ownerId: scanId, groupId },
        photo,
      )
    }
  }
  return { propertyId, scanId }
}

/** Submits the draft, and waits for its result. */
export async function analyzeScan(api: ApiClient, scanId: string): Promise<void> {
  await api.post(`/scans/${scanId}/submit`)
  await expect
    .poll(async () => (await api.get(`/scans/${scanId}`)).status, {
      intervals: [100],
      timeout: 120_000,
    })
    .toBe("done")
}

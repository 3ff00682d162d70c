import { randomUUID } from "node:crypto"

import { grantPlan } from "../dev/seed/subscription"
import type { PhotoAnalysis } from "../src/scan-analysis/types"
import { uploadAttachment } from "./attachments"
import { createTestCompany, requireSuccess, type TestClient } from "./client"
import { createProperty } from "./records"
import { waitUntil } from "./server"

export const CRACK_ANALYSIS: PhotoAnalysis = {
  status: "analyzed",
  message: null,
  suggestions: [
    {
      kind: "crack",
      title: "Possible crack or open joint",
      severity: "moderate",
      location: "Center of the photo",
      outline: [
        { x: 0.4, y: 0.2 },
        { x: 0.6, y: 0.2 },
        { x: 0.5, y: 0.8 },
      ],
    },
  ],
}

export function sendSection(
  client: TestClient,
  scanId: string,
  name: string,
  id: string = randomUUID(),
) {
  return client.put(`/scans/${scanId}/sections/${id}`, { name, assemblyKind: "chimney" })
}

export function getScan(client: TestClient, scanId: string) {
  return requireSuccess(client.get(`/scans/${scanId}`))
}

export function waitForStatus(client: TestClient, scanId: string, expectedStatus: string) {
  return waitUntil(async () => {
    const scan = await getScan(client, scanId)
    if (scan.status !== expectedStatus)
      throw new Error(`status is ${scan.status}, expected ${expectedStatus}`)
    return scan
  })
}

/** A new company on the 20-photo plan, with a draft whose "Chimney A" has `photoCount` photos. */
export async function createDraftScan(photoCount = 1) {
  const company = await createTestCompany()
  const client = company.field
  const changePlan = (plan?: Parameters<typeof grantPlan>[2]) =>
    grantPlan(company.server.dependencies, company.companyId, plan)
  await changePlan()
  const { id: propertyId } = await createProperty(client)
  const { id: scanId } = await requireSuccess(
    client.post("/scans", { id: randomUUID(), propertyId }),
  )
  const section = await requireSuccess(sendSection(client, scanId, "Chimney A"))
  const photoOwner = { ownerType: "scan", ownerId: scanId, groupId: section.id }
  const photos = []
  for (let index = 0; index < photoCount; index++)
    photos.push(await uploadAttachment(client, photoOwner))
  return { ...company, client, propertyId, scanId, section, photoOwner, photos, changePlan }
}

export async function analyzeScan(client: TestClient, scanId: string) {
  await requireSuccess(client.post(`/scans/${scanId}/submit`))
  return waitForStatus(client, scanId, "done")
}

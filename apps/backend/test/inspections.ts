import { randomUUID } from "node:crypto"

import { extractText } from "unpdf"

import { fetchSignedUrl } from "./attachments"
import { createTestCompany, requireSuccess, type TestClient } from "./client"
import { createProperty } from "./records"

export const FINDING_FIELDS = {
  assemblyKind: "chimney",
  assembly: "Chimney A",
  conditionCode: "crown_broken",
  title: "Broken crown",
  severity: "high",
  location: "North face",
  notes: "",
  repair: "Recast the crown.",
  quantity: 1,
  quantityUnit: "each",
}

export async function createInspection(client: TestClient, propertyId?: string) {
  return requireSuccess(
    client.post("/inspections", {
      id: randomUUID(),
      propertyId: propertyId ?? (await createProperty(client)).id,
    }),
  )
}

export function getInspection(client: TestClient, inspectionId: string) {
  return requireSuccess(client.get(`/inspections/${inspectionId}`))
}

export function addFinding(client: TestClient, inspectionId: string, fields: object = {}) {
  return requireSuccess(
    client.put(`/inspections/${inspectionId}/findings/${randomUUID()}`, {
      ...FINDING_FIELDS,
      ...fields,
    }),
  )
}

export function completeInspection(client: TestClient, inspectionId: string, fields: object = {}) {
  return requireSuccess(
    client.post(`/inspections/${inspectionId}/complete`, { reportId: randomUUID(), ...fields }),
  )
}

/** A new company with a draft inspection that has one finding. */
export async function createDraft(findingFields: object = {}) {
  const company = await createTestCompany()
  const inspection = await createInspection(company.field)
  const finding = await addFinding(company.field, inspection.id, findingFields)
  const photoOwner = { ownerType: "inspection", ownerId: inspection.id, groupId: finding.id }
  return { ...company, client: company.field, inspection, finding, photoOwner }
}

export async function downloadReportPdf(client: TestClient, reportId: string) {
  const { url } = await requireSuccess(client.get(`/reports/${reportId}/pdf-url`))
  return fetchSignedUrl(client, url)
}

/** Returns each page's text, with line breaks as spaces. */
export async function extractPageTexts(pdf: Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf))
  return text.map((pageText) => pageText.replace(/\s+/g, " "))
}

export async function readReportText(client: TestClient, reportId: string) {
  return (await extractPageTexts((await downloadReportPdf(client, reportId)).bytes)).join(" ")
}

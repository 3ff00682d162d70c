import { randomUUID } from "node:crypto"

import { CURRENT_QA_TEMPLATE } from "@wythe/domain/qa"

import { fetchSignedUrl } from "./attachments"
import { createTestCompany, requireSuccess, type TestClient } from "./client"
import { extractPageTexts } from "./inspections"
import { createProperty } from "./records"

export const DISCREPANCY_FIELDS = {
  itemCode: "II-36",
  description: "Head joints are ⅞ in.",
  location: "North wall",
  correctiveAction: "Relay the top two courses",
}

export function buildAnswer(itemCode: string, value: string | null, fields: object = {}) {
  return { id: randomUUID(), itemCode, change: { field: "result", value }, ...fields }
}

/** Creates a record in `company`, with one function for each request about it. */
export async function createQaRecord(
  company: Awaited<ReturnType<typeof createTestCompany>>,
  fields: object = {},
) {
  const { field, admin, reviewer } = company
  const property = await createProperty(field)
  const newRecord = {
    id: randomUUID(),
    propertyId: property.id,
    projectName: "Millrace parapet",
    ...fields,
  }
  const summary = await requireSuccess(field.post("/qa-records", newRecord))
  const path = `/qa-records/${summary.id}`
  const getDetail = () => requireSuccess(field.get(path))
  return {
    ...company,
    id: summary.id,
    path,
    newRecord,
    summary,
    getDetail,
    listResponses: async () => (await requireSuccess(field.get(`${path}/responses`))).items,
    sendEdits: (edits: object[], headers?: Record<string, string>, client = field) =>
      client.post(`${path}/responses`, { edits }, headers),
    saveDiscrepancy: (id: string, changes: object = {}, headers?: Record<string, string>) =>
      field.put(`${path}/discrepancies/${id}`, { ...DISCREPANCY_FIELDS, ...changes }, headers),
    resolve: (discrepancyId: string, changes: object = {}) =>
      field.post(`${path}/resolutions`, {
        id: randomUUID(),
        discrepancyId,
        action: "Relaid both courses",
        resolved: true,
        ...changes,
      }),
    assignReviewer: (isAssigned = true) =>
      field.put(`${path}/reviewers/${reviewer.userId}`, { isAssigned }),
    async approve(
      kind: string,
      changes: object = {},
      client: TestClient = admin,
      headers?: Record<string, string>,
    ) {
      const { revision } = await getDetail()
      const approval = {
        id: randomUUID(),
        kind,
        revision,
        signerName: `Signer of ${kind}`,
        signature: "M20 200L300 40L560 220",
      }
      return client.post(`${path}/approvals`, { ...approval, ...changes }, headers)
    },
    close: async (changes: object = {}) =>
      field.post(`${path}/close`, { revision: (await getDetail()).revision, ...changes }),
    reopen: (note?: string) => field.post(`${path}/reopen`, { note }),
    async readPdfText(client = field) {
      const { url } = await requireSuccess(client.get(`${path}/pdf-url`))
      return (await extractPageTexts((await fetchSignedUrl(client, url)).bytes)).join(" ")
    },
  }
}

export type TestQaRecord = Awaited<ReturnType<typeof createQaRecord>>

export async function createOpenRecord(fields: object = {}) {
  return createQaRecord(await createTestCompany(), fields)
}

/** Passes every item, and records both approvals. */
export async function prepareToClose(record: TestQaRecord) {
  await requireSuccess(
    record.sendEdits(CURRENT_QA_TEMPLATE.items.map((item) => buildAnswer(item.code, "pass"))),
  )
  await requireSuccess(record.approve("qc"))
  await requireSuccess(record.approve("owner"))
  return record
}

export async function createClosedRecord() {
  const record = await prepareToClose(await createOpenRecord())
  return { ...record, summary: await requireSuccess(record.close()) }
}

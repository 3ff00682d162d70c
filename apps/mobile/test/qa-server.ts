import { randomUUID } from "node:crypto"

import { calculateQaCounts, CURRENT_QA_TEMPLATE, QA_APPROVAL_KINDS } from "@wythe/domain/qa"

import { buildPropertySummary, TIMESTAMP } from "./builders"
import { createStubServer } from "./stub-server"

function buildAuthored(fields = {}) {
  return {
    id: randomUUID(),
    createdBy: "other-user",
    createdByName: "Lee Park",
    createdAt: TIMESTAMP,
    ...fields,
  }
}

export function buildAnswer(itemCode, value, fields = {}) {
  const change = { field: "result", value }
  return buildAuthored({ itemCode, change, replacedEditId: null, revision: 1, ...fields })
}

export function buildDiscrepancy(itemCode) {
  return buildAuthored({
    itemCode,
    description: "Old drawings",
    location: "Trailer",
    correctiveAction: "Print revision C",
    version: 1,
  })
}

/** The content of a record that is ready to close. */
export function buildApprovedContent() {
  return {
    edits: CURRENT_QA_TEMPLATE.items.map((item) => buildAnswer(item.code, "pass")),
    approvals: QA_APPROVAL_KINDS.map((kind) =>
      buildAuthored({ kind, signerName: "Walter Brandt", signature: "M0 0L90 90", revision: 1 }),
    ),
  }
}

/** A stub server with one QA record, which its write routes change and publish. */
export function createQaServer(fields = {}) {
  const server = createStubServer()
  const property = buildPropertySummary()
  const record = buildAuthored({
    propertyId: property.id,
    address: property.address,
    projectName: "Millrace parapet",
    jobType: null,
    templateVersion: 1,
    status: "open",
    reportId: null,
    closedAt: null,
    updatedAt: TIMESTAMP,
    revision: 1,
    edits: [],
    discrepancies: [],
    resolutions: [],
    photos: [],
    approvals: [],
    events: [],
    reviewers: [],
    reports: [],
    ...fields,
  })

  function publishRecord(changes = {}) {
    Object.assign(record, changes)
    const {
      id,
      propertyId,
      address,
      projectName,
      templateVersion,
      status,
      closedAt,
      createdAt,
      updatedAt,
    } = record
    const counts = calculateQaCounts({ ...record, templateVersion: 1 })
    const summary = {
      id,
      propertyId,
      address,
      projectName,
      templateVersion,
      status,
      closedAt,
      createdAt,
      updatedAt,
      ...counts,
    }
    server.publish({ summaries: { qaRecord: [summary], property: [property] } })
    return summary
  }

  function appendRows(listName, rows) {
    const createdAt = new Date().toISOString()
    const authoredRows = rows.map((row) =>
      buildAuthored({ createdAt, revision: record.revision, ...row }),
    )
    return publishRecord({ [listName]: [...record[listName], ...authoredRows] })
  }

  const route = "/api/qa-records/:id"
  server.handle(`GET ${route}`, () => record)
  server.handle(`POST ${route}/responses`, ({ body }) => appendRows("edits", body.edits))
  server.handle(`PUT ${route}/discrepancies/:discrepancyId`, ({ params, body }) =>
    appendRows("discrepancies", [{ ...body, id: params.discrepancyId }]),
  )
  server.handle(`POST ${route}/resolutions`, ({ body }) => appendRows("resolutions", [body]))
  server.handle(`POST ${route}/approvals`, ({ body }) => appendRows("approvals", [body]))
  server.handle(`POST ${route}/close`, () =>
    publishRecord({ status: "closed", closedAt: TIMESTAMP }),
  )
  server.handle(`POST ${route}/reopen`, () => publishRecord({ status: "open", closedAt: null }))
  publishRecord()
  return { server, record, property, publishRecord }
}

import { randomUUID } from "node:crypto"

import { buildInspectionReportContent } from "@wythe/domain/inspections"

import { buildPropertySummary } from "./builders"
import { createStubServer } from "./stub-server"

const CREATED_AT = "2027-01-04T15:00:00.000Z"

export function buildFinding(overrides = {}) {
  return {
    id: randomUUID(),
    assemblyKind: "chimney",
    assembly: "Chimney",
    conditionCode: "crown_broken",
    title: "Broken crown",
    severity: "high",
    location: "",
    notes: "",
    repair: "Recast the crown with an overhang and drip edge.",
    quantity: null,
    quantityUnit: "each",
    ...overrides,
  }
}

export function buildPhoto(finding) {
  return { id: randomUUID(), groupId: finding.id }
}

/** A stub server that holds one inspection, applies edits to it and publishes them. */
export function createInspectionServer({ findings = [], photos = [], isComplete = false } = {}) {
  const server = createStubServer()
  const property = buildPropertySummary({ address: "418 Orchard Lane, Media, PA 19063" })
  const inspection = {
    id: randomUUID(),
    propertyId: property.id,
    status: isComplete ? "complete" : "draft",
    findings,
    photos,
    reportId: isComplete ? randomUUID() : null,
    createdByName: "Dana Ortiz",
    createdAt: CREATED_AT,
    completedAt: isComplete ? CREATED_AT : null,
  }

  function updateInspection(changes) {
    Object.assign(inspection, changes)
    server.publish({ invalidations: [{ entityType: "inspection", id: inspection.id }] })
  }

  function buildReport() {
    return {
      id: inspection.reportId,
      propertyId: property.id,
      sourceType: "inspection",
      sourceId: inspection.id,
      handoffStatus: "none",
      address: property.address,
      createdByName: inspection.createdByName,
      generatedAt: CREATED_AT,
      content: buildInspectionReportContent(inspection),
    }
  }

  server.publish({ summaries: { property: [property] } })
  server.handle("GET /api/inspections/:id", () => inspection)
  server.handle("GET /api/reports/:id", buildReport)
  server.handle("GET /api/reports/:id/pdf-url", () => ({
    url: "/api/files/report",
    fileName: "Report.pdf",
  }))
  server.handle("PUT /api/inspections/:id/findings/:findingId", ({ params, body }) => {
    const finding = { ...body, id: params.findingId }
    const findingsById = new Map(
      [...inspection.findings, finding].map((entry) => [entry.id, entry]),
    )
    updateInspection({ findings: [...findingsById.values()] })
    return finding
  })
  server.handle("DELETE /api/inspections/:id/findings/:findingId", ({ params }) => {
    updateInspection({ findings: inspection.findings.filter(({ id }) => id !== params.findingId) })
    return { id: params.findingId }
  })
  server.handle("POST /api/attachments", ({ body }) => {
    updateInspection({ photos: [...inspection.photos, { id: body.id, groupId: body.groupId }] })
    return { id: body.id, byteCount: body.file.length }
  })
  server.handle("DELETE /api/attachments/:id", ({ params }) => {
    updateInspection({ photos: inspection.photos.filter(({ id }) => id !== params.id) })
    return { id: params.id }
  })
  server.handle("POST /api/inspections/:id/complete", ({ body }) => {
    updateInspection({ status: "complete", reportId: body.reportId, completedAt: CREATED_AT })
    return buildReport()
  })
  return { server, inspection, property, buildReport }
}

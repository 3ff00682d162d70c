import { randomUUID } from "node:crypto"

import { countSeverities } from "@wythe/domain/conditions"
import { buildScanReportContent, filterByReviewStatus } from "@wythe/domain/scans"

import { upsertById } from "../src/sync/operations/define"
import { buildCompany, buildPropertySummary } from "./builders"
import { renderApp } from "./render-app"
import { createStubServer } from "./stub-server"

const CREATED_AT = "2027-01-04T15:00:00.000Z"

export const CHIMNEY = { id: randomUUID(), name: "Chimney A", assemblyKind: "chimney" }
export const STEPS = { id: randomUUID(), name: "Front Steps", assemblyKind: "steps" }
export const ANALYZED = { status: "analyzed", message: null }

export function buildScanPhoto(section, analysis = null) {
  return { id: randomUUID(), sectionId: section.id, width: 1200, height: 900, analysis }
}

export function buildSuggestion(photo, overrides = {}) {
  const outline = [
    { x: 0.1, y: 0.1 },
    { x: 0.5, y: 0.1 },
    { x: 0.3, y: 0.6 },
  ]
  return {
    id: randomUUID(),
    sectionId: photo.sectionId,
    isSuggestion: true,
    reviewStatus: "suggested",
    conditionCode: null,
    title: "Possible crack or open joint",
    severity: "moderate",
    location: "Center of the photo",
    notes: "",
    repair: "",
    quantity: null,
    quantityUnit: null,
    crackWidthInches: null,
    photos: [{ attachmentId: photo.id, outline }],
    ...overrides,
  }
}

function summarizeScan({ sections, photos, findings, ...scan }) {
  return {
    ...scan,
    sectionNames: sections.map(({ name }) => name),
    photoIds: photos.map(({ id }) => id),
    unreviewedCount: filterByReviewStatus(findings, "suggested").length,
    severityCounts: countSeverities(filterByReviewStatus(findings, "confirmed")),
    lastActivityAt: scan.createdAt,
  }
}

/** A stub server that holds one scan, applies edits to it and publishes them. */
export function createScanServer({ scanPhotoLimit = 20, ...fields } = {}) {
  const server = createStubServer()
  server.me.company = buildCompany({ scanPhotoLimit, planCode: scanPhotoLimit > 0 ? "crew" : null })
  const property = buildPropertySummary({ address: "418 Orchard Lane, Media, PA 19063" })
  const scan = {
    id: randomUUID(),
    propertyId: property.id,
    status: "draft",
    sections: [CHIMNEY],
    photos: [],
    findings: [],
    submittedAt: null,
    reportId: null,
    completedAt: null,
    createdByName: "Dana Ortiz",
    createdAt: CREATED_AT,
    ...fields,
  }

  function updateScan(changes) {
    Object.assign(scan, changes)
    server.publish({ summaries: { scan: [summarizeScan(scan)] } })
    return scan
  }

  server.publish({ summaries: { property: [property], scan: [summarizeScan(scan)] } })
  server.handle("GET /api/properties/:id", () => ({ ...property, scans: [summarizeScan(scan)] }))
  server.handle("GET /api/scans/:id", () => scan)
  server.handle("POST /api/scans", ({ body }) => updateScan({ ...body, sections: [], photos: [] }))
  server.handle("PUT /api/scans/:id/sections/:sectionId", ({ params, body }) =>
    updateScan({ sections: upsertById(scan.sections, { ...body, id: params.sectionId }) }),
  )
  server.handle("POST /api/attachments", ({ body }) => {
    updateScan({
      photos: [...scan.photos, { ...buildScanPhoto({ id: body.groupId }), id: body.id }],
    })
    return { id: body.id, byteCount: body.file.length }
  })
  server.handle("PATCH /api/scans/:id/photos/:photoId", ({ params, body }) =>
    updateScan({
      photos: scan.photos.map((photo) =>
        photo.id === params.photoId ? { ...photo, ...body } : photo,
      ),
    }),
  )
  server.handle("POST /api/scans/:id/submit", () =>
    updateScan({ status: "processing", submittedAt: new Date().toISOString() }),
  )
  server.handle("PUT /api/scans/:id/findings/:findingId", ({ params, body }) => {
    const isSuggestion = scan.findings.some(
      (finding) => finding.id === params.findingId && finding.isSuggestion,
    )
    return updateScan({
      findings: upsertById(scan.findings, { ...body, id: params.findingId, isSuggestion }),
    })
  })
  server.handle("POST /api/scans/:id/finish", ({ body }) =>
    updateScan({ reportId: body.reportId, completedAt: CREATED_AT }),
  )
  server.handle("GET /api/reports/:id", () => ({
    id: scan.reportId,
    sourceType: "scan",
    sourceId: scan.id,
    propertyId: property.id,
    address: property.address,
    handoffStatus: "none",
    generatedAt: CREATED_AT,
    content: buildScanReportContent(scan),
  }))
  return { server, scan, property, updateScan }
}

/** Opens the screen of a scan that has `fields`. */
export async function renderScan(fields = {}) {
  const context = createScanServer(fields)
  const app = await renderApp({ server: context.server, url: `/scans/${context.scan.id}` })
  return { ...context, app }
}

import type { Schemas } from "../../api/types"
import { defineOperation, upsertById } from "./define"
import { getScanRecord, overlayScan, overlayScanSummary, type ScanTarget } from "./scan-overlays"

export const saveScanFinding = defineOperation<ScanTarget & { finding: Schemas["ScanFinding"] }>({
  type: "scan.saveFinding",
  getRecord: getScanRecord,
  getSubjectId: ({ finding }) => finding.id,
  send: (api, { scanId, finding: { id: findingId, isSuggestion: _isSuggestion, ...body } }) =>
    api.PUT("/api/scans/{id}/findings/{findingId}", {
      params: { path: { id: scanId, findingId } },
      body,
    }),
  sendDelayMs: 500,
  merge: (_earlier, later) => later,
  listOverlays: ({ scanId, finding }) => [
    overlayScan(scanId, ({ findings }) => ({ findings: upsertById(findings, finding) })),
  ],
  describe: ({ finding: { title, location, notes, repair } }) => ({
    title: `Scan finding · ${title || "Condition"}`,
    icon: "camera",
    text: [title, location, notes, repair].filter(Boolean).join("\n"),
  }),
})

export const finishScan = defineOperation<ScanTarget & { reportId: string; summary: string }>({
  type: "scan.finish",
  getRecord: getScanRecord,
  waitsForRecord: true,
  send: (api, { scanId, ...body }) =>
    api.POST("/api/scans/{id}/finish", { params: { path: { id: scanId } }, body }),
  listOverlays: ({ scanId, summary }, { editedAt, isRejected }) =>
    isRejected
      ? []
      : [
          overlayScan(scanId, ({ completedAt }) => ({
            completedAt: completedAt ?? editedAt,
            pendingSummary: summary,
          })),
          overlayScanSummary(scanId, ({ completedAt }) => ({
            completedAt: completedAt ?? editedAt,
          })),
        ],
  describe: ({ summary }) => ({ title: "Finish scan report", icon: "check-circle", text: summary }),
})

export const scanReviewOperations = [saveScanFinding, finishScan]

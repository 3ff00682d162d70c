import {
  getEntryTitle,
  getQaTemplate,
  listExhibitEntries,
  listItemsWithResult,
  listPhotoIds,
  mergeEdits,
  QA_RESULT_LABELS,
  QA_RESULTS,
} from "@wythe/domain/qa"
import { buildReportContent, type ReportContent } from "@wythe/domain/reports"

import type { QaRecordDetail } from "./schemas"

/** The closed record in the shape of every report, for the report screen and the CRM handoff. */
export function buildQaReportContent(record: QaRecordDetail): ReportContent {
  const template = getQaTemplate(record.templateVersion)
  const responses = mergeEdits(record.edits)
  const resultCounts = QA_RESULTS.map(
    (result) =>
      `${listItemsWithResult(template.items, responses, result).length} ${QA_RESULT_LABELS[result]}`,
  )
  return buildReportContent({
    summary: `${record.projectName}: ${resultCounts.join(", ")}. Every discrepancy is resolved. The PDF holds each answer and both signatures.`,
    findings: listExhibitEntries(record, responses).map((entry) => ({
      id: entry.id,
      assembly: "Resolved discrepancies",
      conditionCode: null,
      title: `${getEntryTitle(template, entry)}, item ${entry.itemCode}`,
      severity: null,
      location: entry.location,
      notes: [
        entry.description,
        ...entry.resolutions.map(({ action }) => `Action taken: ${action}`),
      ].join("\n"),
      repair: entry.correctiveAction,
      quantity: null,
      quantityUnit: null,
      photos: [entry, ...entry.resolutions]
        .flatMap(({ id }) => listPhotoIds(record, id))
        .map((attachmentId) => ({ attachmentId, outline: null })),
    })),
  })
}

import { countSeverities } from "@wythe/domain/conditions"
import { filterByReviewStatus } from "@wythe/domain/scans"
import { desc, eq, type SQL } from "drizzle-orm"

import { listAttachments } from "../attachments/service"
import { matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import type { ScanSummary } from "./schemas"
import { scanFindings, scans, scanSections } from "./tables"

export { scanSummarySchema } from "./schemas"

function groupRows<Row>(rows: Row[], getScanId: (row: Row) => string): Map<string, Row[]> {
  const rowsByScanId = new Map<string, Row[]>()
  for (const row of rows) {
    const group = rowsByScanId.get(getScanId(row)) ?? []
    group.push(row)
    rowsByScanId.set(getScanId(row), group)
  }
  return rowsByScanId
}

async function listSummaries(context: CompanyContext, condition: SQL): Promise<ScanSummary[]> {
  const { transaction } = context
  const rows = await transaction
    .select()
    .from(scans)
    .where(condition)
    .orderBy(desc(scans.createdAt))
  if (rows.length === 0) return []

  const ids = rows.map((scan) => scan.id)
  const sections = await transaction
    .select({ scanId: scanSections.scanId, name: scanSections.name })
    .from(scanSections)
    .where(matchesAny(scanSections.scanId, ids))
    .orderBy(scanSections.sortOrder)
  const allFindings = await transaction
    .select({
      scanId: scanFindings.scanId,
      reviewStatus: scanFindings.reviewStatus,
      severity: scanFindings.severity,
    })
    .from(scanFindings)
    .where(matchesAny(scanFindings.scanId, ids))
  const photos = await listAttachments(context, "scan", ids)
  const sectionsByScanId = groupRows(sections, (section) => section.scanId)
  const findingsByScanId = groupRows(allFindings, (finding) => finding.scanId)
  const photosByScanId = groupRows(photos, (photo) => photo.ownerId)

  return rows.map((scan) => {
    const findings = findingsByScanId.get(scan.id) ?? []
    return {
      ...scan,
      sectionNames: sectionsByScanId.get(scan.id)?.map((section) => section.name) ?? [],
      photoIds: photosByScanId.get(scan.id)?.map((photo) => photo.id) ?? [],
      unreviewedCount: filterByReviewStatus(findings, "suggested").length,
      severityCounts: countSeverities(filterByReviewStatus(findings, "confirmed")),
      lastActivityAt: scan.completedAt ?? scan.submittedAt ?? scan.createdAt,
    }
  })
}

export function listScansById(context: CompanyContext, ids: string[]): Promise<ScanSummary[]> {
  return listSummaries(context, matchesAny(scans.id, ids))
}

/** Lists a property's scans, newest first. */
export function listPropertyScans(
  context: CompanyContext,
  propertyId: string,
): Promise<ScanSummary[]> {
  return listSummaries(context, eq(scans.propertyId, propertyId))
}

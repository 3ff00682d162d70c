import { countSeverities } from "@wythe/domain/conditions"
import { desc, eq } from "drizzle-orm"

import { listAttachments } from "../attachments/service"
import { matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import type { InspectionDetail, PropertyInspection } from "./schemas"
import { inspectionFindings, type InspectionRow, inspections } from "./tables"

export async function getInspection(
  { transaction }: CompanyContext,
  id: string,
): Promise<InspectionRow> {
  return requireRow(
    await transaction.select().from(inspections).where(eq(inspections.id, id)),
    "inspection",
  )
}

/** Every write holds this lock, so an edit lands either in the report or after it, as a refusal. */
export async function lockInspection(
  { transaction }: CompanyContext,
  id: string,
): Promise<InspectionRow> {
  return requireRow(
    await transaction.select().from(inspections).where(eq(inspections.id, id)).for("update"),
    "inspection",
  )
}

export async function lockDraftInspection(
  context: CompanyContext,
  id: string,
): Promise<InspectionRow> {
  const inspection = await lockInspection(context, id)
  if (inspection.status !== "draft") throw new ApiError("inspection_locked")
  return inspection
}

export async function getInspectionDetail(
  context: CompanyContext,
  id: string,
): Promise<InspectionDetail> {
  const inspection = await getInspection(context, id)
  const findings = await context.transaction
    .select()
    .from(inspectionFindings)
    .where(eq(inspectionFindings.inspectionId, id))
    .orderBy(inspectionFindings.sortOrder)
  return { ...inspection, findings, photos: await listAttachments(context, "inspection", [id]) }
}

/** Lists a property's inspections, newest first. */
export async function listPropertyInspections(
  context: CompanyContext,
  propertyId: string,
): Promise<PropertyInspection[]> {
  const { transaction } = context
  const rows = await transaction
    .select()
    .from(inspections)
    .where(eq(inspections.propertyId, propertyId))
    .orderBy(desc(inspections.createdAt))
  if (rows.length === 0) return []

  const inspectionIds = rows.map((inspection) => inspection.id)
  const allFindings = await transaction
    .select({
      inspectionId: inspectionFindings.inspectionId,
      severity: inspectionFindings.severity,
    })
    .from(inspectionFindings)
    .where(matchesAny(inspectionFindings.inspectionId, inspectionIds))
  const allPhotos = await listAttachments(context, "inspection", inspectionIds)

  return rows.map((inspection) => {
    const findings = allFindings.filter((finding) => finding.inspectionId === inspection.id)
    const photos = allPhotos.filter((photo) => photo.ownerId === inspection.id)
    return {
      ...inspection,
      findingCount: findings.length,
      severityCounts: countSeverities(findings),
      photoIds: photos.map((photo) => photo.id),
    }
  })
}

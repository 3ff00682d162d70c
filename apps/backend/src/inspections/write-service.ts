import {
  buildInspectionReportContent,
  type Finding,
  type FindingFields,
  getCompletionBlocker,
  MAX_INSPECTION_FINDING_COUNT,
} from "@wythe/domain/inspections"
import { and, eq } from "drizzle-orm"

import { deleteAttachments } from "../attachments/service"
import { type CompanyContext, getAuthorship } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { getProperty, touchProperty } from "../properties/service"
import { createReport } from "../reports/create-service"
import { getReport } from "../reports/read-service"
import type { Report } from "../reports/schemas"
import { getInspectionDetail, lockDraftInspection, lockInspection } from "./read-service"
import type { Completion, InspectionDetail, NewInspection } from "./schemas"
import { inspectionFindings, inspections } from "./tables"

/** Call when an inspection changes: its property's history shows its counts and photos. */
export async function touchInspection(
  context: CompanyContext,
  inspection: { id: string; propertyId: string },
): Promise<void> {
  context.markChanged("inspection", inspection.id)
  await touchProperty(context, inspection.propertyId)
}

/** A repeated `id` returns the existing inspection. */
export async function createInspection(
  context: CompanyContext,
  { id, propertyId }: NewInspection,
): Promise<InspectionDetail> {
  const property = await getProperty(context, propertyId)
  const [inspection] = await context.transaction
    .insert(inspections)
    .values({ id, propertyId: property.id, ...getAuthorship(context) })
    .onConflictDoNothing()
    .returning()
  if (inspection) await touchInspection(context, inspection)
  return getInspectionDetail(context, id)
}

export async function deleteInspection(
  context: CompanyContext,
  id: string,
): Promise<{ id: string }> {
  const inspection = await lockDraftInspection(context, id)
  await deleteAttachments(context, { ownerType: "inspection", ownerId: id })
  await context.transaction.delete(inspections).where(eq(inspections.id, id))
  await touchInspection(context, inspection)
  return { id }
}

/** Creates the finding, or replaces its fields. */
export async function saveFinding(
  context: CompanyContext,
  inspectionId: string,
  findingId: string,
  fields: FindingFields,
): Promise<Finding> {
  const { transaction } = context
  const inspection = await lockDraftInspection(context, inspectionId)
  await transaction
    .insert(inspectionFindings)
    .values({ ...fields, inspectionId, id: findingId })
    .onConflictDoUpdate({
      target: [
        inspectionFindings.companyId,
        inspectionFindings.inspectionId,
        inspectionFindings.id,
      ],
      set: fields,
    })
  const findingCount = await transaction.$count(
    inspectionFindings,
    eq(inspectionFindings.inspectionId, inspectionId),
  )
  if (findingCount > MAX_INSPECTION_FINDING_COUNT) {
    throw new ApiError(
      "inspection_limit_reached",
      `An inspection holds up to ${MAX_INSPECTION_FINDING_COUNT} findings. Remove one, or start another inspection.`,
    )
  }
  await touchInspection(context, inspection)
  return { ...fields, id: findingId }
}

/** Deletes the finding and its photos. An unknown `findingId` is already deleted. */
export async function deleteFinding(
  context: CompanyContext,
  inspectionId: string,
  findingId: string,
): Promise<{ id: string }> {
  const inspection = await lockDraftInspection(context, inspectionId)
  await deleteAttachments(context, {
    ownerType: "inspection",
    ownerId: inspectionId,
    groupId: findingId,
  })
  await context.transaction
    .delete(inspectionFindings)
    .where(
      and(eq(inspectionFindings.inspectionId, inspectionId), eq(inspectionFindings.id, findingId)),
    )
  await touchInspection(context, inspection)
  return { id: findingId }
}

/** Locks the inspection and stores its report. A completed inspection returns its first report. */
export async function completeInspection(
  context: CompanyContext,
  id: string,
  { reportId, summary }: Completion,
): Promise<Report> {
  const inspection = await lockInspection(context, id)
  if (inspection.reportId !== null) return getReport(context, inspection.reportId)

  const { findings, photos } = await getInspectionDetail(context, id)
  const blocker = getCompletionBlocker(findings)
  if (blocker !== null) throw new ApiError("inspection_incomplete", blocker)

  const report = await createReport(context, {
    id: reportId,
    propertyId: inspection.propertyId,
    sourceType: "inspection",
    sourceId: id,
    content: buildInspectionReportContent({ findings, photos, summary }),
  })
  await context.transaction
    .update(inspections)
    .set({ status: "complete", reportId, completedAt: context.occurredAt })
    .where(eq(inspections.id, id))
  context.markChanged("inspection", id)
  return report
}

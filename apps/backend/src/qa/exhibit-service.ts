import { type DiscrepancyFields, getTimeAfter, MAX_DISCREPANCY_COUNT } from "@wythe/domain/qa"
import { and, eq } from "drizzle-orm"

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import { getChecklistItem, lockQaRecord, readExhibits, requireOpen } from "./read-service"
import { addEvent, recordContentChange } from "./record-service"
import type { DiscrepancyInput, NewResolution } from "./schemas"
import type { QaRecord } from "./summaries"
import { qaDiscrepancies, qaResolutions } from "./tables"

const FIELD_LABELS = [
  ["description", "Description"],
  ["location", "Location"],
  ["correctiveAction", "Corrective action"],
] as const

/** Quotes the fields of `fields` that differ from `otherFields`. Empty when none does. */
function quoteDifferences(fields: DiscrepancyFields, otherFields: DiscrepancyFields): string {
  return FIELD_LABELS.filter(([name]) => fields[name] !== otherFields[name])
    .map(([name, label]) => `${label}: "${fields[name]}"`)
    .join("; ")
}

async function createDiscrepancy(
  context: CompanyContext,
  record: QaRecord,
  id: string,
  input: DiscrepancyInput,
): Promise<QaRecord> {
  const { transaction, occurredAt } = context
  requireOpen(record)
  const { code } = getChecklistItem(record, input.itemCode)
  const count = await transaction.$count(qaDiscrepancies, eq(qaDiscrepancies.recordId, record.id))
  if (count >= MAX_DISCREPANCY_COUNT)
    throw new ApiError(
      "qa_limit_reached",
      `Exhibit A holds up to ${MAX_DISCREPANCY_COUNT} entries.`,
    )
  await transaction
    .insert(qaDiscrepancies)
    .values({ ...input, ...getAuthorship(context), id, recordId: record.id, updatedAt: occurredAt })
  return recordContentChange(context, record, `${code}: Exhibit A entry added`)
}

/** Creates or edits an Exhibit A entry. The latest edit wins, and the history keeps the other text. */
export async function saveDiscrepancy(
  context: CompanyContext,
  recordId: string,
  id: string,
  input: DiscrepancyInput,
): Promise<QaRecord> {
  const { transaction, occurredAt } = context
  const record = await lockQaRecord(context, recordId)
  const isThisEntry = and(eq(qaDiscrepancies.recordId, recordId), eq(qaDiscrepancies.id, id))
  const [stored] = await transaction.select().from(qaDiscrepancies).where(isThisEntry)
  if (!stored) return createDiscrepancy(context, record, id, input)

  const isReplay = input.replacedVersion === 0 || quoteDifferences(stored, input) === ""
  if (isReplay) return record
  requireOpen(record)
  if (input.replacedVersion !== stored.version && occurredAt < stored.updatedAt) {
    const body = `${stored.itemCode}: Exhibit A edit replaced by a later one. ${quoteDifferences(input, stored)}`
    await addEvent(context, record, "status", body)
    return record
  }

  const { description, location, correctiveAction } = input
  await transaction
    .update(qaDiscrepancies)
    .set({
      description,
      location,
      correctiveAction,
      version: stored.version + 1,
      updatedAt: occurredAt,
    })
    .where(isThisEntry)
  const body = `${stored.itemCode}: Exhibit A entry edited. It read ${quoteDifferences(stored, input)}`
  return recordContentChange(context, record, body)
}

/** Appends an Exhibit B entry. A known `id` adds nothing. */
export async function addResolution(
  context: CompanyContext,
  recordId: string,
  resolution: NewResolution,
): Promise<QaRecord> {
  const record = await lockQaRecord(context, recordId)
  const { discrepancies, resolutions } = await readExhibits(context, recordId)
  const discrepancy = requireRow(
    discrepancies.filter(({ id }) => id === resolution.discrepancyId),
    "Exhibit A entry",
  )
  if (resolutions.some(({ id }) => id === resolution.id)) return record
  requireOpen(record)

  const createdAt = getTimeAfter(context.occurredAt, discrepancy.createdAt)
  await context.transaction
    .insert(qaResolutions)
    .values({ ...resolution, ...getAuthorship(context), createdAt, recordId })
  const outcome = resolution.resolved ? "resolved" : "not resolved"
  return recordContentChange(
    context,
    record,
    `${discrepancy.itemCode}: Exhibit B entry, ${outcome}`,
  )
}

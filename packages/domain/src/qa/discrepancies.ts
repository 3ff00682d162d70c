import { describeMeasurement } from "./measure"
import { listItemsWithResult } from "./progress"
import { type QaContent, type QaDiscrepancy, type QaResolution, sortByTime } from "./record"
import type { QaResponse, QaResponses } from "./responses"
import { getQaTemplate, type QaItem, type QaTemplate } from "./template"

export type DiscrepancyStatus = "open" | "resolved" | "failedAgain"

export const DISCREPANCY_STATUS_LABELS: Record<DiscrepancyStatus, string> = {
  open: "To resolve",
  resolved: "Resolved",
  failedAgain: "Failed again",
}

export type ExhibitEntry<Discrepancy extends QaDiscrepancy = QaDiscrepancy> = Discrepancy & {
  /** "A-1" for the oldest entry. */
  label: string
  status: DiscrepancyStatus
  /** Oldest first. */
  resolutions: QaResolution[]
}

/** Whether the item was marked Fail after the last of its `itemEntries` was resolved. */
function hasFailedAgain(itemEntries: ExhibitEntry[], response: QaResponse | undefined): boolean {
  const failedAt = response?.result === "fail" && response.winningEdits.result?.createdAt
  if (!failedAt) return false
  return itemEntries.every(
    ({ status, resolutions }) =>
      status === "resolved" && resolutions.every(({ createdAt }) => createdAt < failedAt),
  )
}

/** Joins Exhibits A and B, oldest first. The latest Exhibit B entry decides a discrepancy. */
export function listExhibitEntries<Discrepancy extends QaDiscrepancy>(
  content: { discrepancies: readonly Discrepancy[]; resolutions: readonly QaResolution[] },
  responses: QaResponses,
): ExhibitEntry<Discrepancy>[] {
  const sortedResolutions = sortByTime(content.resolutions)
  const entries = sortByTime(content.discrepancies).map(
    (discrepancy, index): ExhibitEntry<Discrepancy> => {
      const resolutions = sortedResolutions.filter(
        (entry) => entry.discrepancyId === discrepancy.id,
      )
      const status = resolutions.at(-1)?.resolved ? "resolved" : "open"
      return { ...discrepancy, label: `A-${index + 1}`, status, resolutions }
    },
  )
  return entries.map((entry) => {
    const itemEntries = entries.filter(({ itemCode }) => itemCode === entry.itemCode)
    const needsNewResolution =
      entry === itemEntries.at(-1) && hasFailedAgain(itemEntries, responses.get(entry.itemCode))
    return needsNewResolution ? { ...entry, status: "failedAgain" } : entry
  })
}

/** Returns, for example, "A-2 · Repointing". The item's own text would read as a statement of compliance. */
export function getEntryTitle({ sections }: QaTemplate, { label, itemCode }: ExhibitEntry): string {
  const section = sections.find(({ items }) => items.some(({ code }) => code === itemCode))
  return `${label} · ${section?.title ?? itemCode}`
}

/** Lists the failed items that have no Exhibit A entry. */
export function listUndocumentedItems(content: QaContent, responses: QaResponses): QaItem[] {
  const { items } = getQaTemplate(content.templateVersion)
  return listItemsWithResult(items, responses, "fail").filter(
    (item) => !content.discrepancies.some(({ itemCode }) => itemCode === item.code),
  )
}

/** The description that a new Exhibit A entry starts with. */
export function draftDiscrepancyDescription(
  item: QaItem,
  response: QaResponse | undefined,
): string {
  const measurement = response?.measurement ?? null
  const requirement =
    measurement !== null && item.measure
      ? describeMeasurement(measurement, item.measure)
      : item.hint
  return [`Not met: ${item.text}.`, requirement, response?.note].filter(Boolean).join("\n")
}

/** `entryId` is the id of an Exhibit A or Exhibit B entry. */
export function listPhotoIds(
  record: { photos: readonly { id: string; groupId: string | null }[] },
  entryId: string,
): string[] {
  return record.photos.filter((photo) => photo.groupId === entryId).map((photo) => photo.id)
}

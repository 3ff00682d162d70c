import type { QaResult } from "./record"
import type { QaResponses } from "./responses"
import type { QaItem } from "./template"

export type QaProgress = { answeredCount: number; itemCount: number }

export function listItemsWithResult(
  items: readonly QaItem[],
  responses: QaResponses,
  result: QaResult | null,
): QaItem[] {
  return items.filter((item) => (responses.get(item.code)?.result ?? null) === result)
}

/** `items` is the whole checklist, one part or one section. */
export function calculateQaProgress(items: readonly QaItem[], responses: QaResponses): QaProgress {
  const unansweredCount = listItemsWithResult(items, responses, null).length
  return { answeredCount: items.length - unansweredCount, itemCount: items.length }
}

/** Rounds to a whole percent, but reads 100 only when every item is answered. */
export function calculatePercent({ answeredCount, itemCount }: QaProgress): number {
  const percent = Math.round((answeredCount / itemCount) * 100)
  return answeredCount < itemCount ? Math.min(percent, 99) : percent
}

/** Finds the first unanswered item after `itemCode`, and continues from the start of `items`. */
export function findNextUnansweredItem(
  items: readonly QaItem[],
  responses: QaResponses,
  itemCode: string | null,
): QaItem | undefined {
  const sortOrder = items.find((item) => item.code === itemCode)?.sortOrder ?? 0
  const unansweredItems = listItemsWithResult(items, responses, null)
  return unansweredItems.find((item) => item.sortOrder > sortOrder) ?? unansweredItems[0]
}

import type { Operation } from "../../sync/outbox/operation"
import { listOperationsToDiscard } from "../../sync/outbox/ordering"
import { formatCount } from "../ui"

/** "this change", or "this and 2 later changes to it". */
export function describeDiscardedChanges(
  operations: readonly Operation[],
  root: Operation,
): string {
  const editCount = listOperationsToDiscard(operations, root).length - 1
  return editCount > 0 ? `this and ${formatCount(editCount, "later change")} to it` : "this change"
}

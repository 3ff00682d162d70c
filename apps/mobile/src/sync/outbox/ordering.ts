import { isUnsent, type Operation } from "./operation"

/** The keys that an operation holds while it is unsent, and those that must be free to send it. */
type Constraints = { heldKeys: string[]; requiredKeys: string[] }

function getPrerequisites(operation: Operation, recordId: string, subjectId: string): Constraints {
  const { createsSubject, waitsForRecord } = operation.definition
  const subjectKey = `subject:${recordId}/${subjectId}`
  const namedIds = [recordId, subjectId, ...operation.dependencyIds]
  return {
    heldKeys: [
      subjectKey,
      `record:${recordId}`,
      ...(createsSubject ? [`create:${subjectId}`] : []),
    ],
    requiredKeys: [
      subjectKey,
      ...namedIds.map((id) => `create:${id}`),
      ...(waitsForRecord ? [`record:${recordId}`] : []),
    ],
  }
}

/**
 * Returns the operations that may be sent now.
 *
 * An operation always waits for its prerequisites: earlier operations on its subject, the creates
 * of the ids that it names and, with `waitsForRecord`, all earlier operations of its record.
 *
 * A record's queue is also FIFO, except between commutative operations. Uploads, rejected
 * operations and whatever waits for either can stall for long, so they do not hold the queue.
 */
export function listUnblockedOperations(
  operations: readonly Operation[],
  resolveId: (id: string) => string,
): Operation[] {
  const heldKeys = new Set<string>()
  const stalledKeys = new Set<string>()
  const busyRecordIds = new Set<string>()
  const orderedRecordIds = new Set<string>()
  const unblockedOperations: Operation[] = []

  for (const operation of operations.filter(isUnsent)) {
    const { isCommutative } = operation.definition
    const recordId = resolveId(operation.record.id)
    const constraints = getPrerequisites(operation, recordId, resolveId(operation.subjectId))
    const isRejected = operation.status === "rejected"

    const isBlocked =
      constraints.requiredKeys.some((key) => heldKeys.has(key)) ||
      (isCommutative ? orderedRecordIds : busyRecordIds).has(recordId)
    if (!isBlocked && !isRejected) unblockedOperations.push(operation)

    const canStall =
      isRejected ||
      operation.file !== undefined ||
      constraints.requiredKeys.some((key) => stalledKeys.has(key))
    for (const key of constraints.heldKeys) {
      heldKeys.add(key)
      if (canStall) stalledKeys.add(key)
    }
    if (!canStall) busyRecordIds.add(recordId)
    if (!canStall && !isCommutative) orderedRecordIds.add(recordId)
  }
  return unblockedOperations
}

/** Returns `root` and, if it is a create, the operations that only change what it creates. */
export function listOperationsToDiscard(
  operations: readonly Operation[],
  root: Operation,
): Operation[] {
  if (!root.definition.createsSubject) return [root]
  return operations.filter(
    (operation) =>
      isUnsent(operation) &&
      operation.sequence >= root.sequence &&
      (operation.record.id === root.subjectId || operation.subjectId === root.subjectId),
  )
}

import { createNetworkError, UserFacingError } from "../../api/errors"
import type { AccountContext } from "../account"
import type { Connection } from "../connection"
import type { OperationDefinition } from "../operations/define"
import { createEnqueue, type Enqueue } from "./enqueue"
import { findCreate, isUnapplied, isUnsent, type Operation } from "./operation"
import { listOperationsToDiscard } from "./ordering"
import type { OutboxStorage } from "./storage"

export type Outbox = Pick<OutboxStorage, "operations" | "quarantinedIds"> & {
  enqueue: Enqueue
  /** Removes all of `ids`, or resolves to false if the server may have applied one. */
  undo: (ids: string[]) => Promise<boolean>
  /** Removes the create of `subjectId` and its edits, or resolves to false if it may be applied. */
  discardUnsent: (subjectId: string) => Promise<boolean>
  /** Removes a rejected operation, with the operations that only change what it would create. */
  discard: (id: string) => Promise<boolean>
  /** Like `discard`, for an operation that keeps failing, and that the server may have applied. */
  discardAttempted: (operation: Operation) => Promise<void>
  discardQuarantined: (id: string) => Promise<void>
  retry: (ids: string[]) => Promise<void>
  /** Runs the recovery action of a rejected operation, and retries those rejected like it. */
  recover: (operation: Operation) => Promise<void>
  /** Resolves when the record's queue is empty. Rejects on a rejection or a lost connection. */
  waitUntilSent: (recordId: string) => Promise<void>
}

type OutboxDependencies = {
  storage: OutboxStorage
  connection: Connection
  definitions: readonly OperationDefinition[]
  resolveId: (id: string) => string
}

export function createOutbox(
  context: AccountContext,
  { storage, connection, definitions, resolveId }: OutboxDependencies,
): Outbox {
  const { operations, quarantinedIds } = storage

  function undoOperations(ids: string[]): Promise<boolean> {
    return storage.runExclusive(async () => {
      const current = await storage.reload(ids)
      if (current.length < ids.length || !current.every(isUnapplied)) return false
      await storage.remove(ids)
      return true
    })
  }

  async function discardWithEdits(root: Operation | undefined): Promise<boolean> {
    if (!root || !isUnapplied(root)) return false
    return undoOperations(listOperationsToDiscard(operations.get(), root).map(({ id }) => id))
  }

  function discardAttempted(root: Operation): Promise<void> {
    return storage.runExclusive(async () => {
      const [current] = await storage.reload([root.id])
      if (!current || !isUnsent(current)) return
      await storage.remove(listOperationsToDiscard(operations.get(), current).map(({ id }) => id))
    })
  }

  function retryOperations(ids: string[]): Promise<void> {
    return storage.runExclusive(async () => {
      const rejected = (await storage.reload(ids)).filter(({ status }) => status === "rejected")
      await storage.write(
        rejected.map((operation) => ({ ...operation, status: "queued", rejection: undefined })),
      )
    })
  }

  async function recoverOperation({
    definition,
    payload,
    record,
    rejection,
  }: Operation): Promise<void> {
    await definition.recovery?.run(connection.api, payload)
    const similarOperations = operations
      .get()
      .filter((other) => other.record.id === record.id && other.rejection?.code === rejection?.code)
    await retryOperations(similarOperations.map(({ id }) => id))
  }

  function waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const subscriptions = [operations, connection.isOnline].map((store) =>
        store.subscribe(() => {
          for (const unsubscribe of subscriptions) unsubscribe()
          resolve()
        }),
      )
    })
  }

  async function waitUntilSent(recordId: string): Promise<void> {
    // Lets an enqueue that is still being stored finish first.
    await storage.runExclusive(async () => {})
    for (;;) {
      const unsent = operations.get().filter(isUnsent)
      const queue = unsent.filter(({ record }) => resolveId(record.id) === resolveId(recordId))
      if (queue.length === 0) return
      const dependencyIds = new Set(queue.flatMap((operation) => operation.dependencyIds))
      const parents = [...dependencyIds].flatMap((id) => findCreate(unsent, id) ?? [])
      const rejection = [...parents, ...queue].find((operation) => operation.rejection)?.rejection
      if (rejection)
        throw new UserFacingError(`An earlier change was rejected. ${rejection.message}`)
      if (!connection.isOnline.get()) throw createNetworkError()
      await waitForChange()
    }
  }

  return {
    operations,
    quarantinedIds,
    enqueue: createEnqueue(context, storage, definitions),
    undo: undoOperations,
    discardUnsent: (subjectId) => discardWithEdits(findCreate(operations.get(), subjectId)),
    discard: (id) => discardWithEdits(operations.get().find((operation) => operation.id === id)),
    discardAttempted,
    discardQuarantined: (id) => storage.runExclusive(() => storage.remove([id])),
    retry: retryOperations,
    recover: recoverOperation,
    waitUntilSent,
  }
}

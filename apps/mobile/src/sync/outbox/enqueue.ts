import { UserFacingError } from "../../api/errors"
import type { PickedFile } from "../../services/picked-file"
import type { AccountContext } from "../account"
import type { OperationDefinition, OperationInput } from "../operations/define"
import {
  isUnapplied,
  type Operation,
  OUTBOX_FORMAT_VERSION,
  resolveOperation,
  type StoredOperation,
} from "./operation"
import type { OutboxStorage } from "./storage"

export type EnqueueOptions = {
  /** Delays sending, so that `undo` also succeeds while online. */
  undoWindowMs?: number
}

/** Resolves to the operations' ids once all of them are stored. */
export type Enqueue = (inputs: OperationInput[], options?: EnqueueOptions) => Promise<string[]>

const NOT_SAVED_MESSAGE =
  "Not saved. This device may be out of storage. Free some space and try again."
const MAX_FILE_NAME_LENGTH = 80

function findLastOfRecord(
  queue: readonly Operation[],
  { record }: Operation,
): Operation | undefined {
  return queue.findLast((operation) => operation.record.id === record.id)
}

function isMergeable(earlier: Operation, later: Operation): boolean {
  return (
    later.definition.merge !== undefined &&
    earlier.type === later.type &&
    earlier.subjectId === later.subjectId &&
    isUnapplied(earlier) &&
    earlier.undoWindowMs === undefined &&
    later.undoWindowMs === undefined
  )
}

export function createEnqueue(
  { services, logError }: AccountContext,
  storage: OutboxStorage,
  definitions: readonly OperationDefinition[],
): Enqueue {
  async function copyFile(
    id: string,
    { uri, fileName, mimeType }: PickedFile,
  ): Promise<StoredOperation["file"]> {
    const safeFileName =
      fileName.replace(/^\.|[^\w.-]+/g, "_").slice(-MAX_FILE_NAME_LENGTH) || "file"
    const path = `${storage.getFileDirectory(id)}/${safeFileName}`
    const { byteCount } = await services.outboxFileStore.copyFrom(uri, path)
    return { path, fileName, mimeType, byteCount }
  }

  function createOperation(
    { type, payload }: OperationInput,
    { undoWindowMs }: EnqueueOptions,
  ): Operation {
    const id = services.createIdempotencyKey()
    const stored: StoredOperation = {
      formatVersion: OUTBOX_FORMAT_VERSION,
      id,
      idempotencyKey: id,
      sequence: 0,
      type,
      // Drops undefined properties, so that overlays and merges see what a restart would read.
      payload: JSON.parse(JSON.stringify(payload)),
      editedAt: new Date().toISOString(),
      status: "queued",
      undoWindowMs,
    }
    return resolveOperation(stored, definitions)
  }

  async function mergeOrAppend(newOperations: Operation[]): Promise<string[]> {
    // Another tab may have attempted a merge candidate since this tab last read it.
    const candidateIds = newOperations.flatMap((operation) => {
      const earlier = findLastOfRecord(storage.operations.get(), operation)
      return earlier && isMergeable(earlier, operation) ? [earlier.id] : []
    })
    await storage.reload([...new Set(candidateIds)])

    const queue = [...storage.operations.get()]
    const changesById = new Map<string, Operation>()
    for (const operation of newOperations) {
      const sequence = (queue.at(-1)?.sequence ?? 0) + 1
      const earlier = findLastOfRecord(queue, operation)
      let change = { ...operation, sequence }
      if (earlier && isMergeable(earlier, operation)) {
        // Reusing the id replaces the earlier operation in the same write.
        const payload = operation.definition.merge?.(earlier.payload, operation.payload)
        change = resolveOperation({ ...change, id: earlier.id, payload }, definitions)
      }
      queue.push(change)
      changesById.set(change.id, change)
    }
    await storage.write([...changesById.values()])
    return [...changesById.keys()]
  }

  return async (inputs, options = {}) => {
    const drafts = inputs.map((input) => ({
      operation: createOperation(input, options),
      file: input.file,
    }))
    const operations = drafts.map(({ operation }) => operation)
    try {
      // Files are copied under the lock, so that a later Complete cannot be queued before them.
      return await storage.runExclusive(async () => {
        for (const { operation, file } of drafts) {
          if (file) operation.file = await copyFile(operation.id, file)
        }
        return mergeOrAppend(operations)
      })
    } catch (error) {
      for (const { operation, file } of drafts) {
        const directory = storage.getFileDirectory(operation.id)
        if (file) await services.outboxFileStore.removeDirectory(directory).catch(logError)
      }
      throw new UserFacingError(NOT_SAVED_MESSAGE, { cause: error })
    }
  }
}

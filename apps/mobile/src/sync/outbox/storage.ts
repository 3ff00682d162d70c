import type { AccountContext } from "../account"
import type { OperationDefinition } from "../operations/define"
import { createStore, type ReadonlyStore } from "../store"
import { type Operation, parseOperation, serializeOperation } from "./operation"

export type OutboxStorage = {
  /** In order of `sequence`. Acknowledged operations stay until the cache includes them. */
  operations: ReadonlyStore<readonly Operation[]>
  /** Ids whose stored value is unreadable. They are never sent, and only the user removes them. */
  quarantinedIds: ReadonlyStore<readonly string[]>
  load: () => Promise<void>
  /** Runs `task` while no other task, in any tab, changes the outbox. */
  runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result>
  /** Reads `ids` from storage again, and returns the operations that still exist. */
  reload: (ids: string[]) => Promise<Operation[]>
  write: (operations: Operation[]) => Promise<void>
  remove: (ids: string[]) => Promise<void>
  getFileDirectory: (id: string) => string
}

/** Keeps one key per operation, and a copy in memory that changes only after the key has. */
export function createOutboxStorage(
  { namespace, services, signal, logError }: AccountContext,
  definitions: readonly OperationDefinition[],
): OutboxStorage {
  const { keyValueStore, outboxFileStore, locks } = services
  const keyPrefix = `${namespace}/outbox/`
  const operations = createStore<readonly Operation[]>([])
  const quarantinedIds = createStore<readonly string[]>([])

  const getKey = (id: string): string => keyPrefix + id
  const getIds = (keys: string[]): string[] =>
    keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length))

  function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return locks.runExclusive(`${namespace}/outbox`, task)
  }

  function replaceInMemory(
    ids: string[],
    replacements: Operation[],
    unreadableIds: string[] = [],
  ): void {
    const replacedIds = new Set(ids)
    const keptOperations = operations.get().filter(({ id }) => !replacedIds.has(id))
    operations.set(
      [...keptOperations, ...replacements].sort(
        (first, second) => first.sequence - second.sequence,
      ),
    )
    if (unreadableIds.length > 0 || quarantinedIds.get().length > 0) {
      quarantinedIds.set([
        ...quarantinedIds.get().filter((id) => !replacedIds.has(id)),
        ...unreadableIds,
      ])
    }
  }

  async function readOperation(id: string): Promise<Operation | undefined> {
    const json = await keyValueStore.read(getKey(id))
    if (json !== null) return parseOperation(json, definitions)
    // Another tab removes an acknowledged operation when its own cache, not ours, has caught up.
    return operations
      .get()
      .find((operation) => operation.id === id && operation.status === "acknowledged")
  }

  async function reloadOperations(ids: string[]): Promise<Operation[]> {
    if (ids.length === 0) return []
    const results = await Promise.allSettled(ids.map(readOperation))
    const readOperations = results.flatMap((result) =>
      result.status === "fulfilled" && result.value ? [result.value] : [],
    )
    const unreadableIds = ids.filter((_id, index) => results[index]?.status === "rejected")
    replaceInMemory(ids, readOperations, unreadableIds)
    return readOperations
  }

  return {
    operations,
    quarantinedIds,
    runExclusive,
    reload: reloadOperations,
    getFileDirectory: getKey,

    async load() {
      const unsubscribe = keyValueStore.subscribe((keys) => {
        const ids = getIds(keys)
        if (ids.length > 0) runExclusive(() => reloadOperations(ids)).catch(logError)
      })
      signal.addEventListener("abort", unsubscribe)
      await runExclusive(async () =>
        reloadOperations(getIds(await keyValueStore.listKeys(keyPrefix))),
      )
    },

    async write(changedOperations) {
      await keyValueStore.write(
        changedOperations.map((operation) => [getKey(operation.id), serializeOperation(operation)]),
      )
      replaceInMemory(
        changedOperations.map(({ id }) => id),
        changedOperations,
      )
    },

    async remove(ids) {
      const removedIds = new Set(ids)
      const uploads = operations.get().filter(({ id, file }) => file && removedIds.has(id))
      await keyValueStore.remove(ids.map(getKey))
      replaceInMemory(ids, [])
      for (const { id } of uploads) await outboxFileStore.removeDirectory(getKey(id))
    },
  }
}

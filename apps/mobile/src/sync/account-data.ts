import type { SyncServices } from "../services/sync-types"

/** Removes what the server can send again. */
export async function removeCachedData(services: SyncServices, namespace: string): Promise<void> {
  await services.cacheStore.clear(namespace)
  await services.imageFileStore.removeDirectory(namespace)
}

/** Removes the outbox, its files, drafts and preferences. */
export async function removeUnsentData(services: SyncServices, namespace: string): Promise<void> {
  const { keyValueStore, outboxFileStore, locks } = services
  await locks.runExclusive(`${namespace}/outbox`, async () => {
    await keyValueStore.remove(await keyValueStore.listKeys(`${namespace}/`))
    await outboxFileStore.removeDirectory(namespace)
  })
}

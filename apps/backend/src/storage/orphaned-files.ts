import { subDays } from "date-fns"

import { companies } from "../companies/tables"
import { type CompanyContext, runInCompany } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import type { FileStorage } from "./file-storage"
import { getKeyPrefix, getOriginalKey, type StorageCategory } from "./stored-files"

// Far longer than any upload, and long enough to notice a database restored from an old backup.
const ORPHAN_RETENTION_DAYS = 7

async function* listKeys(storage: FileStorage, prefix: string): AsyncGenerator<string> {
  let paginationToken: string | undefined
  do {
    const page = await storage.disk.listAll(prefix, { recursive: true, paginationToken })
    for (const object of page.objects) {
      if (object.isFile) yield object.key
    }
    paginationToken = page.paginationToken
  } while (paginationToken)
}

/** Deletes old files of `category` that no row refers to, such as those of a request that crashed. */
export async function deleteOrphanedFiles(
  { database, storage }: Dependencies,
  category: StorageCategory,
  selectStorageKeys: (context: CompanyContext) => Promise<{ storageKey: string | null }[]>,
): Promise<void> {
  const cutoff = subDays(Date.now(), ORPHAN_RETENTION_DAYS)
  for (const company of await database.select({ id: companies.id }).from(companies)) {
    const rows = await runInCompany(database, company.id, selectStorageKeys)
    const referencedKeys = new Set(rows.map((row) => row.storageKey))
    for await (const key of listKeys(storage, getKeyPrefix(company.id, category))) {
      if (referencedKeys.has(getOriginalKey(key))) continue
      const { lastModified } = await storage.disk.getMetaData(key)
      if (lastModified < cutoff) await storage.disk.delete(key)
    }
  }
}

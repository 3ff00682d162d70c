import { randomUUID } from "node:crypto"

import { ApiError } from "../errors/api-error"
import type { FileContent, FileStorage } from "./file-storage"

export type StorageCategory = "attachments" | "reports"

export function getKeyPrefix(companyId: string, category: StorageCategory): string {
  return `${companyId}/${category}`
}

/** Every write gets a new key, so a retry never overwrites a file that is being served. */
export function createStorageKey(companyId: string, category: StorageCategory): string {
  return `${getKeyPrefix(companyId, category)}/${randomUUID()}`
}

/** A derived file lies beside its original, under the original's key and a suffix. */
export function getDerivedKey(storageKey: string, suffix: string): string {
  return `${storageKey}.${suffix}`
}

export function getOriginalKey(key: string): string {
  return key.replace(/\.\w+$/, "")
}

export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  const hasDiskFullCode = "code" in error && (error.code === "ENOSPC" || error.code === "EDQUOT")
  return hasDiskFullCode || isDiskFullError(error.cause)
}

export async function deleteStoredFiles(
  storage: FileStorage,
  keys: readonly string[],
): Promise<void> {
  for (const key of keys) await storage.disk.delete(key)
}

/** Writes every file of `contentByKey`, or leaves none behind. */
export async function writeStoredFiles(
  storage: FileStorage,
  contentByKey: Record<string, FileContent>,
): Promise<void> {
  const results = await Promise.allSettled(
    Object.entries(contentByKey).map(([key, content]) => storage.write(key, content)),
  )
  const failure = results.find((result) => result.status === "rejected")
  if (!failure) return
  await deleteStoredFiles(storage, Object.keys(contentByKey))
  throw isDiskFullError(failure.reason) ? new ApiError("storage_full") : failure.reason
}

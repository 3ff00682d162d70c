import type { Role } from "@wythe/domain/accounts"

import type { SyncServices } from "../services/sync-types"

export type Account = { userId: string; userName: string; companyId: string; role: Role }

/** What every part of one account's sync engine receives. */
export type AccountContext = {
  account: Account
  /** Prefix of the account's keys, cache entries and files. */
  namespace: string
  services: SyncServices
  /** Aborts when the engine stops. */
  signal: AbortSignal
  /** Logs a failure of background work, unless it is a failed request or follows from stopping. */
  logError: (error: unknown) => void
}

export function getServerNamespace(serverUrl: string): string {
  return serverUrl.replace(/[^a-z0-9.-]+/gi, "_")
}

export function getAccountNamespace(serverUrl: string, { companyId, userId }: Account): string {
  return [getServerNamespace(serverUrl), companyId, userId].join("_")
}

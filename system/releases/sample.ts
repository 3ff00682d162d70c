import { readFile } from "node:fs/promises"
import path from "node:path"
import { gunzipSync } from "node:zlib"

import type { Account } from "../../apps/mobile/src/sync/account"

export const SAMPLE_DIRECTORY = path.join(import.meta.dirname, "fixtures")

/** What one release stored, on the server and on a phone that had no signal. */
export type ReleaseSample = {
  databaseDump: string
  rowCountByTable: Record<string, number>
  /** One photo and its renditions, as base64 by storage key. */
  storedFiles: Record<string, string>
  storedPhotoId: string
  login: { email: string; password: string }
  account: Account
  phoneValues: [key: string, value: string][]
  phoneFiles: [path: string, content: string][]
  operationCount: number
}

export async function readReleaseSample(fileName: string): Promise<ReleaseSample> {
  return JSON.parse(gunzipSync(await readFile(path.join(SAMPLE_DIRECTORY, fileName))).toString())
}

import type { Readable } from "node:stream"
import { buffer } from "node:stream/consumers"

import type { Disk } from "flydrive"

/** The path of a local file, or bytes in memory. */
export type FileContent = string | Uint8Array

/** Both ends are inclusive, as in the Range header. */
export type ByteRange = { start: number; end: number }

/**
 * A key is written once and is recorded in the database only after `write` resolves, so a partly
 * written file is never served.
 */
export type FileStorage = {
  /** Resolves when the content is durable. */
  write: (key: string, content: FileContent) => Promise<void>
  openStream: (key: string, range?: ByteRange) => Promise<Readable>
  /** For deleting, listing and metadata. */
  disk: Pick<Disk, "delete" | "deleteAll" | "listAll" | "getMetaData">
}

export async function readStoredFile(storage: FileStorage, key: string): Promise<Buffer> {
  return buffer(await storage.openStream(key))
}

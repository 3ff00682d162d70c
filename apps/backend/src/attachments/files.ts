import type { AttachmentVariant } from "@wythe/domain/attachments"

import type { Config } from "../config"
import type { FileContent, FileStorage } from "../storage/file-storage"
import { signUrl } from "../storage/signed-urls"
import { createStorageKey, getDerivedKey, writeStoredFiles } from "../storage/stored-files"
import type { FileMetadata, PreparedFile } from "./prepare-file"
import { RENDITION_NAMES, type RenditionName } from "./renditions"

export type StoredFile = FileMetadata & { storageKey: string }

export function getVariantKey(storageKey: string, variant: RenditionName | "original"): string {
  return variant === "original" ? storageKey : getDerivedKey(storageKey, variant)
}

/** Returns the keys of the original and of its renditions. */
export function listFileKeys({
  kind,
  storageKey,
}: Pick<StoredFile, "kind" | "storageKey">): string[] {
  const renditionNames = kind === "photo" ? RENDITION_NAMES : []
  return [storageKey, ...renditionNames.map((name) => getVariantKey(storageKey, name))]
}

/** Call it outside a transaction, then record the result with `createAttachment`. */
export async function storeFile(
  storage: FileStorage,
  companyId: string,
  { metadata, content, renditions }: PreparedFile,
): Promise<StoredFile> {
  const storageKey = createStorageKey(companyId, "attachments")
  const contentByKey: Record<string, FileContent> = { [storageKey]: content }
  if (renditions) {
    for (const name of RENDITION_NAMES)
      contentByKey[getVariantKey(storageKey, name)] = renditions[name]
  }
  await writeStoredFiles(storage, contentByKey)
  return { ...metadata, storageKey }
}

export function getAttachmentFilePath(attachmentId: string, variant: string): string {
  return `/api/files/attachments/${attachmentId}/${variant}`
}

type AttachmentLink = {
  companyId: string
  attachmentId: string
  variant: AttachmentVariant
  expiresAt: Date
}

/** An absolute URL for use outside the app. A photo's `original` keeps its GPS tags: share `display`. */
export function createAttachmentLink(
  config: Config,
  { companyId, attachmentId, variant, expiresAt }: AttachmentLink,
): string {
  return (
    config.PUBLIC_URL +
    signUrl(config, getAttachmentFilePath(attachmentId, variant), companyId, expiresAt)
  )
}

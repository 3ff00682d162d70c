import { createHash } from "node:crypto"
import { createReadStream } from "node:fs"

import {
  type AttachmentKind,
  describeEmptyFile,
  MAX_ATTACHMENT_BYTE_COUNT,
  MAX_PHOTO_PIXEL_COUNT,
} from "@wythe/domain/attachments"

import { ApiError } from "../errors/api-error"
import type { FileContent } from "../storage/file-storage"
import { appendExtension, cleanFileName, detectFileType } from "./file-type"
import { createRenditions, readPhotoSize, type Renditions } from "./renditions"

export type IncomingFile = { fileName: string; content: FileContent }

export type FileMetadata = {
  kind: AttachmentKind
  fileName: string
  mimeType: string
  byteCount: number
  contentHash: string
  width: number | null
  height: number | null
}

export type PreparedFile = {
  metadata: FileMetadata
  content: FileContent
  renditions: Renditions | null
}

async function measureContent(
  content: FileContent,
): Promise<{ byteCount: number; contentHash: string }> {
  const chunks: AsyncIterable<Uint8Array> | Uint8Array[] =
    typeof content === "string" ? createReadStream(content) : [content]
  const hash = createHash("sha256")
  let byteCount = 0
  for await (const chunk of chunks) {
    hash.update(chunk)
    byteCount += chunk.length
  }
  return { byteCount, contentHash: hash.digest("base64url") }
}

async function decodePhoto({
  fileName,
  content,
}: IncomingFile): Promise<{ width: number; height: number; renditions: Renditions }> {
  function refuseUnreadablePhoto(): never {
    throw new ApiError(
      "photo_unreadable",
      `"${fileName}" is damaged and can't be opened. Take or choose the photo again.`,
    )
  }

  const { width, height } = await readPhotoSize(content).catch(refuseUnreadablePhoto)
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      "photo_too_large",
      `"${fileName}" has ${Math.ceil((width * height) / 1e6)} megapixels. A photo can have up to ${MAX_PHOTO_PIXEL_COUNT / 1e6}.`,
    )
  }
  return { width, height, renditions: await createRenditions(content).catch(refuseUnreadablePhoto) }
}

/** Checks a file by its content and derives a photo's renditions. Slow: call it outside a transaction. */
export async function prepareFile(file: IncomingFile): Promise<PreparedFile> {
  const { content } = file
  const fileName = cleanFileName(file.fileName)
  const { byteCount, contentHash } = await measureContent(content)
  if (byteCount === 0) throw new ApiError("attachment_empty", describeEmptyFile(fileName))
  if (byteCount > MAX_ATTACHMENT_BYTE_COUNT) throw new ApiError("attachment_too_large")

  const fileType = await detectFileType(fileName, content)
  const photo = fileType.kind === "photo" ? await decodePhoto({ fileName, content }) : null
  return {
    content,
    renditions: photo?.renditions ?? null,
    metadata: {
      kind: fileType.kind,
      fileName: appendExtension(fileName, fileType),
      mimeType: fileType.mimeType,
      byteCount,
      contentHash,
      width: photo?.width ?? null,
      height: photo?.height ?? null,
    },
  }
}

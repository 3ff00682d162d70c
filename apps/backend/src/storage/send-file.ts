import { pipeline } from "node:stream/promises"

import type { Request, Response } from "express"

import { ApiError } from "../errors/api-error"
import type { ByteRange, FileStorage } from "./file-storage"

type FileResponse = {
  key: string
  mimeType: string
  /** Sends the file as a download with this name. Omit it only for an image. */
  downloadName?: string
}

/** Returns undefined for the whole file, which also answers a malformed or multi-part range. */
function parseByteRange(
  request: Request,
  response: Response,
  byteCount: number,
): ByteRange | undefined {
  const ranges = request.range(byteCount, { combine: true })
  if (ranges === -1) {
    response.set("Content-Range", `bytes */${byteCount}`)
    throw new ApiError("range_not_satisfiable")
  }
  return typeof ranges === "object" && ranges.type === "bytes" && ranges.length === 1
    ? ranges[0]
    : undefined
}

/** Streams a stored file, or the byte range that the request asks for. */
export async function sendStoredFile(
  storage: FileStorage,
  request: Request,
  response: Response,
  { key, mimeType, downloadName }: FileResponse,
): Promise<void> {
  const { contentLength } = await storage.disk.getMetaData(key)
  const range = parseByteRange(request, response, contentLength)
  const stream = await storage.openStream(key, range)

  if (downloadName !== undefined) response.attachment(downloadName)
  if (range)
    response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${contentLength}`)
  response.set({
    "Accept-Ranges": "bytes",
    // no-transform turns compression off, which would break byte ranges.
    "Cache-Control": "no-store, no-transform",
    "Content-Length": String(range ? range.end - range.start + 1 : contentLength),
    "Content-Type": mimeType,
    // The signature is the permission, and a CRM shows these files on its own origin.
    "Cross-Origin-Resource-Policy": "cross-origin",
  })
  try {
    await pipeline(stream, response)
  } catch (error) {
    // A player drops its request each time the user seeks.
    const isClientAbort =
      error instanceof Error && "code" in error && error.code === "ERR_STREAM_PREMATURE_CLOSE"
    if (!isClientAbort) throw error
  }
}

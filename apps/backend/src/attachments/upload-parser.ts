import { rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { finished } from "node:stream"

import { MAX_ATTACHMENT_BYTE_COUNT } from "@wythe/domain/attachments"
import type { Request, RequestHandler } from "express"
import multer from "multer"
import type { Logger } from "pino"

import { ApiError } from "../errors/api-error"
import { isDiskFullError } from "../storage/stored-files"
import type { IncomingFile } from "./prepare-file"

const MAX_FIELD_COUNT = 20
const MAX_FIELD_BYTE_COUNT = 50_000

function convertUploadError(error: Error): Error {
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE")
    return new ApiError("attachment_too_large")
  if (isDiskFullError(error)) return new ApiError("storage_full")
  if ("path" in error) return error
  return new ApiError("malformed_request", `The upload could not be read: ${error.message}`)
}

function listTemporaryFiles(request: Request): Express.Multer.File[] {
  return Array.isArray(request.files) ? request.files : []
}

/** Each file's `content` is a temporary path, which is deleted when the response ends. */
export function listUploadedFiles(request: Request): IncomingFile[] {
  return listTemporaryFiles(request).map((file) => ({
    fileName: file.originalname,
    content: file.path,
  }))
}

/** Streams the files of the multipart field `fieldName` to temporary files. */
export function createUploadParser(
  logger: Logger,
  fieldName: string,
  maxFileCount: number,
): RequestHandler {
  const maxBodyByteCount =
    maxFileCount * MAX_ATTACHMENT_BYTE_COUNT + MAX_FIELD_COUNT * MAX_FIELD_BYTE_COUNT
  const parseForm = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, tmpdir()),
    }),
    defParamCharset: "utf8",
    limits: {
      fileSize: MAX_ATTACHMENT_BYTE_COUNT,
      files: maxFileCount,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTE_COUNT,
    },
  }).array(fieldName, maxFileCount)

  return (request, response, next) => {
    // multer would read the whole body before it refuses.
    if (Number(request.get("Content-Length")) > maxBodyByteCount)
      return next(new ApiError("attachment_too_large"))

    return parseForm(request, response, (error: unknown) => {
      // multer deletes the files of a request that it refuses.
      if (error instanceof Error) return next(convertUploadError(error))
      finished(response, () => {
        for (const { path } of listTemporaryFiles(request)) {
          rm(path, { force: true }).catch((error: unknown) =>
            logger.warn({ error }, "temporary upload not deleted"),
          )
        }
      })
      next()
    })
  }
}

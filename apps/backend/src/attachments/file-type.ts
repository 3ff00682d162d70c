import {
  type AcceptedFileType,
  describeHeicFile,
  describeUnsupportedFile,
  findAcceptedFileType,
  getFileExtension,
} from "@wythe/domain/attachments"
import { fileTypeFromBuffer, fileTypeFromFile } from "file-type"

import { ApiError } from "../errors/api-error"
import type { FileContent } from "../storage/file-storage"

const MAX_FILE_NAME_LENGTH = 120

/** Types that their content does not settle: by the name's extension, what file-type may report. */
const AMBIGUOUS_DETECTIONS = new Map<string, readonly (string | undefined)[]>([
  // Android recorders write audio in a generic MP4 or 3GP container.
  ["m4a", ["mp4", "3gp"]],
  ["doc", ["cfb"]],
  ["xls", ["cfb"]],
  // Text has no signature, and UTF-16's byte order mark reads as an MPEG frame header.
  ["txt", [undefined, "mp1"]],
  ["csv", [undefined, "mp1"]],
])

/** Decides the type by content, or refuses with a message that names `fileName`. */
export async function detectFileType(
  fileName: string,
  content: FileContent,
): Promise<AcceptedFileType> {
  const detection = await (typeof content === "string"
    ? fileTypeFromFile(content)
    : fileTypeFromBuffer(content))
  if (detection?.ext === "heic") throw new ApiError("heic_unsupported", describeHeicFile(fileName))

  const nameExtension = getFileExtension(fileName)
  const isDecidedByName = AMBIGUOUS_DETECTIONS.get(nameExtension)?.includes(detection?.ext)
  const fileType = findAcceptedFileType(isDecidedByName ? nameExtension : (detection?.ext ?? ""))
  if (fileType) return fileType

  throw new ApiError(
    "attachment_type_unsupported",
    findAcceptedFileType(nameExtension)
      ? `"${fileName}" is damaged, or is not really a .${nameExtension} file. Save it again and retry.`
      : describeUnsupportedFile(fileName),
  )
}

/** Removes what a file system would read as a path or refuse, and what could disguise the extension. */
export function cleanFileName(fileName: string): string {
  const cleanName = fileName
    .toWellFormed()
    .replace(/[\p{Cc}\p{Bidi_Control}/\\:*?"<>|]+/gu, " ")
    .replace(/^[\s.]+|[\s.]+$/g, "")
  // Shortens from the start, which keeps the extension.
  return Array.from(cleanName).slice(-MAX_FILE_NAME_LENGTH).join("") || "file"
}

/** Makes `fileName` end in an extension of `fileType`, so that a download opens as what it is. */
export function appendExtension(fileName: string, { extensions }: AcceptedFileType): string {
  return extensions.includes(getFileExtension(fileName)) ? fileName : `${fileName}.${extensions[0]}`
}

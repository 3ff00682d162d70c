export const ATTACHMENT_OWNER_TYPES = [
  "lead",
  "property",
  "inspection",
  "scan",
  "qaRecord",
  "company",
] as const
export type AttachmentOwnerType = (typeof ATTACHMENT_OWNER_TYPES)[number]

export const ATTACHMENT_KINDS = ["photo", "document", "audio"] as const
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number]

/** Documents and audio have only `original`. */
export const ATTACHMENT_VARIANTS = ["thumbnail", "display", "original"] as const
export type AttachmentVariant = (typeof ATTACHMENT_VARIANTS)[number]

const KILOBYTE = 1024
const MEGABYTE = 1024 * KILOBYTE

export const MAX_ATTACHMENT_BYTE_COUNT = 50 * MEGABYTE
export const MAX_PHOTO_PIXEL_COUNT = 110_000_000

/** `extensions[0]` is the usual extension. */
export type AcceptedFileType = {
  kind: AttachmentKind
  mimeType: string
  extensions: readonly [string, ...string[]]
}

const OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument"

const ACCEPTED_FILE_TYPES: readonly AcceptedFileType[] = [
  { kind: "photo", mimeType: "image/jpeg", extensions: ["jpg", "jpeg"] },
  { kind: "photo", mimeType: "image/png", extensions: ["png"] },
  { kind: "photo", mimeType: "image/webp", extensions: ["webp"] },
  { kind: "document", mimeType: "application/pdf", extensions: ["pdf"] },
  {
    kind: "document",
    mimeType: `${OFFICE_PREFIX}.wordprocessingml.document`,
    extensions: ["docx"],
  },
  { kind: "document", mimeType: `${OFFICE_PREFIX}.spreadsheetml.sheet`, extensions: ["xlsx"] },
  { kind: "document", mimeType: "application/msword", extensions: ["doc"] },
  { kind: "document", mimeType: "application/vnd.ms-excel", extensions: ["xls"] },
  { kind: "document", mimeType: "text/plain", extensions: ["txt"] },
  { kind: "document", mimeType: "text/csv", extensions: ["csv"] },
  { kind: "audio", mimeType: "audio/mp4", extensions: ["m4a"] },
  { kind: "audio", mimeType: "audio/mpeg", extensions: ["mp3"] },
  { kind: "audio", mimeType: "audio/wav", extensions: ["wav"] },
]

function listMimeTypes(kind: AttachmentKind): string[] {
  return ACCEPTED_FILE_TYPES.filter((type) => type.kind === kind).map((type) => type.mimeType)
}

/** For file pickers. Some systems report m4a and wav under their `x-` names. */
export const ACCEPTED_MIME_TYPES: Record<AttachmentKind, readonly string[]> = {
  photo: listMimeTypes("photo"),
  document: listMimeTypes("document"),
  audio: [...listMimeTypes("audio"), "audio/x-m4a", "audio/x-wav"],
}

/** Returns the lower-case extension without its dot, or "" when `fileName` has none. */
export function getFileExtension(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? ""
}

export function findAcceptedFileType(extension: string): AcceptedFileType | undefined {
  return ACCEPTED_FILE_TYPES.find((type) => type.extensions.includes(extension))
}

/** Guesses the kind from the name. The server decides by content. */
export function getAttachmentKind(fileName: string): AttachmentKind | null {
  return findAcceptedFileType(getFileExtension(fileName))?.kind ?? null
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`
  // Rounds up, so that a file just over the limit never reads as exactly the limit.
  return `${Math.ceil((byteCount / MEGABYTE) * 10) / 10} MB`
}

export function describeUnsupportedFile(fileName: string): string {
  return `"${fileName}" can't be attached. Use a photo (JPEG, PNG, WebP), a document (PDF, Word, Excel, text) or audio (m4a, mp3, wav).`
}

export function describeHeicFile(fileName: string): string {
  return `"${fileName}" is a HEIC photo. Add it from your phone's photo library, or save it as a JPEG first.`
}

export function describeEmptyFile(fileName: string): string {
  return `"${fileName}" is empty. Choose the file again.`
}

/** Returns why a file cannot be attached, judged by name and size, or null when it can. */
export function getAttachmentRefusal({
  fileName,
  byteCount,
}: {
  fileName: string
  byteCount: number
}): string | null {
  if (["heic", "heif"].includes(getFileExtension(fileName))) return describeHeicFile(fileName)
  if (getAttachmentKind(fileName) === null) return describeUnsupportedFile(fileName)
  if (byteCount === 0) return describeEmptyFile(fileName)
  if (byteCount > MAX_ATTACHMENT_BYTE_COUNT) {
    return `"${fileName}" is ${formatByteCount(byteCount)}. A file can be up to ${formatByteCount(MAX_ATTACHMENT_BYTE_COUNT)}.`
  }
  return null
}

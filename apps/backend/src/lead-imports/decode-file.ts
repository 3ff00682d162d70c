import { isUtf8 } from "node:buffer"

import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js"
import { fileTypeFromBuffer } from "file-type"

import { ApiError } from "../errors/api-error"
import { cleanText } from "../http/parse-input"

/** `cfb` is the container of .xls, and `zip` that of Numbers. */
const WORKBOOK_EXTENSIONS = ["xlsx", "xlsm", "xltx", "ods", "numbers", "cfb", "zip"]
const BINARY_PROBE_LENGTH = 1024
/** Database exports hold the odd NUL character in a cell. */
const MAX_STRAY_NUL_COUNT = 3

function isBinary(text: string): boolean {
  return text.slice(0, BINARY_PROBE_LENGTH).split("\0").length - 1 > MAX_STRAY_NUL_COUNT
}

/** Returns the file's text with `\n` line endings, or refuses a file that is not text. */
export async function decodeFile(bytes: Uint8Array): Promise<string> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? ""
  if (WORKBOOK_EXTENSIONS.includes(extension)) throw new ApiError("import_workbook_unsupported")

  // A byte order mark overrides the encoding argument.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252")
  if (["pdf", "vcf"].includes(extension) || isBinary(text)) throw new ApiError("import_not_csv")
  return cleanText(text).replace(/\r+\n?/g, "\n")
}

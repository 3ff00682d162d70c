import { createReportFileName } from "@wythe/domain/reports"

import type { AttachmentRow } from "../attachments/tables"
import type { ReportRow } from "../reports/tables"

// With the id, this keeps a name within the 255 bytes that file systems allow.
const MAX_NAME_LENGTH = 50

/** Keeps the end of `fileName`, which holds its extension, without characters that a path forbids. */
function createSafeName(id: string, fileName: string): string {
  const safeName = fileName.replace(/[\p{Cc}/\\:*?"<>|]/gu, "_")
  return `${id} ${Array.from(safeName).slice(-MAX_NAME_LENGTH).join("")}`
}

export function getAttachmentArchivePath(
  attachment: Pick<AttachmentRow, "id" | "ownerType" | "fileName">,
): string {
  return `attachments/${attachment.ownerType}/${createSafeName(attachment.id, attachment.fileName)}`
}

export function getReportArchivePath(
  report: Pick<ReportRow, "id" | "sourceType" | "address">,
): string {
  return `reports/${createSafeName(report.id, createReportFileName(report))}`
}

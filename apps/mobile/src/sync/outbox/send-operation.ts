import { z } from "zod"

import { isRefusal } from "../../api/errors"
import type { AccountContext } from "../account"
import type { Connection } from "../connection"
import type { Operation } from "./operation"

export type SendResult = Pick<Operation, "status" | "rejection">

const uploadReceiptSchema = z.object({ id: z.string(), byteCount: z.number() })

const MISSING_FILE: SendResult = {
  status: "rejected",
  rejection: {
    code: "file_missing",
    message: "The file is no longer on this device. Discard this change and add the file again.",
  },
}

const INCOMPLETE_UPLOAD: SendResult = {
  status: "rejected",
  rejection: { code: "upload_incomplete", message: "The server did not receive the whole file." },
}

/** Replays `operation` once. Throws when the outcome is unknown or the failure is temporary. */
export async function sendOperation(
  { account, services }: AccountContext,
  connection: Connection,
  operation: Operation,
  onProgress: (sentRatio: number) => void,
): Promise<SendResult> {
  const { definition, payload, file } = operation
  const headers = {
    "Idempotency-Key": operation.idempotencyKey,
    "X-Author-Id": account.userId,
    "X-Edited-At": operation.editedAt,
    "X-Sent-At": new Date().toISOString(),
  }

  try {
    if ("send" in definition) {
      await definition.send(connection.createClient({ headers }), payload)
      return { status: "acknowledged" }
    }

    const uri = file && (await services.outboxFileStore.getUri(file.path))
    if (!file || !uri) return MISSING_FILE
    const fields = { fileName: file.fileName, ...definition.getFields(payload) }
    const upload = { path: "/api/attachments", fields, file: { ...file, uri }, onProgress }
    const receipt = uploadReceiptSchema.parse(await connection.uploadFile(upload, { headers }))
    const isComplete = receipt.id === operation.subjectId && receipt.byteCount === file.byteCount
    return isComplete ? { status: "acknowledged" } : INCOMPLETE_UPLOAD
  } catch (error) {
    if (!isRefusal(error)) throw error
    return { status: "rejected", rejection: { code: error.code, message: error.message } }
  }
}

import { z } from "zod"

import type { RecordReference } from "../entities/define"
import type { OperationDefinition } from "../operations/define"

export const OUTBOX_FORMAT_VERSION = 1

const storedOperationSchema = z.object({
  formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
  id: z.string(),
  /** Changes whenever `payload` does. */
  idempotencyKey: z.string(),
  sequence: z.number(),
  type: z.string(),
  payload: z.unknown(),
  editedAt: z.string(),
  /** An `attempted` operation may have reached the server, so it never changes. */
  status: z.enum(["queued", "attempted", "rejected", "acknowledged"]),
  undoWindowMs: z.number().optional(),
  rejection: z.object({ code: z.string().optional(), message: z.string() }).optional(),
  file: z
    .object({ path: z.string(), fileName: z.string(), mimeType: z.string(), byteCount: z.number() })
    .optional(),
})

export type StoredOperation = z.infer<typeof storedOperationSchema>

/** A stored operation, with the values that its definition derives from the payload. */
export type Operation = StoredOperation & {
  definition: OperationDefinition
  record: RecordReference
  subjectId: string
  dependencyIds: string[]
}

export function resolveOperation(
  stored: StoredOperation,
  definitions: readonly OperationDefinition[],
): Operation {
  const definition = definitions.find(({ type }) => type === stored.type)
  if (!definition)
    throw new Error(`Operation type "${stored.type}" is not in sync/operations/index.ts`)
  const record = definition.getRecord(stored.payload)
  const dependencyIds = definition.listDependencyIds?.(stored.payload) ?? []
  return {
    ...stored,
    definition,
    record,
    subjectId: definition.getSubjectId?.(stored.payload) ?? record.id,
    dependencyIds: dependencyIds.filter((id) => typeof id === "string"),
  }
}

export function parseOperation(
  json: string,
  definitions: readonly OperationDefinition[],
): Operation {
  return resolveOperation(storedOperationSchema.parse(JSON.parse(json)), definitions)
}

export function serializeOperation(operation: Operation): string {
  return JSON.stringify(storedOperationSchema.parse(operation))
}

export function isUnsent({ status }: Operation): boolean {
  return status !== "acknowledged"
}

/** Whether the server is known not to have applied `operation`. */
export function isUnapplied({ status }: Operation): boolean {
  return status === "queued" || status === "rejected"
}

/** Returns the operation in `operations` that creates `subjectId`. */
export function findCreate(
  operations: readonly Operation[],
  subjectId: string,
): Operation | undefined {
  return operations.find(
    (operation) => operation.subjectId === subjectId && operation.definition.createsSubject,
  )
}

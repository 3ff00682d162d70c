import type { ApiClient } from "../../api/types"
import type { PickedFile } from "../../services/picked-file"
import type { RecordReference } from "../entities/define"
import type { DetailOf, EntityType, ListEntityType, SummaryOf } from "../entities/registry"

/** A change to how one record is shown, until the server's data includes it. */
export type Overlay = RecordReference & {
  layer: "summary" | "detail"
  apply(current: unknown): unknown
}

export type OverlayContext = {
  editedAt: string
  author: { id: string; name: string }
  isRejected: boolean
}

export type SummaryReader = {
  getSummary: <Type extends ListEntityType>(
    entityType: Type,
    id: string | null | undefined,
  ) => SummaryOf<Type> | undefined
}

export type OperationDescription = {
  title: string
  /** The name of a Feather icon. */
  icon: string
  /** What the user typed, offered for copying when the operation is rejected. */
  text?: string
}

// These members use method syntax, so that the engine can treat any payload as unknown.
type SharedOptions<Payload> = {
  /** Stored with each operation: never rename a type that has been released. */
  type: string
  /** The record whose queue holds the operation. */
  getRecord(payload: Payload): RecordReference
  /** Ids, besides the record's, whose create must reach the server first. */
  listDependencyIds?(payload: Payload): (string | null | undefined)[]
  /** Each overlay must be idempotent: it is also applied to data that includes the change. */
  listOverlays(payload: Payload, context: OverlayContext): Overlay[]
  describe(payload: Payload, reader: SummaryReader): OperationDescription
  /** Offered for a rejection with `errorCode`. The rejected operations are retried after `run`. */
  recovery?: {
    errorCode: string
    label: string
    run(api: ApiClient, payload: Payload): Promise<unknown>
  }
}

type OrderingOptions<Payload> = {
  /** The row that the operation changes. Defaults to the record. */
  getSubjectId?(payload: Payload): string
  /** Holds every operation that names the subject until this one is acknowledged. */
  createsSubject?: boolean
  /** Waits for every earlier operation of the record, uploads and rejected ones included. */
  waitsForRecord?: boolean
  /** Allows operations on different subjects of one record to be sent in parallel. */
  isCommutative?: boolean
  /** Delays sending, so that the edits of a user who is still typing merge into one request. */
  sendDelayMs?: number
  /** Joins two consecutive edits of one subject, if the server cannot have applied the first. */
  merge?(earlier: Payload, later: Payload): Payload
}

type RequestOptions<Payload> = { send(api: ApiClient, payload: Payload): Promise<unknown> }

type UploadOptions<Payload> = { getFields(payload: Payload): Record<string, string> }

export type OperationDefinition<Payload = unknown> = SharedOptions<Payload> &
  OrderingOptions<Payload> &
  (RequestOptions<Payload> | UploadOptions<Payload>)

/** The argument of `outbox.enqueue`. */
export type OperationInput = { type: string; payload: unknown; file?: PickedFile }

export function defineOperation<Payload>(
  options: SharedOptions<Payload> & OrderingOptions<Payload> & RequestOptions<Payload>,
): OperationDefinition<Payload> & { build: (payload: Payload) => OperationInput } {
  return { ...options, build: (payload) => ({ type: options.type, payload }) }
}

/** Defines the upload of the attachment `payload.id`. */
export function defineUpload<Payload extends { id: string }>(
  options: SharedOptions<Payload> & UploadOptions<Payload>,
): OperationDefinition<Payload> & {
  build: (payload: Payload, file: PickedFile) => OperationInput
} {
  return {
    ...options,
    getSubjectId: ({ id }) => id,
    createsSubject: true,
    build: (payload, file) => ({ type: options.type, payload, file }),
  }
}

export function overlaySummary<Type extends ListEntityType>(
  entityType: Type,
  id: string,
  apply: (summary: SummaryOf<Type> | undefined) => SummaryOf<Type> | undefined,
): Overlay {
  return { layer: "summary", entityType, id, apply }
}

export function overlayDetail<Type extends EntityType>(
  entityType: Type,
  id: string,
  apply: (detail: DetailOf<Type> | undefined) => DetailOf<Type> | undefined,
): Overlay {
  return { layer: "detail", entityType, id, apply }
}

/** Replaces the element of `items` that has the id of `item`, or else adds `item` at `position`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
  position: "start" | "end" = "end",
): Item[] {
  if (items.some(({ id }) => id === item.id)) {
    return items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
  }
  return position === "start" ? [item, ...items] : [...items, item]
}

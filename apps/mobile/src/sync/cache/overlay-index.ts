import type { Account } from "../account"
import type { RecordReference } from "../entities/define"
import type { Overlay } from "../operations/define"
import type { Operation } from "../outbox/operation"

const NO_OVERLAYS: readonly Overlay[] = []

type Target = RecordReference & Pick<Overlay, "layer">

export type OverlayIndex = {
  /** The array keeps its identity until the overlays of `target` change. */
  getOverlays: (target: Target) => readonly Overlay[]
  getOperationOverlays: (operation: Operation) => readonly Overlay[]
  /** Indexes `operations`, and returns the targets whose overlays changed. */
  update: (operations: readonly Operation[]) => Target[]
}

type Entry = { target: Target; overlays: Overlay[] }

export function applyOverlays(overlays: readonly Overlay[], data: unknown): unknown {
  return overlays.reduce((current, overlay) => overlay.apply(current), data)
}

function getTargetKey({ layer, entityType, id }: Target): string {
  return `${layer}:${entityType}:${id}`
}

function getVersionKey({ idempotencyKey, status }: Operation): string {
  return `${idempotencyKey}:${status === "rejected"}`
}

function hasSameOverlays(first: Entry, second: Entry): boolean {
  return (
    first.overlays.length === second.overlays.length &&
    first.overlays.every((overlay, index) => overlay === second.overlays[index])
  )
}

export function createOverlayIndex(
  account: Account,
  resolveId: (id: string) => string,
): OverlayIndex {
  const author = { id: account.userId, name: account.userName }
  let overlaysByVersion = new Map<string, readonly Overlay[]>()
  let entriesByKey = new Map<string, Entry>()
  // Loading a list asks for every row's overlays, and this spares building a key for each.
  let targetIds = new Set<string>()

  function getOperationOverlays(operation: Operation): readonly Overlay[] {
    const { definition, payload, editedAt, status } = operation
    return (
      overlaysByVersion.get(getVersionKey(operation)) ??
      definition.listOverlays(payload, { editedAt, author, isRejected: status === "rejected" })
    )
  }

  function groupByTarget(overlays: Overlay[]): Map<string, Entry> {
    const entries = new Map<string, Entry>()
    for (const overlay of overlays) {
      const target = {
        layer: overlay.layer,
        entityType: overlay.entityType,
        id: resolveId(overlay.id),
      }
      const entry = entries.get(getTargetKey(target)) ?? { target, overlays: [] }
      entry.overlays.push(overlay)
      entries.set(getTargetKey(target), entry)
    }
    return entries
  }

  return {
    getOperationOverlays,
    getOverlays(target) {
      if (!targetIds.has(target.id)) return NO_OVERLAYS
      return entriesByKey.get(getTargetKey(target))?.overlays ?? NO_OVERLAYS
    },
    update(operations) {
      overlaysByVersion = new Map(
        operations.map((operation) => [getVersionKey(operation), getOperationOverlays(operation)]),
      )
      const previousEntries = entriesByKey
      entriesByKey = groupByTarget([...overlaysByVersion.values()].flat())
      targetIds = new Set([...entriesByKey.values()].map(({ target }) => target.id))

      const changedTargets: Target[] = []
      for (const [key, entry] of entriesByKey) {
        const previousEntry = previousEntries.get(key)
        if (previousEntry && hasSameOverlays(previousEntry, entry))
          entriesByKey.set(key, previousEntry)
        else changedTargets.push(entry.target)
      }
      for (const [key, { target }] of previousEntries) {
        if (!entriesByKey.has(key)) changedTargets.push(target)
      }
      return changedTargets
    },
  }
}

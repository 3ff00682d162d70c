import type { VisitOutcome } from "@wythe/domain/canvassing"

import { createId } from "../../services/ids"
import { logVisit, setDoNotKnock } from "../../sync/operations/canvassing"
import type { OperationInput } from "../../sync/operations/define"
import { createLead, type NewLead } from "../../sync/operations/lead"
import { createProperty } from "../../sync/operations/property"
import { useSyncEngine } from "../sync/use-sync-engine"
import type { Door } from "./door"

// Longer than the toast that offers Undo.
const UNDO_WINDOW_MS = 8000

export type DoorLead = Omit<NewLead, "source" | "propertyId">
export type DoorVisit = { outcome: VisitOutcome; note: string; lead?: DoorLead }

type DoorMutations = {
  /** Resolves to a function that takes the visit back, or resolves to false once it has been sent. */
  saveVisit: (door: Door, visit: DoorVisit) => Promise<() => Promise<boolean>>
  saveDoNotKnock: (door: Door, doNotKnock: boolean) => Promise<void>
}

/** Returns the id of the door's property, with the operation that creates it when it is new. */
function prepareProperty({ address, property }: Door): {
  propertyId: string
  operations: OperationInput[]
} {
  if (property) return { propertyId: property.id, operations: [] }
  const propertyId = createId()
  return { propertyId, operations: [createProperty.build({ id: propertyId, address })] }
}

export function useDoorMutations(): DoorMutations {
  const { outbox } = useSyncEngine()
  return {
    async saveVisit(door, { outcome, note, lead }) {
      const { propertyId, operations } = prepareProperty(door)
      operations.push(logVisit.build({ id: createId(), propertyId, outcome, note: note.trim() }))
      if (lead)
        operations.push(
          createLead.build({ ...lead, id: createId(), source: "canvass", propertyId }),
        )
      const operationIds = await outbox.enqueue(operations, { undoWindowMs: UNDO_WINDOW_MS })

      // Whatever was queued for a new property since then would be orphaned without its create.
      const hasLaterOperation = (): boolean =>
        outbox.operations
          .get()
          .some(
            ({ id, record, dependencyIds }) =>
              !operationIds.includes(id) && [record.id, ...dependencyIds].includes(propertyId),
          )
      return () =>
        outbox.undo(!door.property && hasLaterOperation() ? operationIds.slice(1) : operationIds)
    },
    async saveDoNotKnock(door, doNotKnock) {
      const { propertyId, operations } = prepareProperty(door)
      await outbox.enqueue([...operations, setDoNotKnock.build({ propertyId, doNotKnock })])
    },
  }
}

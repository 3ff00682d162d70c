import { type Coordinates, findByAddress } from "@wythe/domain/addresses"

import { createId } from "../../services/ids"
import {
  createProperty,
  movePin,
  type PropertyFields,
  updateProperty,
} from "../../sync/operations/property"
import { useSyncEngine } from "../sync/use-sync-engine"

type PropertyMutations = {
  /** Resolves to the id of the property at this address, which is created if there is none. */
  findOrCreateProperty: (fields: PropertyFields) => Promise<{ id: string; isNew: boolean }>
  changeAddress: (propertyId: string, fields: PropertyFields) => Promise<void>
  movePin: (propertyId: string, position: Coordinates | null) => Promise<void>
}

/** Each function resolves once the change is in the outbox, and rejects if it cannot be stored. */
export function usePropertyMutations(): PropertyMutations {
  const engine = useSyncEngine()
  return {
    async findOrCreateProperty(fields) {
      const existingProperty = findByAddress(engine.getSummaries("property"), fields.address)
      if (existingProperty) return { id: existingProperty.id, isNew: false }
      const id = createId()
      await engine.outbox.enqueue([createProperty.build({ id, ...fields })])
      return { id, isNew: true }
    },
    async changeAddress(id, changes) {
      await engine.outbox.enqueue([updateProperty.build({ id, changes })])
    },
    async movePin(id, position) {
      await engine.outbox.enqueue([movePin.build({ id, position })])
    },
  }
}

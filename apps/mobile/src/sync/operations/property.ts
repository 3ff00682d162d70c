import {
  type Coordinates,
  isSameBuilding,
  parseAddress,
  splitAddress,
} from "@wythe/domain/addresses"

import type { Schemas } from "../../api/types"
import { defineOperation, overlaySummary } from "./define"

type PropertySummary = Schemas["PropertySummary"]

export type PropertyFields = {
  address: string
  postalCode?: string
  lat?: number
  lng?: number
  locationPrecision?: NonNullable<PropertySummary["locationPrecision"]>
}

const NO_POSITION = { lat: null, lng: null, locationPrecision: null }

function buildProperty(
  fields: PropertyFields & { id: string },
  createdAt: string,
): PropertySummary {
  return {
    postalCode: null,
    ...NO_POSITION,
    doNotKnock: false,
    lastVisitOutcome: null,
    lastVisitAt: null,
    lastActivityAt: createdAt,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  }
}

export const createProperty = defineOperation<PropertyFields & { id: string }>({
  type: "property.create",
  getRecord: ({ id }) => ({ entityType: "property", id }),
  createsSubject: true,
  send: (api, body) => api.POST("/api/properties", { body }),
  listOverlays: (payload, { editedAt }) => [
    overlaySummary(
      "property",
      payload.id,
      (property) => property ?? buildProperty(payload, editedAt),
    ),
  ],
  describe: ({ address }) => ({
    title: `New property · ${splitAddress(address).street}`,
    icon: "home",
    text: address,
  }),
})

export const updateProperty = defineOperation<{ id: string; changes: PropertyFields }>({
  type: "property.update",
  getRecord: ({ id }) => ({ entityType: "property", id }),
  send: (api, { id, changes }) =>
    api.PATCH("/api/properties/{id}", { params: { path: { id } }, body: changes }),
  // Each edit holds the whole address, and a position must not outlive the address that it had.
  merge: (_earlier, later) => later,
  listOverlays: ({ id, changes }) => [
    overlaySummary("property", id, (property) => {
      if (!property) return undefined
      const keepsPosition = isSameBuilding(
        parseAddress(property.address),
        parseAddress(changes.address),
      )
      return { ...property, ...(!keepsPosition && NO_POSITION), ...changes }
    }),
  ],
  describe: ({ changes }) => ({
    title: `Address · ${splitAddress(changes.address).street}`,
    icon: "home",
    text: changes.address,
  }),
})

/** A null `position` returns the pin to where the server places the address. */
export const movePin = defineOperation<{ id: string; position: Coordinates | null }>({
  type: "property.movePin",
  getRecord: ({ id }) => ({ entityType: "property", id }),
  send: (api, { id, position }) =>
    api.PATCH("/api/properties/{id}", {
      params: { path: { id } },
      body: position ?? { lat: null, lng: null },
    }),
  merge: (_earlier, later) => later,
  listOverlays: ({ id, position }) => [
    overlaySummary("property", id, (property) =>
      property && position ? { ...property, ...position, locationPrecision: "pin" } : property,
    ),
  ],
  describe: ({ id }, { getSummary }) => ({
    title: `Map pin · ${splitAddress(getSummary("property", id)?.address ?? "Property").street}`,
    icon: "map-pin",
  }),
})

export const propertyOperations = [createProperty, updateProperty, movePin]

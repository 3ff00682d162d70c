import { splitAddress } from "@wythe/domain/addresses"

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

function buildProperty(
  fields: PropertyFields & { id: string },
  createdAt: string,
): PropertySummary {
  return {
    postalCode: null,
    lat: null,
    lng: null,
    locationPrecision: null,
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
    overlaySummary("property", id, (property) => property && { ...property, ...changes }),
  ],
  describe: ({ changes }) => ({
    title: `Address · ${splitAddress(changes.address).street}`,
    icon: "home",
    text: changes.address,
  }),
})

export const propertyOperations = [createProperty, updateProperty]

import { splitAddress } from "@wythe/domain/addresses"
import { VISIT_OUTCOME_LABELS, type VisitOutcome } from "@wythe/domain/canvassing"

import {
  defineOperation,
  overlayDetail,
  overlaySummary,
  type SummaryReader,
  upsertById,
} from "./define"

export function describeProperty(
  action: string,
  propertyId: string,
  { getSummary }: SummaryReader,
): string {
  const property = getSummary("property", propertyId)
  return property ? `${action} · ${splitAddress(property.address).street}` : action
}

export const logVisit = defineOperation<{
  id: string
  propertyId: string
  outcome: VisitOutcome
  note: string
}>({
  type: "property.logVisit",
  getRecord: ({ propertyId }) => ({ entityType: "property", id: propertyId }),
  getSubjectId: ({ id }) => id,
  createsSubject: true,
  send: (api, { propertyId, ...body }) =>
    api.POST("/api/properties/{id}/visits", { params: { path: { id: propertyId } }, body }),
  listOverlays: ({ propertyId, ...fields }, { editedAt, author }) => {
    const visit = {
      ...fields,
      createdBy: author.id,
      createdByName: author.name,
      createdAt: editedAt,
    }
    const lastVisit = {
      lastVisitOutcome: fields.outcome,
      lastVisitAt: editedAt,
      lastVisitBy: author.id,
      lastActivityAt: editedAt,
    }
    return [
      overlaySummary(
        "property",
        propertyId,
        (property) => property && { ...property, ...lastVisit },
      ),
      overlayDetail(
        "property",
        propertyId,
        (property) =>
          property && { ...property, visits: upsertById(property.visits, visit, "start") },
      ),
    ]
  },
  describe: ({ propertyId, outcome, note }, reader) => ({
    title: describeProperty(VISIT_OUTCOME_LABELS[outcome], propertyId, reader),
    icon: "map-pin",
    text: note || undefined,
  }),
})

export const setDoNotKnock = defineOperation<{ propertyId: string; doNotKnock: boolean }>({
  type: "property.setDoNotKnock",
  getRecord: ({ propertyId }) => ({ entityType: "property", id: propertyId }),
  send: (api, { propertyId, ...body }) =>
    api.PATCH("/api/properties/{id}", { params: { path: { id: propertyId } }, body }),
  merge: (_earlier, later) => later,
  listOverlays: ({ propertyId, doNotKnock }) => [
    overlaySummary("property", propertyId, (property) => property && { ...property, doNotKnock }),
  ],
  describe: ({ propertyId }, reader) => ({
    title: describeProperty("Do not knock", propertyId, reader),
    icon: "slash",
  }),
})

export const canvassingOperations = [logVisit, setDoNotKnock]

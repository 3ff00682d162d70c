import { findByAddress } from "@wythe/domain/addresses"
import type { ReviewFields } from "@wythe/domain/extraction"

import type { Schemas } from "../../api/types"
import { createId } from "../../services/ids"
import { addConversation } from "../../sync/operations/conversation"
import {
  addLeadActivity,
  createLead,
  type LeadChanges,
  updateLead,
} from "../../sync/operations/lead"
import { createProperty } from "../../sync/operations/property"
import { findLeadByPhone } from "../leads/use-lead-by-phone"
import { useSyncEngine } from "../sync/use-sync-engine"

type LeadSummary = Schemas["LeadSummary"]

export type ReviewedConversation = { text: string; fields: ReviewFields; savesProperty: boolean }

const MERGED_FIELDS = [
  { name: "name", label: "Name" },
  { name: "email", label: "Email" },
  { name: "workRequest", label: "Work request" },
] as const

/** Fills the blanks of `lead` and restores it from the archive. No saved value is replaced. */
function listLeadChanges(
  lead: LeadSummary,
  fields: ReviewFields,
  propertyId?: string,
): LeadChanges {
  const changes: LeadChanges = {}
  for (const { name } of MERGED_FIELDS)
    if (!lead[name] && fields[name]) changes[name] = fields[name]
  if (!lead.propertyId && propertyId) changes.propertyId = propertyId
  if (lead.isArchived) changes.isArchived = false
  return changes
}

/** Lists the reviewed values that `lead` has no room for, as lines of a note. */
function listDifferences(lead: LeadSummary, fields: ReviewFields): string[] {
  return MERGED_FIELDS.filter(
    ({ name }) => lead[name] && fields[name] && lead[name] !== fields[name],
  ).map(({ name, label }) => `${label}: ${fields[name]}`)
}

/**
 * Returns a function that puts a reviewed conversation in the outbox as a whole, and resolves to the
 * id of its lead: the one with its phone number, or else a new one.
 */
export function useSaveConversation(): (conversation: ReviewedConversation) => Promise<string> {
  const engine = useSyncEngine()
  return async ({ text, fields, savesProperty }) => {
    const { address, notes, ...contact } = fields
    const operations = []

    let propertyId: string | undefined
    if (savesProperty && address) {
      const knownProperty = findByAddress(engine.getSummaries("property"), address)
      propertyId = knownProperty?.id ?? createId()
      if (!knownProperty) operations.push(createProperty.build({ id: propertyId, address }))
    }

    const knownLead = findLeadByPhone(engine.getSummaries("lead"), fields.phone)
    const leadId = knownLead?.id ?? createId()
    if (knownLead) {
      const changes = listLeadChanges(knownLead, fields, propertyId)
      if (Object.keys(changes).length > 0)
        operations.push(updateLead.build({ id: leadId, changes }))
    } else {
      operations.push(createLead.build({ id: leadId, source: "paste", ...contact, propertyId }))
    }
    operations.push(addConversation.build({ id: createId(), leadId, text: text.trim() }))

    const unsavedValues = knownLead ? listDifferences(knownLead, fields) : []
    const isAddressLinked = propertyId && (knownLead?.propertyId ?? propertyId) === propertyId
    if (address && !isAddressLinked) unsavedValues.push(`Address: ${address}`)
    for (const body of [unsavedValues.join("\n"), notes].filter(Boolean))
      operations.push(addLeadActivity.build({ id: createId(), leadId, kind: "note", body }))

    await engine.outbox.enqueue(operations)
    return leadId
  }
}

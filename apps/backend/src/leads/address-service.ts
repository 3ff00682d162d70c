import { randomUUID } from "node:crypto"

import { addressSchema, parseAddress } from "@wythe/domain/addresses"
import { and, eq, isNull } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { createProperty } from "../properties/service"
import { listLeadsById } from "./read-service"
import { leads } from "./tables"

type LeadAddress = { leadId: string; address: string }

/** A town alone or a PO box is no job site. */
function isStreetAddress(address: string): boolean {
  return addressSchema.safeParse(address).success && parseAddress(address).houseNumber !== ""
}

/** Links each lead that has no property to the one at its address, which is created when missing. */
export async function linkLeadAddresses(
  context: CompanyContext,
  leadAddresses: LeadAddress[],
): Promise<void> {
  const currentLeads = await listLeadsById(
    context,
    leadAddresses.map(({ leadId }) => leadId),
  )
  const unlinkedIds = new Set(currentLeads.filter((lead) => !lead.propertyId).map(({ id }) => id))
  for (const { leadId, address } of leadAddresses) {
    if (!unlinkedIds.has(leadId) || !isStreetAddress(address)) continue
    const property = await createProperty(context, { id: randomUUID(), address })
    await context.transaction
      .update(leads)
      .set({ propertyId: property.id })
      .where(and(eq(leads.id, leadId), isNull(leads.propertyId)))
    context.markChanged("lead", leadId)
  }
}

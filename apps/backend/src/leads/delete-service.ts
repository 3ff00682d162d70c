import { eq } from "drizzle-orm"

import { deleteAttachments } from "../attachments/service"
import type { CompanyContext } from "../db/company-context"
import { recordAliases } from "../sync/tables"
import { lockLead } from "./read-service"
import { leads } from "./tables"

/** Deletes the lead with its history and files. Devices learn of it through a tombstone. */
export async function deleteLead(context: CompanyContext, id: string): Promise<{ id: string }> {
  const lead = await lockLead(context, id)
  await deleteAttachments(context, { ownerType: "lead", ownerId: lead.id })
  await context.transaction.delete(recordAliases).where(eq(recordAliases.targetId, lead.id))
  await context.transaction.delete(leads).where(eq(leads.id, lead.id))
  context.markChanged("lead", lead.id)
  return { id: lead.id }
}

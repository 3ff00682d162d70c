import { createId } from "../../services/ids"
import {
  addLeadActivity,
  createLead,
  deleteLead,
  type LeadChanges,
  type NewLead,
  type NewLeadActivity,
  updateLead,
} from "../../sync/operations/lead"
import { useSyncEngine } from "../sync/use-sync-engine"

type LeadMutations = {
  /** Resolves to the new lead's id. The server merges it into a lead that has the same phone. */
  createLead: (lead: NewLead) => Promise<string>
  /** Pass only the changed fields, so that another device's edits to the others survive. */
  updateLead: (leadId: string, changes: LeadChanges) => Promise<void>
  /** `title` names the lead in the sync sheet. */
  deleteLead: (leadId: string, title: string) => Promise<void>
  addActivity: (leadId: string, activity: NewLeadActivity) => Promise<void>
}

/** Each function resolves once the change is in the outbox, and rejects if it cannot be stored. */
export function useLeadMutations(): LeadMutations {
  const { outbox } = useSyncEngine()
  return {
    async createLead(lead) {
      const id = createId()
      await outbox.enqueue([createLead.build({ id, ...lead })])
      return id
    },
    async updateLead(id, changes) {
      await outbox.enqueue([updateLead.build({ id, changes })])
    },
    async deleteLead(id, title) {
      if (await outbox.discardUnsent(id)) return
      await outbox.enqueue([deleteLead.build({ id, title })])
    },
    async addActivity(leadId, activity) {
      await outbox.enqueue([addLeadActivity.build({ id: createId(), leadId, ...activity })])
    },
  }
}

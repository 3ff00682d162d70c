import { CONVERSATION_ACTIVITY_TITLE, formatConversationActivity } from "@wythe/domain/extraction"
import { getLeadTitle } from "@wythe/domain/leads"

import type { Schemas } from "../../api/types"
import { defineOperation, overlayDetail, overlaySummary, upsertById } from "./define"

export const addConversation = defineOperation<{ id: string; leadId: string; text: string }>({
  type: "lead.addConversation",
  getRecord: ({ leadId }) => ({ entityType: "lead", id: leadId }),
  getSubjectId: ({ id }) => id,
  createsSubject: true,
  send: (api, { leadId, ...body }) =>
    api.POST("/api/leads/{id}/conversations", { params: { path: { id: leadId } }, body }),
  listOverlays: ({ id, leadId, text }, { editedAt, author }) => {
    const activity: Schemas["Activity"] = {
      id,
      kind: "intake",
      body: formatConversationActivity(text),
      followUpOn: null,
      createdBy: author.id,
      createdByName: author.name,
      createdAt: editedAt,
    }
    return [
      overlaySummary("lead", leadId, (lead) => lead && { ...lead, lastActivityAt: editedAt }),
      overlayDetail(
        "lead",
        leadId,
        (lead) => lead && { ...lead, activities: upsertById(lead.activities, activity, "start") },
      ),
    ]
  },
  describe: ({ leadId, text }, { getSummary }) => {
    const lead = getSummary("lead", leadId)
    const title = lead
      ? `${CONVERSATION_ACTIVITY_TITLE} · ${getLeadTitle(lead)}`
      : CONVERSATION_ACTIVITY_TITLE
    return { title, icon: "clipboard", text }
  },
})

export const conversationOperations = [addConversation]

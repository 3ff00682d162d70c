import { z } from "zod"

import { attachmentSchema } from "../attachments/schemas"
import { listAttachments } from "../attachments/service"
import type { MemberContext } from "../db/company-context"
import { findLatestHandoff } from "../handoff/read-service"
import { handoffSchema } from "../handoff/schemas"
import { leadThreadSchema } from "../texting/schemas"
import { getLeadThread, isNotEarlierTextActivity } from "../texting/thread-service"
import { listActivities } from "./activity-service"
import { getLead } from "./read-service"
import { activitySchema, leadSummarySchema } from "./schemas"

export const leadDetailSchema = leadSummarySchema
  .extend({
    activities: z.array(activitySchema),
    attachments: z.array(attachmentSchema),
    ...leadThreadSchema.shape,
    handoff: handoffSchema.nullable(),
  })
  .meta({ id: "LeadDetail" })

/** The lead with everything that its workspace shows. */
export async function getLeadDetail(
  context: MemberContext,
  id: string,
): Promise<z.infer<typeof leadDetailSchema>> {
  const lead = await getLead(context, id)
  return {
    ...lead,
    activities: await listActivities(context, lead.id, isNotEarlierTextActivity(context, lead.id)),
    attachments: await listAttachments(context, "lead", [lead.id]),
    ...(await getLeadThread(context, lead)),
    handoff: await findLatestHandoff(context, { leadId: lead.id }),
  }
}

import { z } from "zod"

import type { MemberContext } from "../db/company-context"
import { listActivities } from "./activity-service"
import { getLead } from "./read-service"
import { activitySchema, leadSummarySchema } from "./schemas"

export const leadDetailSchema = leadSummarySchema
  .extend({ activities: z.array(activitySchema) })
  .meta({ id: "LeadDetail" })

/** The lead with everything that its workspace shows. */
export async function getLeadDetail(
  context: MemberContext,
  id: string,
): Promise<z.infer<typeof leadDetailSchema>> {
  const lead = await getLead(context, id)
  return { ...lead, activities: await listActivities(context, lead.id) }
}

import { z } from "zod"

import { attachmentSchema } from "../attachments/schemas"
import { listAttachments } from "../attachments/service"
import { visitSchema } from "../canvassing/schemas"
import { listVisits } from "../canvassing/service"
import type { MemberContext } from "../db/company-context"
import { getPropertyHandoffs } from "../handoff/read-service"
import { propertyHandoffsSchema } from "../handoff/schemas"
import { listPropertyInspections } from "../inspections/read-service"
import { propertyInspectionSchema } from "../inspections/schemas"
import { listPropertyScans, scanSummarySchema } from "../scans/summaries"
import { propertySummarySchema } from "./schemas"
import { getProperty } from "./service"

export const propertyDetailSchema = propertySummarySchema
  .extend({
    inspections: z.array(propertyInspectionSchema),
    visits: z.array(visitSchema),
    scans: z.array(scanSummarySchema),
    attachments: z.array(attachmentSchema),
    ...propertyHandoffsSchema.shape,
  })
  .meta({ id: "PropertyDetail" })

/** The property with everything that its history shows. */
export async function getPropertyDetail(
  context: MemberContext,
  id: string,
): Promise<z.infer<typeof propertyDetailSchema>> {
  const property = await getProperty(context, id)
  return {
    ...property,
    inspections: await listPropertyInspections(context, property.id),
    visits: await listVisits(context, property.id),
    scans: await listPropertyScans(context, property.id),
    attachments: await listAttachments(context, "property", [property.id]),
    ...(await getPropertyHandoffs(context, property.id)),
  }
}

import type { z } from "zod"

import type { MemberContext } from "../db/company-context"
import { propertySummarySchema } from "./schemas"
import { getProperty } from "./service"

export const propertyDetailSchema = propertySummarySchema.extend({}).meta({ id: "PropertyDetail" })

/** The property with everything that its history shows. */
export async function getPropertyDetail(
  context: MemberContext,
  id: string,
): Promise<z.infer<typeof propertyDetailSchema>> {
  const property = await getProperty(context, id)
  return { ...property }
}

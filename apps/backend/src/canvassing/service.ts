import { and, desc, eq, isNull, lte, or } from "drizzle-orm"

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { requireRow } from "../errors/api-error"
import { getProperty, touchProperty } from "../properties/service"
import { properties } from "../properties/tables"
import type { NewVisit, Visit } from "./schemas"
import { canvassVisits } from "./tables"

export async function logVisit(
  context: CompanyContext,
  propertyIdOrAlias: string,
  newVisit: NewVisit,
): Promise<Visit> {
  const { transaction } = context
  const { id: propertyId } = await getProperty(context, propertyIdOrAlias)
  const [visit] = await transaction
    .insert(canvassVisits)
    .values({ ...newVisit, ...getAuthorship(context), propertyId })
    .onConflictDoNothing()
    .returning()
  if (!visit) {
    const isSameVisit = and(
      eq(canvassVisits.id, newVisit.id),
      eq(canvassVisits.propertyId, propertyId),
    )
    return requireRow(await transaction.select().from(canvassVisits).where(isSameVisit), "visit")
  }

  // A visit from a phone that was offline can arrive after a later one.
  const isLatestVisit = or(
    isNull(properties.lastVisitAt),
    lte(properties.lastVisitAt, visit.createdAt),
  )
  await transaction
    .update(properties)
    .set({
      lastVisitOutcome: visit.outcome,
      lastVisitAt: visit.createdAt,
      lastVisitBy: visit.createdBy,
    })
    .where(and(eq(properties.id, propertyId), isLatestVisit))
  await touchProperty(context, propertyId)
  return visit
}

/** Lists a property's visits, newest first. */
export function listVisits({ transaction }: CompanyContext, propertyId: string): Promise<Visit[]> {
  return transaction
    .select()
    .from(canvassVisits)
    .where(eq(canvassVisits.propertyId, propertyId))
    .orderBy(desc(canvassVisits.createdAt))
}

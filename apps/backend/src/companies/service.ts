import { isPlanUsable } from "@wythe/domain/billing"

import { getSubscription } from "../billing/service"
import type { CompanyContext } from "../db/company-context"
import { type Database, getOnlyRow } from "../db/database"
import { syncCounters } from "../sync/tables"
import type { Company, CompanyChanges } from "./schemas"
import { companies } from "./tables"

export function createCompany(
  database: Database,
  name: string,
  timeZone?: string,
): Promise<{ id: string }> {
  return database.transaction(async (transaction) => {
    const company = getOnlyRow(
      await transaction.insert(companies).values({ name, timeZone }).returning(),
    )
    await transaction.insert(syncCounters).values({ companyId: company.id })
    return company
  })
}

export async function getCompany(context: CompanyContext): Promise<Company> {
  const company = getOnlyRow(await context.transaction.select().from(companies))
  const { status, planCode, scanPhotoLimit } = await getSubscription(context)
  return isPlanUsable(status)
    ? { ...company, planCode, scanPhotoLimit }
    : { ...company, planCode: null, scanPhotoLimit: 0 }
}

export async function updateCompany(
  context: CompanyContext,
  changes: CompanyChanges,
): Promise<Company> {
  if (Object.keys(changes).length > 0) {
    const values = Object.entries(changes).map(([field, value]) => [field, value || null])
    await context.transaction.update(companies).set(Object.fromEntries(values))
    context.markChanged("company", context.companyId)
  }
  return getCompany(context)
}

/** Makes changes to the company's team wait for each other until the transaction ends. */
export async function lockCompany({ transaction }: CompanyContext): Promise<void> {
  await transaction.select({ id: companies.id }).from(companies).for("no key update")
}

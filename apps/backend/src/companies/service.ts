import type { CompanyContext } from "../db/company-context"
import { type Database, getOnlyRow } from "../db/database"
import { syncCounters } from "../sync/tables"
import type { Company, CompanyChanges } from "./schemas"
import { companies } from "./tables"

export function createCompany(database: Database, name: string): Promise<Company> {
  return database.transaction(async (transaction) => {
    const company = getOnlyRow(await transaction.insert(companies).values({ name }).returning())
    await transaction.insert(syncCounters).values({ companyId: company.id })
    return company
  })
}

export async function getCompany(context: CompanyContext): Promise<Company> {
  return getOnlyRow(await context.transaction.select().from(companies))
}

export async function updateCompany(
  context: CompanyContext,
  changes: CompanyChanges,
): Promise<Company> {
  if (Object.keys(changes).length > 0) {
    await context.transaction.update(companies).set(changes)
    context.markChanged("company", context.companyId)
  }
  return getCompany(context)
}

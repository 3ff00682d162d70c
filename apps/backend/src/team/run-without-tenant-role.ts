import { sql } from "drizzle-orm"

import { tenantRole } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import type { Transaction } from "../db/database"

/**
 * Runs `work` in the company's transaction without row-level security, which allows no row to leave
 * its company. `work` sees every company, so it must name its rows by ids that were already checked.
 */
export async function runWithoutTenantRole(
  { transaction }: CompanyContext,
  work: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  await transaction.execute(sql`select set_config('role', 'none', true)`)
  await work(transaction)
  await transaction.execute(sql`select set_config('role', ${tenantRole.name}, true)`)
}

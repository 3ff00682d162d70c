import { matchesCompanyName } from "@wythe/domain/companies"
import { eq } from "drizzle-orm"

import { deleteCompany } from "../companies/deletion-service"
import { getCompany } from "../companies/service"
import { type CompanyContext, runInCompany } from "../db/company-context"
import type { Database, Transaction } from "../db/database"
import { ApiError } from "../errors/api-error"
import { runWithoutTenantRole } from "../team/run-without-tenant-role"
import { isLastAdmin, lockMember, removeMember } from "../team/service"
import type { Account } from "./authenticate"
import { users } from "./tables"

async function deleteUser(executor: Database | Transaction, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId))
}

async function leaveCompany(
  context: CompanyContext,
  userId: string,
  companyName: string | undefined,
): Promise<void> {
  const member = await lockMember(context, userId)
  // removeMember refuses the last admin, so a company is deleted only when it was named.
  if (companyName === undefined || !(await isLastAdmin(context, member))) {
    return removeMember(context, userId)
  }
  if (!matchesCompanyName(companyName, (await getCompany(context)).name)) {
    throw new ApiError("company_name_mismatch")
  }
  await deleteCompany(context)
}

/**
 * Deletes the account and its sessions; its work stays with the company. The last admin must give
 * `companyName`, which deletes the company too.
 */
export async function deleteAccount(
  database: Database,
  account: Account,
  companyName: string | undefined,
): Promise<void> {
  if (account.companyId === null) return deleteUser(database, account.id)
  await runInCompany(database, account.companyId, async (context) => {
    await leaveCompany(context, account.id, companyName)
    await runWithoutTenantRole(context, (transaction) => deleteUser(transaction, account.id))
  })
}

import type { Role } from "@wythe/domain/accounts"
import { sql } from "drizzle-orm"

import { type Change, type EntityType, recordChanges } from "../sync/record-changes"
import { tenantRole } from "./columns"
import type { Database, Transaction } from "./database"

export type Member = {
  id: string
  name: string
  email: string
  role: Role
  canSendTexts: boolean
  companyId: string
}

/** One transaction, which row-level security confines to one company. */
export type CompanyContext = {
  transaction: Transaction
  companyId: string
  /** Null in a job or a public route. */
  user: Member | null
  /** When the user acted, on the server's clock. Earlier than now for a replayed offline write. */
  occurredAt: string
  /** Puts the record in the change feed when the transaction commits. */
  markChanged: (entityType: EntityType, id: string) => void
}

export type MemberContext = CompanyContext & { user: Member }

export function runInCompany<Result>(
  database: Database,
  companyId: string,
  work: (context: CompanyContext) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(
      sql`select set_config('role', ${tenantRole.name}, true), set_config('app.company_id', ${companyId}, true)`,
    )
    const changes = new Map<string, Change>()
    const result = await work({
      transaction,
      companyId,
      user: null,
      occurredAt: new Date().toISOString(),
      markChanged: (entityType, id) => changes.set(`${entityType}:${id}`, { entityType, id }),
    })
    await recordChanges(transaction, companyId, [...changes.values()])
    return result
  })
}

export function runAsMember<Result>(
  database: Database,
  user: Member,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return runInCompany(database, user.companyId, (context) => work({ ...context, user }))
}

/** The author columns of a new row. The name is copied, so that history outlives the account. */
export function getAuthorship(context: CompanyContext): {
  createdBy: string | null
  createdByName: string | null
  createdAt: string
} {
  return {
    createdBy: context.user?.id ?? null,
    createdByName: context.user?.name ?? null,
    createdAt: context.occurredAt,
  }
}

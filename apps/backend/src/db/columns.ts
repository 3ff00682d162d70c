import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import { customType, pgPolicy, type PgPolicy, pgRole } from "drizzle-orm/pg-core"

export const tenantRole = pgRole("wythe_tenant").existing()

/** The company of the current transaction, as `runInCompany` set it. */
export const currentCompanyId = sql`nullif(current_setting('app.company_id', true), '')::uuid`

/** A `timestamptz` column that is an ISO 8601 string in TypeScript, as it is in the API. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
})

export const currentTime = sql`now()`

/** Limits the tenant role to the rows whose `columnName` is the current company. */
export function createCompanyPolicy(columnName = "company_id"): PgPolicy {
  return pgPolicy("company_isolation", {
    to: tenantRole,
    using: sql`${sql.raw(columnName)} = (select ${currentCompanyId})`,
  })
}

/** Like `inArray`, but with one array parameter, so that thousands of `values` stay cheap. */
export function matchesAny(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`
}

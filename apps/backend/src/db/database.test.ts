import { sql } from "drizzle-orm"
import { expect, test } from "vitest"

import { createAuthenticatedClient, createTestCompany } from "../../test/client"
import { createLead } from "../../test/records"
import { createTestDatabase, getTestServer } from "../../test/server"
import { sessions } from "../auth/tables"
import { activities, leads } from "../leads/tables"
import { runInCompany } from "./company-context"
import { migrateDatabase } from "./migrate"

test("protects every table that has a company_id with a policy", async () => {
  const { database } = (await getTestServer()).dependencies

  const { rows } = await database.execute(sql`
    select table_name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'
    except select tablename from pg_policies`)

  expect(rows).toEqual([])
})

test("hides another company's rows from a query that has no filter", async () => {
  await createLead(await createAuthenticatedClient("field"))
  const { companyId, server } = await createTestCompany()

  const rows = await runInCompany(server.dependencies.database, companyId, ({ transaction }) =>
    transaction.select().from(leads),
  )

  expect(rows).toEqual([])
})

test("refuses a row that refers to another company's row", async () => {
  const otherLead = await createLead(await createAuthenticatedClient("field"))
  const { companyId, server } = await createTestCompany()

  const insertion = runInCompany(server.dependencies.database, companyId, ({ transaction }) =>
    transaction.insert(activities).values({ leadId: otherLead.id, kind: "note", body: "" }),
  )

  await expect(insertion).rejects.toMatchObject({ cause: { constraint: "activities_lead_fk" } })
})

test("keeps sessions out of reach of a company transaction", async () => {
  const { companyId, server } = await createTestCompany()

  const selection = runInCompany(server.dependencies.database, companyId, ({ transaction }) =>
    transaction.select().from(sessions),
  )

  await expect(selection).rejects.toMatchObject({
    cause: { message: "permission denied for table sessions" },
  })
})

test("migrates a new database when three instances start together", async () => {
  const databaseUrl = await createTestDatabase({ isMigrated: false })

  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)))

  expect(results.map((result) => result.status)).toEqual(["fulfilled", "fulfilled", "fulfilled"])
})

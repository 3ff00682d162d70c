import { randomUUID } from "node:crypto"

import { splitAddress } from "@wythe/domain/addresses"
import { CURRENT_QA_TEMPLATE } from "@wythe/domain/qa"
import { sql } from "drizzle-orm"

import { getAuthorship } from "../../src/db/company-context"
import { properties } from "../../src/properties/tables"
import { qaRecords } from "../../src/qa/tables"
import { DAY, runInPast, type SeedContext } from "./seed-context"

const USUAL_RECORD_COUNT = 50
/** One record in this many is open. The others are closed, without approvals or a report. */
const OPEN_RECORD_INTERVAL = 10

/** Generates `scale` times the QA records of the usual company, on the properties that exist. */
export async function seedBulkQaRecords(seed: SeedContext, scale: number): Promise<void> {
  const { version, items } = CURRENT_QA_TEMPLATE
  await runInPast(seed, "field", 30 * DAY, async (context) => {
    const { transaction, occurredAt } = context
    const sites = await transaction
      .select()
      .from(properties)
      .limit(USUAL_RECORD_COUNT * scale)
    const rows = sites.map((property, index): typeof qaRecords.$inferInsert => {
      const isOpen = index % OPEN_RECORD_INTERVAL === 0
      return {
        ...getAuthorship(context),
        id: randomUUID(),
        propertyId: property.id,
        projectName: `${splitAddress(property.address).street} rebuild`,
        templateVersion: version,
        status: isOpen ? "open" : "closed",
        closedAt: isOpen ? null : occurredAt,
        answeredCount: isOpen ? (index * 7 + 40) % items.length : items.length,
        itemCount: items.length,
        unresolvedCount: 0,
        updatedAt: occurredAt,
      }
    })
    await transaction.insert(qaRecords).values(rows)
    await transaction.execute(sql`
      insert into qa_edits (record_id, id, item_code, change, revision, created_by, created_by_name, created_at)
      select id, gen_random_uuid(), item_code, '{"field": "result", "value": "pass"}', 0, created_by, created_by_name, created_at
      from qa_records, unnest(${sql.param(items.map((item) => item.code))}::text[]) with ordinality as item (item_code, position)
      where position <= answered_count`)
    for (const { id } of rows) context.markChanged("qaRecord", id)
  })
}

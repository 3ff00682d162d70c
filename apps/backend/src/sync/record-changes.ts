import { sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import type { ENTITY_TYPES } from "./tables"

export const CHANGE_CHANNEL = "wythe_changes"

export type EntityType = (typeof ENTITY_TYPES)[number]
export type Change = { entityType: EntityType; id: string }

/**
 * Gives each change the company's next version. Call it last in a transaction: the counter's row
 * stays locked until commit, so versions become visible in order and a cursor skips none.
 */
export async function recordChanges(
  transaction: Transaction,
  companyId: string,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) return
  const entityTypes = sql.param(changes.map((change) => change.entityType))
  const entityIds = sql.param(changes.map((change) => change.id))
  await transaction.execute(sql`
    with counter as (
      update sync_counters set version = version + ${changes.length} where company_id = ${companyId}
      returning company_id, version - ${changes.length} as previous_version
    ), recorded as (
      insert into sync_changes (company_id, entity_type, entity_id, version)
      select company_id, entity_type, entity_id, previous_version + position
      from counter, unnest(${entityTypes}::text[], ${entityIds}::uuid[]) with ordinality as change (entity_type, entity_id, position)
      on conflict (company_id, entity_type, entity_id) do update set version = excluded.version
    )
    select pg_notify(${CHANGE_CHANNEL}, company_id::text) from counter`)
}

import { type SQL, sql } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import type { EntityType } from "./record-changes"
import { recordAliases } from "./tables"

/** An SQL expression for the record that `id` was merged into, or for `id` itself. */
export function resolveAlias(id: string): SQL {
  return sql`coalesce((select target_id from record_aliases where alias_id = ${id}), ${id})`
}

/** Makes `aliasId` name the record `targetId`, and tells devices through a tombstone. */
export async function createAlias(
  context: CompanyContext,
  entityType: EntityType,
  aliasId: string,
  targetId: string,
): Promise<void> {
  await context.transaction
    .insert(recordAliases)
    .values({ aliasId, targetId })
    .onConflictDoNothing()
  context.markChanged(entityType, targetId)
  context.markChanged(entityType, aliasId)
}

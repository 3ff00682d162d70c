import { bigint, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import { createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy } from "../db/columns"

export const ENTITY_TYPES = [
  "lead",
  "property",
  "qaRecord",
  "scan",
  "inspection",
  "report",
  "company",
] as const

export const syncCounters = pgTable(
  "sync_counters",
  {
    companyId: createCompanyIdColumn().primaryKey(),
    /** Part of every cursor. A new epoch makes each device sync from the start, as it must after a restore. */
    epoch: uuid().notNull().defaultRandom(),
    version: bigint({ mode: "number" }).notNull().default(0),
  },
  () => [createCompanyPolicy()],
)

/** The version at which each record last changed. */
export const syncChanges = pgTable(
  "sync_changes",
  {
    companyId: createCompanyIdColumn(),
    entityType: text({ enum: ENTITY_TYPES }).notNull(),
    entityId: uuid().notNull(),
    version: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.entityType, table.entityId] }),
    index().on(table.companyId, table.version),
    createCompanyPolicy(),
  ],
)

/** The id that a device gave a lead or property which already existed, and the id of the existing one. */
export const recordAliases = pgTable(
  "record_aliases",
  {
    companyId: createCompanyIdColumn(),
    aliasId: uuid().notNull(),
    targetId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.aliasId] }), createCompanyPolicy()],
)

import { sql } from "drizzle-orm"
import {
  customType,
  doublePrecision,
  index,
  integer,
  pgPolicy,
  type PgPolicy,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core"

import { createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, currentTime, isoTimestamp, tenantRole } from "../db/columns"

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" })

/** Lets every company read a table that only the operator's commands write. */
export function createSharedReadPolicy(): PgPolicy {
  return pgPolicy("shared_read", { for: "select", to: tenantRole, using: sql`true` })
}

/** The columns of a street in one town and ZIP code. An unknown part is "". */
function createStreetColumns() {
  return {
    street: text().notNull(),
    streetKey: text().notNull(),
    city: text().notNull(),
    state: text().notNull(),
    postalCode: text().notNull(),
    searchTerms: tsvector().notNull(),
  }
}

export const addressSources = pgTable(
  "address_sources",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    name: text().notNull().unique(),
    credit: text().notNull(),
    importedAt: isoTimestamp().notNull().default(currentTime),
  },
  () => [createSharedReadPolicy()],
)

export const importedStreets = pgTable(
  "imported_streets",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    sourceId: integer()
      .notNull()
      .references(() => addressSources.id, { onDelete: "cascade" }),
    ...createStreetColumns(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    index("imported_streets_by_source").on(table.sourceId),
    index("imported_streets_by_key").on(table.streetKey),
    // Without a pending list, a search right after an import is as fast as any other.
    index("imported_streets_by_term").using("gin", table.searchTerms).with({ fastupdate: false }),
    index("imported_streets_by_position").using("gist", sql`point(lng, lat)`),
    createSharedReadPolicy(),
  ],
)

export const addressPoints = pgTable(
  "address_points",
  {
    streetId: integer()
      .notNull()
      .references(() => importedStreets.id, { onDelete: "cascade" }),
    /** 0 for a house number without leading digits. */
    houseNumberValue: integer().notNull(),
    houseNumber: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({
      name: "address_points_pk",
      columns: [table.streetId, table.houseNumberValue, table.houseNumber],
    }),
    createSharedReadPolicy(),
  ],
)

/** The streets of a company's properties, so that a keystroke never scans the properties. */
export const companyStreets = pgTable(
  "company_streets",
  {
    companyId: createCompanyIdColumn(),
    ...createStreetColumns(),
    localityKey: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.streetKey, table.localityKey] }),
    createCompanyPolicy(),
  ],
)

import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"

import { currentTime, isoTimestamp } from "../db/columns"
import { createSharedReadPolicy } from "../places/tables"

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" })

export const tileSources = pgTable(
  "tile_sources",
  {
    /** New with every import, so that devices know when their cached tiles are outdated. */
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull().unique(),
    west: doublePrecision().notNull(),
    south: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
    maxZoom: integer().notNull(),
    importedAt: isoTimestamp().notNull().default(currentTime),
  },
  () => [createSharedReadPolicy()],
)

export const tiles = pgTable(
  "tiles",
  {
    sourceId: uuid()
      .notNull()
      .references(() => tileSources.id, { onDelete: "cascade" }),
    z: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    gzippedData: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.z, table.x, table.y, table.sourceId] }),
    index("tiles_by_source").on(table.sourceId),
    createSharedReadPolicy(),
  ],
)

import { VISIT_OUTCOMES } from "@wythe/domain/canvassing"
import { foreignKey, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy } from "../db/columns"
import { properties } from "../properties/tables"

export const canvassVisits = pgTable(
  "canvass_visits",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    propertyId: uuid().notNull(),
    outcome: text({ enum: VISIT_OUTCOMES }).notNull(),
    note: text().notNull(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    foreignKey({
      name: "canvass_visits_property_fk",
      columns: [table.companyId, table.propertyId],
      foreignColumns: [properties.companyId, properties.id],
    }),
    index().on(table.companyId, table.propertyId),
    createCompanyPolicy(),
  ],
)

import { ROLES } from "@wythe/domain/accounts"
import { pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"

import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, isoTimestamp } from "../db/columns"

export const invitations = pgTable(
  "invitations",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull().defaultRandom(),
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    tokenHash: text().notNull().unique(),
    expiresAt: isoTimestamp().notNull(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    unique().on(table.companyId, table.email),
    createCompanyPolicy(),
  ],
)

import { pgTable, text } from "drizzle-orm/pg-core"

import { createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy } from "../db/columns"

export const quoteLinks = pgTable(
  "quote_links",
  {
    companyId: createCompanyIdColumn().primaryKey(),
    /** Printed on flyers and shown again at each doorstep, so it is stored as it is. */
    token: text().notNull().unique(),
  },
  () => [createCompanyPolicy()],
)

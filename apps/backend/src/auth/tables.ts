import { ROLES } from "@wythe/domain/accounts"
import { boolean, index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core"

import { companies } from "../companies/tables"
import { createCompanyPolicy } from "../db/columns"

// Better Auth defines these tables, and reads their times as Date objects.
function createTimeColumns() {
  return {
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  }
}

export const users = pgTable(
  "users",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    email: text().notNull().unique(),
    emailVerified: boolean().notNull().default(false),
    image: text(),
    companyId: uuid().references(() => companies.id, { onDelete: "set null" }),
    role: text({ enum: ROLES }).notNull().default("field"),
    canSendTexts: boolean().notNull().default(false),
    ...createTimeColumns(),
  },
  (table) => [index().on(table.companyId), createCompanyPolicy()],
)

export const sessions = pgTable(
  "sessions",
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    token: text().notNull().unique(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    ipAddress: text(),
    userAgent: text(),
    ...createTimeColumns(),
  },
  (table) => [index().on(table.userId)],
)

export const credentials = pgTable(
  "credentials",
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: timestamp({ withTimezone: true }),
    refreshTokenExpiresAt: timestamp({ withTimezone: true }),
    scope: text(),
    ...createTimeColumns(),
  },
  (table) => [index().on(table.userId)],
)

export const verifications = pgTable(
  "verifications",
  {
    id: text().primaryKey(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    ...createTimeColumns(),
  },
  (table) => [index().on(table.identifier)],
)

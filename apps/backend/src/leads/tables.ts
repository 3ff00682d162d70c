import { ACTIVITY_KINDS, HANDOFF_STATUSES, LEAD_SOURCES, LEAD_TYPES } from "@wythe/domain/leads"
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"

import { users } from "../auth/tables"
import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, currentTime, isoTimestamp } from "../db/columns"
import { properties } from "../properties/tables"

export const UNIQUE_PHONE_CONSTRAINT = "leads_unique_phone"

export const leads = pgTable(
  "leads",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    name: text().notNull().default(""),
    phoneE164: text("phone_e164"),
    email: text(),
    type: text({ enum: LEAD_TYPES }).notNull().default("prospect"),
    source: text({ enum: LEAD_SOURCES }).notNull(),
    qualified: boolean().notNull().default(false),
    workRequest: text().notNull().default(""),
    propertyId: uuid(),
    handoffStatus: text({ enum: HANDOFF_STATUSES }).notNull().default("none"),
    assignedToId: text().references(() => users.id, { onDelete: "set null" }),
    followUpOn: date(),
    isArchived: boolean().notNull().default(false),
    unreadTextCount: integer().notNull().default(0),
    lastActivityAt: isoTimestamp().notNull().default(currentTime),
    createdAt: isoTimestamp().notNull().default(currentTime),
    updatedAt: isoTimestamp().notNull().default(currentTime),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    unique(UNIQUE_PHONE_CONSTRAINT).on(table.companyId, table.phoneE164),
    foreignKey({
      name: "leads_property_fk",
      columns: [table.companyId, table.propertyId],
      foreignColumns: [properties.companyId, properties.id],
    }),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.companyId, table.propertyId),
    createCompanyPolicy(),
  ],
)

export const activities = pgTable(
  "activities",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull().defaultRandom(),
    leadId: uuid().notNull(),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    body: text().notNull(),
    followUpOn: date(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    foreignKey({
      name: "activities_lead_fk",
      columns: [table.companyId, table.leadId],
      foreignColumns: [leads.companyId, leads.id],
    }).onDelete("cascade"),
    index().on(table.companyId, table.leadId, table.createdAt),
    createCompanyPolicy(),
  ],
)

import {
  OPT_OUT_SOURCES,
  TEXT_DIRECTIONS,
  TEXT_STATUSES,
  type TextTemplate,
} from "@wythe/domain/texting"
import { sql } from "drizzle-orm"
import {
  bigint,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"

import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy } from "../db/columns"
import { leads } from "../leads/tables"
import { createAttemptColumns } from "../outbound/attempts"

/** A line receives texts whenever it exists. `companies.textingConfigured` says whether it also sends. */
export const textingLines = pgTable(
  "texting_lines",
  {
    companyId: createCompanyIdColumn().primaryKey(),
    baseUrl: text().notNull(),
    accountSid: text().notNull(),
    encryptedSecret: text().notNull(),
    encryptedSigningKey: text(),
    phoneE164: text("phone_e164").notNull(),
  },
  () => [createCompanyPolicy()],
)

export const texts = pgTable(
  "texts",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull().defaultRandom(),
    leadId: uuid().notNull(),
    direction: text({ enum: TEXT_DIRECTIONS }).notNull(),
    /** The lead's number at the time, since the lead's own can be edited. */
    phoneE164: text("phone_e164").notNull(),
    body: text().notNull(),
    mediaCount: integer().notNull().default(0),
    status: text({ enum: TEXT_STATUSES }).notNull(),
    providerId: text(),
    sortOrder: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    ...createAttemptColumns(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    foreignKey({
      name: "texts_lead_fk",
      columns: [table.companyId, table.leadId],
      foreignColumns: [leads.companyId, leads.id],
    }).onDelete("cascade"),
    unique("texts_unique_provider_id").on(table.companyId, table.providerId, table.direction),
    index("texts_by_lead").on(table.companyId, table.leadId, table.sortOrder),
    index("texts_unanswered")
      .on(table.queuedAt)
      .where(sql`status = 'queued' and provider_id is null`),
    createCompanyPolicy(),
  ],
)

/** Keyed by phone number, so an opt-out outlives any edit, merge or deletion of a lead. */
export const textOptOuts = pgTable(
  "text_opt_outs",
  {
    companyId: createCompanyIdColumn(),
    phoneE164: text("phone_e164").notNull(),
    source: text({ enum: OPT_OUT_SOURCES }).notNull(),
    ...createAuthorshipColumns(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.phoneE164] }), createCompanyPolicy()],
)

/** A company without a row uses the default templates. */
export const textTemplateLists = pgTable(
  "text_template_lists",
  {
    companyId: createCompanyIdColumn().primaryKey(),
    templates: jsonb().$type<TextTemplate[]>().notNull(),
  },
  () => [createCompanyPolicy()],
)

export type TextRow = typeof texts.$inferSelect

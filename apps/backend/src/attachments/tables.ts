import { ATTACHMENT_KINDS, ATTACHMENT_OWNER_TYPES } from "@wythe/domain/attachments"
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy } from "../db/columns"

export const attachments = pgTable(
  "attachments",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    ownerType: text({ enum: ATTACHMENT_OWNER_TYPES }).notNull(),
    /** No foreign key can cover several tables, so the owner's rule checks this id. */
    ownerId: uuid().notNull(),
    /** A part of the owner, such as an inspection's finding. That part may not have synced yet. */
    groupId: uuid(),
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    byteCount: integer().notNull(),
    contentHash: text().notNull(),
    storageKey: text().notNull(),
    width: integer(),
    height: integer(),
    sortOrder: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    index().on(table.companyId, table.ownerId),
    createCompanyPolicy(),
  ],
)

export type AttachmentRow = typeof attachments.$inferSelect

/** Tells a repeated delete, which succeeds, from an id that the company never had. */
export const deletedAttachments = pgTable(
  "deleted_attachments",
  { companyId: createCompanyIdColumn(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.id] }), createCompanyPolicy()],
)

import { randomBytes } from "node:crypto"

import { eq } from "drizzle-orm"

import { companies } from "../companies/tables"
import type { CompanyContext } from "../db/company-context"
import { type Database, getOnlyRow } from "../db/database"
import { quoteLinks } from "./tables"

const TOKEN_BYTE_COUNT = 8

export const QUOTE_FORM_ROOT = "/q"

export type LinkedCompany = Pick<
  typeof companies.$inferSelect,
  "id" | "name" | "phone" | "licenseNumber" | "logoAttachmentId"
> & { formPath: string }

// Hexadecimal, because messaging apps cut a trailing "-" or "_" from a link.
function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("hex")
}

function getFormPath(token: string): string {
  return `${QUOTE_FORM_ROOT}/${token}`
}

/** Returns the root-relative path of the company's form. The first call creates the link. */
export async function getQuoteFormPath({ transaction }: CompanyContext): Promise<string> {
  await transaction.insert(quoteLinks).values({ token: createToken() }).onConflictDoNothing()
  return getFormPath(getOnlyRow(await transaction.select().from(quoteLinks)).token)
}

/** Replaces the link, so that the previous one stops working. Returns the new path. */
export async function rotateQuoteLink(context: CompanyContext): Promise<string> {
  const token = createToken()
  await context.transaction
    .insert(quoteLinks)
    .values({ token })
    .onConflictDoUpdate({ target: quoteLinks.companyId, set: { token } })
  context.markChanged("company", context.companyId)
  return getFormPath(token)
}

export async function findLinkedCompany(
  database: Database,
  token: string,
): Promise<LinkedCompany | undefined> {
  const { id, name, phone, licenseNumber, logoAttachmentId } = companies
  const [company] = await database
    .select({ id, name, phone, licenseNumber, logoAttachmentId })
    .from(quoteLinks)
    .innerJoin(companies, eq(id, quoteLinks.companyId))
    .where(eq(quoteLinks.token, token))
  return company && { ...company, formPath: getFormPath(token) }
}

import { eq } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { requireRow } from "../errors/api-error"
import { type ReportRow, reports } from "./tables"

export async function getReport({ transaction }: CompanyContext, id: string): Promise<ReportRow> {
  return requireRow(await transaction.select().from(reports).where(eq(reports.id, id)), "report")
}

import { z } from "zod"

import type { MemberContext } from "../db/company-context"

export const qaRecordSummarySchema = z.object({ id: z.string() }).meta({ id: "QaRecordSummary" })

export async function listQaRecordsById(
  _context: MemberContext,
  _ids: string[],
): Promise<z.infer<typeof qaRecordSummarySchema>[]> {
  return []
}

import { z } from "zod"

import type { MemberContext } from "../db/company-context"

export const scanSummarySchema = z.object({ id: z.string() }).meta({ id: "ScanSummary" })

export async function listScansById(
  _context: MemberContext,
  _ids: string[],
): Promise<z.infer<typeof scanSummarySchema>[]> {
  return []
}

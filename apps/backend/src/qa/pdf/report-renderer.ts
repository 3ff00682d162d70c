import { and, eq } from "drizzle-orm"

import { getOnlyRow } from "../../db/database"
import type { ReportPdfRenderer } from "../../reports/pdf/types"
import { qaSnapshots } from "../tables"
import { renderQaPdf } from "./document"

/** Renders the record as it stood when `report` closed it, whatever has happened to it since. */
export const renderQaReport: ReportPdfRenderer = async ({ report, ...input }, runRead) => {
  const snapshots = await runRead(({ transaction }) =>
    transaction
      .select()
      .from(qaSnapshots)
      .where(and(eq(qaSnapshots.recordId, report.sourceId), eq(qaSnapshots.reportId, report.id))),
  )
  return renderQaPdf({ ...input, record: getOnlyRow(snapshots).record })
}

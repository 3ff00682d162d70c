import { isScanEditable } from "@wythe/domain/scans"
import { addMinutes } from "date-fns"

import type { CompanyContext } from "../db/company-context"
import { enqueueJob } from "../jobs/define-job"
import { startSubmission } from "./analysis-service"
import { analyzeScanJob, failOverdueScanJob } from "./jobs"
import { getScanDetail, lockScan } from "./read-service"
import type { ScanDetail } from "./schemas"

/** Leaves time for another instance to take over the job of a killed one, after 10 minutes. */
const ANALYSIS_TIMEOUT_MINUTES = 20

/** Queues the analysis of a draft or failed scan. Any other scan is returned unchanged. */
export async function submitScan(context: CompanyContext, id: string): Promise<ScanDetail> {
  const { status } = await lockScan(context, id)
  if (isScanEditable(status)) {
    const now = new Date()
    // Server time: a device's edit time could repeat, and it identifies the submission.
    const submission = await startSubmission({ ...context, occurredAt: now.toISOString() }, id)
    const payload = { ...submission, companyId: context.companyId }
    await enqueueJob(context, analyzeScanJob, payload)
    await enqueueJob(
      context,
      failOverdueScanJob,
      payload,
      addMinutes(now, ANALYSIS_TIMEOUT_MINUTES),
    )
  }
  return getScanDetail(context, id)
}

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { enqueueJob } from "../jobs/define-job"
import { getProperty, touchProperty } from "../properties/service"
import { buildReportPdfJob } from "./jobs"
import type { NewReport, Report } from "./schemas"
import { reports } from "./tables"

/** Stores the snapshot and queues its PDF. The caller must keep the photos that `content` cites. */
export async function createReport(context: CompanyContext, newReport: NewReport): Promise<Report> {
  const { id: propertyId, address } = await getProperty(context, newReport.propertyId)
  const { createdAt: generatedAt, ...author } = getAuthorship(context)
  const [report] = await context.transaction
    .insert(reports)
    .values({ ...newReport, ...author, propertyId, address, generatedAt })
    .onConflictDoNothing()
    .returning()
  if (!report) throw new ApiError("report_id_taken")

  await enqueueJob(context, buildReportPdfJob, {
    companyId: context.companyId,
    reportId: report.id,
  })
  await touchProperty(context, propertyId)
  context.markChanged("report", report.id)
  return report
}

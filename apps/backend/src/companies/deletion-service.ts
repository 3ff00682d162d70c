import type { CompanyContext } from "../db/company-context"
import { enqueueJob } from "../jobs/define-job"
import { recordChanges } from "../sync/record-changes"
import { deleteCompanyFilesJob } from "./jobs"
import { companies } from "./tables"

/** Deletes the company with every record and file. Its members keep their accounts. */
export async function deleteCompany(context: CompanyContext): Promise<void> {
  const { transaction, companyId } = context
  // Recorded while the company still exists, so that its members' waiting feeds wake at commit.
  await recordChanges(transaction, companyId, [{ entityType: "company", id: companyId }])
  await enqueueJob(context, deleteCompanyFilesJob, { companyId })
  await transaction.delete(companies)
}

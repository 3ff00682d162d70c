import { z } from "zod"

import { runInCompany } from "../db/company-context"
import { defineJob, type Job } from "../jobs/define-job"
import { linkLeadAddresses } from "../leads/address-service"

/** A transaction holds the company's address lock, which members' own writes wait for. */
const ADDRESSES_PER_TRANSACTION = 20

/** Locating an address takes several queries, so an import leaves its properties to this job. */
export const linkLeadAddressesJob = defineJob({
  name: "link_lead_addresses",
  maxAttempts: 10,
  payload: z.object({
    companyId: z.string(),
    leadAddresses: z.array(z.object({ leadId: z.string(), address: z.string() })),
  }),
  async run({ companyId, leadAddresses }, { database }) {
    for (let start = 0; start < leadAddresses.length; start += ADDRESSES_PER_TRANSACTION) {
      const batch = leadAddresses.slice(start, start + ADDRESSES_PER_TRANSACTION)
      await runInCompany(database, companyId, (context) => linkLeadAddresses(context, batch))
    }
  },
})

export const leadImportJobs: Job[] = [linkLeadAddressesJob]

import { z } from "zod"

import { idSchema } from "../http/schemas"
import { defineJob } from "../jobs/define-job"

export const deleteCompanyFilesJob = defineJob({
  name: "delete_company_files",
  maxAttempts: 20,
  payload: z.object({ companyId: idSchema }),
  run: ({ companyId }, { storage }) => storage.disk.deleteAll(companyId),
})

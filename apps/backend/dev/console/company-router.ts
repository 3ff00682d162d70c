import { randomUUID } from "node:crypto"

import { Router } from "express"
import { z } from "zod"

import type { Dependencies } from "../../src/dependencies"
import { connectStandIns } from "../seed/connections"
import { SEED_NAMES, seedCompany } from "../seed/seed-company"

const requestSchema = z.object({ seed: z.enum(SEED_NAMES) })

/** Makes a separate company for each browser test or benchmark. */
export function createCompanyRouter(dependencies: Dependencies): Router {
  return Router().post("/companies", async (request, response) => {
    const { seed } = requestSchema.parse(request.body)
    const company = await seedCompany(dependencies, {
      seed,
      emailDomain: `${randomUUID().slice(0, 8)}.keystone.example`,
    })
    if (seed !== "empty") await connectStandIns(dependencies, company.companyId)
    response.json(company)
  })
}

import { eq } from "drizzle-orm"

import { users } from "../../src/auth/tables"
import type { Dependencies } from "../../src/dependencies"
import { importSampleAddresses, seedPropertiesAtSampleAddresses } from "./addresses"
import { connectStandIns } from "./connections"
import { seedCompany } from "./seed-company"

export const DEV_LOGINS = [
  { email: "admin@keystone.example", description: "admin" },
  { email: "field@keystone.example", description: "field user" },
  { email: "reviewer@keystone.example", description: "reviewer" },
  { email: "admin@empty.example", description: "admin of an empty company" },
  { email: "admin@no-line.example", description: "admin with text history and no line" },
]

/** Seeds the companies of DEV_LOGINS, unless an earlier start did. */
export async function seedDevCompanies(dependencies: Dependencies): Promise<void> {
  if ((await dependencies.database.$count(users, eq(users.email, "admin@keystone.example"))) > 0)
    return
  await importSampleAddresses(dependencies.database)
  const company = await seedCompany(dependencies, {
    seed: "sample",
    emailDomain: "keystone.example",
  })
  await seedPropertiesAtSampleAddresses({ dependencies, ...company })
  await connectStandIns(dependencies, company.companyId)
  await seedCompany(dependencies, {
    seed: "sample",
    emailDomain: "no-line.example",
    name: "Old Line Masonry",
  })
  await seedCompany(dependencies, {
    seed: "empty",
    emailDomain: "empty.example",
    name: "Fresh Start Masonry",
  })
}

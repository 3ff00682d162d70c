import { seedInspections } from "./inspections"
import { seedLeads } from "./leads"
import { seedProperties } from "./properties"
import type { SeedContext } from "./seed-context"
import { grantPlan } from "./subscription"

/** The records of a believable company. Each feature adds its own here. */
export async function seedSampleRecords(seed: SeedContext): Promise<void> {
  await grantPlan(seed.dependencies, seed.companyId)
  const propertyIds = await seedProperties(seed)
  await seedLeads(seed, propertyIds)
  await seedInspections(seed, propertyIds)
}

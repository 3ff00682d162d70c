import { seedInspections } from "./inspections"
import { seedLeads } from "./leads"
import { seedProperties } from "./properties"
import type { SeedContext } from "./seed-context"

/** The records of a believable company. Each feature adds its own here. */
export async function seedSampleRecords(seed: SeedContext): Promise<void> {
  const propertyIds = await seedProperties(seed)
  await seedLeads(seed, propertyIds)
  await seedInspections(seed, propertyIds)
}

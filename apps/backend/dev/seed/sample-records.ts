import { seedCanvassVisits } from "./canvassing"
import { seedConversation } from "./conversation"
import { seedInspections } from "./inspections"
import { seedInvitations } from "./invitations"
import { seedLeadIntake } from "./lead-intake"
import { seedLeads } from "./leads"
import { seedProperties } from "./properties"
import { seedQaRecords } from "./qa"
import { seedScans } from "./scans"
import type { SeedContext } from "./seed-context"
import { grantPlan } from "./subscription"
import { seedHandoff, seedTexts } from "./texts"

/** The records of a believable company. Each feature adds its own here. */
export async function seedSampleRecords(seed: SeedContext): Promise<void> {
  await grantPlan(seed.dependencies, seed.companyId)
  await seedInvitations(seed)
  const propertyIds = await seedProperties(seed)
  await seedCanvassVisits(seed, propertyIds)
  const leadIds = await seedLeads(seed, propertyIds)
  await seedLeadIntake(seed, leadIds)
  await seedConversation(seed, leadIds)
  await seedTexts(seed, leadIds)
  await seedHandoff(seed, leadIds)
  await seedInspections(seed, propertyIds)
  await seedScans(seed, propertyIds)
  await seedQaRecords(seed, propertyIds)
}

import { randomUUID } from "node:crypto"

import { addConversation } from "../../src/extraction/service"
import type { LeadIds } from "./leads"
import { DAY, runInPast, type SeedContext } from "./seed-context"

const CONVERSATION = `Hey it's Priya Raman. We have a retaining wall along the driveway that's leaning, about 35 ft long
Hi Priya, happy to take a look. Is there a good number to call you on?
484 555 0117
And an email for the estimate?
priya.raman@example.com
Ugh typo, my number is 484 555 0127 not 0117`

/** Gives the sample lead whose source is "paste" the conversation that it came from. */
export async function seedConversation(seed: SeedContext, leadIds: LeadIds): Promise<void> {
  await runInPast(seed, "field", 5 * DAY - 1, (context) =>
    addConversation(context, leadIds.priya, { id: randomUUID(), text: CONVERSATION }),
  )
}

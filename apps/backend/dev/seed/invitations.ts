import { createInvitation } from "../../src/invitations/service"
import { DAY, runInPast, type SeedContext } from "./seed-context"

export async function seedInvitations(seed: SeedContext): Promise<void> {
  await runInPast(seed, "admin", DAY, (context) =>
    createInvitation(context, { email: "luis@crew.example", role: "field" }),
  )
}

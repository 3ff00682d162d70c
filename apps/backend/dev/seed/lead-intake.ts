import { randomUUID } from "node:crypto"

import { addDays } from "date-fns"

import { type StoredFile, storeFile } from "../../src/attachments/files"
import { createAttachment } from "../../src/attachments/owner-service"
import { prepareFile } from "../../src/attachments/prepare-file"
import { getCompany } from "../../src/companies/service"
import type { LeadChanges } from "../../src/leads/schemas"
import { updateLead } from "../../src/leads/update-service"
import { recordQuoteRequest } from "../../src/quote-form/submit-service"
import type { LeadIds } from "./leads"
import { storeSeedPhoto } from "./photos"
import { DAY, HOUR, runInPast, type SeedContext } from "./seed-context"
import { createToneWav } from "./tone"

async function seedFollowUps(seed: SeedContext, leadIds: LeadIds): Promise<void> {
  const { timeZone } = await runInPast(seed, "admin", 0, getCompany)
  // Canadian English writes a date as YYYY-MM-DD.
  const getDayFromToday = (dayCount: number): string =>
    addDays(Date.now(), dayCount).toLocaleDateString("en-CA", { timeZone })
  const assignedToId = seed.logins.field.member.id
  const changesByLead: [string, number, LeadChanges][] = [
    [leadIds.tom, 3 * HOUR, { assignedToId, followUpOn: getDayFromToday(0) }],
    [leadIds.priya, 4 * DAY, { assignedToId, followUpOn: getDayFromToday(-2) }],
    [leadIds.linh, 10 * DAY, { followUpOn: getDayFromToday(5) }],
  ]
  for (const [leadId, minutesAgo, changes] of changesByLead)
    await runInPast(seed, "admin", minutesAgo, (context) => updateLead(context, leadId, changes))
}

async function seedAttachments(seed: SeedContext, leadId: string): Promise<void> {
  const storeContent = async (fileName: string, content: Buffer): Promise<StoredFile> =>
    storeFile(seed.dependencies.storage, seed.companyId, await prepareFile({ fileName, content }))
  const files = [
    await storeSeedPhoto(seed, { material: "brick", defect: "steppedCrack", seed: 1 }),
    await storeSeedPhoto(seed, { material: "brick", defect: "erodedJoints", seed: 3 }),
    await storeContent("Voicemail.wav", createToneWav(24)),
    await storeContent("Roof access.txt", Buffer.from("The ladder stands on the driveway side.\n")),
  ]
  await runInPast(seed, "field", DAY + 5 * HOUR, async (context) => {
    for (const file of files)
      await createAttachment(
        context,
        { id: randomUUID(), ownerType: "lead", ownerId: leadId },
        file,
      )
  })
}

/** Gives the sample leads follow-ups, attachments and a quote request. */
export async function seedLeadIntake(seed: SeedContext, leadIds: LeadIds): Promise<void> {
  await seedFollowUps(seed, leadIds)
  await seedAttachments(seed, leadIds.rachel)
  const request = {
    submissionId: randomUUID(),
    name: "Millrace Apartments",
    phone: "(484) 555-0110",
    email: "facilities@millrace.example",
    address: "",
    workRequest:
      "The parapet over the east stair is shedding mortar. We need a price for the board.",
    textConsent: true,
  }
  await runInPast(seed, "admin", 3 * DAY - 1, (context) =>
    recordQuoteRequest({ ...context, user: null }, request, []),
  )
}

import { randomUUID } from "node:crypto"

import { addActivity } from "../../src/leads/activity-service"
import { createLead } from "../../src/leads/create-service"
import type { LeadChanges, NewLead } from "../../src/leads/schemas"
import { updateLead } from "../../src/leads/update-service"
import type { PropertyIds } from "./properties"
import { DAY, HOUR, runInPast, type SeedContext } from "./seed-context"

export type LeadIds = Record<
  "rachel" | "tom" | "millrace" | "priya" | "walter" | "linh" | "unnamed",
  string
>

type SampleLead = Omit<NewLead, "id"> & { minutesAgo: number; note?: string; changes?: LeadChanges }

async function seedLead(
  seed: SeedContext,
  { minutesAgo, note, changes, ...newLead }: SampleLead,
): Promise<string> {
  const { id } = await runInPast(seed, "field", minutesAgo + 2 * DAY, (context) =>
    createLead(context, { ...newLead, id: randomUUID() }),
  )
  if (changes)
    await runInPast(seed, "admin", minutesAgo + DAY, (context) => updateLead(context, id, changes))
  await runInPast(seed, "field", minutesAgo + 10, (context) =>
    addActivity(context, id, { kind: "call", body: "" }),
  )
  if (note)
    await runInPast(seed, "field", minutesAgo, (context) =>
      addActivity(context, id, { kind: "note", body: note }),
    )
  return id
}

export async function seedLeads(seed: SeedContext, propertyIds: PropertyIds): Promise<LeadIds> {
  return {
    rachel: await seedLead(seed, {
      name: "Rachel Whitcomb",
      phone: "610 555 0142",
      email: "rachel.whitcomb@example.com",
      source: "canvass",
      workRequest: "Chimney mortar is crumbling",
      propertyId: propertyIds.orchard,
      changes: { qualified: true },
      note: "Pieces of mortar land on the porch after storms. Bring the 32 ft ladder; the gate code is 4410.",
      minutesAgo: 25,
    }),
    tom: await seedLead(seed, {
      name: "Tom O’Rourke",
      phone: "856 555 0177",
      source: "phone",
      workRequest: "Front steps",
      propertyId: propertyIds.baltimore,
      note: "Top tread rocks and the railing is loose. Wants a price before his mother visits.",
      minutesAgo: 2 * HOUR,
    }),
    millrace: await seedLead(seed, {
      name: "Millrace Apartments",
      phone: "484 555 0110",
      email: "facilities@millrace.example",
      source: "link",
      workRequest: "Parapet repair",
      propertyId: propertyIds.millrace,
      changes: { type: "customer", qualified: true },
      note: "Roof access is through the east stair. Sign in at the leasing office first.",
      minutesAgo: DAY,
    }),
    priya: await seedLead(seed, {
      name: "Priya Raman",
      phone: "484 555 0127",
      email: "priya.raman@example.com",
      source: "paste",
      workRequest: "Retaining wall",
      propertyId: propertyIds.rose,
      note: "Wall leans toward the driveway. No weeps visible.",
      minutesAgo: 3 * DAY,
    }),
    walter: await seedLead(seed, {
      name: "Walter Nyquist",
      phone: "215 555 0163",
      source: "csv",
      workRequest: "Rusted lintel",
      propertyId: propertyIds.keswick,
      changes: { type: "customer", qualified: true },
      minutesAgo: 7 * DAY,
    }),
    linh: await seedLead(seed, {
      name: "Linh Nguyễn",
      phone: "267 555 0119",
      source: "canvass",
      workRequest: "Repoint the stone foundation",
      propertyId: propertyIds.providence,
      minutesAgo: 9 * DAY,
    }),
    unnamed: await seedLead(seed, {
      phone: "302 555 0188",
      source: "phone",
      note: "Left a voicemail about a garden wall. No name given.",
      minutesAgo: 12 * DAY,
    }),
  }
}

import { randomUUID } from "node:crypto"

import type { VisitOutcome } from "@wythe/domain/canvassing"

import { logVisit } from "../../src/canvassing/service"
import { createProperty, updateProperty } from "../../src/properties/service"
import type { PropertyIds } from "./properties"
import { DAY, runInPast, type SeedContext } from "./seed-context"

const NEIGHBOR_VISITS: {
  houseNumber: number
  outcome: VisitOutcome
  note: string
  doNotKnock?: boolean
}[] = [
  { houseNumber: 420, outcome: "noAnswer", note: "" },
  {
    houseNumber: 422,
    outcome: "notInterested",
    note: "Works nights. Asked us not to knock.",
    doNotKnock: true,
  },
  { houseNumber: 424, outcome: "interested", note: "Porch columns need repointing in spring." },
]

/** An afternoon on Orchard Lane. */
export async function seedCanvassVisits(
  seed: SeedContext,
  propertyIds: PropertyIds,
): Promise<void> {
  await runInPast(seed, "field", 2 * DAY + 30, (context) =>
    logVisit(context, propertyIds.orchard, {
      id: randomUUID(),
      outcome: "leadCreated",
      note: "Asked about the chimney.",
    }),
  )
  await runInPast(seed, "field", 21 * DAY, async (context) => {
    for (const { houseNumber, outcome, note, doNotKnock } of NEIGHBOR_VISITS) {
      const { id } = await createProperty(context, {
        id: randomUUID(),
        address: `${houseNumber} Orchard Lane, Media, PA 19063`,
        lat: 39.9212 + (houseNumber - 418) * 0.0001,
        lng: -75.3931 + (houseNumber - 418) * 0.00006,
        locationPrecision: "address",
      })
      await logVisit(context, id, { id: randomUUID(), outcome, note })
      if (doNotKnock) await updateProperty(context, id, { doNotKnock })
    }
  })
}

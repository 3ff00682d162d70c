import { randomInt, randomUUID } from "node:crypto"

import { parseAddress } from "@wythe/domain/addresses"
import { LEAD_SOURCES } from "@wythe/domain/leads"
import { subMinutes } from "date-fns"
import { sql } from "drizzle-orm"

import { activities, leads } from "../../src/leads/tables"
import { addCompanyStreet } from "../../src/places/company-streets"
import { deriveAddressColumns } from "../../src/properties/address-columns"
import { properties } from "../../src/properties/tables"
import { DAY, runInPast, type SeedContext } from "./seed-context"

const USUAL_LEAD_COUNT = 2000
const USUAL_PROPERTY_COUNT = 5000
const BATCH_SIZE = 1000
const DOORS_PER_STREET = 100

const FIRST_NAMES =
  "Aisha Ben Carmen Dmitri Elena Frank Gwen Hiro Imani José Kate Luis Mei Noah Olga Paul Quinn Rosa Sam Tara".split(
    " ",
  )
const LAST_NAMES =
  "Abbott Baker Chen Díaz Evans Fischer Gupta Hughes Ivanov Jones Kim Lopez Murphy Novak Okafor Patel Rossi Silva Turner Walsh".split(
    " ",
  )
const STREET_NAMES =
  "Alder Beech Cedar Dogwood Elm Fern Garnet Hickory Iris Juniper Kenmore Laurel Maple Nassau Oak Pine Quarry Ridge Spruce Tulip Union Vine Walnut Yale Zinnia".split(
    " ",
  )
const STREET_SUFFIXES = ["Street", "Avenue", "Road", "Lane", "Court"]
const LOCALITIES = [
  "Media, PA 19063",
  "Springfield, PA 19064",
  "Havertown, PA 19083",
  "Broomall, PA 19008",
]
const WORK_REQUESTS = [
  "Repoint the chimney",
  "Rebuild front steps",
  "Cracked foundation",
  "Replace a lintel",
  "Garden wall",
  "",
]

function pickItem<Item>(items: readonly Item[], index = randomInt(items.length)): Item {
  const item = items[Math.floor(index) % items.length]
  if (item === undefined) throw new Error("items is empty")
  return item
}

function createPastTime(): string {
  return subMinutes(Date.now(), randomInt(14 * DAY, 700 * DAY)).toISOString()
}

function createPropertyRow(index: number): typeof properties.$inferInsert {
  const streetIndex = Math.floor(index / DOORS_PER_STREET)
  const doorIndex = index % DOORS_PER_STREET
  const street = `${pickItem(STREET_NAMES, streetIndex)} ${pickItem(STREET_SUFFIXES, streetIndex / STREET_NAMES.length)}`
  const locality = pickItem(LOCALITIES, streetIndex / STREET_NAMES.length / STREET_SUFFIXES.length)
  const address = `${100 + doorIndex} ${street}, ${locality}`
  return {
    id: randomUUID(),
    ...deriveAddressColumns(address, parseAddress(address)),
    lat: 39.88 + (streetIndex % 60) * 0.0015 + (doorIndex % 2) * 0.0003,
    lng: -75.44 + Math.floor(streetIndex / 60) * 0.014 + doorIndex * 0.00012,
    locationPrecision: "address",
    lastActivityAt: createPastTime(),
  }
}

function createLeadRow(index: number, propertyId: string): typeof leads.$inferInsert {
  const createdAt = createPastTime()
  return {
    id: randomUUID(),
    name: `${pickItem(FIRST_NAMES)} ${pickItem(LAST_NAMES)}`,
    phoneE164: `+1717${2_000_000 + index * 37}`,
    type: randomInt(4) === 0 ? "customer" : "prospect",
    source: pickItem(LEAD_SOURCES),
    qualified: randomInt(3) === 0,
    workRequest: pickItem(WORK_REQUESTS),
    propertyId,
    createdAt,
    lastActivityAt: createdAt,
  }
}

/** Generates `scale` times the leads and properties of the usual company, with new values on every run. */
export async function seedBulkRecords(seed: SeedContext, scale: number): Promise<void> {
  for (let offset = 0; offset < USUAL_PROPERTY_COUNT * scale; offset += BATCH_SIZE) {
    const propertyRows = Array.from({ length: BATCH_SIZE }, (_, index) =>
      createPropertyRow(offset + index),
    )
    const leadRows = propertyRows
      .slice(0, (BATCH_SIZE * USUAL_LEAD_COUNT) / USUAL_PROPERTY_COUNT)
      .map((property, index) => createLeadRow(offset + index, property.id))
    const noteRows = leadRows.map((lead) => ({
      leadId: lead.id,
      kind: "note" as const,
      body: "Asked for a visit next week.",
      createdAt: lead.createdAt,
    }))
    await runInPast(seed, "field", 0, async (context) => {
      const { transaction, markChanged } = context
      await transaction.insert(properties).values(propertyRows)
      const firstDoors = propertyRows.filter((_row, index) => index % DOORS_PER_STREET === 0)
      for (const { address, lat = null, lng = null } of firstDoors)
        await addCompanyStreet(context, parseAddress(address), { lat, lng })
      await transaction.insert(leads).values(leadRows)
      await transaction.insert(activities).values(noteRows)
      for (const { id } of leadRows) markChanged("lead", id)
      for (const { id } of propertyRows) markChanged("property", id)
    })
  }
  await seed.dependencies.database.execute(sql`analyze`)
}

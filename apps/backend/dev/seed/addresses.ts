import { randomUUID } from "node:crypto"
import { createRequire } from "node:module"

import { type Coordinates, parseAddress } from "@wythe/domain/addresses"

import type { Database } from "../../src/db/database"
import { importAddresses } from "../../src/places/import-service"
import { createProperty } from "../../src/properties/service"
import { DAY, runInPast, type SeedContext } from "./seed-context"

type SampleAddress = {
  address1: string
  city?: string
  state: string
  postalCode: string
  coordinates: Coordinates
}

const PROPERTY_TOWN = "Annapolis"
const PROPERTY_COUNT = 3

/** The real, public-domain addresses of the rrad package, which has no type declarations. */
function listSampleAddresses(): SampleAddress[] {
  return createRequire(import.meta.url)("rrad").addresses
}

export async function importSampleAddresses(database: Database): Promise<void> {
  const rows = listSampleAddresses().map(
    ({ address1, city = "", state, postalCode, coordinates }) => {
      const { houseNumber } = parseAddress(address1)
      return {
        number: houseNumber,
        street: address1.slice(houseNumber.length),
        city,
        region: state,
        postcode: postalCode,
        lat: String(coordinates.lat),
        lon: String(coordinates.lng),
      }
    },
  )
  await importAddresses(database, rows, {
    sourceName: "rrad",
    credit: "OpenAddresses, through rrad (public domain)",
  })
}

/** Adds a few properties at sample addresses, in the sample town nearest to the company's other work. */
export async function seedPropertiesAtSampleAddresses(seed: SeedContext): Promise<void> {
  const addresses = listSampleAddresses()
    .filter(({ city }) => city === PROPERTY_TOWN)
    .slice(0, PROPERTY_COUNT)
  await runInPast(seed, "field", 60 * DAY, async (context) => {
    for (const { address1, state, postalCode } of addresses)
      await createProperty(context, {
        id: randomUUID(),
        address: `${address1}, ${PROPERTY_TOWN}, ${state} ${postalCode}`,
      })
  })
}

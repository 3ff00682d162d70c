import { createAddressKey, formatAddress, parseAddress } from "@wythe/domain/addresses"
import { and, eq, sql } from "drizzle-orm"

import { matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { properties } from "../properties/tables"
import { type Candidate, createStreetPlace } from "./candidate"
import { calculateStreetCost, COSTS } from "./match-cost"
import type { PlaceQuery } from "./query"
import { listTermQueries } from "./search-terms"
import { companyStreets } from "./tables"

const MAX_MATCHED_STREET_COUNT = 200
const MAX_CANDIDATE_COUNT = 20

function calculateDoorCost({ parts }: PlaceQuery, houseNumber: string, unit: string): number {
  if (!parts.houseNumber) return houseNumber ? COSTS.unrequestedHouse : 0
  const typedDoor = createAddressKey(
    formatAddress({ houseNumber: parts.houseNumber, unit: parts.unit }),
  )
  return createAddressKey(formatAddress({ houseNumber, unit })) === typedDoor ? 0 : COSTS.otherDoor
}

async function listPropertyCandidates(
  { transaction }: CompanyContext,
  query: PlaceQuery,
  streetKeys: string[] | undefined,
): Promise<Candidate[]> {
  const { id, address, postalCode, lat, lng, locationPrecision, houseNumberValue } = properties
  const rows = await transaction
    .select({ propertyId: id, address, postalCode, lat, lng, locationPrecision })
    .from(properties)
    .where(
      and(
        streetKeys && matchesAny(properties.streetKey, streetKeys),
        query.parts.houseNumber ? eq(houseNumberValue, query.houseNumberValue) : undefined,
      ),
    )
    .orderBy(houseNumberValue)
    .limit(query.parts.houseNumber ? MAX_CANDIDATE_COUNT * 3 : MAX_CANDIDATE_COUNT)
  return rows.map((row) => {
    const parts = parseAddress(row.address)
    const cost =
      calculateStreetCost(query, parts) + calculateDoorCost(query, parts.houseNumber, parts.unit)
    return { place: { kind: "property", ...row }, cost }
  })
}

/** The company's own properties and streets that `query` may mean. */
export async function listCompanyCandidates(
  context: CompanyContext,
  query: PlaceQuery,
): Promise<Candidate[]> {
  const termQueries = listTermQueries(query.streetWords)
  if (termQueries.length === 0) return listPropertyCandidates(context, query, undefined)

  const { street, streetKey, city, state, postalCode, lat, lng, searchTerms } = companyStreets
  const rows = await context.transaction
    .select({ street, streetKey, city, state, postalCode, lat, lng })
    .from(companyStreets)
    .where(sql`${searchTerms} @@ ${termQueries.at(-1)}::tsquery`)
    .orderBy(sql`${searchTerms} @@ ${termQueries[0]}::tsquery desc`)
    .limit(MAX_MATCHED_STREET_COUNT)
  const matches = rows
    .map((row) => ({ row, cost: calculateStreetCost(query, row) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_CANDIDATE_COUNT)
  if (matches.length === 0) return []

  // Without a house number, only the best street lists its properties.
  const streetKeys = matches
    .slice(0, query.parts.houseNumber ? undefined : 1)
    .map(({ row }) => row.streetKey)
  return [
    ...(await listPropertyCandidates(context, query, streetKeys)),
    ...matches.map(({ row, cost }) => ({
      place: createStreetPlace(query, row),
      cost: cost + COSTS.companyStreet,
    })),
  ]
}

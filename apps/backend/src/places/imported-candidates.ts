import { type Coordinates, createHouseNumberKey, type Locality } from "@wythe/domain/addresses"
import { type SQL, sql } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { type Candidate, createPlace, createStreetPlace } from "./candidate"
import { calculateStreetCost, COSTS } from "./match-cost"
import type { PlaceQuery } from "./query"
import { isDistinctive, listTermQueries } from "./search-terms"

type StreetRow = Locality & Coordinates & { street: string; houseNumber: string | null }

const MAX_NEARBY_STREET_COUNT = 1000
const MAX_MATCHED_STREET_COUNT = 200
const MAX_HOUSELESS_STREET_COUNT = 20
const MAX_CANDIDATE_COUNT = 50
const MIN_SELECTIVE_PREFIX_LENGTH = 3

/** True for "12", "12 m" and "12 North", which match too many streets to look beyond the nearby ones. */
function isBroadQuery({ streetWords }: PlaceQuery): boolean {
  return !streetWords.some(
    ({ text, isPrefix }) =>
      isDistinctive(text) && (!isPrefix || text.length >= MIN_SELECTIVE_PREFIX_LENGTH),
  )
}

// The subqueries fix the plan: estimates for prefix terms are too rough to choose between the two indexes.
function selectStreets(query: PlaceQuery, termQuery: string | undefined, distance: SQL): SQL {
  const matchesTerms = termQuery ? sql`search_terms @@ ${termQuery}::tsquery` : sql`true`
  return isBroadQuery(query)
    ? sql`select * from (select * from imported_streets order by ${distance} limit ${MAX_NEARBY_STREET_COUNT}) nearby where ${matchesTerms}`
    : sql`select * from imported_streets where ${matchesTerms} offset 0`
}

async function listStreetRows(
  { transaction }: CompanyContext,
  query: PlaceQuery,
  termQuery: string | undefined,
  center: Coordinates,
): Promise<StreetRow[]> {
  const distance = sql`point(lng, lat) <-> point(${center.lng}, ${center.lat})`
  const { rows } = await transaction.execute<StreetRow>(sql`
    select street, city, state, postal_code as "postalCode", house_number as "houseNumber",
      coalesce(house.lat, matched.lat) as lat, coalesce(house.lng, matched.lng) as lng
    from (
      select *, row_number() over (order by distance) as rank from (
        select id, street, city, state, postal_code, lat, lng, ${distance} as distance
        from (${selectStreets(query, termQuery, distance)}) streets
        order by distance limit ${MAX_MATCHED_STREET_COUNT}
      ) nearest
    ) matched
    left join lateral (
      select house_number, lat, lng from address_points
      where ${query.parts.houseNumber !== ""} and street_id = matched.id and house_number_value = ${query.houseNumberValue}
      order by regexp_replace(lower(house_number), '-(?=[a-z])', '') = ${createHouseNumberKey(query.parts.houseNumber)} desc
      limit 3
    ) house on true
    where house_number is not null or matched.rank <= ${MAX_HOUSELESS_STREET_COUNT}
    order by distance
    limit ${MAX_CANDIDATE_COUNT}`)
  return rows
}

function createCandidates(query: PlaceQuery, row: StreetRow): Candidate[] {
  const cost = calculateStreetCost(query, row)
  if (cost === Infinity) return []
  const { houseNumber, ...street } = row
  const streetCandidates =
    query.streetWords.length > 0
      ? [{ place: createStreetPlace(query, street), cost: cost + COSTS.importedStreet }]
      : []
  if (houseNumber === null) return streetCandidates

  const place = createPlace("address", query, row, {
    lat: row.lat,
    lng: row.lng,
    locationPrecision: "address",
  })
  const isTypedHouse =
    createHouseNumberKey(houseNumber) === createHouseNumberKey(query.parts.houseNumber)
  return isTypedHouse
    ? [{ place, cost: cost + COSTS.importedPoint }]
    : [{ place, cost: cost + COSTS.importedPoint + COSTS.otherDoor }, ...streetCandidates]
}

/** The imported addresses and streets near `center` that `query` may mean. Typos are tried only when needed. */
export async function listImportedCandidates(
  context: CompanyContext,
  query: PlaceQuery,
  center: Coordinates,
): Promise<Candidate[]> {
  const termQueries =
    query.streetWords.length > 0 ? listTermQueries(query.streetWords) : [undefined]
  const sufficientCost = query.parts.houseNumber
    ? COSTS.importedStreet
    : COSTS.importedStreet + COSTS.typo
  const candidates: Candidate[] = []
  for (const termQuery of termQueries) {
    const rows = await listStreetRows(context, query, termQuery, center)
    candidates.push(...rows.flatMap((row) => createCandidates(query, row)))
    if (candidates.some(({ cost }) => cost < sufficientCost)) break
  }
  return candidates
}

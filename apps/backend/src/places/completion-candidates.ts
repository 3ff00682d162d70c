import { capitalizeName, isStreetType } from "@wythe/domain/addresses"

import { type Candidate, createPlace } from "./candidate"
import { calculateSpellingCost, calculateWordCost, COSTS } from "./match-cost"
import type { PostalArea, PostalIndex, Town } from "./postal-codes"
import type { PlaceQuery } from "./query"
import { measureKilometersFrom, type ServiceArea } from "./service-area"

const MAX_TOWN_COUNT = 4
const MAX_AREA_COUNT = 6
const MAX_DEFAULT_AREA_COUNT = 3
const MIN_TOWN_PREFIX_LENGTH = 2

function calculateTownCost(
  { cityWords }: PlaceQuery,
  townWords: string[],
  calculateCost: typeof calculateWordCost,
): number {
  const isComplete = !cityWords.at(-1)?.isPrefix
  if (cityWords.length > townWords.length || (isComplete && cityWords.length < townWords.length))
    return Infinity
  return cityWords.reduce(
    (cost, typed, index) => cost + calculateCost(typed, townWords[index] ?? ""),
    cityWords.length < townWords.length ? COSTS.prefix : 0,
  )
}

/** The towns that the typed one may be: the best spelled first, then the nearest, then the largest. */
function listMatchingTowns(
  postalIndex: PostalIndex,
  query: PlaceQuery,
  serviceArea: ServiceArea,
): Town[] {
  const initial = query.cityWords[0]?.text.charAt(0) ?? ""
  const towns = (postalIndex.townsByInitial.get(initial) ?? []).filter((town) =>
    town.state.startsWith(query.statePrefix),
  )
  const listMatches = (calculateCost: typeof calculateWordCost): { town: Town; cost: number }[] =>
    towns
      .map((town) => ({ town, cost: calculateTownCost(query, town.words, calculateCost) }))
      .filter(({ cost }) => cost < Infinity)
  const correctMatches = listMatches(calculateSpellingCost)
  return (correctMatches.length > 0 ? correctMatches : listMatches(calculateWordCost))
    .map(({ town, cost }) => ({
      town,
      rank:
        cost +
        Math.log2(1 + measureKilometersFrom(serviceArea, town) / 10) -
        Math.log2(town.areas.length) / 100,
    }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_TOWN_COUNT)
    .map(({ town }) => town)
}

/** The ZIP codes that the text after the street may mean, the most likely first. Empty when there is no such text. */
export function listTypedPostalAreas(
  postalIndex: PostalIndex,
  query: PlaceQuery,
  serviceArea: ServiceArea,
): PostalArea[] {
  const typedArea = postalIndex.areasByCode.get(query.parts.postalCode)
  if (typedArea) return [typedArea]
  if (query.parts.city.length < MIN_TOWN_PREFIX_LENGTH) return []

  const towns = listMatchingTowns(postalIndex, query, serviceArea)
  // A complete ZIP code that does not exist is ignored, so that the town can correct it.
  const postalCodePrefix = query.parts.postalCode ? "" : query.postalCodePrefix
  return towns.flatMap((town) =>
    town.areas
      .filter((area) => area.postalCode.startsWith(postalCodePrefix))
      .toSorted(
        (first, second) =>
          Number(serviceArea.includes(second)) - Number(serviceArea.includes(first)),
      )
      .slice(0, Math.ceil(MAX_AREA_COUNT / towns.length)),
  )
}

/** The typed street, completed with a town and ZIP code: the typed ones, or else the company's usual ones. */
export function listCompletionCandidates(
  query: PlaceQuery,
  typedAreas: PostalArea[],
  serviceArea: ServiceArea,
): Candidate[] {
  const { parts, streetWords, postalCodePrefix, statePrefix } = query
  const hasLocality = Boolean(parts.city || postalCodePrefix)
  const isStreetComplete =
    streetWords.some((word, index) => index > 0 && isStreetType(word.text)) ||
    streetWords.at(-1)?.isPrefix === false
  if (!isStreetComplete) return []

  const usualAreas = serviceArea
    .filter((area) => area.state.startsWith(statePrefix))
    .slice(0, MAX_DEFAULT_AREA_COUNT)
  return (hasLocality ? typedAreas : usualAreas).map((area, index) => ({
    place: createPlace(
      "completion",
      query,
      { ...area, street: capitalizeName(parts.street) },
      { lat: area.lat, lng: area.lng, locationPrecision: "postalCode" },
    ),
    cost: COSTS.completion + index / 10,
  }))
}

import {
  type Coordinates,
  findByAddress,
  isSameBuilding,
  parseAddress,
} from "@wythe/domain/addresses"

import type { CompanyContext } from "../db/company-context"
import type { Candidate } from "./candidate"
import { listCompanyCandidates } from "./company-candidates"
import { listCompletionCandidates, listTypedPostalAreas } from "./completion-candidates"
import { listImportedCandidates } from "./imported-candidates"
import { locateAddress } from "./locate-service"
import { calculateDistanceCost, COSTS } from "./match-cost"
import { loadPostalIndex } from "./postal-codes"
import { parsePlaceQuery } from "./query"
import type { Place } from "./schemas"
import { getServiceArea, measureKilometersFrom, type ServiceArea } from "./service-area"

const MAX_PLACE_COUNT = 8
/** A candidate that costs this much more than the best one is noise. */
const MAX_COST_RANGE = 3.2
const CENTER_OF_UNITED_STATES: Coordinates = { lat: 39.8, lng: -98.6 }

function rankPlaces(candidates: Candidate[], serviceArea: ServiceArea): Place[] {
  const ranked = candidates
    .filter(({ cost }) => cost < Infinity)
    .map(({ place, cost }) => {
      const { lat, lng } = place
      const kilometers =
        lat === null || lng === null ? 0 : measureKilometersFrom(serviceArea, { lat, lng })
      return { place, cost: cost + calculateDistanceCost(kilometers) }
    })
    .sort((first, second) => first.cost - second.cost)
  const maxCost = (ranked[0]?.cost ?? 0) + MAX_COST_RANGE
  const propertyPlaces = ranked
    .map(({ place }) => place)
    .filter((place) => place.kind === "property")

  const places: Place[] = []
  for (const { place, cost } of ranked) {
    if (cost > maxCost || places.length === MAX_PLACE_COUNT) break
    // An address that the company already has is offered as that property.
    const bestPlace =
      place.kind === "property" ? place : (findByAddress(propertyPlaces, place.address) ?? place)
    const isListed =
      bestPlace.kind === "property"
        ? places.includes(bestPlace)
        : findByAddress(places, bestPlace.address)
    if (!isListed) places.push(bestPlace)
  }
  return places
}

/** A street that is known in a town is not guessed into that town's other ZIP codes. */
function omitKnownStreets(completions: Candidate[], knownCandidates: Candidate[]): Candidate[] {
  if (completions.length === 0) return []
  const knownAddresses = knownCandidates
    .filter(({ cost }) => cost < COSTS.completion)
    .map(({ place }) => parseAddress(place.address))
  return completions.filter(({ place }) => {
    const parts = { ...parseAddress(place.address), postalCode: "" }
    return !knownAddresses.some((known) => isSameBuilding(known, parts))
  })
}

/** Moves a house that is only known to be on its street to where its neighbors put it. */
async function refinePosition(context: CompanyContext, place: Place): Promise<Place> {
  if (place.kind !== "address" || place.locationPrecision !== "street") return place
  return { ...place, ...(await locateAddress(context, parseAddress(place.address))) }
}

/** Suggests addresses for `text`, which may be incomplete or mistyped, the most likely first. */
export async function searchPlaces(context: CompanyContext, text: string): Promise<Place[]> {
  const postalIndex = await loadPostalIndex()
  const query = parsePlaceQuery(postalIndex, text)
  if (!query.parts.houseNumber && query.streetWords.length === 0) return []

  const serviceArea = await getServiceArea(context, postalIndex)
  const typedAreas = listTypedPostalAreas(postalIndex, query, serviceArea)
  const center = typedAreas[0] ?? serviceArea[0] ?? CENTER_OF_UNITED_STATES
  const knownCandidates = [
    ...(await listCompanyCandidates(context, query)),
    ...(await listImportedCandidates(context, query, center)),
  ]
  const completions = listCompletionCandidates(query, typedAreas, serviceArea)
  const [bestPlace, ...otherPlaces] = rankPlaces(
    [
      ...knownCandidates,
      ...(query.postalCodePrefix ? completions : omitKnownStreets(completions, knownCandidates)),
    ],
    serviceArea,
  )
  return bestPlace ? [await refinePosition(context, bestPlace), ...otherPlaces] : []
}

import {
  type AddressParts,
  areLocalitiesCompatible,
  createHouseNumberKey,
  createNameKey,
  getHouseNumberValue,
  type Locality,
  parseAddress,
  type Position,
} from "@wythe/domain/addresses"
import { and, eq, inArray, ne, or, sql } from "drizzle-orm"

import { matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { properties } from "../properties/tables"
import { interpolatePosition, type Neighbor } from "./interpolate"
import { findTowns, loadPostalIndex, type PostalArea, type Town } from "./postal-codes"
import { getServiceArea, measureKilometersFrom } from "./service-area"
import { addressPoints, importedStreets } from "./tables"

type KnownHouse = Neighbor & Locality & { houseNumber: string }

/** The ZIP codes in which to look for a street, and the position to fall back on. */
type SearchArea = { postalCodes: string[]; centroid: PostalArea | Town | undefined }

const MAX_NEIGHBOR_COUNT = 40
const MAX_ASSUMED_TOWN_KILOMETERS = 100

async function getSearchArea(context: CompanyContext, parts: AddressParts): Promise<SearchArea> {
  const postalIndex = await loadPostalIndex()
  const postalArea = postalIndex.areasByCode.get(parts.postalCode)
  if (postalArea) return { postalCodes: [postalArea.postalCode], centroid: postalArea }

  let towns = findTowns(postalIndex, parts)
  if (towns.length !== 1) {
    const serviceArea = await getServiceArea(context, postalIndex)
    if (!parts.city)
      return { postalCodes: serviceArea.map((area) => area.postalCode), centroid: undefined }
    towns = towns.filter(
      (town) => measureKilometersFrom(serviceArea, town) <= MAX_ASSUMED_TOWN_KILOMETERS,
    )
  }
  const town = towns.length === 1 ? towns[0] : undefined
  return { postalCodes: town?.areas.map((area) => area.postalCode) ?? [], centroid: town }
}

async function listCompanyHouses(
  { transaction }: CompanyContext,
  streetKey: string,
  houseNumberValue: number,
  excludedPropertyId: string | undefined,
): Promise<KnownHouse[]> {
  const rows = await transaction
    .select({
      address: properties.address,
      lat: properties.lat,
      lng: properties.lng,
      value: properties.houseNumberValue,
    })
    .from(properties)
    .where(
      and(
        eq(properties.streetKey, streetKey),
        inArray(properties.locationPrecision, ["pin", "address"]),
        excludedPropertyId ? ne(properties.id, excludedPropertyId) : undefined,
      ),
    )
    .orderBy(sql`abs(${properties.houseNumberValue} - ${houseNumberValue})`)
    .limit(MAX_NEIGHBOR_COUNT)
  return rows.flatMap(({ address, lat, lng, value }) =>
    lat === null || lng === null
      ? []
      : { ...parseAddress(address), lat, lng, houseNumberValue: value },
  )
}

function listImportedHouses(
  { transaction }: CompanyContext,
  parts: AddressParts,
  houseNumberValue: number,
  { postalCodes, centroid }: SearchArea,
): Promise<KnownHouse[]> {
  const city = parts.city || (centroid && "city" in centroid ? centroid.city : "")
  const state = parts.state || centroid?.state
  // Some sources have towns but no ZIP codes.
  const isInTown =
    city && state
      ? and(
          sql`lower(${importedStreets.city}) = lower(${city})`,
          inArray(importedStreets.state, [state, ""]),
        )
      : undefined
  return transaction
    .select({
      city: importedStreets.city,
      state: importedStreets.state,
      postalCode: importedStreets.postalCode,
      houseNumber: addressPoints.houseNumber,
      houseNumberValue: addressPoints.houseNumberValue,
      lat: addressPoints.lat,
      lng: addressPoints.lng,
    })
    .from(importedStreets)
    .innerJoin(addressPoints, eq(addressPoints.streetId, importedStreets.id))
    .where(
      and(
        eq(importedStreets.streetKey, createNameKey(parts.street)),
        or(matchesAny(importedStreets.postalCode, postalCodes), isInTown),
      ),
    )
    .orderBy(sql`abs(${addressPoints.houseNumberValue} - ${houseNumberValue})`)
    .limit(MAX_NEIGHBOR_COUNT)
}

function locateAmongHouses(
  parts: AddressParts,
  houseNumberValue: number,
  houses: KnownHouse[],
): Position | null {
  const townKeys = new Set(houses.map((house) => createNameKey(house.city)).filter(Boolean))
  if (!parts.city && !parts.postalCode && townKeys.size > 1) return null

  const houseNumberKey = createHouseNumberKey(parts.houseNumber)
  const sameHouse = houses.find(
    (house) => createHouseNumberKey(house.houseNumber) === houseNumberKey,
  )
  if (sameHouse && houseNumberKey)
    return { lat: sameHouse.lat, lng: sameHouse.lng, locationPrecision: "address" }

  const estimate = interpolatePosition(houseNumberValue, houses)
  return estimate && { ...estimate, locationPrecision: "street" }
}

/**
 * Returns the best position that the server has for an address: a known point, an estimate from its
 * neighbors, or the centroid of its ZIP code or town. Null when the address does not say where it is.
 */
export async function locateAddress(
  context: CompanyContext,
  parts: AddressParts,
  excludedPropertyId?: string,
): Promise<Position | null> {
  const searchArea = await getSearchArea(context, parts)
  const houseNumberValue = getHouseNumberValue(parts.houseNumber) ?? 0
  const houses = [
    ...(await listCompanyHouses(
      context,
      createNameKey(parts.street),
      houseNumberValue,
      excludedPropertyId,
    )),
    ...(await listImportedHouses(context, parts, houseNumberValue, searchArea)),
  ].filter((house) => areLocalitiesCompatible(house, parts))

  const { centroid } = searchArea
  return (
    locateAmongHouses(parts, houseNumberValue, houses) ??
    (centroid ? { lat: centroid.lat, lng: centroid.lng, locationPrecision: "postalCode" } : null)
  )
}

import {
  type AddressParts,
  createNameKey,
  findByAddress,
  formatAddress,
  isMorePrecise,
  isSameBuilding,
  parseAddress,
} from "@wythe/domain/addresses"
import { and, eq, or, sql } from "drizzle-orm"

import { currentTime, matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError, requireRow } from "../errors/api-error"
import { addCompanyStreet, removeUnusedCompanyStreets } from "../places/company-streets"
import { loadPostalIndex, parseAddressWithTowns } from "../places/postal-codes"
import { markPropertyQaRecordsChanged } from "../qa/summaries"
import { createAlias, resolveAlias } from "../sync/aliases"
import { deriveAddressColumns } from "./address-columns"
import { choosePosition, readPosition } from "./position"
import type { NewProperty, PropertyChanges, PropertySummary } from "./schemas"
import { properties } from "./tables"

function selectProperty({ transaction }: CompanyContext, id: string): Promise<PropertySummary[]> {
  return transaction
    .select()
    .from(properties)
    .where(eq(properties.id, resolveAlias(id)))
}

/** `id` may be an alias: use the id of the returned property. */
export async function getProperty(context: CompanyContext, id: string): Promise<PropertySummary> {
  return requireRow(await selectProperty(context, id), "property")
}

export function listPropertiesById(
  { transaction }: CompanyContext,
  ids: string[],
): Promise<PropertySummary[]> {
  return transaction.select().from(properties).where(matchesAny(properties.id, ids))
}

/** `postalCode` counts only when the address itself has none. */
async function parsePropertyAddress(
  address: string,
  postalCode?: string | null,
): Promise<AddressParts> {
  const parts = parseAddressWithTowns(await loadPostalIndex(), address)
  return { ...parts, postalCode: parts.postalCode || (/^\d{5}/.exec(postalCode ?? "")?.[0] ?? "") }
}

/** One address has spellings with different keys, which no unique index could keep from racing. */
async function lockAddresses({ transaction, companyId }: CompanyContext): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext('addresses'), hashtext(${companyId}))`,
  )
}

async function findPropertyAt(
  { transaction }: CompanyContext,
  address: string,
  parts: AddressParts,
  excludedId?: string,
): Promise<PropertySummary | undefined> {
  const { addressKey, streetKey, houseNumberValue } = deriveAddressColumns(address, parts)
  const rows = await transaction
    .select()
    .from(properties)
    .where(
      or(
        eq(properties.addressKey, addressKey),
        and(eq(properties.streetKey, streetKey), eq(properties.houseNumberValue, houseNumberValue)),
      ),
    )
  const candidates = rows.filter((row) => row.id !== excludedId)
  return (
    candidates.find((row) => row.addressKey === addressKey) ??
    findByAddress(candidates, formatAddress(parts))
  )
}

function countLocalityParts({ city, state, postalCode }: AddressParts): number {
  return [city, state, postalCode].filter(Boolean).length
}

/** Gives `match` what a second entry of its address adds: a better position, or a town and ZIP code. */
async function mergeProperty(
  context: CompanyContext,
  match: PropertySummary,
  newProperty: NewProperty,
): Promise<PropertySummary> {
  await createAlias(context, "property", newProperty.id, match.id)
  const position = readPosition(newProperty, "address")
  const hasBetterPosition =
    position && isMorePrecise(position.locationPrecision, match.locationPrecision)
  const hasFullerAddress =
    countLocalityParts(parseAddress(newProperty.address)) >
    countLocalityParts(parseAddress(match.address))
  if (!hasBetterPosition && !hasFullerAddress) return match
  return updateProperty(context, match.id, {
    ...(hasBetterPosition && position),
    ...(hasFullerAddress && { address: newProperty.address }),
  })
}

/** Creates the property, or returns the one that has its address and makes the new id an alias of it. */
export async function createProperty(
  context: CompanyContext,
  newProperty: NewProperty,
): Promise<PropertySummary> {
  const { id, address } = newProperty
  const parts = await parsePropertyAddress(address, newProperty.postalCode)
  await lockAddresses(context)
  const [replayedProperty] = await selectProperty(context, id)
  if (replayedProperty) return replayedProperty

  const match = await findPropertyAt(context, address, parts)
  if (match) return mergeProperty(context, match, newProperty)

  const position = await choosePosition(context, id, parts, readPosition(newProperty, "address"))
  const rows = await context.transaction
    .insert(properties)
    .values({
      id,
      ...deriveAddressColumns(address, parts),
      ...position,
      createdAt: context.occurredAt,
      lastActivityAt: context.occurredAt,
    })
    .returning()
  await addCompanyStreet(context, parts, position)
  context.markChanged("property", id)
  return getOnlyRow(rows)
}

/** Changes the address and the position together: a position never outlives the building that it belongs to. */
async function relocateProperty(
  context: CompanyContext,
  id: string,
  changes: PropertyChanges,
): Promise<void> {
  await lockAddresses(context)
  const current = await getProperty(context, id)
  const currentParts = await parsePropertyAddress(current.address, current.postalCode)
  const address = changes.address ?? current.address
  const keptPostalCode = changes.address || changes.postalCode === null ? null : current.postalCode
  const parts = await parsePropertyAddress(address, changes.postalCode ?? keptPostalCode)
  if (changes.address && (await findPropertyAt(context, address, parts, current.id)))
    throw new ApiError("address_taken")

  const keepsPosition = changes.lat === undefined && isSameBuilding(currentParts, parts)
  const knownPosition = keepsPosition
    ? readPosition(current, "address")
    : readPosition(changes, "pin")
  const position = await choosePosition(context, current.id, parts, knownPosition)
  await context.transaction
    .update(properties)
    .set({ ...deriveAddressColumns(address, parts), ...position })
    .where(eq(properties.id, current.id))
  await addCompanyStreet(context, parts, position)
  await removeUnusedCompanyStreets(context, createNameKey(currentParts.street))
}

/** `lat` and `lng` alone are a pin that the user placed. Null for both restores the server's own estimate. */
export async function updateProperty(
  context: CompanyContext,
  id: string,
  changes: PropertyChanges,
): Promise<PropertySummary> {
  const { address, postalCode, lat, doNotKnock } = changes
  if ([address, postalCode, lat].some((value) => value !== undefined))
    await relocateProperty(context, id, changes)

  const rows = await context.transaction
    .update(properties)
    .set({ doNotKnock, updatedAt: currentTime })
    .where(eq(properties.id, resolveAlias(id)))
    .returning()
  const property = requireRow(rows, "property")
  context.markChanged("property", property.id)
  if (address) await markPropertyQaRecordsChanged(context, property.id)
  return property
}

/** Call when the property's history changes: it moves up the list, and devices read its detail again. */
export async function touchProperty(context: CompanyContext, propertyId: string): Promise<void> {
  await context.transaction
    .update(properties)
    .set({ lastActivityAt: sql`greatest(${properties.lastActivityAt}, ${context.occurredAt})` })
    .where(eq(properties.id, propertyId))
  context.markChanged("property", propertyId)
}

import { createAddressKey, extractPostalCode } from "@wythe/domain/addresses"
import { eq, sql } from "drizzle-orm"

import { currentTime, matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { isConstraintViolation } from "../db/database"
import { ApiError, requireRow } from "../errors/api-error"
import { createAlias, resolveAlias } from "../sync/aliases"
import type { NewProperty, PropertyChanges, PropertySummary } from "./schemas"
import { properties, UNIQUE_ADDRESS_CONSTRAINT } from "./tables"

function deriveAddressColumns(address: string): { addressKey: string; postalCode: string | null } {
  return { addressKey: createAddressKey(address), postalCode: extractPostalCode(address) }
}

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

/** Creates the property, or returns the one that has its address and makes the new id an alias of it. */
export async function createProperty(
  context: CompanyContext,
  newProperty: NewProperty,
): Promise<PropertySummary> {
  const { transaction, occurredAt } = context
  const [replayedProperty] = await selectProperty(context, newProperty.id)
  if (replayedProperty) return replayedProperty

  const addressColumns = deriveAddressColumns(newProperty.address)
  const [createdProperty] = await transaction
    .insert(properties)
    .values({
      ...addressColumns,
      ...newProperty,
      createdAt: occurredAt,
      lastActivityAt: occurredAt,
    })
    .onConflictDoNothing()
    .returning()
  if (createdProperty) {
    context.markChanged("property", createdProperty.id)
    return createdProperty
  }

  const match = requireRow(
    await transaction
      .select()
      .from(properties)
      .where(eq(properties.addressKey, addressColumns.addressKey)),
    "property",
  )
  await createAlias(context, "property", newProperty.id, match.id)
  if (match.lat !== null) return match
  const { lat, lng, locationPrecision } = newProperty
  return updateProperty(context, match.id, { lat, lng, locationPrecision })
}

export async function updateProperty(
  context: CompanyContext,
  id: string,
  changes: PropertyChanges,
): Promise<PropertySummary> {
  try {
    const rows = await context.transaction
      .update(properties)
      .set({
        ...(changes.address && deriveAddressColumns(changes.address)),
        ...changes,
        updatedAt: currentTime,
      })
      .where(eq(properties.id, resolveAlias(id)))
      .returning()
    const property = requireRow(rows, "property")
    context.markChanged("property", property.id)
    return property
  } catch (error) {
    throw isConstraintViolation(error, UNIQUE_ADDRESS_CONSTRAINT)
      ? new ApiError("address_taken")
      : error
  }
}

/** Call when the property's history changes: it moves up the list, and devices read its detail again. */
export async function touchProperty(context: CompanyContext, propertyId: string): Promise<void> {
  await context.transaction
    .update(properties)
    .set({ lastActivityAt: sql`greatest(${properties.lastActivityAt}, ${context.occurredAt})` })
    .where(eq(properties.id, propertyId))
  context.markChanged("property", propertyId)
}

import {
  type AddressParts,
  capitalizeName,
  createLocalityKey,
  createNameKey,
} from "@wythe/domain/addresses"
import { and, eq, notExists } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { properties } from "../properties/tables"
import { createSearchTerms } from "./search-terms"
import { companyStreets } from "./tables"

/** Makes the street of a property available to autocomplete. */
export async function addCompanyStreet(
  { transaction }: CompanyContext,
  parts: AddressParts,
  { lat, lng }: { lat: number | null; lng: number | null },
): Promise<void> {
  await transaction
    .insert(companyStreets)
    .values({
      street: capitalizeName(parts.street),
      streetKey: createNameKey(parts.street),
      city: capitalizeName(parts.city),
      state: parts.state,
      postalCode: parts.postalCode,
      localityKey: createLocalityKey(parts),
      searchTerms: createSearchTerms(parts.street),
      lat,
      lng,
    })
    .onConflictDoNothing()
}

/** Call after an address was corrected, so that its misspelled street is no longer suggested. */
export async function removeUnusedCompanyStreets(
  { transaction }: CompanyContext,
  streetKey: string,
): Promise<void> {
  const streetProperties = transaction
    .select({ id: properties.id })
    .from(properties)
    .where(
      and(
        eq(properties.streetKey, streetKey),
        eq(properties.localityKey, companyStreets.localityKey),
      ),
    )
  await transaction
    .delete(companyStreets)
    .where(and(eq(companyStreets.streetKey, streetKey), notExists(streetProperties)))
}

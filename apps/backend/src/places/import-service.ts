import { createLocalityKey, createNameKey, getHouseNumberValue } from "@wythe/domain/addresses"
import { eq, sql } from "drizzle-orm"

import { OperatorError } from "../config"
import { type Database, getOnlyRow, type Transaction } from "../db/database"
import { cleanRow, type ImportedAddress, type RowOptions, type SkipCause } from "./clean-row"
import type { AddressRow } from "./open-addresses"
import { loadPostalIndex } from "./postal-codes"
import { createSearchTerms } from "./search-terms"
import { addressSources, importedStreets } from "./tables"

export type AddressImportOptions = RowOptions & {
  sourceName: string
  credit: string
  onProgress?: (readRowCount: number) => void
}

export type AddressImportReport = {
  sourceName: string
  importedCount: number
  streetCount: number
  skippedCounts: Partial<Record<SkipCause, number>>
}

/** What an import has written so far. Only streets are remembered, so memory stays small. */
type ImportState = { transaction: Transaction; sourceId: number; streetIds: Map<string, number> }

const BATCH_SIZE = 5000

function createStreetIdentity(address: Omit<ImportedAddress, "houseNumber">): string {
  return `${createNameKey(address.street)},${createLocalityKey(address)}`
}

async function insertStreets(
  { transaction, sourceId, streetIds }: ImportState,
  addresses: ImportedAddress[],
): Promise<void> {
  if (addresses.length === 0) return
  const insertedStreets = await transaction
    .insert(importedStreets)
    .values(
      addresses.map((address) => ({
        ...address,
        sourceId,
        streetKey: createNameKey(address.street),
        searchTerms: createSearchTerms(address.street),
      })),
    )
    .returning()
  for (const street of insertedStreets) streetIds.set(createStreetIdentity(street), street.id)
}

/** Returns how many of `addresses` were new. The units of one building are one address. */
async function insertAddresses(state: ImportState, addresses: ImportedAddress[]): Promise<number> {
  const entries = addresses.map((address) => [createStreetIdentity(address), address] as const)
  const newStreets = new Map(entries.filter(([identity]) => !state.streetIds.has(identity)))
  await insertStreets(state, [...newStreets.values()])

  const { rowCount } = await state.transaction.execute(sql`
    insert into address_points (street_id, house_number_value, house_number, lat, lng)
    select * from unnest(
      ${sql.param(entries.map(([identity]) => state.streetIds.get(identity)))}::integer[],
      ${sql.param(addresses.map((address) => getHouseNumberValue(address.houseNumber) ?? 0))}::integer[],
      ${sql.param(addresses.map((address) => address.houseNumber))}::text[],
      ${sql.param(addresses.map((address) => address.lat))}::float8[],
      ${sql.param(addresses.map((address) => address.lng))}::float8[])
    on conflict do nothing`)
  return rowCount ?? 0
}

async function importRows(
  state: ImportState,
  rows: AsyncIterable<AddressRow | null> | Iterable<AddressRow>,
  options: AddressImportOptions,
): Promise<AddressImportReport> {
  const postalIndex = await loadPostalIndex()
  const skippedCounts: AddressImportReport["skippedCounts"] = {}
  const batch: ImportedAddress[] = []
  let readRowCount = 0
  let validCount = 0
  let importedCount = 0

  for await (const row of rows) {
    const result = cleanRow(postalIndex, row, options)
    if (typeof result === "string") {
      skippedCounts[result] = (skippedCounts[result] ?? 0) + 1
    } else {
      batch.push(result)
      validCount += 1
    }
    if (batch.length === BATCH_SIZE) importedCount += await insertAddresses(state, batch.splice(0))
    readRowCount += 1
    if (readRowCount % BATCH_SIZE === 0) options.onProgress?.(readRowCount)
  }
  importedCount += await insertAddresses(state, batch)

  if (validCount > importedCount) skippedCounts.duplicate = validCount - importedCount
  return {
    sourceName: options.sourceName,
    importedCount,
    streetCount: state.streetIds.size,
    skippedCounts,
  }
}

/** Replaces the source `sourceName` with `rows`. Searches see the earlier addresses until it succeeds. */
export async function importAddresses(
  database: Database,
  rows: AsyncIterable<AddressRow | null> | Iterable<AddressRow>,
  options: AddressImportOptions,
): Promise<AddressImportReport> {
  const { sourceName, credit } = options
  const report = await database.transaction(async (transaction) => {
    await transaction.delete(addressSources).where(eq(addressSources.name, sourceName))
    const source = getOnlyRow(
      await transaction.insert(addressSources).values({ name: sourceName, credit }).returning(),
    )
    const result = await importRows(
      { transaction, sourceId: source.id, streetIds: new Map() },
      rows,
      options,
    )
    if (result.importedCount === 0)
      throw new OperatorError(
        `No row could be imported, so nothing changed. Skipped: ${JSON.stringify(result.skippedCounts)}`,
      )
    return result
  })
  await database.execute(sql`vacuum analyze imported_streets, address_points`)
  return report
}

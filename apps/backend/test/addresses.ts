import { randomUUID } from "node:crypto"
import { writeFile } from "node:fs/promises"
import { join } from "node:path"

import { type AddressImportOptions, importAddresses } from "../src/places/import-service"
import { readOpenAddresses } from "../src/places/open-addresses"
import type { Place } from "../src/places/schemas"
import { requireSuccess, type TestClient } from "./client"
import { createTemporaryDirectory, getTestServer } from "./server"

export const ADDRESS_HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH"

export function createAddressCsv(...lines: string[]) {
  return [ADDRESS_HEADER, ...lines].join("\n")
}

export async function writeTemporaryFile(content: string | Buffer, fileName = "addresses.csv") {
  const filePath = join(await createTemporaryDirectory(), fileName)
  await writeFile(filePath, content)
  return filePath
}

/** Imports `content` as a file into the database of the test file's server. */
export async function importAddressFile(
  content: string | Buffer,
  options: Partial<AddressImportOptions> = {},
) {
  const { dependencies } = await getTestServer()
  const rows = readOpenAddresses(await writeTemporaryFile(content))
  return importAddresses(dependencies.database, rows, {
    sourceName: randomUUID(),
    credit: "Test County",
    ...options,
  })
}

export async function searchPlaces(client: TestClient, text: string): Promise<Place[]> {
  return (await requireSuccess(client.get(`/places?q=${encodeURIComponent(text)}`))).items
}

export async function searchAddresses(client: TestClient, text: string) {
  return (await searchPlaces(client, text)).map((place) => place.address)
}

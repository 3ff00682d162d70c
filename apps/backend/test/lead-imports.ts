import { readFile } from "node:fs/promises"

import { requireSuccess, type TestClient } from "./client"

type Fields = Record<string, string>

export function readImportFixture(fileName: string) {
  return readFile(new URL(`../src/lead-imports/fixtures/${fileName}`, import.meta.url))
}

export function sendImport(
  client: TestClient,
  content: string | Uint8Array,
  fields: Fields = {},
  headers?: Fields,
) {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.set(name, value)
  form.set("file", new Blob([content]), "leads.csv")
  return client.post("/lead-imports", form, headers)
}

export function importFile(...parameters: Parameters<typeof sendImport>) {
  return requireSuccess(sendImport(...parameters))
}

export function createCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Lead ${index},${6102000000 + index}`)
  return ["Name,Phone", ...rows].join("\n")
}

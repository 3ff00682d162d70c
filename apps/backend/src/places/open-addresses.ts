import { createReadStream } from "node:fs"
import { createInterface } from "node:readline"
import { pipeline, type Readable } from "node:stream"
import { createGunzip } from "node:zlib"

import { fileTypeFromFile } from "file-type"
import Papa from "papaparse"
import { z } from "zod"

import { OperatorError } from "../config"

/** One row of an OpenAddresses file, unvalidated. An absent value is "". */
export type AddressRow = Record<
  "number" | "street" | "city" | "region" | "postcode" | "lat" | "lon",
  string
>

const REQUIRED_COLUMNS = ["lon", "lat", "number", "street"]
const BYTE_ORDER_MARK = /^\uFEFF/

const textSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? ""))
const featureSchema = z.object({
  properties: z.object({
    number: textSchema,
    street: textSchema,
    city: textSchema,
    region: textSchema,
    postcode: textSchema,
  }),
  geometry: z.object({ coordinates: z.array(z.number()) }).nullish(),
})

function parseFeatureLine(line: string): AddressRow | null {
  try {
    const { properties, geometry } = featureSchema.parse(JSON.parse(line))
    const [lon = "", lat = ""] = geometry?.coordinates.map(String) ?? []
    return { ...properties, lon, lat }
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return null
    throw error
  }
}

// Each line is parsed alone, so that one stray quote costs one row and not the rest of the file.
function createCsvLineParser(headerLine: string): (line: string) => AddressRow | null {
  const header = Papa.parse<string[]>(headerLine)
  const columns = (header.data[0] ?? []).map((column) => column.trim().toLowerCase())
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column))
  if (missingColumns.length > 0) {
    throw new OperatorError(
      `Expected OpenAddresses CSV or GeoJSON lines, but the first line has no ${missingColumns.join(", ").toUpperCase()} column.`,
    )
  }
  const { delimiter } = header.meta
  return (line) => {
    const values = line.includes('"')
      ? (Papa.parse<string[]>(line, { delimiter }).data[0] ?? [])
      : line.split(delimiter)
    if (REQUIRED_COLUMNS.some((column) => columns.indexOf(column) >= values.length)) return null
    const getValue = (column: keyof AddressRow): string => values[columns.indexOf(column)] ?? ""
    return {
      number: getValue("number"),
      street: getValue("street"),
      city: getValue("city"),
      region: getValue("region"),
      postcode: getValue("postcode"),
      lat: getValue("lat"),
      lon: getValue("lon"),
    }
  }
}

async function openFile(filePath: string): Promise<Readable> {
  const fileType = await fileTypeFromFile(filePath)
  if (!fileType) return createReadStream(filePath)
  if (fileType.ext !== "gz")
    throw new OperatorError(
      `${filePath} is a ${fileType.ext} file. Expected CSV or GeoJSON lines, plain or gzipped.`,
    )
  // A failure also destroys the returned stream, whose reader reports it.
  return pipeline(createReadStream(filePath), createGunzip(), () => undefined)
}

/** Streams the rows of an OpenAddresses CSV or GeoJSON lines file, gzipped or not. Null is an unreadable row. */
export async function* readOpenAddresses(filePath: string): AsyncGenerator<AddressRow | null> {
  const input = await openFile(filePath)
  let parseLine: ((line: string) => AddressRow | null) | undefined
  try {
    for await (const rawLine of createInterface({ input, crlfDelay: Infinity })) {
      const line = rawLine.replace(BYTE_ORDER_MARK, "").trim()
      if (line === "") continue
      if (!parseLine && line.startsWith("{")) parseLine = parseFeatureLine
      if (parseLine) yield parseLine(line)
      else parseLine = createCsvLineParser(line)
    }
  } catch (error) {
    if (error !== input.errored || !(error instanceof Error)) throw error
    throw new OperatorError(`${filePath} is damaged or incomplete (${error.message}).`)
  } finally {
    input.destroy()
  }
}

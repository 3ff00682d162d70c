import { basename } from "node:path"

import { findStateCode } from "@wythe/domain/addresses"
import { Command, InvalidArgumentError } from "commander"

import { importAddresses } from "../places/import-service"
import { readOpenAddresses } from "../places/open-addresses"
import { resolveInputFile } from "./resolve-input-file"
import { runWithDatabase } from "./run-with-database"

type Options = {
  source?: string
  credit: string
  state?: string[]
  zip?: string[]
  defaultCity?: string
  defaultState?: string
}

const PROGRESS_ROW_COUNT = 20_000

function parseState(text: string): string {
  const stateCode = findStateCode(text)
  if (!stateCode) throw new InvalidArgumentError(`"${text}" is not a US state.`)
  return stateCode
}

function parsePostalCodePrefix(text: string): string {
  if (!/^\d{1,5}$/.test(text.trim()))
    throw new InvalidArgumentError(`"${text}" is not 1 to 5 digits.`)
  return text.trim()
}

function createListParser(parseItem: (text: string) => string) {
  return (list: string, earlierItems: string[] = []): string[] => [
    ...earlierItems,
    ...list.split(",").map(parseItem),
  ]
}

function printProgress(readRowCount: number): void {
  if (readRowCount % PROGRESS_ROW_COUNT === 0)
    console.error(`Read ${readRowCount.toLocaleString("en-US")} rows`)
}

export const importAddressesCommand = new Command("import-addresses")
  .description(
    "Add an OpenAddresses file to autocomplete, replacing an earlier import of the same source",
  )
  .argument("<file>", "CSV or GeoJSON lines, gzipped or not")
  .option(
    "--source <name>",
    "the source to replace (default: the file's name without its extensions)",
  )
  .option("--credit <text>", "the data credit that the app shows", "OpenAddresses")
  .option(
    "--state <states>",
    "import only these states, such as PA,NJ",
    createListParser(parseState),
  )
  .option(
    "--zip <codes>",
    "import only these ZIP codes or prefixes, such as 19063,191",
    createListParser(parsePostalCodePrefix),
  )
  .option("--default-city <name>", "the town of rows that have neither a town nor a ZIP code")
  .option(
    "--default-state <state>",
    "the state of rows that have neither a state nor a ZIP code",
    parseState,
  )
  .action(async (file: string, { source, state, zip, ...options }: Options) => {
    const rows = readOpenAddresses(resolveInputFile(file))
    const report = await runWithDatabase((database) =>
      importAddresses(database, rows, {
        ...options,
        sourceName:
          source ?? basename(file).replace(/(?:\.(?:csv|geojsonl?|ndjson|jsonl?|gz))+$/i, ""),
        states: state,
        postalCodePrefixes: zip,
        onProgress: printProgress,
      }),
    )
    console.log(JSON.stringify(report))
  })

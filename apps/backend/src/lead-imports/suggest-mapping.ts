import { emailSchema } from "@wythe/domain/accounts"
import { type ImportField, NAME_FIELDS } from "@wythe/domain/lead-imports"

import { findHeaderField, normalizeHeader } from "./headers"
import { hasPhoneNumber } from "./phone-cell"
import { listColumnValues, type Sheet } from "./read-sheet"

/** A null `field` means that the header is unknown. */
type Column = { index: number; header: string; field: ImportField | null }

const CONTENT_SAMPLE_COUNT = 20
const ADDRESS_FIELDS: readonly (ImportField | null)[] = [
  "street",
  "unit",
  "city",
  "state",
  "postalCode",
]
const JOB_ADDRESS_PATTERN = /\b(?:service|job|property|site)\b/
const OTHER_ADDRESS_PATTERN = /\b(?:bill|ship|mailing|home|business|work|other)|^address \d(?= )/
const PERSON_NAME_PATTERN = /\b(?:full|contact)/

/** Names the address that a column is part of, in a file with several: "job", "bill", "home". */
function getAddressGroup({ header }: Column): string {
  return JOB_ADDRESS_PATTERN.test(header) ? "job" : (OTHER_ADDRESS_PATTERN.exec(header)?.[0] ?? "")
}

/** Keeps one address, so that no street gets another address's town: the job's, or the most filled. */
function selectAddress(sheet: Sheet, columns: Column[]): Column[] {
  const streets = columns
    .filter(({ field }) => field === "street")
    .map((column) => ({
      group: getAddressGroup(column),
      valueCount: listColumnValues(sheet, column.index, sheet.rows.length).length,
    }))
    .sort((first, second) => second.valueCount - first.valueCount)
  const selected =
    streets.find(({ group, valueCount }) => group === "job" && valueCount > 0) ?? streets[0]
  const otherGroups = streets.map(({ group }) => group).filter((group) => group !== selected?.group)
  return columns.map((column) =>
    ADDRESS_FIELDS.includes(column.field) && otherGroups.includes(getAddressGroup(column))
      ? { ...column, field: "ignore" }
      : column,
  )
}

/** Beside a person's name, "Customer" is the account's name, such as "Cisneros, Raul:Garage wall". */
function demoteAccountNames(columns: Column[]): Column[] {
  const isPersonName = ({ field, header }: Column): boolean =>
    field === "name" && PERSON_NAME_PATTERN.test(header)
  if (!columns.some(isPersonName)) return columns
  return columns.map((column) =>
    column.field === "name" && !isPersonName(column) ? { ...column, field: "company" } : column,
  )
}

const CONTENT_RULES: { field: ImportField; matches: (value: string) => boolean }[] = [
  { field: "phone", matches: (value) => hasPhoneNumber([value]) },
  { field: "email", matches: (value) => emailSchema.safeParse(value).success },
  { field: "name", matches: (value) => /^\p{L}[^\d@]{1,60}$/u.test(value) },
]

/** For each field that no header names, takes the first unknown column whose values mostly fit it. */
function suggestFromContent(sheet: Sheet, columns: Column[]): ImportField[] {
  const mapping = columns.map(({ field }) => field)
  for (const { field, matches } of CONTENT_RULES) {
    const equivalentFields = field === "name" ? NAME_FIELDS : [field]
    if (equivalentFields.some((equivalentField) => mapping.includes(equivalentField))) continue
    const columnIndex = mapping.findIndex((mappedField, index) => {
      if (mappedField !== null) return false
      const values = listColumnValues(sheet, index, CONTENT_SAMPLE_COUNT)
      return values.filter(matches).length > values.length / 2
    })
    if (columnIndex >= 0) mapping[columnIndex] = field
  }
  return mapping.map((field) => field ?? "ignore")
}

/** Returns one field per column. */
export function suggestMapping(sheet: Sheet): ImportField[] {
  const columns = sheet.headers.map((header, index) => ({
    index,
    header: normalizeHeader(header),
    field: findHeaderField(header),
  }))
  return suggestFromContent(sheet, demoteAccountNames(selectAddress(sheet, columns)))
}

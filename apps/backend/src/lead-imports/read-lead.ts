import { emailSchema } from "@wythe/domain/accounts"
import { findStateCode, formatAddress } from "@wythe/domain/addresses"
import type { ImportField, ImportRowCause } from "@wythe/domain/lead-imports"
import { MAX_LEAD_NAME_LENGTH, MAX_WORK_REQUEST_LENGTH } from "@wythe/domain/leads"
import { isScientificNotation } from "@wythe/domain/phone"

import { isFaxLabel, listPhoneNumbers } from "./phone-cell"

export type RowLead = {
  name: string
  phoneE164: string
  otherPhoneNumbers: string[]
  email: string | null
  /** The email cells' text, when it holds more than `email`. */
  otherEmailText: string
  address: string
  workRequest: string
  notes: string
}

export type RowRejection = { cause: ImportRowCause; message: string; name: string }

type ValuesByField = Partial<Record<ImportField, string[]>>

const MAX_QUOTED_LENGTH = 40
const MAX_EMAIL_CANDIDATE_COUNT = 10
const POSTAL_CODE_LENGTH = 5
/** Google Contacts labels each number in the column before it. */
const PHONE_LABEL_PATTERN = /^(?:\w+ )?fax$/i

function groupValues(cells: string[], columnMapping: readonly ImportField[]): ValuesByField {
  const values: ValuesByField = {}
  for (const [index, cell] of cells.entries()) {
    const field = columnMapping[index] ?? "ignore"
    const isFax = field === "phone" && PHONE_LABEL_PATTERN.test(cells[index - 1] ?? "")
    if (cell === "" || field === "ignore" || isFax) continue
    values[field] = [...(values[field] ?? []), cell]
  }
  return values
}

function readName({ firstName, lastName, name, company }: ValuesByField): string {
  const joinedName = [firstName?.[0], lastName?.[0]].filter(Boolean).join(" ")
  const fullestName = firstName && lastName ? joinedName : (name?.[0] ?? joinedName)
  return (fullestName || (company?.[0] ?? "")).replace(/\s+/g, " ").normalize()
}

/** A spreadsheet that takes a ZIP code for a number drops its leading zeros, and may add decimals. */
function restorePostalCode(text: string): string {
  return /^(\d{3,5})(?:[.,]0+)?$/.exec(text)?.[1]?.padStart(POSTAL_CODE_LENGTH, "0") ?? text
}

function readAddress({ street, unit, city, state, postalCode }: ValuesByField): string {
  if (!street) return ""
  const stateText = state?.[0] ?? ""
  return formatAddress({
    street: street[0]?.replace(/,?\n+/g, ", "),
    unit: unit?.[0],
    city: city?.[0],
    state: findStateCode(stateText) ?? stateText,
    postalCode: restorePostalCode(postalCode?.[0] ?? ""),
  })
}

function readEmail({ email = [] }: ValuesByField): Pick<RowLead, "email" | "otherEmailText"> {
  const text = email.join(", ")
  const candidates = text.split(/[\s,;:<>]+/, MAX_EMAIL_CANDIDATE_COUNT).filter(Boolean)
  const [address = null] = candidates.flatMap(
    (candidate) => emailSchema.safeParse(candidate).data ?? [],
  )
  return { email: address, otherEmailText: text.toLowerCase() === address ? "" : text }
}

function readText({
  workRequest = [],
  notes = [],
}: ValuesByField): Pick<RowLead, "workRequest" | "notes"> {
  const request = workRequest.join("\n")
  return request.length > MAX_WORK_REQUEST_LENGTH
    ? { workRequest: "", notes: [request, ...notes].join("\n") }
    : { workRequest: request, notes: notes.join("\n") }
}

function describePhoneProblem(phoneCells: string[]): Omit<RowRejection, "name"> {
  const ruinedCell = phoneCells.find(isScientificNotation)
  if (ruinedCell) {
    return {
      cause: "phone_scientific_notation",
      message: `The spreadsheet turned this phone into scientific notation (${ruinedCell.slice(0, MAX_QUOTED_LENGTH)}). Format the column as Text and enter the number again.`,
    }
  }
  const cell = phoneCells.find((phoneCell) => !isFaxLabel(phoneCell))
  if (!cell) return { cause: "phone_missing", message: "No phone number" }
  const quotedText = cell.slice(0, MAX_QUOTED_LENGTH).toWellFormed()
  return { cause: "phone_invalid", message: `“${quotedText}” is not a complete phone number` }
}

/** Returns the lead in a row's `cells`, or why there is none. */
export function readLead(
  cells: string[],
  columnMapping: readonly ImportField[],
): RowLead | RowRejection {
  const values = groupValues(cells, columnMapping)
  const name = readName(values)
  if (name === "") return { cause: "name_missing", message: "No name", name }
  if (name.length > MAX_LEAD_NAME_LENGTH) {
    return {
      cause: "name_too_long",
      message: `The name is longer than ${MAX_LEAD_NAME_LENGTH} characters`,
      name: name.slice(0, MAX_QUOTED_LENGTH).toWellFormed(),
    }
  }

  const phoneCells = values.phone ?? []
  const [phoneE164, ...otherPhoneNumbers] = new Set(phoneCells.flatMap(listPhoneNumbers))
  if (!phoneE164) return { ...describePhoneProblem(phoneCells), name }
  return {
    name,
    phoneE164,
    otherPhoneNumbers,
    address: readAddress(values),
    ...readEmail(values),
    ...readText(values),
  }
}

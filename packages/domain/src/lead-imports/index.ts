export const MAX_IMPORT_ROW_COUNT = 5000
export const MAX_IMPORT_COLUMN_COUNT = 200
export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024

export const IMPORT_TOO_LARGE_MESSAGE =
  "This file is over 20 MB. Split it into smaller files and import them one at a time."

/** What a column holds. Several columns may have one field. */
export const IMPORT_FIELDS = [
  "name",
  "firstName",
  "lastName",
  "company",
  "phone",
  "email",
  "street",
  "unit",
  "city",
  "state",
  "postalCode",
  "workRequest",
  "notes",
  "ignore",
] as const
export type ImportField = (typeof IMPORT_FIELDS)[number]

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  name: "Full name",
  firstName: "First name",
  lastName: "Last name",
  company: "Company",
  phone: "Phone",
  email: "Email",
  street: "Address",
  unit: "Apt or suite",
  city: "City",
  state: "State",
  postalCode: "ZIP code",
  workRequest: "Work request",
  notes: "Notes",
  ignore: "Skip",
}

export const NAME_FIELDS: readonly ImportField[] = ["name", "firstName", "lastName", "company"]

export const IMPORT_ROW_STATUSES = ["created", "duplicate", "rejected"] as const
export type ImportRowStatus = (typeof IMPORT_ROW_STATUSES)[number]

export const IMPORT_ROW_CAUSES = [
  "name_missing",
  "name_too_long",
  "phone_missing",
  "phone_invalid",
  "phone_scientific_notation",
  "phone_exists",
  "phone_repeated",
] as const
export type ImportRowCause = (typeof IMPORT_ROW_CAUSES)[number]

/** Returns why no row could be imported with `columnMapping`, or null. */
export function getMappingProblem(columnMapping: readonly ImportField[]): string | null {
  if (!columnMapping.includes("phone")) return "Choose the column that holds the phone number."
  if (!columnMapping.some((field) => NAME_FIELDS.includes(field)))
    return "Choose the column that holds the name."
  return null
}

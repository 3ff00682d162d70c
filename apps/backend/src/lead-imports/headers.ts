import type { ImportField } from "@wythe/domain/lead-imports"

const MAX_HEADER_LENGTH = 60

/** Describes another column's value, or somebody other than the lead. */
const IGNORED_PATTERN =
  /\b(?:fax|pager|telex|tty|assistant|manager|rep|label|type|phonetic|yomi|enabled|id|ext|extension|country|po box|ip|web|formatted)\b/

/** The first match wins. */
const FIELD_PATTERNS: [ImportField, RegExp][] = [
  ["email", /\be ?mails?\b/],
  ["phone", /\b(?:(?:tele|cell)?phones?|tel|ph|cell|cellular|mobile)\b|^(?:contact )?number$/],
  ["firstName", /^(?:(?:customer|client|contact) )?(?:(?:first|given|f) ?name|first)$/],
  ["lastName", /^(?:(?:customer|client|contact) )?(?:(?:last|family|sur|l) ?name|last)$/],
  ["company", /^(?:company|business|organi[sz]ation(?: 1)?|account)(?: name)?$/],
  [
    "name",
    /^(?:name|(?:full|display) ?name|(?:contact|customer|client|lead|(?:home)?owner)(?: (?:full )?name)?)$/,
  ],
  ["postalCode", /\b(?:zip|zipcode|postal|postcode)\b/],
  ["city", /\b(?:city|town)\b/],
  ["state", /\b(?:state|region|province)\b/],
  ["unit", /\b(?:street|line|extended address|address) 2$|\bextended\b|^(?:apt|unit|suite)$/],
  ["street", /\b(?:street|address|addr)\b/],
  [
    "workRequest",
    /^(?:work(?: request| needed)?|request|job|project|service|(?:job )?description)$/,
  ],
  ["notes", /^(?:notes?|comments?|remarks?|memo)$/],
]

/** Returns lower-case words: `phoneE164` and `Main Phone #s` both contain the word "phone". */
export function normalizeHeader(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/(\p{Ll})(\p{Lu}|\d)/gu, "$1 $2")
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, " ")
    .trim()
}

/** Returns the field that `header` names, "ignore" for one that is never imported, or null. */
export function findHeaderField(header: string): ImportField | null {
  const words = normalizeHeader(header)
  if (IGNORED_PATTERN.test(words)) return "ignore"
  return FIELD_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null
}

export function countKnownHeaders(cells: string[]): number {
  return new Set(cells.map(findHeaderField).filter((field) => field && field !== "ignore")).size
}

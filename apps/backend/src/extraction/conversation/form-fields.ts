import { compileWholePhrases } from "../patterns"

const MAX_LABEL_LENGTH = 60

const LABEL_PATTERNS = {
  firstName: compileWholePhrases("first, first ?name, given name, fname"),
  lastName: compileWholePhrases("last, last ?name, surname, family name, lname"),
  name: compileWholePhrases("name, full ?name, contact, person, submitted by, requested by"),
  phone: compileWholePhrases(`
    (?:(?:daytime|day|evening|home|work|cell|mobile|primary|callback) )?(?:(?:tele)?phone|tel|cell|mobile|number)(?: number| no| #)?,
    caller id, callback`),
  email: compileWholePhrases("e ?mail(?: address)?, reply to"),
  jobAddress: compileWholePhrases(`
    (?:service|job|project|property|site|work|job ?site) (?:address|location|street), job ?site, site, property`),
  address: compileWholePhrases("(?:street |home )?address(?: line)?(?: ?1)?, street, location"),
  unit: compileWholePhrases("address(?: line)? ?2, apt, unit, suite"),
  locality: compileWholePhrases(`
    (?:city|town|state|province|zip|postal|post)(?: (?:code|town|state|province|region|zip|postal))*, zipcode`),
  request: compileWholePhrases(`
    message, comments?, details, description, request, inquiry, notes?, scope(?: of work)?, how can we help(?: you)?,
    (?:project|job|work) (?:details|description|requested|needed), (?:tell us about|describe) .+,
    what (?:do you need|can we) .*, additional (?:details|information|comments)`),
  topic: compileWholePhrases(`
    subject, services?(?: needed| requested| type)?, (?:project|job|work)(?: type)?, type of \\w+, category, task`),
  ignored: compileWholePhrases(`
    to, cc, bcc, date, sent, submitted, fax(?: number)?, (?:billing|mailing) .+, bill to, company(?: name)?,
    business(?: name)?, referr.+, .*hear(?:d)? about.*, source, lead price, ip(?: address)?, country,
    (?:tenant|neighbor|agent|realtor|emergency) .+`),
}

export type FieldLabel = keyof typeof LABEL_PATTERNS

const LABELS = Object.keys(LABEL_PATTERNS) as FieldLabel[]
const OWNER_PREFIX_PATTERN =
  /^(?:your|customer|client|contact|homeowner|lead|best|preferred)(?: s)? /

/** Returns the kind of form field that `text` labels, or null. */
export function findFieldLabel(text: string): FieldLabel | null {
  if (text.length > MAX_LABEL_LENGTH) return null
  const words = text
    .replace(/\([^)]*\)/g, "")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z\d#]+/g, " ")
    .trim()
    .replace(OWNER_PREFIX_PATTERN, "")
  return LABELS.find((label) => LABEL_PATTERNS[label].test(words)) ?? null
}

/** Splits "Label: value" at its separator. A colon inside a time or a URL is no separator. */
export function splitLabel(text: string): { prefix: string; value: string } | null {
  const match = /^([^:=\t]{1,60}?) ?(?::(?!\/\/|\d\d\b)|=|\t)\s*/.exec(text)
  return match?.[1] ? { prefix: match[1], value: text.slice(match[0].length) } : null
}

/** Splits a line that holds several labelled fields, such as "Name: A | Phone: B", into one per field. */
export function splitInlineFields(text: string): string[] {
  const parts = text.split(/(?: \| |[;,] |&|\t)(?="?[A-Za-z][\w -]{0,30}"?[:=])/)
  const labelCount = parts.filter((part) => findFieldLabel(splitLabel(part)?.prefix ?? "")).length
  return labelCount >= 2 ? parts : [text]
}

import { z } from "zod"

import { textBodySchema } from "./messages"

export const MAX_TEMPLATE_COUNT = 12
export const DUPLICATE_TEMPLATE_MESSAGE = "Another template has this name"
export const TEMPLATE_PLACEHOLDERS = ["{first name}", "{my name}", "{company}"] as const

const PLACEHOLDER_PATTERN = /\{[^{}]*\}/g
const TITLE_PATTERN = /^(mr|mrs|ms|miss|dr|rev)\.?$/i

function hasOnlyKnownPlaceholders(body: string): boolean {
  return (body.match(PLACEHOLDER_PATTERN) ?? []).every((placeholder) =>
    TEMPLATE_PLACEHOLDERS.some((known) => known === placeholder.toLowerCase()),
  )
}

export const textTemplateSchema = z.object({
  name: z.string().trim().min(1, "Name the template").max(30, "Use at most 30 characters"),
  body: textBodySchema.refine(
    hasOnlyKnownPlaceholders,
    `Only ${TEMPLATE_PLACEHOLDERS.join(", ")} can go in braces`,
  ),
})
export type TextTemplate = z.infer<typeof textTemplateSchema>

// Straight apostrophes keep these in the GSM alphabet, where a segment holds 160 characters, not 70.
export const DEFAULT_TEXT_TEMPLATES: TextTemplate[] = [
  {
    name: "Introduction",
    body: "Hi {first name}, this is {my name} with {company}. When is a good time to take a look? Reply STOP to opt out.",
  },
  { name: "On my way", body: "Hi {first name}, {my name} from {company} here. I'm on my way." },
  {
    name: "Follow up",
    body: "Hi {first name}, just following up on the masonry work we talked about. Any questions I can answer?",
  },
  {
    name: "Thank you",
    body: "Thanks for your time today, {first name}. Our office will be in touch with your quote.",
  },
]

/** Returns the name to greet a person by: "Rachel" for "Rachel Whitcomb" and "Whitcomb, Rachel". */
export function getFirstName(fullName: string): string {
  const [beforeComma = "", afterComma = ""] = fullName.split(",").map((part) => part.trim())
  const isLastNameFirst = afterComma !== "" && !beforeComma.includes(" ")
  const words = (isLastNameFirst ? afterComma : beforeComma).split(/\s+/)
  const [firstWord = ""] = words
  return TITLE_PATTERN.test(firstWord) && words.length > 1
    ? `${firstWord} ${words.at(-1)}`
    : firstWord
}

type TemplateValues = { leadName: string; senderName: string; companyName: string }

export function fillTemplate(body: string, values: TemplateValues): string {
  const firstName = getFirstName(values.leadName)
  const valueByPlaceholder: Record<string, string> = {
    "{first name}": firstName,
    "{my name}": getFirstName(values.senderName),
    "{company}": values.companyName,
  }
  // Without a name, "Hi {first name}, …" reads "Hi, …".
  const template = firstName ? body : body.replace(/^\{first name\},? *|,? *\{first name\}/gi, "")
  return template.replace(
    PLACEHOLDER_PATTERN,
    (placeholder) => valueByPlaceholder[placeholder.toLowerCase()] ?? placeholder,
  )
}

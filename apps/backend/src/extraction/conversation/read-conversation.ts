import { createNameKey } from "@wythe/domain/addresses"

import type { PostalIndex } from "../../places/postal-codes"
import type { CompanyMatcher } from "./company-matcher"
import { AUTOMATED_SENDER_PATTERN, type Section, splitEmails } from "./emails"
import { findFieldLabel, splitLabel } from "./form-fields"
import { splitMessages } from "./messages"
import { assignSpeakers, isCompanySender } from "./speakers"
import { convertSpokenValues } from "./spoken-values"
import type { Conversation } from "./types"

const MAX_SENDER_LENGTH = 200
const JSON_PROPERTY_PATTERN = /^\s?"([\w -]{1,40})": ?"(.*)",?$/gm

const QUERY_STRING_PATTERN = /^[\w-]{1,40}=[^&\n]{0,200}&[\w-]{1,40}=.*$/gm

function normalizeText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/[\u2010-\u2013]/g, "-")
    .replace(/[^\S\n]+/g, (space) => (space.includes("\t") ? "\t" : " "))
    .replace(JSON_PROPERTY_PATTERN, "$1: $2")
    .replace(QUERY_STRING_PATTERN, (query) =>
      [...new URLSearchParams(query)].map((entry) => entry.join(": ")).join("\n"),
    )
}

function hasNameField({ lines }: Section): boolean {
  return lines.some((line) => {
    const label = findFieldLabel(splitLabel(line)?.prefix ?? line)
    return label === "name" || label === "firstName"
  })
}

/** Returns who wrote `section`. A lead service or the company's own web form only delivers it. */
function findAuthor(section: Section, company: CompanyMatcher, isChain: boolean): string | null {
  if (section.sender === null) {
    const signature = isChain ? section.lines.filter(Boolean).slice(1) : []
    return signature.find((line) => !/[,!?]/.test(line) && company.hasName(line)) ?? null
  }
  const sender = section.sender.slice(0, MAX_SENDER_LENGTH)
  const isRelay =
    AUTOMATED_SENDER_PATTERN.test(sender) ||
    (isCompanySender(sender, company) && hasNameField(section))
  return isRelay ? null : sender
}

/** Turns pasted text of any supported format into lines with speakers, oldest first. */
export function readConversation(
  text: string,
  company: CompanyMatcher,
  postalIndex: PostalIndex,
): Conversation {
  const isTown = (name: string): boolean => postalIndex.townsByKey.has(createNameKey(name))
  const sections = splitEmails(convertSpokenValues(normalizeText(text)))
  const rawLines = sections.flatMap((section) => {
    const sender = findAuthor(section, company, sections.length > 1)
    return splitMessages({ ...section, sender }, { company, isTown })
  })
  return { lines: assignSpeakers(rawLines, company), company, postalIndex }
}

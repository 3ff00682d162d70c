import { createNameKey, isStreetType, splitWords } from "@wythe/domain/addresses"
import { leadNameSchema } from "@wythe/domain/leads"

import { listCustomerLines } from "../conversation/speakers"
import type { Conversation, Line } from "../conversation/types"
import { readLeadingName } from "../person-name"
import { classifyWord } from "../vocabulary"
import {
  listFullNames,
  listNameCandidates,
  NAME_SOURCES,
  type NameCandidate,
  readAddressedName,
} from "./name-candidates"

const LAST_NAME_PATTERN = /\b(?:last name|surname)(?: is|['’]s)? (\p{L}[\p{L}'’-]{1,30})/iu
const LAST_NAME_PROMPT_PATTERN = /(?<!and )\b(?:last name|surname)\b/i
const SINGLE_WORD_ANSWER_PATTERN = /^(?:it['’]?s )?(\p{L}[\p{L}'’-]{1,30})(?:$|[,.])/iu

function readFormName(lines: Line[]): string | null {
  const name = ["firstName", "lastName"]
    .flatMap((label) => lines.find((line) => line.label === label)?.text ?? [])
    .join(" ")
  return /^\p{L}[\p{L} .'’-]*$/u.test(name) && leadNameSchema.safeParse(name).success ? name : null
}

function findLastName(lines: Line[]): string | undefined {
  return lines
    .map(({ text, prompt }) =>
      LAST_NAME_PROMPT_PATTERN.test(prompt) && SINGLE_WORD_ANSWER_PATTERN.test(text)
        ? SINGLE_WORD_ANSWER_PATTERN.exec(text)?.[1]
        : LAST_NAME_PATTERN.exec(text)?.[1],
    )
    .findLast(
      (word) => word && readLeadingName(`Ann ${word}`.toLowerCase(), "expected")?.includes(" "),
    )
}

function isCustomerName(
  { name, source }: NameCandidate,
  { company, postalIndex }: Conversation,
): boolean {
  if (!name) return false
  const words = splitWords(name)
  const isCertain = source === "stated" || source === "sender"
  if (company.hasName(name)) return source === "stated" && words.length === 1
  if (isCertain) return true
  const isPlace =
    (isStreetType(words.at(-1) ?? "") && words.at(-1) !== "lane") ||
    ((source === "besideContact" || classifyWord(words[0] ?? "") !== "firstName") &&
      postalIndex.townsByKey.has(createNameKey(name.replace(/ [A-Z]{2}$/, ""))))
  return !isPlace && !company.startsWithBrand(name)
}

/** True when `longName` spells `name` out: "Nadia Brandt" for "Nadia", "Nadia B." or "Brandt". */
function extendsName(longName: string, name: string): boolean {
  const longWords = splitWords(longName)
  const [firstWord = "", ...otherWords] = splitWords(name)
  if (longName.length <= name.length) return false
  if (otherWords.length === 0) return longWords.includes(firstWord)
  return (
    (longWords[0] === firstWord || longWords[0]?.charAt(0) === firstWord) &&
    (longWords.at(-1) ?? "").startsWith(otherWords.at(-1) ?? "")
  )
}

/** Returns the fullest form of the customer's name as written, or null. */
export function extractName(conversation: Conversation): string | null {
  const lines = listCustomerLines(conversation.lines)
  const formName = readFormName(lines)
  if (formName) return formName

  const candidates = [
    ...lines.flatMap((line, index) => listNameCandidates(line, lines[index + 1]?.text ?? "")),
    ...conversation.lines.filter(({ speaker }) => speaker === "company").map(readAddressedName),
  ]
  const names = candidates
    .filter((candidate) => isCustomerName(candidate, conversation))
    .sort(
      (first, second) => NAME_SOURCES.indexOf(first.source) - NAME_SOURCES.indexOf(second.source),
    )
    .flatMap(({ name }) => name ?? [])
  const [bestName] = names
  if (!bestName) return null
  const fullNames = bestName.includes(" ")
    ? []
    : lines
        .flatMap(({ text }) => listFullNames(text, bestName))
        .filter((name) => isCustomerName({ name, source: "introduced" }, conversation))
  const name = [...names, ...fullNames].reduce((fullest, other) =>
    extendsName(other, fullest) ? other : fullest,
  )
  const lastName = name.includes(" ") ? undefined : findLastName(lines)
  return lastName && lastName !== name ? `${name} ${lastName}` : name
}

import { getDisplayName } from "../conversation/emails"
import type { Line } from "../conversation/types"
import { compilePhrases, EMAIL_PATTERN, joinAlternatives, PHONE_PATTERN } from "../patterns"
import { type NameLikelihood, readLeadingName, readWholeName } from "../person-name"
import { classifyWord, REFERRAL_PATTERN } from "../vocabulary"

/** The sources of a name, from the most to the least reliable. */
export const NAME_SOURCES = [
  "respelled",
  "stated",
  "sender",
  "introduced",
  "notification",
  "signed",
  "besideContact",
  "addressed",
] as const

export type NameCandidate = { name: string | null; source: (typeof NAME_SOURCES)[number] }

const CONTEXT_LENGTH = 80
const FILLER = "(?:(?:um+|uh+|actually),? )*"
const STATEMENT_PATTERN = compilePhrases(
  "(?:my (?:full )?|the |^)name(?: is|'s), (?:put it|it's) under, make it out to",
  "g",
)
const INTRODUCTION_PATTERN = compilePhrases("this is, i'm, i am, soy, me llamo", "g")
// "It's" introduces a person only at the start of a message or after a greeting.
const GREETING_PATTERN =
  /(?:^|\b(?:hi|hey|hello|yeah|morning|afternoon|sorry)\b[\p{L} ]{0,16}[,.!]? )it['’]?s/giu
const TRAILING_CUE_PATTERN =
  /(?<![\p{L}'’-])(\p{L}{2,20} [\p{L}'’-]{2,30}) (?:here|calling|speaking)\b/giu
const NOTIFICATION_PATTERN = compilePhrases(
  "(?:message|lead|request|inquiry|voicemail|submission) from, new lead:, reply to",
  "g",
)
const ACTION_PATTERN =
  /^(?: (?:from|in) [\w .-]{1,30})? (?:needs|sent you|wants|replied|requested|has requested|is (?:looking|interested)|left you)\b/
const SIGN_OFF = joinAlternatives(`
  (?:many )?thanks(?: so much| again| in advance)?, thank you(?: so much)?, (?:best |kind |warm )?regards, sincerely,
  best, cheers, thx, warmly, respectfully`)
const SIGN_OFF_LINE_PATTERN = new RegExp(`^${SIGN_OFF}[,.!]?$`, "i")
const INLINE_SIGNATURE_PATTERN = new RegExp(
  `(?:\\b${SIGN_OFF}[,.!] |(?:^|\\s)[-—~] ?)(?=\\p{L})`,
  "giu",
)
const VOCATIVE_PATTERN = /^(?:hi|hello|hey|dear|thanks|thank you|(?:good )?morning),? /i
const NAME_PROMPT_PATTERN = compilePhrases(
  "(?<!(?:my|last|first) )name, who am i, who is this, who's this, who's the, who should, who do i, who i am speaking, your (?:details|info\\w*)",
)
const ANSWER_LEAD_IN_PATTERN =
  /^(?:(?:sure|sorry|yes|yeah|yep|oh|ok|okay|me|of course|thanks|ask for|that would be|it['’]?s)[ ,.!]{1,3}){0,3}/i
const SEGMENT_SEPARATOR_PATTERN = /[,|/·]|(?<!\b\p{L})[.!?](?: |$)| [-—] /u

function readNamesAfter(text: string, cue: RegExp, likelihood: NameLikelihood): (string | null)[] {
  return [...text.matchAll(cue)].map(({ 0: words, index }) => {
    const after = text.slice(index + words.length, index + words.length + CONTEXT_LENGTH)
    return readLeadingName(after.replace(new RegExp(`^,? ?${FILLER}`, "i"), ""), likelihood)
  })
}

/** In a transcript without capitals, "this is" and two words that are no English make a name. */
function readIntroducedNames(text: string): (string | null)[] {
  return [INTRODUCTION_PATTERN, GREETING_PATTERN].flatMap((cue) => [
    ...readNamesAfter(text, cue, "possible"),
    ...readNamesAfter(text, cue, "expected").filter((name) => name && isLikelyFullName(name)),
  ])
}

/** Reads "mike sullivan here" and "mike sullivan calling". */
function readNamesBeforeCue(text: string): (string | null)[] {
  return [...text.matchAll(TRAILING_CUE_PATTERN)].map(([, words = ""]) =>
    classifyWord(words.split(" ")[0] ?? "") === "firstName"
      ? readWholeName(words, "expected")
      : null,
  )
}

/** Lists the longer names in `text` that start with `firstName`. */
export function listFullNames(text: string, firstName: string): string[] {
  const cue = new RegExp(`(?<!\\p{L})(?=${firstName.replaceAll(".", "\\.")} )`, "giu")
  return readNamesAfter(text, cue, "expected").flatMap((name) =>
    name && isLikelyFullName(name) ? name : [],
  )
}

function isLikelyFullName(name: string): boolean {
  const [, secondWord] = name.split(" ")
  return (
    secondWord !== undefined &&
    (/^\p{Lu}\p{Ll}/u.test(secondWord) || classifyWord(secondWord) !== "common")
  )
}

/** Reads a correction such as "*Jon Smythe". */
function readRespelledName(text: string): string | null {
  const name = readWholeName(text.replaceAll("*", "").trim(), "possible")
  return name?.includes(" ") && classifyWord(name.split(" ")[0] ?? "") === "firstName" ? name : null
}

function hasContactDetails(text: string): boolean {
  return (
    text.search(PHONE_PATTERN) >= 0 ||
    text.search(EMAIL_PATTERN) >= 0 ||
    /(?:^|, )\d{1,6} \p{Lu}/u.test(text)
  )
}

/** Reads the parts of a line such as "Rachel Whitcomb, 418 Orchard Lane" that are a name and nothing else. */
function readSegmentNames(text: string): string[] {
  const segments = text.split(SEGMENT_SEPARATOR_PATTERN).map((segment) => segment.trim())
  return segments.flatMap((segment, index) => {
    const words = segment.replace(/ (?:at )?(?:[\d(+]|\S{1,64}@).*| here\b.*/, "")
    const name = readWholeName(words, "possible")
    if (!name) return []
    const isKnownName = classifyWord(name.split(" ")[0] ?? "") === "firstName"
    const hasNoEverydayWord = name.split(" ").every((word) => classifyWord(word) !== "common")
    return (index === 0 || isKnownName || hasNoEverydayWord) && (isKnownName || name.includes(" "))
      ? [name]
      : []
  })
}

/** Lists every name that `line` may give for the customer. `nextText` is the text of the line after it. */
export function listNameCandidates(line: Line, nextText: string): NameCandidate[] {
  const { text, prompt, label } = line
  const candidates: NameCandidate[] = []
  const addNames = (source: NameCandidate["source"], names: (string | null)[]): void => {
    for (const name of names) candidates.push({ name, source })
  }
  const leadingName = readLeadingName(text, "possible")
  const afterLeadingName = leadingName ? text.slice(leadingName.length) : ""

  if (/^\*|\*$/.test(text)) addNames("respelled", [readRespelledName(text)])
  if (label === "name")
    addNames("stated", [readWholeName(text, "expected") ?? readLeadingName(text, "expected")])
  if (
    !label &&
    NAME_PROMPT_PATTERN.test(prompt) &&
    /\?|please|send|^.{0,30}name.{0,15}$/i.test(prompt) &&
    !REFERRAL_PATTERN.test(prompt)
  )
    addNames("stated", [readLeadingName(text.replace(ANSWER_LEAD_IN_PATTERN, ""), "expected")])
  addNames("stated", readNamesAfter(text, STATEMENT_PATTERN, "expected"))
  if (line.sender) addNames("sender", [readWholeName(getDisplayName(line.sender), "expected")])
  addNames("introduced", [...readIntroducedNames(text), ...readNamesBeforeCue(text)])
  addNames("notification", readNamesAfter(text, NOTIFICATION_PATTERN, "possible"))
  if (ACTION_PATTERN.test(afterLeadingName)) addNames("notification", [leadingName])
  if (SIGN_OFF_LINE_PATTERN.test(prompt) || SIGN_OFF_LINE_PATTERN.test(text))
    addNames("signed", [
      readLeadingName(SIGN_OFF_LINE_PATTERN.test(text) ? nextText : text, "expected"),
    ])
  addNames(
    "signed",
    readNamesAfter(text, INLINE_SIGNATURE_PATTERN, "possible").filter(
      (name) => name && /^[.!]?$|^,? [\d(]/.test(text.slice(text.lastIndexOf(name) + name.length)),
    ),
  )
  if (!label) {
    const isBesideContact = hasContactDetails(text) || hasContactDetails(nextText)
    const isIntroduction = /^\S+(?: \S+){0,3} here\b|[,.!] \S+(?: \S+)? here\b/.test(text)
    const names = readSegmentNames(text).filter(
      (name) => isBesideContact || isIntroduction || name.includes(" "),
    )
    addNames(isIntroduction ? "introduced" : "besideContact", names)
  }
  return candidates
}

/** Reads the name in a greeting such as "Thanks Walter,". */
export function readAddressedName({ text }: Line): NameCandidate {
  const greeting = VOCATIVE_PATTERN.exec(text)?.[0]
  const name = greeting ? readLeadingName(text.slice(greeting.length), "possible") : null
  return { name, source: "addressed" }
}

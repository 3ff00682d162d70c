import { createNameKey, parseAddress } from "@wythe/domain/addresses"

import type { PostalIndex } from "../../places/postal-codes"
import { listCustomerLines } from "../conversation/speakers"
import type { Conversation, Line } from "../conversation/types"
import { compilePhrases } from "../patterns"
import { mentionsWork, REFERRAL_PATTERN } from "../vocabulary"
import { readLocality } from "./locality"
import {
  CORRECTION_PATTERN,
  findReplacementNumber,
  isRetracted,
  listMentions,
  type Mention,
  selectMention,
} from "./mentions"
import { findStreetAddresses, isAddressExpected, type WrittenAddress } from "./street-addresses"

const MAX_LOCALITY_LINE_DISTANCE = 6
const JOB_SITE_PATTERN = compilePhrases(`
  job, site, property, rental, project, building, work is, (?:house|home|place) (?:is|at), located, clos(?:e|ing) on, bought, buying`)
const RESIDENCE_PATTERN = compilePhrases(
  "(?:i|we) live, my (?:own )?home, home address, our office, my office",
)
const OTHER_PLACE_PATTERN = compilePhrases(`
  billing, bills?, invoices?, mail(?:ing)?(?! ?box), checks, sent to,
  (?:across from|next to|next door to|behind|park at|like the one at)(?= $),
  neighbou?rs?(?: \\w+){0,2},? (?:at|is at|lives at)(?= $)`)
const FOOTER_PATTERN =
  /(?:©|\b(?:unsubscribe|inc|llc|thumbtack|angi|nextdoor|yelp|houzz|homeadvisor)[.,|· ]{1,3}$)/i
const SIGN_OFF_PATTERN =
  /^(?:(?:best |kind |warm )?regards|sincerely|best|thanks|thank you|cheers),$/i
const TOWN_PROMPT_PATTERN = /\b(?:town|township|city)\b|\b(?:in|where is that|where['’]?s that)\?$/i
const LOCALITY_LEAD_IN_PATTERN =
  /^(?:(?:oh|sorry|and|that['’]?s|it['’]?s|(?:we|i)['’]?(?:re|m)|(?:the )?(?:zip(?: code)?|town|city)(?: is)?)[ ,:]{1,2}){0,3}/i

type AddressMention = Mention<WrittenAddress>

function isOtherPlace({ before, sentenceBefore, sentenceAfter }: AddressMention): boolean {
  if (FOOTER_PATTERN.test(before)) return true
  const [clauseBefore = ""] = sentenceBefore
    .split(/\b(?:but|and|we['’]?re|i['’]?m|ours|mine|(?:i|we) (?:need|have|want|live))\b/i)
    .slice(-1)
  const isReferral =
    REFERRAL_PATTERN.test(clauseBefore) ||
    (/\b(?:at|on|from) $/.test(sentenceBefore) &&
      /^[ ,)]{1,3}(?:gave|said|recommended|referred|told|suggested|sent|used you)\b/i.test(
        sentenceAfter,
      ))
  return (
    isReferral ||
    OTHER_PLACE_PATTERN.test(clauseBefore) ||
    /^ (?:is |for )\D{0,12}(?:billing|mail)/i.test(sentenceAfter)
  )
}

function scoreAddress({ line, sentenceBefore, sentenceAfter }: AddressMention): number {
  if (line.label === "jobAddress") return 4
  if (RESIDENCE_PATTERN.test(sentenceBefore.slice(-30))) return -1
  if (JOB_SITE_PATTERN.test(sentenceBefore)) return 3
  return isAddressExpected(line) || mentionsWork(sentenceBefore + sentenceAfter) ? 2 : 1
}

/** Lists the lines of a business signature, whose address is an office. */
function listBusinessSignatureLines(lines: Line[]): Set<Line> {
  const signOffIndex = lines.findLastIndex(({ text }) => SIGN_OFF_PATTERN.test(text))
  const signature = signOffIndex < 0 ? [] : lines.slice(signOffIndex)
  const isBusiness = signature.some(({ text }) =>
    /\b(?:manager|management|director|realt\w+|broker|llc|inc|group|associates|suite|fax)\b/i.test(
      text,
    ),
  )
  return new Set(
    isBusiness ? signature.filter(({ sender }) => sender === signature[0]?.sender) : [],
  )
}

function getStreetName({ street }: WrittenAddress): string {
  const words = createNameKey(parseAddress(street).street).split(" ")
  return words.find((word) => word.length > 2 && /^\w+$/.test(word)) ?? ""
}

/** Applies "it's 1430 not 1340", "*752 Derstine" and "the house number is 96". */
function correctHouseNumber(address: WrittenAddress, laterLines: Line[]): string {
  const oldNumber = /^\d+/.exec(address.street)?.[0] ?? ""
  if (!oldNumber) return address.street
  const restatement = new RegExp(
    String.raw`(?<!not )\b(\d{1,6}) (?:[nsew]\w{0,4}\.? )?${getStreetName(address)}\b|^(?:\*|(?:sorry|oops|i meant?)[ ,!]{1,2}(?:it.?s )?)(\d{1,4})$|^(\d{1,5})\*|house number (?:is|should be) (\d{1,6})\b`,
    "i",
  )
  const newNumber = laterLines
    .map(({ text }) => {
      const isCorrecting = CORRECTION_PATTERN.test(text) || text.includes("*")
      const restatedNumber = isCorrecting
        ? restatement.exec(text)?.slice(1).find(Boolean)
        : undefined
      return findReplacementNumber(text, oldNumber) ?? restatedNumber
    })
    .findLast(Boolean)
  return (newNumber ?? oldNumber) + address.street.slice(oldNumber.length)
}

/** Lists the unit, town, state and ZIP code that follow `address` on lines of their own. */
function listLaterParts(address: WrittenAddress, laterLines: Line[], index: PostalIndex): string[] {
  const parts: string[] = []
  let hasTown = address.parts.hasTown
  let hasPostalCode = /\d{5}/.test(address.locality)
  for (const [distance, line] of laterLines.slice(0, MAX_LOCALITY_LINE_DISTANCE).entries()) {
    if (hasPostalCode) break
    const answer = line.text.replace(LOCALITY_LEAD_IN_PATTERN, "")
    // "In" makes a town of a name that the ZIP data lacks.
    const text = TOWN_PROMPT_PATTERN.test(line.prompt)
      ? answer.replace(/^(?:in )?(?=\p{L}{3})/iu, "in ")
      : answer
    const locality = readLocality(text, index)
    const written = text.slice(0, locality.length).replace(/^in /i, "")
    const isAsked = /\b(?:town|city|zip)\b/i.test(line.prompt + line.text)
    const isWholeLine =
      distance === parts.length && /^(?:$|[.,!])/.test(text.slice(locality.length))
    if (
      line.label === "locality" ||
      line.label === "unit" ||
      /^(?:apt|unit|suite)\b.{1,6}$/i.test(text)
    ) {
      parts.push(line.text)
    } else if (
      written &&
      !(hasTown && locality.hasTown) &&
      (locality.hasStateOrPostalCode || isAsked || isWholeLine)
    ) {
      parts.push(written)
      hasTown ||= locality.hasTown
    }
    hasPostalCode = /\d{5}/.test(parts.at(-1) ?? "")
  }
  return parts
}

/** Returns the job's address as written, joined from its parts and corrected, or null. */
export function extractAddress({
  lines: allLines,
  company,
  postalIndex,
}: Conversation): string | null {
  const lines = listCustomerLines(allLines)
  const signatureLines = listBusinessSignatureLines(lines)
  const mentions = lines
    .filter((line) => !signatureLines.has(line))
    .flatMap((line) => listMentions(line, findStreetAddresses(line, postalIndex)))
    .filter(({ value }) => !company.hasAddress(parseAddress(value.street)))
    .filter((mention) => !isRetracted(mention) && !isOtherPlace(mention))
  const mention = selectMention(mentions, scoreAddress)
  if (!mention) return null

  // A correction or a repetition often leaves out the town that another mention gave.
  const streetName = getStreetName(mention.value)
  const fullMention = mention.value.locality
    ? mention
    : (mentions.find(({ value }) => value.locality && getStreetName(value) === streetName) ??
      mentions.find(({ value }) => getStreetName(value) === streetName) ??
      mention)
  const listLinesAfter = ({ line }: AddressMention): Line[] => lines.slice(lines.indexOf(line) + 1)
  const street = correctHouseNumber(mention.value, [
    { ...mention.line, text: mention.sentenceAfter },
    ...listLinesAfter(mention),
  ])
  const laterParts = listLaterParts(fullMention.value, listLinesAfter(fullMention), postalIndex)
  return [street + fullMention.value.locality, ...laterParts]
    .join(", ")
    .replace(/\b([A-Z]{2}), (\d{5})/, "$1 $2")
}

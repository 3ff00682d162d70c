import { classifyWord, isCapitalized, mentionsWork } from "./vocabulary"

const MAX_NAME_LENGTH = 80
const MAX_NAME_WORD_COUNT = 4
const TITLE_PATTERN = /^(?:mr|mrs|ms|miss|dr|rev|pastor|father|fr)\.? /i
const WORDS_PATTERN =
  /^(?:(?:\p{L}\.(?!\p{L})|St\.|\p{L}[\p{L}\p{M}'’-]*)(?: |(?![\p{L}\d@]|\.\p{L})))+/u
const PARTICLE_PATTERN = /^(?:de|del|della|di|da|dos|du|la|le|van|von|der|den|al|el|bin|st\.)$/i
const INITIAL_PATTERN = /^(?:\p{Lu}\.|[B-HJ-Z]|\p{Ll}\.)$/u
const POSSESSIVE_PATTERN = /['’](?:s|m|d|ll|ve|re)$/i
const BUSINESS_PATTERN =
  /\b(?:llc|inc|co|corp|company|management|properties|realty|group|associates|association|assn|construction|roofing|services|leads|support|information|details|manager|church|apartments|notifications?|forms?)\b/i

/** "expected": the context says that a name follows. "possible": it may as well be any other words. */
export type NameLikelihood = "expected" | "possible"

function canStartName([word = "", nextWord = ""]: string[], likelihood: NameLikelihood): boolean {
  const wordClass = classifyWord(word)
  if (wordClass === "firstName") return true
  const isFollowedBySurname =
    isCapitalized(word) && isCapitalized(nextWord) && classifyWord(nextWord) !== "function"
  if (wordClass === "function") return word === "Will" && isFollowedBySurname
  if (wordClass === "inflected") return false
  if (wordClass === "common")
    return likelihood === "expected" && isFollowedBySurname && !mentionsWork(word)
  return likelihood === "expected" || isCapitalized(word)
}

function canContinueName(word: string, firstWord: string, wordIndex: number): boolean {
  if (INITIAL_PATTERN.test(word) || PARTICLE_PATTERN.test(word)) return true
  const wordClass = classifyWord(word)
  if (wordClass === "function") return /^(?:Do|Ho|Ng|Oh|So|To|Ha|Ma|Lo|Yu|Wu)$/.test(word)
  if (isCapitalized(firstWord)) return isCapitalized(word)
  // Without capitals, only the word after the first name may be an everyday word, as in "joe baker".
  return wordClass !== "inflected" && (wordClass !== "common" || wordIndex === 1)
}

/** Returns the person's name that `text` starts with, as written and without a title, or null. */
export function readLeadingName(text: string, likelihood: NameLikelihood): string | null {
  const start = text.slice(0, MAX_NAME_LENGTH).replace(TITLE_PATTERN, "")
  const words = WORDS_PATTERN.exec(start)?.[0].trim().split(" ") ?? []
  const [firstWord] = words
  if (!firstWord || firstWord.length < 2 || !canStartName(words, likelihood)) return null

  const endIndex = words.findIndex(
    (word, index) => index > 0 && !canContinueName(word, firstWord, index),
  )
  const nameWords = endIndex < 0 ? words : words.slice(0, endIndex)
  if (nameWords.length > MAX_NAME_WORD_COUNT) return null
  if (nameWords.some((word) => POSSESSIVE_PATTERN.test(word))) return null
  const name = nameWords.join(" ")
  return BUSINESS_PATTERN.test(name) ? null : name
}

/** Returns the name that is all of `text`, or null. "Kessler, Naomi" gives "Naomi Kessler". */
export function readWholeName(text: string, likelihood: NameLikelihood): string | null {
  const untitledText = text.replace(TITLE_PATTERN, "")
  const orderedText =
    likelihood === "expected" ? untitledText.replace(/^(\S+), (\S+)$/, "$2 $1") : untitledText
  return readLeadingName(orderedText, likelihood) === orderedText ? orderedText : null
}

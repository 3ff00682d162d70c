const DIGIT_WORDS = "zero one two three four five six seven eight nine".split(" ")
const DIGIT_WORD = `(?:(?:double|triple) )?(?:${DIGIT_WORDS.join("|")}|oh|o)\\b`
const SPOKEN_PHONE_PATTERN = new RegExp(`\\b${DIGIT_WORD}(?:[ ,-]{1,2}${DIGIT_WORD}){6,10}`, "gi")
const SPACED_DIGITS_PATTERN = /\b\d(?:[ -]\d){9}\b/g
const SPOKEN_EMAIL_PATTERN =
  /\b(\w{1,30}(?: (?:dot|underscore) \w{1,30}){0,3}) [[(]?at[\])]? (\w{2,30})(?: [[(]?dot[\])]? |\.)(com|net|org|edu)\b/gi
const EMAIL_INTRODUCTION_PATTERN = /(?:^|\n|[:,] |\be-?mail |\b(?:is|at|to|it['’]?s|and|or) )$/i

function convertDigitWords(words: string): string {
  return words
    .toLowerCase()
    .replace(/double (\w+)/g, "$1 $1")
    .replace(/triple (\w+)/g, "$1 $1 $1")
    .split(/[ ,-]+/)
    .map((word) => Math.max(DIGIT_WORDS.indexOf(word), 0))
    .join("")
}

/** Rewrites the phone numbers and email addresses that a transcript spells out. */
export function convertSpokenValues(text: string): string {
  const textWithDigits = text
    .replace(SPOKEN_PHONE_PATTERN, convertDigitWords)
    .replace(SPACED_DIGITS_PATTERN, (digits) => digits.replace(/\D/g, ""))
  return textWithDigits.replace(
    SPOKEN_EMAIL_PATTERN,
    (words, user: string, host: string, suffix: string, index: number) => {
      // In "j smith at example dot com", the start of the user name is uncertain.
      const before = textWithDigits.slice(Math.max(0, index - 12), index)
      if (!EMAIL_INTRODUCTION_PATTERN.test(before) || /^(?:me|us)$/i.test(user)) return words
      return `${user.replace(/ dot /gi, ".").replace(/ underscore /gi, "_")}@${host}.${suffix}`
    },
  )
}

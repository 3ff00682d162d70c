/** Joins a comma-separated list of regular expression fragments into one group of alternatives. */
export function joinAlternatives(list: string): string {
  const alternatives = list.split(/,\s+/).map((alternative) => alternative.trim())
  return `(?:${alternatives.join("|").replaceAll("'", "['’]?")})`
}

/**
 * Compiles a comma-separated list of phrases, each a regular expression fragment, to a pattern that
 * matches any of them as whole words in any letter case. An apostrophe is optional, straight or curly.
 */
export function compilePhrases(list: string, flags = ""): RegExp {
  return new RegExp(`\\b${joinAlternatives(list)}(?![a-z])`, `i${flags}`)
}

/** Like `compilePhrases`, and the phrase must be the whole text. */
export function compileWholePhrases(list: string): RegExp {
  return new RegExp(`^${joinAlternatives(list)}$`, "i")
}

/** Returns the end index of the last match of the global `pattern` in `text`, or -1. */
export function findLastMatchEnd(text: string, pattern: RegExp): number {
  const match = [...text.matchAll(pattern)].at(-1)
  return match ? match.index + match[0].length : -1
}

export const EMAIL_PATTERN =
  /(?<![\w.+-])[a-z\d](?:[\w.+-]|'(?=[a-z])){0,63}@(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24}\b/gi

export const PHONE_PATTERN =
  /(?<![\d$+=]|\d[-/])(?:\+(?!1)\d(?:[ ().-]{0,2}\d){7,13}|(?:\+?1[ .-]?)?\(?[2-9]\d{2}\)?[ ./-]{0,3}[2-9]\d{2}[ .-]{0,3}\d{4})(?![\d@]|-\d)/g

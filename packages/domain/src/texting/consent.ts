export const OPT_OUT_SOURCES = ["reply", "member", "gateway"] as const
export type OptOutSource = (typeof OPT_OUT_SOURCES)[number]

export type ConsentChange = "optOut" | "optIn"

// The carriers' keywords and those of 47 CFR 64.1200(a)(10), without spaces.
const OPT_OUT_KEYWORDS = [
  "stop",
  "stopall",
  "unsubscribe",
  "cancel",
  "end",
  "quit",
  "revoke",
  "optout",
]
const OPT_IN_KEYWORDS = ["start", "unstop"]

// Each pattern is matched against one normalized sentence. `$` excludes "dont text me before nine".
const OPT_OUT_PHRASE_PATTERNS = [
  /(?<!dont |not )\b(stop|quit) (texting|messaging|contacting)( me| us| this number)?( now)?$/,
  /(?<!dont |not )\b(stop|quit) (sending )?(me |us )?(the |these |all )?(texts|messages|text messages)$/,
  /\b(dont|do not|never) (ever )?(text|message|contact)( me| us| this number)?( ever)?( again| anymore| any more)?$/,
  /\b(remove|take) (me|us|my number|this number) (off of|off|from) (your|the|this) (\w+ )?list\b/,
  /^(unsubscribe (me|us)|opt (me|us) out|remove me$|no more (texts|messages))/,
  /\bi (want|would like|wish) to (opt out|unsubscribe)$/,
]

const COURTESY_PATTERN = /\b(please|pls|plz|thank you|thanks|thx)\b/g

/** Returns lower-case words between single spaces, without punctuation or courtesies. */
function normalizeWords(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/['’]/g, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .replace(COURTESY_PATTERN, "")
    .replace(/ +/g, " ")
    .trim()
}

function isKeyword(words: string, keywords: string[]): boolean {
  return keywords.includes(words.replaceAll(" ", ""))
}

/** Returns whether the inbound text `body` revokes or restores consent, or null when it does neither. */
export function detectConsentChange(body: string): ConsentChange | null {
  const message = normalizeWords(body)
  if (isKeyword(message, OPT_IN_KEYWORDS)) return "optIn"

  const sentences = body
    .split(/[.!?\n]/)
    .map(normalizeWords)
    .filter(Boolean)
  const isOptOut =
    isKeyword(message, OPT_OUT_KEYWORDS) ||
    isKeyword(sentences[0] ?? "", OPT_OUT_KEYWORDS) ||
    sentences.some((sentence) => OPT_OUT_PHRASE_PATTERNS.some((pattern) => pattern.test(sentence)))
  return isOptOut ? "optOut" : null
}

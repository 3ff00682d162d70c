import { splitWords } from "@wythe/domain/addresses"
import nlp from "compromise/two"

import { compilePhrases, compileWholePhrases } from "./patterns"

/** What masons work on and with. */
export const WORK_SUBJECT_PATTERN = compilePhrases(`
  (?:fire)?brick\\w*, (?:blue|flag|lime|sand|brown|field|cobble|cap|curb|ledge|corner)?stones?, stonework, mortar, (?:re-?|tuck[ -]?)point\\w*, pointing, pointed, joints?,
  chimneys?, flues?, crown, caps?, flashing, fire ?(?:place|box|pit)s?, hearths?, mantels?, damper, liner,
  \\w*walls?, steps?, stairs?, stair(?:way|case|well)s?, stoops?, porch(?:es)?, landing, treads?, patios?,
  terrace, walk(?:way)?s?, sidewalks?, paths?, pathways?, driveways?, apron, curbs?, pavers?, paving, slabs?,
  pad, concrete, cement, (?:cinder ?)?blocks?(?<!(?:our|my|your|this|next) block), cmu, stucco\\w*, plaster,
  parg\\w+, veneer, fa[cç]ade, foundations?, footings?, basement, cellar, lintels?, sills?, arch(?:es|way)?,
  parapets?, cornice, coping, columns?, pillars?, piers?, posts, mailbox, planters?, granite, marble, slate,
  tiles?, terra ?cotta, grout\\w*, caulk\\w*, efflorescence, waterproof\\w*, weep holes?, oven, outdoor kitchen,
  barbecue, bbq, grill, window wells?, bulkhead, balcony, gable, tower, monument, ramp, graffiti, surround,
  garage, floor, fence, gate ?posts?, crawl ?space, egress, underpin\\w*, pool deck, cladding, quoins?, keystones, masonry work`)

/** What is wrong, or what is to be done. */
export const WORK_ACTION_PATTERN = compilePhrases(`
  repair\\w*, fix\\w*, (?:re)?buil[dt]\\w*, replac\\w+, install\\w*, restor\\w+, patch\\w*, (?:re)?seal\\w*,
  reset, re-?la(?:y|id), redo\\w*, resurfac\\w+, remov\\w+, clean\\w*, (?:power|pressure) ?wash\\w*, crack\\w*,
  crumbl\\w+, spall\\w*, flak\\w+, lean(?:s|ing), bulg\\w+, bow(?:ed|ing), sag\\w*, s[aiu]nk\\w*, heav(?:ed|ing),
  loose, leak\\w*, collaps\\w+, falling, rust\\w*, uneven, damaged?, wobbl\\w+, deteriorat\\w+`)

/** Words of messages and forms that the lexicon lacks, or lists as names. */
const NON_NAME_PATTERN = compileWholePhrases(`
  hi, hey, hiya, hello, yo, ok, okay, yes, yep, yup, yeah, no, nope, um+, uh+, er, oh, oops, ugh, lol, btw, fyi,
  asap, pls, plz, thx, thanks, thank, sorry, sure, please, bye, cheers, regards, sincerely, dear, im, ive, id,
  its, thats, dont, cant, ill, were, youre, whats, theres, cell, mobile, phone, tel, fax, e?mail, text, address,
  number, zip, here, there, again, calling, called, just, not, today, tomorrow, yesterday, tonight, sent, seen,
  read, delivered, enter, reply, customer, client, homeowner, owner, caller, unknown, anonymous, n/a, none,
  voicemail, transcription, transcript, imessage, sms, whatsapp, messenger, facebook, nextdoor, thumbtack, angi,
  yelp, houzz, homeadvisor, google, iphone, website, masonry, llc, inc, team, morning, afternoon, evening, hola,
  gracias, gonna, wanna, kinda, (?:mon|tues|wednes|thurs|fri|satur|sun)day`)

const FUNCTION_TAG_PATTERN =
  /Pronoun|Possessive|Determiner|Preposition|Conjunction|Copula|Auxiliary|Modal|Adverb|QuestionWord|Negative|Condition|Value|Cardinal|Ordinal|Expression|There/
const FUNCTION_WORD_PATTERN = compileWholePhrases(`
  i, a, an, the, my, our, your, at, in, on, to, of, by, for, from, with, and, or, but, so, if, is, are, was,
  have, has, had, do, does, did, up, out, over, down, off, back, about, that, this, we, it, me, got, need, want`)
const FIRST_NAME_TAG_PATTERN = /FirstName|MaleName|FemaleName|Person/
const PROPER_NOUN_TAG_PATTERN = /LastName|ProperNoun|City|Region|Place|Country/

export type WordClass = "firstName" | "properNoun" | "function" | "inflected" | "common" | "unknown"

type LanguageModel = {
  one: { lexicon: Record<string, string | string[]> }
  /** Words of two classes, such as "frank": "Person|Adj". */
  two: { switches: Record<string, string> }
}

// Looking a word up costs far less than tagging its sentence, and ignores letter case, which texts lack.
const model = nlp.model() as LanguageModel
const TAGS_BY_WORD = new Map(Object.entries(model.one.lexicon))
const SWITCHES_BY_WORD = new Map(Object.entries(model.two.switches))

export function classifyWord(writtenWord: string): WordClass {
  const word = splitWords(writtenWord).join("-")
  if (NON_NAME_PATTERN.test(word) || FUNCTION_WORD_PATTERN.test(word)) return "function"
  const tags = [TAGS_BY_WORD.get(word), SWITCHES_BY_WORD.get(word)].join("")
  if (FIRST_NAME_TAG_PATTERN.test(tags)) return "firstName"
  if (FUNCTION_TAG_PATTERN.test(tags)) return "function"
  if (PROPER_NOUN_TAG_PATTERN.test(tags)) return "properNoun"
  if (/Gerund|PastTense|Participle/.test(tags)) return "inflected"
  return tags || mentionsWork(word) ? "common" : "unknown"
}

export function mentionsWork(text: string): boolean {
  return WORK_SUBJECT_PATTERN.test(text) || WORK_ACTION_PATTERN.test(text)
}

export function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word)
}

/** Somebody recommended the company, or the company worked for somebody else. */
export const REFERRAL_PATTERN = compilePhrases(`
  recommended, referred, referral, suggested (?:i|we|you), gave (?:me|us) your, got your (?:name|number|card|info),
  told (?:me|us) (?:to|about), said (?:you|to call), heard about, you (?:guys |folks |all |just )?(?:did|redid|rebuilt|built|fixed|repointed|repaired|worked),
  (?:work|job) you, saw (?:your|you|the crew), did ours, your (?:truck|crew|sign|guys)`)

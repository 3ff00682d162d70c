function createDictionary(entries: string): ReadonlyMap<string, string> {
  return new Map(
    entries.split(",").map((entry) => {
      const [word = "", abbreviation = word] = entry.trim().split("=")
      return [word, abbreviation]
    }),
  )
}

/** Street types that end a street's name, with their USPS abbreviations. */
const STREET_TYPES = createDictionary(`
  alley=aly, avenue=ave, av=ave, boulevard=blvd, circle=cir, court=ct, crescent=cres, crossing=xing,
  drive=dr, expressway=expy, extension=ext, freeway=fwy, highway=hwy, lane=ln, loop, mews,
  parkway=pkwy, pike, place=pl, plaza=plz, road=rd, route=rte, rt=rte, square=sq, street=st, str=st,
  terrace=ter, terr=ter, trail=trl, turnpike=tpke, way, wy=way`)

const DIRECTIONS = createDictionary(`
  north=n, south=s, east=e, west=w, northeast=ne, northwest=nw, southeast=se, southwest=sw`)

/** Words that are abbreviated but also occur inside the names of streets and towns. */
const NAME_WORDS = createDictionary(`
  center=ctr, cove=cv, creek=crk, fort=ft, gardens=gdns, heights=hts, landing=lndg, mount=mt,
  mountain=mtn, park=pk, point=pt, ridge=rdg, saint=st, trace=trce, valley=vly, village=vlg,
  first=1st, second=2nd, third=3rd, fourth=4th, fifth=5th, sixth=6th, seventh=7th, eighth=8th,
  ninth=9th, tenth=10th, eleventh=11th, twelfth=12th`)

const ABBREVIATIONS = new Map([...STREET_TYPES, ...DIRECTIONS, ...NAME_WORDS])
const STREET_TYPE_ABBREVIATIONS = new Set(STREET_TYPES.values())
const DIRECTION_ABBREVIATIONS = new Set(DIRECTIONS.values())

const SPELLINGS = new Map<string, string[]>()
for (const [word, abbreviation] of ABBREVIATIONS) {
  const spellings = SPELLINGS.get(abbreviation) ?? [abbreviation]
  SPELLINGS.set(abbreviation, spellings.includes(word) ? spellings : [...spellings, word])
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’.]/g, "")
    .toLowerCase()
  return plainText.match(/[\p{L}\p{N}/]+/gu) ?? []
}

/** `word` is one of `splitWords`, here and in the functions below. */
export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word
}

/** Returns every known way to write `word`, itself included. */
export function listSpellings(word: string): readonly string[] {
  return SPELLINGS.get(abbreviateWord(word)) ?? [word]
}

export function isStreetType(word: string): boolean {
  return STREET_TYPE_ABBREVIATIONS.has(abbreviateWord(word))
}

export function isDirection(word: string): boolean {
  return DIRECTION_ABBREVIATIONS.has(abbreviateWord(word))
}

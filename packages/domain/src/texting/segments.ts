// The GSM 7-bit default alphabet and its extension table (3GPP TS 23.038).
const GSM_BASIC_CHARACTERS =
  "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
const GSM_EXTENSION_CHARACTERS = "\f^{}\\[~]|€"

/** Code units per segment. A multipart message gives some to its concatenation header. */
const GSM_CAPACITY = { single: 160, multipart: 153 }
const UCS2_CAPACITY = { single: 70, multipart: 67 }

function isGsmCharacter(character: string): boolean {
  return GSM_BASIC_CHARACTERS.includes(character) || GSM_EXTENSION_CHARACTERS.includes(character)
}

/** Returns the number of SMS segments, the unit that carriers bill, that `body` takes. */
export function countSegments(body: string): number {
  const characters = Array.from(body)
  const isGsm = characters.every(isGsmCharacter)
  const capacity = isGsm ? GSM_CAPACITY : UCS2_CAPACITY
  const unitCounts = characters.map((character) =>
    isGsm && GSM_EXTENSION_CHARACTERS.includes(character) ? 2 : character.length,
  )
  const totalUnitCount = unitCounts.reduce((sum, unitCount) => sum + unitCount, 0)
  if (totalUnitCount <= capacity.single) return Math.min(totalUnitCount, 1)

  // A two-unit character is never split between segments.
  let segmentCount = 1
  let usedUnitCount = 0
  for (const unitCount of unitCounts) {
    if (usedUnitCount + unitCount > capacity.multipart) {
      segmentCount += 1
      usedUnitCount = 0
    }
    usedUnitCount += unitCount
  }
  return segmentCount
}

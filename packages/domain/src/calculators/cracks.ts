import type { Severity } from "../conditions"
import { CRACK_WIDTH_LIMITS_MM, isWithinLimit } from "../limits"

export type CrackCategory = { number: number; label: string; repair: string; severity: Severity }

const NEGLIGIBLE: CrackCategory = {
  number: 0,
  label: "Hairline",
  repair: "No repair is needed.",
  severity: "low",
}

const STRUCTURAL: CrackCategory = {
  number: 5,
  label: "Structural",
  repair: "Keep people away and call an engineer. Expect to rebuild.",
  severity: "critical",
}

const BOUNDED_CATEGORIES: readonly (CrackCategory & { max: number })[] = [
  {
    number: 1,
    label: "Fine",
    repair: "Cosmetic. Mark the ends and check for growth.",
    severity: "low",
    ...CRACK_WIDTH_LIMITS_MM.fine,
  },
  {
    number: 2,
    label: "Moderate",
    repair: "Find the cause, then fill or repoint.",
    severity: "moderate",
    ...CRACK_WIDTH_LIMITS_MM.moderate,
  },
  {
    number: 3,
    label: "Wide",
    repair: "Find the cause, then open up the crack and patch it.",
    severity: "high",
    ...CRACK_WIDTH_LIMITS_MM.wide,
  },
  {
    number: 4,
    label: "Severe",
    repair: "Call an engineer. Sections of the wall need rebuilding.",
    severity: "critical",
    ...CRACK_WIDTH_LIMITS_MM.severe,
  },
]

const NEXT_SEVERITIES: Record<Severity, Severity> = {
  low: "moderate",
  moderate: "high",
  high: "critical",
  critical: "critical",
}

/** Returns the BRE Digest 251 category. A moving or displaced crack is one severity higher. */
export function classifyCrack(widthMm: number, { isMoving = false } = {}): CrackCategory {
  const category = isWithinLimit(widthMm, CRACK_WIDTH_LIMITS_MM.visible)
    ? (BOUNDED_CATEGORIES.find((limit) => isWithinLimit(widthMm, limit)) ?? STRUCTURAL)
    : NEGLIGIBLE
  const { number, label, repair, severity } = category
  return { number, label, repair, severity: isMoving ? NEXT_SEVERITIES[severity] : severity }
}

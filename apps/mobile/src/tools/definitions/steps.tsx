import { calculateSteps, type StepsResult } from "@wythe/domain/calculators"
import { STEP_LIMITS } from "@wythe/domain/limits"
import { formatInches, INCHES_PER_FOOT } from "@wythe/domain/measurements"

import { StepsDiagram } from "../../components/tools/diagrams/steps-diagram"
import { createLengthField, createNumberField, makeOptional } from "../fields"
import { formatCountResult, formatTapeLength } from "../format"
import type { ResultNotice, Tool } from "../types"

// IRC R311.7.3 requires a landing after 12 ft 7 in. of rise.
const MAX_FLIGHT_RISE = 12 * INCHES_PER_FOOT + 7

const TOTAL_RISE = createLengthField(
  { name: "totalRise", label: "Total rise", defaultText: `28"` },
  { defaultUnit: "in", maxInches: MAX_FLIGHT_RISE },
)
const TREAD_DEPTH = createLengthField(
  { name: "treadDepth", label: "Tread depth", defaultText: `12"` },
  { defaultUnit: "in", maxInches: 6 * INCHES_PER_FOOT },
)
const RISER_COUNT = makeOptional(
  createNumberField(
    { name: "riserCount", label: "Risers", defaultText: "" },
    { min: 1, max: 40, isWhole: true },
  ),
  "Fewest allowed",
)

function listNotices({ isRiserAllowed, isTreadAllowed }: StepsResult): ResultNotice[] {
  const notices: ResultNotice[] = []
  if (!isRiserAllowed)
    notices.push({
      tone: "destructive",
      text: `Risers are over the limit of ${formatInches(STEP_LIMITS.riserHeight.max)}`,
    })
  if (!isTreadAllowed)
    notices.push({
      tone: "destructive",
      text: `Treads are under the limit of ${formatInches(STEP_LIMITS.treadDepth.min)}`,
    })
  return notices.length > 0
    ? notices
    : [{ tone: "success", text: "Risers and treads are within the limits." }]
}

export const stepsTool: Tool = {
  id: "steps",
  title: "Step layout",
  summary: "Risers and treads",
  icon: { material: "stairs" },
  articleSlug: "steps",
  listFields: () => [TOTAL_RISE, TREAD_DEPTH, RISER_COUNT],
  calculate({ getNumber }) {
    const treadDepth = getNumber(TREAD_DEPTH)
    const steps = calculateSteps({
      totalRise: getNumber(TOTAL_RISE),
      treadDepth,
      riserCount: getNumber(RISER_COUNT) || undefined,
    })
    return {
      label: "Build",
      ...formatCountResult(steps.riserCount, "riser"),
      notices: listNotices(steps),
      rows: [
        ["Each riser", formatTapeLength(steps.riserHeight)],
        ["Treads below the landing", String(steps.treadCount)],
        ["Total run", formatTapeLength(steps.totalRun)],
        ["Handrail", steps.isHandrailRequired ? "Required" : "Not required"],
      ],
      basis: `Limits for houses, from IRC R311.7. Keep risers within ${formatInches(STEP_LIMITS.riserVariation.max)} of each other. A tread with no nosing needs 11 in.`,
      diagram: <StepsDiagram {...steps} treadDepth={treadDepth} />,
    }
  },
}

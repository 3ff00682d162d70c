import { calculateChimneyHeight, roundUp } from "@wythe/domain/calculators"
import { CHIMNEY_LIMITS, isWithinLimit } from "@wythe/domain/limits"
import { formatFeetAndInches, INCHES_PER_FOOT } from "@wythe/domain/measurements"

import { ChimneyDiagram } from "../../components/tools/diagrams/chimney-diagram"
import { createLengthField, createNumberField, makeOptional } from "../fields"
import type { ResultNotice, Tool } from "../types"

const ROOF_PITCH = createNumberField(
  { name: "roofPitch", label: "Roof pitch", defaultText: "6" },
  { min: 0, max: 24, suffix: "in 12" },
)
const RIDGE_DISTANCE = createLengthField(
  { name: "ridgeDistance", label: "Run to the ridge", defaultText: "12'" },
  { defaultUnit: "ft", maxInches: 200 * INCHES_PER_FOOT, isZeroAllowed: true },
)
const BUILT_HEIGHT = makeOptional(
  createLengthField(
    { name: "builtHeight", label: "Height as built", defaultText: "" },
    { defaultUnit: "ft", maxInches: 60 * INCHES_PER_FOOT },
  ),
  "Not measured",
)

function formatMinimum(inches: number): string {
  return formatFeetAndInches(roundUp(inches))
}

function describeBuiltHeight(builtHeight: number, minHeight: number): ResultNotice {
  return isWithinLimit(builtHeight, { min: minHeight })
    ? { tone: "success", text: "Tall enough as built." }
    : { tone: "destructive", text: `Too short. Add ${formatMinimum(minHeight - builtHeight)}` }
}

export const chimneyTool: Tool = {
  id: "chimney",
  title: "Chimney height",
  summary: "The 3-2-10 rule",
  icon: { material: "home-roof" },
  articleSlug: "chimneys",
  listFields: () => [ROOF_PITCH, RIDGE_DISTANCE, BUILT_HEIGHT],
  calculate({ getNumber }) {
    const roof = { roofPitch: getNumber(ROOF_PITCH), ridgeDistance: getNumber(RIDGE_DISTANCE) }
    const { minHeight, nearbyRoofRise } = calculateChimneyHeight(roof)
    const builtHeight = getNumber(BUILT_HEIGHT)
    return {
      label: "At least, above the roof on the high side",
      value: formatMinimum(minHeight),
      unit: "",
      notices: builtHeight > 0 ? [describeBuiltHeight(builtHeight, minHeight)] : [],
      rows: [
        ["Above the roof opening", formatMinimum(CHIMNEY_LIMITS.heightAboveRoof.min)],
        [
          "To clear the roof within 10 ft by 2 ft",
          formatMinimum(nearbyRoofRise + CHIMNEY_LIMITS.heightAboveNearbyParts.min),
        ],
      ],
      basis:
        "From IRC R1003.9, rounded up to the inch. Also clear any dormer or wall within 10 ft by 2 ft.",
      diagram: (
        <ChimneyDiagram {...roof} height={minHeight} heightLabel={formatMinimum(minHeight)} />
      ),
    }
  },
}

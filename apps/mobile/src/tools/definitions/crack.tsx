import { classifyCrack, formatNumber } from "@wythe/domain/calculators"
import { type Severity, SEVERITY_LABELS, SEVERITY_MEANINGS } from "@wythe/domain/conditions"
import { MILLIMETERS_PER_INCH } from "@wythe/domain/measurements"

import { CrackDiagram } from "../../components/tools/diagrams/crack-diagram"
import type { Tone } from "../../components/ui"
import { createChoiceField, createLengthField } from "../fields"
import type { Tool } from "../types"

const NOTICE_TONES: Record<Severity, Tone> = {
  low: "info",
  moderate: "warning",
  high: "destructive",
  critical: "destructive",
}

const UNIT = createChoiceField(
  { name: "unit", label: "Measured in", defaultValue: "in" },
  { in: "Inches", mm: "Millimeters" },
)
const WIDTH_FIELDS = {
  in: createLengthField(
    { name: "widthInches", label: "Width", defaultText: "⅛" },
    { defaultUnit: "in", maxInches: 12 },
  ),
  mm: createLengthField(
    { name: "widthMillimeters", label: "Width", defaultText: "3" },
    { defaultUnit: "mm", maxInches: 12 },
  ),
}
const MOVEMENT = createChoiceField(
  { name: "movement", label: "The crack is", defaultValue: "stable" },
  { stable: "Stable", moving: "Growing or offset" },
)

export const crackTool: Tool = {
  id: "crack",
  title: "Crack width",
  summary: "Category and repair",
  icon: { material: "image-broken-variant" },
  articleSlug: "cracks",
  listFields: ({ getChoice }) => [WIDTH_FIELDS[getChoice(UNIT)], UNIT, MOVEMENT],
  calculate({ getChoice, getNumber }) {
    const width = getNumber(WIDTH_FIELDS[getChoice(UNIT)])
    const widthMm = width * MILLIMETERS_PER_INCH
    const { number, severity, repair } = classifyCrack(widthMm, {
      isMoving: getChoice(MOVEMENT) === "moving",
    })
    return {
      label: "On a scale of 0 to 5",
      value: `Category ${number}`,
      unit: "",
      notices: [
        {
          tone: NOTICE_TONES[severity],
          text: `${SEVERITY_LABELS[severity]}. ${SEVERITY_MEANINGS[severity]}.`,
        },
      ],
      rows: [["Width", `${formatNumber(widthMm, 2)} mm`]],
      checklists: [{ title: "Usual repair", steps: [repair] }],
      basis:
        "From BRE Digest 251, for low-rise houses. Width alone doesn’t settle it: find the cause.",
      diagram: <CrackDiagram width={width} />,
    }
  },
}

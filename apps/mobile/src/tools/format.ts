import { formatNumber } from "@wythe/domain/calculators"
import { formatFeetAndInches, roundToSixteenth } from "@wythe/domain/measurements"

import { GOVERNING_DOCUMENTS_NOTICE } from "../library/catalog"
import { getFieldChoice, getFieldText } from "./evaluate"
import { getFieldSuffix } from "./fields"
import type { ToolField, ToolInputs, ToolResult } from "./types"

/** Formats `inches` to the nearest mark on a tape. */
export function formatTapeLength(inches: number): string {
  return formatFeetAndInches(roundToSixteenth(inches))
}

export function formatCubicFeet(cubicFeet: number): string {
  return `${formatNumber(cubicFeet, cubicFeet < 2 ? 2 : 1)} cu ft`
}

export function formatPercent(percent: number): string {
  return `${formatNumber(percent, 1)}%`
}

/** Returns the `value` and `unit` of a result that counts things. */
export function formatCountResult(count: number, noun: string): Pick<ToolResult, "value" | "unit"> {
  return { value: formatNumber(count), unit: count === 1 ? noun : `${noun}s` }
}

function formatInput(field: ToolField, inputs: ToolInputs): string | undefined {
  if (field.kind === "choice") {
    const choice = getFieldChoice(field, inputs)
    return field.options.find(({ value }) => value === choice)?.label
  }
  const text = getFieldText(field, inputs).trim()
  if (text === "") return field.placeholder
  const suffix = getFieldSuffix(field, text) ?? ""
  return /^[a-z]/i.test(suffix) ? `${text} ${suffix}` : `${text}${suffix}`
}

type Calculation = { title: string; fields: ToolField[]; inputs: ToolInputs; result: ToolResult }

/** Returns the plain text that is shared or saved: the result, its inputs and its basis. */
export function formatCalculation({ title, fields, inputs, result }: Calculation): string {
  const { notices = [], rows = [], checklists = [] } = result
  const paragraphs = [
    [
      `${title}: ${result.value} ${result.unit}`.trim(),
      ...notices.map((notice) => notice.text),
      ...rows.map(([label, value]) => `${label}: ${value}`),
    ],
    ...checklists.map((list) => [list.title, ...list.steps.map((step) => `• ${step}`)]),
    [fields.map((field) => `${field.label}: ${formatInput(field, inputs)}`).join(" · ")],
    [`${result.basis} ${GOVERNING_DOCUMENTS_NOTICE}`],
  ]
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n")
}

import type { ParseResult } from "@wythe/domain/measurements"
import type { ReactElement } from "react"

import type { IconName, Tone } from "../components/ui"

/** The text of each field, by name. It is stored on the device, so a field is never renamed. */
export type ToolInputs = Readonly<Record<string, string>>

export type NumberField = {
  kind: "number"
  name: string
  label: string
  defaultText: string
  /** The unit of a number that names none. */
  suffix?: string
  placeholder?: string
  /** "length" adds feet, inches and fractions to the keypad, and "signed" adds the minus sign. */
  keypad: "length" | "signed" | "unsigned"
  parse: (text: string) => ParseResult
}

export type ChoiceField<Value extends string | number = string | number> = {
  kind: "choice"
  name: string
  label: string
  defaultValue: Value
  /** Shows the options in a sheet, for those that would take several rows of pills. */
  isMenu?: boolean
  options: readonly { value: Value; label: string }[]
}

export type ToolField = NumberField | ChoiceField

export type ToolValues = {
  /** Throws when the field's text is invalid, so only `validate` and `calculate` may call it. */
  getNumber: (field: NumberField) => number
  getChoice: <Value extends string | number>(field: ChoiceField<Value>) => Value
}

export type ResultRow = [label: string, value: string]
export type ResultNotice = { tone: Tone; text: string }

export type ToolResult = {
  label: string
  value: string
  unit: string
  notices?: ResultNotice[]
  rows?: ResultRow[]
  checklists?: { title: string; steps: string[] }[]
  basis: string
  diagram: ReactElement
  /** Default: the tool's `articleSlug`. */
  articleSlug?: string
}

export type Tool = {
  id: string
  title: string
  summary: string
  icon: IconName
  articleSlug?: string
  listFields: (values: Pick<ToolValues, "getChoice">) => ToolField[]
  /** Checks one valid field against the others. */
  validate?: (values: ToolValues) => { field: NumberField; message: string } | undefined
  calculate: (values: ToolValues) => ToolResult
}

import {
  type LengthOptions,
  parseLength,
  parseNumber,
  refuseInput,
} from "@wythe/domain/measurements"

import type { ChoiceField, NumberField } from "./types"

const UNIT_MARK_PATTERN = /[\p{L}'"‘’“”′″]/u

type FieldBasics = Pick<NumberField, "name" | "label" | "defaultText">

export function createLengthField(basics: FieldBasics, options: LengthOptions): NumberField {
  return {
    ...basics,
    kind: "number",
    keypad: "length",
    suffix: options.defaultUnit === "in" ? "in." : options.defaultUnit,
    parse: (text) => parseLength(text, options),
  }
}

type NumberOptions = { min: number; max: number; suffix?: string; isWhole?: boolean }

export function createNumberField(
  basics: FieldBasics,
  { suffix, isWhole = false, ...range }: NumberOptions,
): NumberField {
  return {
    ...basics,
    kind: "number",
    keypad: range.min < 0 ? "signed" : "unsigned",
    suffix,
    parse(text) {
      const result = parseNumber(text, range)
      const isFractional = result.isValid && !Number.isInteger(result.value)
      return isWhole && isFractional ? refuseInput("Enter a whole number") : result
    },
  }
}

/** Returns a copy of `field` that reads blank text as 0. */
export function makeOptional(field: NumberField, placeholder: string): NumberField {
  return {
    ...field,
    placeholder,
    parse: (text) => (text.trim() === "" ? { isValid: true, value: 0 } : field.parse(text)),
  }
}

export function createWasteField(defaultPercent: number, label = "Waste"): NumberField {
  const basics = { name: "waste", label, defaultText: String(defaultPercent) }
  return makeOptional(createNumberField(basics, { min: 0, max: 50, suffix: "%" }), "0")
}

/** The options keep the key order of `labels`. */
export function createChoiceField<Value extends string>(
  basics: { name: string; label: string; defaultValue: NoInfer<Value>; isMenu?: boolean },
  labels: Record<Value, string | { label: string }>,
): ChoiceField<Value> {
  const options = (Object.keys(labels) as Value[]).map((value) => {
    const entry: string | { label: string } = labels[value]
    return { value, label: typeof entry === "string" ? entry : entry.label }
  })
  return { ...basics, kind: "choice", options }
}

/** Returns the unit to show after `text`, or undefined when the text names its own. */
export function getFieldSuffix(field: NumberField, text: string): string | undefined {
  return UNIT_MARK_PATTERN.test(text) ? undefined : field.suffix
}

import {
  CONVERSION_UNITS,
  type ConversionUnit,
  convertUnit,
  type Dimension,
} from "@wythe/domain/calculators"
import { INCHES_PER_UNIT, type LengthUnit, parseLength } from "@wythe/domain/measurements"

import { RulerDiagram } from "../../components/tools/diagrams/ruler-diagram"
import { createChoiceField, createNumberField } from "../fields"
import { formatTapeLength } from "../format"
import type { ChoiceField, NumberField, ResultRow, Tool, ToolValues } from "../types"

const MAX_AMOUNT = 10_000_000
const MIN_TEMPERATURE = -273
const RULER_FRACTIONS = [0, 0.5, 1, 1.5, 2]
const RULER_DEGREE_OFFSETS = [-20, -10, 0, 10, 20]

const DIMENSION = createChoiceField<Dimension>(
  { name: "dimension", label: "Convert", defaultValue: "length", isMenu: true },
  {
    length: "Length",
    area: "Area",
    volume: "Volume",
    weight: "Weight",
    temperature: "Temperature",
    pressure: "Pressure",
  },
)

/** The options' values are indexes in CONVERSION_UNITS. */
function createUnitField(dimension: Dimension, label: "From" | "To"): ChoiceField<number> {
  const units = CONVERSION_UNITS[dimension]
  return {
    kind: "choice",
    name: `${dimension}${label}`,
    isMenu: true,
    label,
    defaultValue: label === "From" ? 0 : units.length - 1,
    options: units.map(({ symbol }, value) => ({ value, label: symbol })),
  }
}

function getUnit(
  { getChoice }: Pick<ToolValues, "getChoice">,
  label: "From" | "To",
): ConversionUnit {
  const dimension = getChoice(DIMENSION)
  const units = CONVERSION_UNITS[dimension]
  return units[getChoice(createUnitField(dimension, label))] ?? units[0]
}

/** The field's value is in `unit`, also when its text names another. */
function createAmountField(dimension: Dimension, unit: ConversionUnit): NumberField {
  const field = createNumberField(
    {
      name: `${dimension}Amount`,
      label: "Amount",
      defaultText: dimension === "temperature" ? "40" : "1",
    },
    {
      min: dimension === "temperature" ? MIN_TEMPERATURE : 0,
      max: MAX_AMOUNT,
      suffix: unit.symbol,
    },
  )
  const lengthUnits = Object.keys(INCHES_PER_UNIT) as LengthUnit[]
  const defaultUnit = lengthUnits.find((name) => INCHES_PER_UNIT[name] === unit.factor)
  if (dimension !== "length" || !defaultUnit) return field
  return {
    ...field,
    keypad: "length",
    parse(text) {
      const length = parseLength(text, {
        defaultUnit,
        maxInches: MAX_AMOUNT * INCHES_PER_UNIT.ft,
        isZeroAllowed: true,
      })
      return length.isValid ? { isValid: true, value: length.value / unit.factor } : length
    },
  }
}

function formatAmount(amount: number): string {
  const isLarge = Math.abs(amount) >= 1000
  return amount.toLocaleString(
    "en-US",
    isLarge ? { maximumFractionDigits: 1 } : { maximumSignificantDigits: 5 },
  )
}

export const converterTool: Tool = {
  id: "converter",
  title: "Unit converter",
  summary: "US and metric",
  icon: "repeat",
  listFields(values) {
    const dimension = values.getChoice(DIMENSION)
    return [
      DIMENSION,
      createAmountField(dimension, getUnit(values, "From")),
      createUnitField(dimension, "From"),
      createUnitField(dimension, "To"),
    ]
  },
  calculate(values) {
    const dimension = values.getChoice(DIMENSION)
    const from = getUnit(values, "From")
    const to = getUnit(values, "To")
    const amount = values.getNumber(createAmountField(dimension, from))
    const tapeRows: ResultRow[] =
      dimension === "length" ? [["On a tape", formatTapeLength(amount * from.factor)]] : []
    const marks =
      dimension === "temperature"
        ? RULER_DEGREE_OFFSETS.map((offset) => amount + offset)
        : RULER_FRACTIONS.map((fraction) => amount * fraction)
    return {
      label: `${formatAmount(amount)} ${from.symbol} is`,
      value: formatAmount(convertUnit(amount, from, to)),
      unit: to.symbol,
      rows: [
        ...tapeRows,
        ...CONVERSION_UNITS[dimension]
          .filter((unit) => unit !== from && unit !== to)
          .map((unit): ResultRow => [unit.symbol, formatAmount(convertUnit(amount, from, unit))]),
      ],
      basis: "Exact factors, rounded for display.",
      diagram: (
        <RulerDiagram
          fromSymbol={from.symbol}
          toSymbol={to.symbol}
          marks={marks.map((mark) => [mark, convertUnit(mark, from, to)])}
        />
      ),
    }
  },
}

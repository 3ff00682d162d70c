import fc from "fast-check"
import { expect, test } from "vitest"

import { CONVERSION_UNITS, convertUnit, DIMENSIONS } from "."

function getUnit(symbol: string) {
  const unit = Object.values(CONVERSION_UNITS)
    .flat()
    .find((candidate) => candidate.symbol === symbol)
  if (!unit) throw new Error(`No unit has symbol ${symbol}`)
  return unit
}

test.each([
  [1, "ft", 304.8, "mm"],
  [1, "m", 39.3701, "in."],
  [100, "sq ft", 9.2903, "m²"],
  [1, "sq yd", 1296, "sq in."],
  [1, "cu yd", 0.7646, "m³"],
  [1, "US gal", 3.7854, "liters"],
  [94, "lb", 42.6377, "kg"],
  [1, "US tons", 0.9072, "metric tons"],
  [40, "°F", 4.4444, "°C"],
  [-40, "°C", -40, "°F"],
  [2000, "psi", 13.7895, "MPa"],
  [1, "kPa", 20.8854, "psf"],
])("converts %d %s to %d %s", (value, from, expectedValue, to) => {
  expect(convertUnit(value, getUnit(from), getUnit(to))).toBeCloseTo(expectedValue, 3)
})

test.each(DIMENSIONS)("returns the input after a round trip between %s units", (dimension) => {
  const unit = fc.constantFrom(...CONVERSION_UNITS[dimension])
  fc.assert(
    fc.property(fc.double({ min: -1e6, max: 1e6, noNaN: true }), unit, unit, (value, from, to) => {
      expect(convertUnit(convertUnit(value, from, to), to, from)).toBeCloseTo(value, 6)
    }),
    { seed: 20270111, numRuns: 500 },
  )
})

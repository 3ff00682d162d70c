import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { formatFeetAndInches, formatInches, parseLength, parseNumber } from "."

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 }
const thirtySeconds = fc.integer({ min: 1, max: 32 * 12_000 }).map((count) => count / 32)

describe("parseLength", () => {
  test.each([
    [`12' 6"`, 150],
    [`12'6"`, 150],
    [`12'-6"`, 150],
    ["12’ 6”", 150],
    ["12′ 6″", 150],
    ["12' 6''", 150],
    ["12' 6", 150],
    ["12 ft 6 in", 150],
    ["12 Ft. 6 In.", 150],
    ["12 feet, 6 inches", 150],
    ["12 ft.", 144],
    ["12.5'", 150],
    [`5' 3 1/2"`, 63.5],
    ["3/8", 0.375],
    ["7 5/8", 7.625],
    ["7-5/8", 7.625],
    ["7⅝ in.", 7.625],
    [".5", 0.5],
    ["1,200", 1200],
    ["2 yd", 72],
    ["254 mm", 10],
  ])("reads %s as %d inches", (text, expectedInches) => {
    expect(parseLength(text, { defaultUnit: "in" })).toEqual({
      isValid: true,
      value: expect.closeTo(expectedInches, 9),
    })
  })

  test("reads a bare number in defaultUnit", () => {
    expect(parseLength("12.5", { defaultUnit: "ft" })).toEqual({ isValid: true, value: 150 })
  })

  test.each([
    ["", "Enter a length"],
    ["-4", "can't be negative"],
    ["0", "above zero"],
    ["12 6", "Mark the feet and inches"],
    ["12-6", "Mark the feet and inches"],
    ["12,5", "Use a period"],
    ["75/8", "Check the fraction"],
    ["3/0", "Check the fraction"],
    [`12' 14"`, "under 12"],
    [`12.5' 6"`, "Enter a length like"],
    [`6" 12'`, "Enter a length like"],
    ["12' 6'", "Enter a length like"],
    ["1e3", "Enter a length like"],
    ["5000 ft", "1000 ft or less"],
  ])("refuses %j with a message", (text, expectedMessage) => {
    expect(parseLength(text, { defaultUnit: "in" })).toEqual({
      isValid: false,
      message: expect.stringContaining(expectedMessage),
    })
  })

  test("accepts zero when isZeroAllowed", () => {
    expect(parseLength("0", { defaultUnit: "in", isZeroAllowed: true }).isValid).toBe(true)
  })

  test.each([formatInches, formatFeetAndInches])("reads back the output of %o", (format) => {
    fc.assert(
      fc.property(thirtySeconds, (inches) => {
        expect(parseLength(format(inches), { defaultUnit: "ft" })).toEqual({
          isValid: true,
          value: inches,
        })
      }),
      PROPERTY_OPTIONS,
    )
  })

  test("returns a length in range or a message for any input", () => {
    const token = fc.constantFrom(...`0 1 7 12 . , / - ' " ⅜ ft in m e`.split(" "), " ")
    fc.assert(
      fc.property(fc.string({ unit: token }), (text) => {
        const result = parseLength(text, { defaultUnit: "ft" })
        return result.isValid ? result.value > 0 && result.value <= 12_000 : result.message !== ""
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe("parseNumber", () => {
  test("reads a negative number with a typographic minus", () => {
    expect(parseNumber("−5", { min: -40, max: 200 })).toEqual({ isValid: true, value: -5 })
  })

  test("names the range of a number outside it", () => {
    expect(parseNumber("101", { min: 0, max: 100 })).toEqual({
      isValid: false,
      message: "Enter a number from 0 to 100",
    })
  })
})

describe("formatting", () => {
  test.each([
    [0, "0 in."],
    [0.375, "⅜ in."],
    [7.625, "7⅝ in."],
    [1.1875, "1 3/16 in."],
    [0.51, "0.51 in."],
  ])("formats %d inches as %s", (inches, expectedText) => {
    expect(formatInches(inches)).toBe(expectedText)
  })

  test.each([
    [64, "5 ft 4 in."],
    [300, "25 ft"],
    [23.9999999, "2 ft"],
  ])("formats %d inches in feet as %s", (inches, expectedText) => {
    expect(formatFeetAndInches(inches)).toBe(expectedText)
  })
})

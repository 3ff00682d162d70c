import fc from "fast-check"
import { expect, test } from "vitest"

import phoneCases from "./fixtures/phones.json"
import { formatPartialPhoneNumber, formatPhoneNumber, normalizePhoneNumber } from "./index"

test.each(phoneCases)("normalizes $input ($note)", ({ input, expected }) => {
  expect(normalizePhoneNumber(input)).toBe(expected)
})

test("accepts any 10 digits", () => {
  const property = fc.property(fc.stringMatching(/^\d{10}$/), (digits) => {
    expect(normalizePhoneNumber(digits)).toBe(`+1${digits}`)
  })

  fc.assert(property, { seed: 1, numRuns: 5000 })
})

test("formats a North American number without its calling code", () => {
  expect(formatPhoneNumber("+16105550142")).toBe("(610) 555-0142")
})

test("formats any other number with its calling code", () => {
  expect(formatPhoneNumber("+442079460123")).toBe("+44 20 7946 0123")
})

test("formats a number that is still being typed", () => {
  expect(formatPartialPhoneNumber("61055")).toBe("(610) 55")
})

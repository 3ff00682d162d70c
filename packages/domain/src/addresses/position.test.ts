import { expect, test } from "vitest"

import { calculateDistanceInKilometers, isApproximate, isMorePrecise } from "./position"

test.each([
  ["pin", "address", true],
  ["postalCode", null, true],
  ["street", "street", false],
  [null, "postalCode", false],
] as const)("isMorePrecise(%s, %s) is %s", (precision, other, expected) => {
  expect(isMorePrecise(precision, other)).toBe(expected)
})

test.each([
  ["address", false],
  ["street", true],
  [null, true],
] as const)("isApproximate(%s) is %s", (precision, expected) => {
  expect(isApproximate(precision)).toBe(expected)
})

test("measures Philadelphia to New York as 130 km", () => {
  const kilometers = calculateDistanceInKilometers(
    { lat: 39.9526, lng: -75.1652 },
    { lat: 40.7128, lng: -74.006 },
  )

  expect(Math.round(kilometers)).toBe(130)
})

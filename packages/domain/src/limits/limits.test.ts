import { expect, test } from "vitest"

import { getCrackCategory, isWithinLimit, TOLERANCE_LIMITS } from "."

test.each([
  [1 / 8, true],
  [3 / 4, true],
  [1 / 16, false],
  [13 / 16, false],
])("judges a head joint of %d in. as within the limit: %s", (inches, isExpectedWithin) => {
  expect(isWithinLimit(inches, TOLERANCE_LIMITS.headJoint)).toBe(isExpectedWithin)
})

test("accepts a converted value that is past the limit only by rounding error", () => {
  expect(isWithinLimit(0.5 + Number.EPSILON, TOLERANCE_LIMITS.bedJoint)).toBe(true)
})

test.each([
  [0.05, 0, "low"],
  [1, 1, "low"],
  [5, 2, "moderate"],
  [5.1, 3, "high"],
  [15, 3, "high"],
  [25, 4, "critical"],
  [26, 5, "critical"],
])("puts a %s mm crack in category %s with severity %s", (millimeters, category, severity) => {
  expect(getCrackCategory(millimeters / 25.4)).toMatchObject({ category, severity })
})

import { expect, test } from "vitest"

import { isWithinLimit, TOLERANCE_LIMITS } from "."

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

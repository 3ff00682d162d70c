import { describe, expect, test } from "vitest"

import { calculateChimneyHeight, calculateCourseHeight, calculateCoursing, calculateSteps } from "."

describe("coursing", () => {
  test("makes 8 in. of three modular courses", () => {
    expect(calculateCourseHeight(3, "modular")).toBe(8)
  })

  test("spreads a remainder over the bed joints", () => {
    expect(calculateCoursing(97, "modular")).toEqual({
      courseCount: 36,
      standardHeight: 96,
      bedJoint: expect.closeTo(3 / 8 + 1 / 36),
      isBedJointAllowed: true,
    })
  })

  test("flags a height that needs a bed joint out of tolerance", () => {
    expect(calculateCoursing(27, "block").isBedJointAllowed).toBe(false)
  })
})

describe("calculateChimneyHeight", () => {
  test.each([
    ["on a flat roof", 0, 240, 36, "aboveRoof"],
    ["at the ridge", 12, 0, 36, "aboveRoof"],
    ["within 10 ft of the ridge", 6, 72, 60, "aboveNearbyParts"],
    ["beyond 10 ft from the ridge", 6, 240, 84, "aboveNearbyParts"],
  ])("applies 3-2-10 %s", (_title, roofPitch, ridgeDistance, minHeight, governingRule) => {
    expect(calculateChimneyHeight({ roofPitch, ridgeDistance })).toMatchObject({
      minHeight,
      governingRule,
    })
  })
})

describe("calculateSteps", () => {
  test.each([
    [31, 4],
    [31.125, 5],
    [4, 1],
  ])("divides a rise of %d in. into %d risers", (totalRise, expectedCount) => {
    expect(calculateSteps({ totalRise, treadDepth: 11 }).riserCount).toBe(expectedCount)
  })

  test("leaves the landing out of totalRun", () => {
    expect(calculateSteps({ totalRise: 28, treadDepth: 12 }).totalRun).toBe(36)
  })

  test("flags a riserCount that makes risers too tall", () => {
    expect(calculateSteps({ totalRise: 28, treadDepth: 12, riserCount: 3 }).isRiserAllowed).toBe(
      false,
    )
  })

  test("flags a tread under 10 in.", () => {
    expect(calculateSteps({ totalRise: 28, treadDepth: 9.875 }).isTreadAllowed).toBe(false)
  })

  test.each([
    [21, false],
    [28, true],
  ])("requires a handrail for a rise of %d in.: %s", (totalRise, isExpected) => {
    expect(calculateSteps({ totalRise, treadDepth: 11 }).isHandrailRequired).toBe(isExpected)
  })
})

import { describe, expect, test } from "vitest"

import { classifyCrack, listWeatherRequirements, selectRepointingMortar } from "."

const MILD_DAY = { airTemperature: 60, windSpeedMph: 0, curingTemperature: 60, isGrouted: false }

describe("listWeatherRequirements", () => {
  test.each([
    [39, 0, "cold"],
    [40, 0, "normal"],
    [100, 8, "normal"],
    [101, 0, "hot"],
    [90, 9, "normal"],
    [91, 9, "hot"],
  ])("classifies %d°F with %d mph of wind as %s", (airTemperature, windSpeedMph, expected) => {
    expect(listWeatherRequirements({ ...MILD_DAY, airTemperature, windSpeedMph }).condition).toBe(
      expected,
    )
  })

  test.each([
    [32, "sand or the water"],
    [31, "sand and the water"],
    [24, "wind breaks"],
    [20, "enclosure"],
    [106, "Shade"],
  ])("lists the laying step for a windy %d°F", (airTemperature, expectedText) => {
    const { layingSteps } = listWeatherRequirements({
      ...MILD_DAY,
      airTemperature,
      windSpeedMph: 16,
    })

    expect(layingSteps).toContainEqual(expect.stringContaining(expectedText))
  })

  test.each([
    [35, false, /weatherproof cover/],
    [22, false, /blankets for 24 hours/],
    [22, true, /blankets for 48 hours/],
    [20, false, /above 32°F/],
  ])(
    "protects by a forecast of %d°F when isGrouted is %s",
    (curingTemperature, isGrouted, pattern) => {
      const { protectionSteps } = listWeatherRequirements({
        ...MILD_DAY,
        curingTemperature,
        isGrouted,
      })

      expect(protectionSteps).toEqual([expect.stringMatching(pattern)])
    },
  )
})

describe("classifyCrack", () => {
  test.each([
    [0.09, 0, "low"],
    [0.1, 1, "low"],
    [1, 1, "low"],
    [5, 2, "moderate"],
    [5.1, 3, "high"],
    [15, 3, "high"],
    [25, 4, "critical"],
    [25.4, 5, "critical"],
  ])("puts %d mm in category %d", (widthMm, number, severity) => {
    expect(classifyCrack(widthMm)).toMatchObject({ number, severity })
  })

  test("raises the severity of a moving crack", () => {
    expect(classifyCrack(3, { isMoving: true }).severity).toBe("high")
  })
})

test.each([
  ["hard", ["O", "N", "S"]],
  ["medium", ["K", "O", "N"]],
  ["soft", ["lime", "K", "O"]],
] as const)("selects Preservation Brief 2's mortars for %s units", (hardness, expectedTypes) => {
  const exposures = ["sheltered", "moderate", "severe"] as const

  expect(exposures.map((exposure) => selectRepointingMortar(hardness, exposure))).toEqual(
    expectedTypes,
  )
})

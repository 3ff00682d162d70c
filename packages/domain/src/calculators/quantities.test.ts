import { describe, expect, test } from "vitest"

import {
  BLOCK_WIDTHS,
  calculateBlock,
  calculateBrick,
  calculateGrout,
  calculateJointFeet,
  calculateMortar,
  calculateRepointing,
  calculateSiteMix,
  roundUp,
} from "."

const WALL = {
  squareFeet: 100,
  size: "modular",
  bond: "running",
  wytheCount: 1,
  wastePercent: 0,
} as const
const BLOCK_WALL = {
  squareFeet: 320,
  length: 480,
  width: 8,
  cellSpacing: 32,
  bondBeamCount: 0,
  wastePercent: 0,
} as const

test("roundUp adds no unit for floating-point error", () => {
  expect(roundUp(100 * 1.1)).toBe(110)
})

describe("calculateBrick", () => {
  describe.each([
    ["modular", 675, 5.5, 6.9],
    ["engineer", 563, 4.8, 6.1],
    ["closure", 450, 4.1, 5.2],
    ["norman", 450, 5.1, 6.5],
    ["utility", 300, 3.7, 4.7],
    ["roman", 600, 6.4, 8.2],
    ["engineerNorman", 375, 4.4, 5.6],
  ] as const)("BIA Note 10 Table 4, %s", (size, expectedCount, narrowVolume, wideVolume) => {
    test("matches the brick count", () => {
      expect(calculateBrick({ ...WALL, size }).orderCount).toBe(expectedCount)
    })

    test.each([
      [3 / 8, narrowVolume],
      [1 / 2, wideVolume],
    ])("matches the mortar for %d in. joints", (jointWidth, expectedVolume) => {
      const { mortarCubicFeet } = calculateBrick({ ...WALL, size, jointWidth })

      expect(Math.abs(mortarCubicFeet - expectedVolume)).toBeLessThanOrEqual(0.06)
    })
  })

  test("counts 655 standard brick per 100 sq ft", () => {
    expect(calculateBrick({ ...WALL, size: "standard" }).netCount).toBeCloseTo(655, 0)
  })

  test("reproduces the 20 × 10 ft wall with a door", () => {
    const result = calculateBrick({ ...WALL, squareFeet: 179, wastePercent: 5 })

    expect(result).toMatchObject({ orderCount: 1269, mortarCubicFeet: expect.closeTo(9.8, 1) })
  })

  test.each([
    ["stack", 0],
    ["common", 1 / 6],
    ["flemish", 1 / 3],
    ["english", 1 / 2],
  ] as const)("adds facing brick for the headers of %s bond", (bond, expectedFraction) => {
    expect(calculateBrick({ ...WALL, bond }).netCount).toBeCloseTo(675 * (1 + expectedFraction))
  })

  test("deducts headers from the backing wythe", () => {
    const result = calculateBrick({ ...WALL, bond: "english", wytheCount: 2 })

    expect(result).toMatchObject({ orderCount: 1350, facingCount: expect.closeTo(1012.5) })
  })

  test("adds 3.13 cu ft per 100 sq ft for a collar joint", () => {
    const twoWytheVolume = calculateBrick({ ...WALL, wytheCount: 2 }).mortarCubicFeet

    expect(twoWytheVolume - 2 * calculateBrick(WALL).mortarCubicFeet).toBeCloseTo(3.125)
  })
})

describe("calculateBlock", () => {
  test.each([
    [100, 112.5, 119],
    [320, 360, 378],
  ])("counts %d sq ft as %d block, %d with waste", (squareFeet, netCount, orderCount) => {
    expect(calculateBlock({ squareFeet, wastePercent: 5 })).toEqual({ netCount, orderCount })
  })
})

describe("calculateMortar", () => {
  test.each([
    [360, "block", "trade80", 23],
    [360, "block", "label80", 28],
    [360, "block", "label60", 40],
    [675, "modular", "label80", 19],
    [1000, "modular", "trade80", 20],
    [280, "modular", "label60", 10],
  ] as const)("lays %d %s at %s with %d bags", (unitCount, size, coverage, expectedCount) => {
    const { bagCount } = calculateMortar({ unitCount, size, coverage, wastePercent: 0 })

    expect(bagCount).toBe(expectedCount)
  })

  test("lays fewer units per bag of a larger brick", () => {
    const input = { unitCount: 300, size: "utility", coverage: "label80", wastePercent: 0 } as const

    expect(calculateMortar(input).unitsPerBag).toBeCloseTo(24.4, 1)
  })

  test.each([
    ["M", 8, 2],
    ["S", 6, 3],
    ["N", 5, 4],
    ["O", 3, 5],
    ["K", 3, 6],
  ] as const)("proportions 1 cu yd of Type %s", (type, cementBagCount, limeBagCount) => {
    expect(calculateSiteMix(27, type)).toEqual({
      cementBagCount,
      limeBagCount,
      sandCubicFeet: 27,
      sandCubicYards: 1,
    })
  })
})

describe("calculateGrout", () => {
  test.each([
    [8, [25.6, 36.1, 47.0, 58.9]],
    [16, [12.8, 18.1, 23.5, 29.5]],
    [24, [8.6, 12.1, 15.7, 19.7]],
    [32, [6.4, 9.1, 11.8, 14.8]],
    [40, [5.2, 7.3, 9.4, 11.8]],
    [48, [4.3, 6.1, 7.9, 9.9]],
  ] as const)("matches TEK 4-2A Table 3 for cells at %d in.", (cellSpacing, expectedVolumes) => {
    const volumes = BLOCK_WIDTHS.map(
      (width) => calculateGrout({ ...BLOCK_WALL, squareFeet: 100, width, cellSpacing }).cubicFeet,
    )

    expect(volumes).toEqual(expectedVolumes.map((volume) => expect.closeTo(volume)))
  })

  test("reproduces the 40 × 8 ft wall with cells at 32 in.", () => {
    expect(calculateGrout(BLOCK_WALL)).toMatchObject({
      cubicFeet: expect.closeTo(29.1, 1),
      cubicYards: 1.08,
      bagCount: 45,
    })
  })

  test("counts the cells inside a bond beam once", () => {
    const { cubicFeet } = calculateGrout({ ...BLOCK_WALL, bondBeamCount: 3 })

    expect(cubicFeet).toBeCloseTo(2.4 * 9.1 + 0.8 * 36.1)
  })

  test("never exceeds the volume of a solid wall", () => {
    expect(calculateGrout({ ...BLOCK_WALL, bondBeamCount: 20 }).cubicFeet).toBeCloseTo(3.2 * 36.1)
  })
})

describe("repointing", () => {
  test("finds 579 ft of joint in 100 sq ft of modular brick", () => {
    expect(calculateJointFeet(100, "modular", 3 / 8)).toBeCloseTo(579, 0)
  })

  test("fills 579 ft of joint with 1.13 cu ft net", () => {
    const result = calculateRepointing({
      jointFeet: 579,
      jointWidth: 3 / 8,
      depth: 3 / 4,
      wastePercent: 25,
    })

    expect(result).toMatchObject({ netCubicFeet: expect.closeTo(1.13), bagCount: 3 })
  })
})

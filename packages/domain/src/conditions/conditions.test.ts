import { expect, test } from "vitest"

import {
  ASSEMBLY_KINDS,
  CONDITIONS,
  countSeverities,
  findCondition,
  formatQuantity,
  getHighestSeverity,
  listConditionGroups,
} from "."

test("gives every condition its own code", () => {
  const codes = CONDITIONS.map((condition) => condition.code)

  expect(new Set(codes).size).toBe(codes.length)
})

test.each(ASSEMBLY_KINDS)("offers good and not accessible first for %s", (assemblyKind) => {
  const [firstGroup] = listConditionGroups(assemblyKind)

  expect(firstGroup?.conditions.map((condition) => condition.code)).toEqual([
    "good",
    "not_accessible",
  ])
})

test("suggests a repair and a quantity unit for every defect", () => {
  const incompleteDefects = CONDITIONS.filter(
    ({ severity, repair, quantityUnit }) =>
      severity !== null && (repair === "" || quantityUnit === null),
  )

  expect(incompleteDefects).toEqual([])
})

test("suggests critical for a leaning chimney", () => {
  expect(findCondition("chimney_leaning")?.severity).toBe("critical")
})

test("leaves findings without a severity out of the counts", () => {
  const severityCounts = countSeverities([
    { severity: "low" },
    { severity: null },
    { severity: "low" },
  ])

  expect(severityCounts).toEqual({ critical: 0, high: 0, moderate: 0, low: 2 })
})

test("finds the highest severity by rank", () => {
  expect(getHighestSeverity({ critical: 0, high: 0, moderate: 1, low: 5 })).toBe("moderate")
})

test("formats a quantity with its unit", () => {
  expect(formatQuantity(1250.5, "sqft")).toBe("1,250.5 sq ft")
})

import { expect, test } from "vitest"

import { estimateMaterials } from "."
import { findCondition, type QuantityUnit } from "../conditions"
import { buildReportContent } from "../reports"

function buildContent(...findings: [string, number | null, QuantityUnit | null][]) {
  return buildReportContent({
    summary: "",
    findings: findings.map(([conditionCode, quantity, quantityUnit], index) => ({
      id: `finding-${index}`,
      assembly: `Wall ${index}`,
      conditionCode,
      title: conditionCode,
      severity: findCondition(conditionCode)?.severity ?? null,
      location: "",
      notes: "",
      repair: "",
      quantity,
      quantityUnit,
      photos: [],
    })),
  })
}

test("estimates pointing mortar from an area of eroded joints", () => {
  expect(estimateMaterials(buildContent(["joint_eroded", 100, "sqft"])).lines).toEqual([
    {
      material: "pointing_mortar",
      name: "Pointing mortar, 80 lb",
      quantity: 3,
      unit: "bag",
      basis: "579 ft of joint, ¾ in. deep, plus 25% waste",
    },
  ])
})

test("rounds up once over all findings", () => {
  const content = buildContent(["joint_open", 10, "sqft"], ["crack_stepped", 12, "ft"])

  expect(estimateMaterials(content).lines).toMatchObject([{ quantity: 1 }])
})

test("estimates units and their mortar from counts and areas", () => {
  const content = buildContent(["unit_spalled", 12, "each"], ["wall_bulge", 20, "sqft"])

  expect(estimateMaterials(content).lines).toMatchObject([
    { material: "units", quantity: 155 },
    { material: "laying_mortar", quantity: 4 },
  ])
})

test("estimates anchors at the veneer tie spacing", () => {
  const { lines } = estimateMaterials(buildContent(["veneer_failed_ties", 267, "sqft"]))

  expect(lines).toMatchObject([{ material: "anchors", quantity: 105 }])
})

test.each([
  ["has no quantity", "joint_eroded", null, null],
  ["has a unit that gives no amount", "joint_eroded", 3, "each"],
  ["has no estimated repair", "crown_broken", 1, "each"],
] as const)("excludes a defect that %s", (_title, code, quantity, unit) => {
  expect(estimateMaterials(buildContent([code, quantity, unit]))).toEqual({
    lines: [],
    excludedFindingIds: ["finding-0"],
  })
})

test("does not list a finding in good condition as excluded", () => {
  expect(estimateMaterials(buildContent(["good", null, null])).excludedFindingIds).toEqual([])
})

import { expect, test } from "vitest"

import {
  buildScanReportContent,
  getFinishBlocker,
  getSectionNameError,
  getSubmitBlocker,
  type ScanFinding,
} from "."

const STEPS = { id: "steps", name: "Front Steps", assemblyKind: "steps" } as const
const CHIMNEY = { id: "chimney", name: "Chimney A", assemblyKind: "chimney" } as const

function buildScan(...findings: Partial<ScanFinding>[]) {
  return {
    sections: [STEPS, CHIMNEY],
    photos: [
      { id: "photo-1", sectionId: "chimney" },
      { id: "photo-2", sectionId: "steps" },
    ],
    findings: findings.map((fields, index): ScanFinding => ({
      id: `finding-${index}`,
      sectionId: "chimney",
      reviewStatus: "confirmed",
      conditionCode: null,
      title: "Crack",
      severity: "low",
      location: "",
      notes: "",
      repair: "",
      quantity: null,
      quantityUnit: null,
      crackWidthInches: null,
      photos: [{ attachmentId: "photo-1", outline: null }],
      ...fields,
    })),
  }
}

test("refuses a section name that differs only in case and spacing", () => {
  expect(getSectionNameError({ id: "new", name: " chimney  a" }, [CHIMNEY])).toContain("Chimney A")
})

test("lets a section change the case of its own name", () => {
  expect(getSectionNameError({ ...CHIMNEY, name: "CHIMNEY A" }, [CHIMNEY])).toBeNull()
})

test.each([
  [0, "Add at least one photo."],
  [20, null],
  [23, "Your plan allows 20 photos per scan. Remove 3."],
])("answers a submit of %s photos under a limit of 20 with %s", (photoCount, expected) => {
  expect(getSubmitBlocker(photoCount, 20)).toBe(expected)
})

test("reports only confirmed findings", () => {
  const scan = buildScan({ reviewStatus: "suggested" }, { reviewStatus: "dismissed" }, {})

  const { sections } = buildScanReportContent(scan)

  expect(sections.flatMap((section) => section.findings)).toMatchObject([{ id: "finding-2" }])
})

test("sorts the report by section name and then by severity", () => {
  const scan = buildScan({ severity: "low" }, { severity: "high" })

  expect(buildScanReportContent(scan).sections).toMatchObject([
    { name: "Chimney A", findings: [{ severity: "high" }, { severity: "low" }] },
    { name: "Front Steps" },
  ])
})

test("keeps the photos of a section without findings, and does not call it sound", () => {
  expect(buildScanReportContent(buildScan({})).sections[1]).toMatchObject({
    photoIds: ["photo-2"],
    note: expect.stringContaining("does not prove"),
  })
})

test("states a measured crack width before the notes", () => {
  const scan = buildScan({ crackWidthInches: 0.25, notes: "Growing." })

  expect(buildScanReportContent(scan).sections[0]?.findings[0]?.notes).toBe(
    "Measured crack width: ¼ in.\nGrowing.",
  )
})

test("blocks the report on a confirmed finding without a title", () => {
  expect(getFinishBlocker(buildScan({ title: " " }))).toContain("Chimney A")
})

test("ignores a dismissed finding without a title", () => {
  expect(getFinishBlocker(buildScan({ title: "", reviewStatus: "dismissed" }))).toBeNull()
})

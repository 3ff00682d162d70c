import fc from "fast-check"
import { expect, test } from "vitest"

import {
  buildReportContent,
  createReportFileName,
  describeSeverityCounts,
  listReportPhotoIds,
} from "."

function createFinding(fields) {
  return {
    id: "finding",
    assembly: "Chimney",
    conditionCode: null,
    title: "Crack",
    severity: "low",
    location: "",
    notes: "",
    repair: "",
    quantity: null,
    quantityUnit: null,
    photos: [],
    ...fields,
  }
}

function listSectionNames(content) {
  return content.sections.map((section) => section.name)
}

test("orders a section's findings by severity rank, whatever their input order", () => {
  const severities = ["critical", "high", "moderate", "low", null]

  fc.assert(
    fc.property(fc.shuffledSubarray(severities, { minLength: 5 }), (shuffledSeverities) => {
      const findings = shuffledSeverities.map((severity) => createFinding({ severity }))

      const { sections } = buildReportContent({ summary: "", findings })

      expect(sections[0].findings.map((finding) => finding.severity)).toEqual(severities)
    }),
    { seed: 1 },
  )
})

test("orders sections by name, with numbers in numeric order", () => {
  const findings = ["front steps", "Chimney 10", "Rear Wall", "Chimney 2"].map((assembly) =>
    createFinding({ assembly }),
  )

  const content = buildReportContent({ summary: "", findings })

  expect(listSectionNames(content)).toEqual(["Chimney 2", "Chimney 10", "front steps", "Rear Wall"])
})

test("joins assemblies whose names differ only in case or spacing", () => {
  const findings = ["Chimney A", "chimney  a"].map((assembly) => createFinding({ assembly }))

  const content = buildReportContent({ summary: "", findings })

  expect(listSectionNames(content)).toEqual(["Chimney A"])
})

test("keeps a section that has photos and no finding", () => {
  const section = { name: "Porch", note: "Nothing found.", photoIds: ["photo"] }

  const content = buildReportContent({ summary: "", findings: [], sections: [section] })

  expect(content.sections).toEqual([{ ...section, findings: [] }])
})

test("leaves a photo that a finding cites out of its section's own photos", () => {
  const findings = [createFinding({ photos: [{ attachmentId: "cited", outline: null }] })]
  const sections = [{ name: "Chimney", note: "", photoIds: ["uncited", "cited"] }]

  const content = buildReportContent({ summary: "", findings, sections })

  expect(content.sections[0].photoIds).toEqual(["uncited"])
})

test("lists a photo once when two findings cite it", () => {
  const finding = createFinding({ photos: [{ attachmentId: "photo", outline: null }] })

  const content = buildReportContent({ summary: "", findings: [finding, finding] })

  expect(listReportPhotoIds(content)).toEqual(["photo"])
})

test("describes only the severities that occur", () => {
  expect(describeSeverityCounts({ critical: 1, high: 0, moderate: 2, low: 0 })).toBe(
    "1 critical, 2 moderate",
  )
})

test("names the file after the street, without path characters", () => {
  const fileName = createReportFileName({
    sourceType: "inspection",
    address: "12 1/2 Peña St., Media, PA",
  })

  expect(fileName).toBe("Masonry Inspection Report - 12 1 2 Peña St.pdf")
})

import { expect, test } from "vitest"

import { buildInspectionReportContent, findingFieldsSchema, getCompletionBlocker } from "."

const finding = {
  id: "finding",
  assemblyKind: "chimney",
  assembly: "Chimney A",
  conditionCode: "crown_broken",
  title: "Broken crown",
  severity: "high",
  location: "",
  notes: "",
  repair: "",
  quantity: null,
  quantityUnit: null,
}

test("shows a photo with the finding that its groupId names", () => {
  const photos = [{ id: "photo", groupId: "finding" }]

  const { sections } = buildInspectionReportContent({ findings: [finding], photos })

  expect(sections[0].findings[0].photos).toEqual([{ attachmentId: "photo", outline: null }])
})

test("puts photos without a finding in a last section", () => {
  const photos = [
    { id: "ungrouped", groupId: null },
    { id: "orphaned", groupId: "unknown finding" },
  ]

  const { sections } = buildInspectionReportContent({
    findings: [{ ...finding, assembly: "Wall" }],
    photos,
  })

  expect(sections.at(-1)).toMatchObject({
    name: "Other Photos",
    photoIds: ["ungrouped", "orphaned"],
  })
})

test("blocks completing an inspection with no finding", () => {
  expect(getCompletionBlocker([])).toMatch(/at least one condition/)
})

test("names the section whose finding has no condition", () => {
  expect(getCompletionBlocker([{ ...finding, title: "" }])).toMatch(/Chimney A/)
})

test("allows completing when every finding has a title", () => {
  expect(getCompletionBlocker([finding])).toBeNull()
})

test("rejects a negative quantity", () => {
  const result = findingFieldsSchema.safeParse({ ...finding, quantity: -1 })

  expect(result.error?.issues[0].message).toBe("Enter a quantity above zero")
})

import { expect, test } from "vitest"

import { getFollowUpStatus, isFollowUpDue } from "./index"

const TODAY = "2027-01-01"

test.each([
  { followUpOn: "2026-12-31", expected: "overdue" },
  { followUpOn: "2027-01-01", expected: "today" },
  { followUpOn: "2027-01-02", expected: "upcoming" },
])("a follow-up on $followUpOn is $expected", ({ followUpOn, expected }) => {
  expect(getFollowUpStatus(followUpOn, TODAY)).toBe(expected)
})

test.each([
  { followUpOn: "2026-12-31", isArchived: false, expected: true },
  { followUpOn: "2027-01-01", isArchived: false, expected: true },
  { followUpOn: "2027-01-02", isArchived: false, expected: false },
  { followUpOn: null, isArchived: false, expected: false },
  { followUpOn: "2026-12-31", isArchived: true, expected: false },
])(
  "followUpOn $followUpOn with isArchived $isArchived is due: $expected",
  ({ expected, ...lead }) => {
    expect(isFollowUpDue(lead, TODAY)).toBe(expected)
  },
)

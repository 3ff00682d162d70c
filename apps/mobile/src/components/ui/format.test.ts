import { formatAge, formatCount, formatDay } from "./format"

// Timestamps without an offset are local, so these cases hold in every time zone.
const NOW = new Date("2027-01-13T15:00:00")

test.each([
  ["2027-01-13T15:05:00", "Now"],
  ["2027-01-13T14:56:00", "4 min"],
  ["2027-01-13T13:30:00", "1 h"],
  ["2027-01-11T09:00:00", "Mon"],
  ["2027-01-04T09:00:00", "Jan 4"],
  ["2026-10-12T09:00:00", "Oct 12"],
  ["2025-10-12T09:00:00", "Oct 2025"],
])("formatAge(%s) is %s", (timestamp, expectedText) => {
  expect(formatAge(timestamp, NOW)).toBe(expectedText)
})

test.each([
  ["2027-01-12", "Yesterday"],
  ["2027-01-13", "Today"],
  ["2027-01-14", "Tomorrow"],
  ["2027-01-15", "Jan 15"],
])("formatDay reads the date %s as the local day %s", (date, expectedText) => {
  expect(formatDay(date, NOW)).toBe(expectedText)
})

test.each([
  [0, "0 leads"],
  [1, "1 lead"],
  [20_000, "20,000 leads"],
])("formatCount(%d) is %s", (count, expectedText) => {
  expect(formatCount(count, "lead")).toBe(expectedText)
})

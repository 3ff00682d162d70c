import { expect, test } from "vitest"

import { getDoorAddress, getStreetAddress, getStreetSearchWord, stepHouseNumber } from "./street"

test("drops the house number and the unit from an address", () => {
  expect(getStreetAddress("12A Elm St Apt 2, Media, PA 19063")).toBe("Elm St, Media, PA 19063")
})

test.each([
  ["418", "418 Elm St, Media"],
  [" 12a", "12A Elm St, Media"],
  ["90-1/2", "90-1/2 Elm St, Media"],
  ["", null],
  ["rear", null],
])("gives the house number %j the address %j", (houseNumber, expected) => {
  expect(getDoorAddress("Elm St, Media", houseNumber)).toBe(expected)
})

test.each([
  ["418", 2, "420"],
  ["12A", 2, "14"],
  ["418", -2, "416"],
  ["2", -2, "2"],
  ["", 2, ""],
])("steps %j by %i to %j", (houseNumber, step, expected) => {
  expect(stepHouseNumber(houseNumber, step)).toBe(expected)
})

test.each([
  ["North Elm Boulevard, Media", "elm"],
  ["West Street, Media", ""],
])("searches %s by the word %j", (streetAddress, expected) => {
  expect(getStreetSearchWord(streetAddress)).toBe(expected)
})

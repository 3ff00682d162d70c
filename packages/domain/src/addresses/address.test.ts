import { expect, test } from "vitest"

import { createAddressKey, extractPostalCode, splitAddress } from "./address"

test.each([
  ["418 Orchard Lane, Media, PA 19063", "418 orchard ln.  media pa 19063-1200"],
  ["12 North O’Hara Street Apt 2", "12 N O'Hara St #2"],
])("gives %s and %s the same key", (first, second) => {
  expect(createAddressKey(first)).toBe(createAddressKey(second))
})

test.each([
  ["12 Elm St Apt 2", "12 Elm St Apt 3"],
  ["12 Elm St", "12A Elm St"],
  ["12 Elm St, Media", "12 Elm St, Chester"],
])("gives %s and %s different keys", (first, second) => {
  expect(createAddressKey(first)).not.toBe(createAddressKey(second))
})

test("does not take a five-digit house number for a postal code", () => {
  expect(extractPostalCode("19063 Orchard Lane")).toBeNull()
})

test("splits the street from the locality", () => {
  expect(splitAddress("418 Orchard Lane, Media, PA 19063")).toEqual({
    street: "418 Orchard Lane",
    locality: "Media, PA 19063",
  })
})

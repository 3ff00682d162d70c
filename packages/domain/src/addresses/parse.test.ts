import fc from "fast-check"
import { expect, test } from "vitest"

import { capitalizeName, formatAddress, splitAddress } from "./address"
import { extractPostalCode, getHouseNumberValue, parseAddress } from "./parse"

test.each([
  ["418 Orchard Lane, Media, PA 19063", "418|Orchard Lane||Media|PA|19063"],
  ["418 orchard ln media pa 19063-1200", "418|orchard ln||media|PA|19063"],
  ["418 Orchard Lane\r\nMedia, Pennsylvania 19063, USA", "418|Orchard Lane||Media|PA|19063"],
  ["418 Orchard Lane Media, PA", "418|Orchard Lane||Media|PA|"],
  ["12A Elm St Apt 2, Media", "12A|Elm St|Apt 2|Media||"],
  ["12 Elm St, #2B, Media, PA", "12|Elm St|#2B|Media|PA|"],
  ["90-1/2 Inman St", "90-1/2|Inman St||||"],
  ["90 1/2 Inman St", "90 1/2|Inman St||||"],
  ["90½ Inman St", "90-1/2|Inman St||||"],
  ["70-5 Kirkland St", "70-5|Kirkland St||||"],
  ["N56W1234 Silver Spring Dr", "N56W1234|Silver Spring Dr||||"],
  ["1st Avenue, Media", "|1st Avenue||Media||"],
  ["12 Elm Ct", "12|Elm Ct||||"],
  ["12 Elm St NE", "12|Elm St NE||||"],
  ["12 Elm St West Chester PA", "12|Elm St||West Chester|PA|"],
  ["12 Elm Ave St Louis MO", "12|Elm Ave||St Louis|MO|"],
  ["12 N St Paul St Dallas TX", "12|N St Paul St||Dallas|TX|"],
  ["12 West St Cambridge", "12|West St||Cambridge||"],
  ["12 State Route 9 Albany NY", "12|State Route 9||Albany|NY|"],
  ["12 Elm St, New York", "12|Elm St||New York||"],
  ["12 Elm St, Charleston, West Virginia", "12|Elm St||Charleston|WV|"],
  ["12 Elm St, Ste Genevieve, MO", "12|Elm St||Ste Genevieve|MO|"],
  ["12 Steel St", "12|Steel St||||"],
])("parses %j", (text, expectedParts) => {
  expect(Object.values(parseAddress(text)).join("|")).toBe(expectedParts)
})

test("parses any text without throwing", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "grapheme" }),
      (text) => typeof parseAddress(text).street === "string",
    ),
    { seed: 1 },
  )
})

test("formats the parts that it parsed", () => {
  const address = "12A Elm St Apt 2, Media, PA 19063"

  expect(formatAddress(parseAddress(address))).toBe(address)
})

test("does not take a five-digit house number for a postal code", () => {
  expect(extractPostalCode("19063 Orchard Lane")).toBeNull()
})

test.each([
  ["90-1/2", 90],
  ["", null],
  ["12345678901", null],
])("gives the house number %j the value %j", (houseNumber, expectedValue) => {
  expect(getHouseNumberValue(houseNumber)).toBe(expectedValue)
})

test.each([
  ["O'HARA ST NW", "O'Hara St NW"],
  ["w 42nd st", "W 42nd St"],
  ["MCKINLEY AVE", "McKinley Ave"],
  ["DeKalb Pike", "DeKalb Pike"],
])("capitalizes %s as %s", (name, expectedName) => {
  expect(capitalizeName(name)).toBe(expectedName)
})

test("splits the street from the locality", () => {
  expect(splitAddress("418 Orchard Lane, Media, PA 19063")).toEqual({
    street: "418 Orchard Lane",
    locality: "Media, PA 19063",
  })
})

import { expect, test } from "vitest"

import { createAddressKey, findByAddress } from "./keys"

test.each([
  ["418 Orchard Lane, Media, PA 19063", "418 orchard ln.  media pennsylvania 19063-1200"],
  ["12 North O’Hara Street Apt 2", "12 N O'Hara St #2"],
  ["12-A Peña Blvd", "12a pena boulevard"],
  ["90 1/2 Mount Auburn St", "90-1/2 Mt Auburn St"],
  ["5 First Avenue", "5 1st Ave"],
  ["12 Broadway, Cambridge, MA 02139", "12 broadway cambridge ma 02139"],
])("gives %s and %s the same key", (first, second) => {
  expect(createAddressKey(first)).toBe(createAddressKey(second))
})

test.each([
  ["12 Elm St Apt 2", "12 Elm St Apt 3"],
  ["12 Elm St", "12A Elm St"],
  ["90 Elm St", "90-1/2 Elm St"],
  ["70-5 Elm St", "705 Elm St"],
  ["12 Elm St, Media", "12 Elm St, Chester"],
])("gives %s and %s different keys", (first, second) => {
  expect(createAddressKey(first)).not.toBe(createAddressKey(second))
})

const inMedia = { address: "12 Elm Street, Media, PA 19063" }
const inChester = { address: "12 Elm Street, Chester, PA 19013" }

test.each(["12 elm st", "12 Elm St, Media", "12 Elm St 19063", "12 Elm St, Rose Valley, PA 19063"])(
  "finds a record by %s",
  (address) => {
    expect(findByAddress([inMedia], address)).toBe(inMedia)
  },
)

test.each(["12 Elm St, Chester", "12 Elm St 19013", "12 Elm St Apt 2", "120 Elm St", "12 Elm Ave"])(
  "finds no record by %s",
  (address) => {
    expect(findByAddress([inMedia], address)).toBeUndefined()
  },
)

test("finds no record when two towns have the address", () => {
  expect(findByAddress([inMedia, inChester], "12 Elm St")).toBeUndefined()
})

import { createPinIndex } from "./clusters"
import { placeLabels } from "./place-labels"

const REGION = { west: -76, south: 39, east: -75, north: 41 }

function createPin(id, lng) {
  return [id, 40, lng, "notVisited", false, `${id} Elm St`]
}

function listGroupSizes(pins, zoom) {
  return createPinIndex(pins, REGION, zoom)
    .listGroups(REGION)
    .map((group) => group.pins.length)
}

describe("createPinIndex", () => {
  const nextDoorPins = [createPin("10", -75.39), createPin("12", -75.3898)]

  test("joins next-door houses from afar", () => {
    expect(listGroupSizes(nextDoorPins, 14)).toEqual([2])
  })

  test("keeps next-door houses apart at street zoom", () => {
    expect(listGroupSizes(nextDoorPins, 18)).toEqual([1, 1])
  })

  test("keeps pins at one position together at the highest zoom", () => {
    expect(listGroupSizes([createPin("10", -75.39), createPin("12", -75.39)], 20)).toEqual([2])
  })
})

describe("placeLabels", () => {
  test("falls back to the house number where the address does not fit", () => {
    const targets = [
      { x: 0, y: 0, streetLine: "10 Elm St" },
      { x: 55, y: 0, streetLine: "12A Elm St" },
    ]

    expect(placeLabels(targets)).toEqual(["10 Elm St", "12A"])
  })

  test("leaves out a label that would cover another marker", () => {
    const targets = [
      { x: 0, y: 0, streetLine: "10 Elm St" },
      { x: 0, y: 28, streetLine: undefined },
    ]

    expect(placeLabels(targets)).toEqual(["", ""])
  })
})

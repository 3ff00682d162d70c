import { expect, test } from "vitest"

import { interpolatePosition } from "./interpolate"

function createNeighbor(houseNumberValue: number, lng: number, lat = 40) {
  return { houseNumberValue, lat, lng }
}

test("interpolates on the house's own side of the street", () => {
  const neighbors = [
    createNeighbor(10, 0),
    createNeighbor(13, 0.0003, 40.0003),
    createNeighbor(20, 0.001),
  ]

  expect(interpolatePosition(14, neighbors)).toEqual({ lat: 40, lng: expect.closeTo(0.0004, 7) })
})

test("continues a short way past the last two neighbors", () => {
  const neighbors = [createNeighbor(10, 0), createNeighbor(12, 0.0002)]

  expect(interpolatePosition(16, neighbors)?.lng).toBeCloseTo(0.0006, 7)
})

test("stays at the last neighbor for a number far past it", () => {
  const neighbors = [createNeighbor(10, 0), createNeighbor(12, 0.0002)]

  expect(interpolatePosition(900, neighbors)?.lng).toBe(0.0002)
})

test("does not interpolate between two streets of one name", () => {
  const neighbors = [createNeighbor(10, 0), createNeighbor(20, 0.1)]

  expect(interpolatePosition(12, neighbors)?.lng).toBe(0)
})

test("has no estimate without neighbors", () => {
  expect(interpolatePosition(12, [])).toBeNull()
})

import { createRectangle } from "./region"

function getCorners(outline) {
  return [outline[0].x, outline[0].y, outline[2].x, outline[2].y].map((value) =>
    Number(value.toFixed(3)),
  )
}

test("orders the corners of a drag toward the top left", () => {
  expect(getCorners(createRectangle({ x: 0.8, y: 0.6 }, { x: 0.2, y: 0.1 }))).toEqual([
    0.2, 0.1, 0.8, 0.6,
  ])
})

test("keeps a drag past the edge inside the photo", () => {
  expect(getCorners(createRectangle({ x: 0.5, y: 0.5 }, { x: 1.4, y: -0.2 }))).toEqual([
    0.5, 0, 1, 0.5,
  ])
})

test("gives a level drag some height", () => {
  expect(getCorners(createRectangle({ x: 0.1, y: 0.5 }, { x: 0.9, y: 0.5 }))).toEqual([
    0.1, 0.48, 0.9, 0.52,
  ])
})

test("marks a square around a tap", () => {
  expect(getCorners(createRectangle({ x: 0.5, y: 0.5 }, { x: 0.5, y: 0.5 }))).toEqual([
    0.35, 0.35, 0.65, 0.65,
  ])
})

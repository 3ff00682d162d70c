import type { NormalizedPoint } from "../src/scan-analysis/types"

/** Casts a ray to the right, and counts the edges that it crosses. */
export function containsPoint(polygon: NormalizedPoint[], { x, y }: NormalizedPoint): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start
    if (start.y > y === end.y > y) return false
    return x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)
  })
  return crossedEdges.length % 2 === 1
}

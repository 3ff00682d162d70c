type Rectangle = { left: number; top: number; right: number; bottom: number }

/** A marker's center in pixels. A cluster has no `streetLine`. */
export type LabelTarget = { x: number; y: number; streetLine: string | undefined }

const MARKER_RADIUS = 13
const LABEL_HEIGHT = 17
const CHARACTER_WIDTH = 7.5
/** With more markers than this in view, whole addresses would hide the streets. */
const MAX_FULL_LABEL_MARKER_COUNT = 12

function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  )
}

function getLabelRectangle({ x, y }: LabelTarget, label: string): Rectangle {
  const halfWidth = (label.length * CHARACTER_WIDTH) / 2
  return {
    left: x - halfWidth,
    right: x + halfWidth,
    top: y + MARKER_RADIUS + 1,
    bottom: y + MARKER_RADIUS + LABEL_HEIGHT,
  }
}

/** Returns the label under each of `targets`: its address where that fits, else its house number, else "". */
export function placeLabels(targets: LabelTarget[]): string[] {
  const occupied = targets.map(({ x, y }) => ({
    left: x - MARKER_RADIUS,
    right: x + MARKER_RADIUS,
    top: y - MARKER_RADIUS,
    bottom: y + MARKER_RADIUS,
  }))
  return targets.map((target) => {
    if (!target.streetLine) return ""
    // The address parser would bring zod into the page.
    const houseNumber = /^\d\S*/.exec(target.streetLine)?.[0] ?? ""
    const choices =
      targets.length <= MAX_FULL_LABEL_MARKER_COUNT
        ? [target.streetLine, houseNumber]
        : [houseNumber]
    const label = choices.find(
      (choice) =>
        choice &&
        !occupied.some((rectangle) => isOverlapping(rectangle, getLabelRectangle(target, choice))),
    )
    if (label) occupied.push(getLabelRectangle(target, label))
    return label ?? ""
  })
}

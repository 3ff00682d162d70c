import {
  type Bond,
  COMMON_BOND_HEADER_INTERVAL,
  UNIT_SIZES,
  type UnitSizeName,
} from "@wythe/domain/calculators"
import type { ReactElement } from "react"
import { Path } from "react-native-svg"

import { useThemeColor } from "../../ui"
import { type Box, createBoxPath } from "./diagram"

const JOINT_WIDTH = 1.4
const SHADE_OPACITIES = [1, 0.86, 0.74]

/** The unit lengths that repeat along a course, and how far the course starts before the wall. */
function getCoursePattern(
  bond: Bond,
  courseIndex: number,
  stretcher: number,
  header: number,
): { lengths: number[]; offset: number } {
  const isOdd = courseIndex % 2 === 1
  const headerCourse = { lengths: [header], offset: header / 2 }
  const runningCourse = { lengths: [stretcher], offset: isOdd ? stretcher / 2 : 0 }
  switch (bond) {
    case "running":
      return runningCourse
    case "stack":
      return { lengths: [stretcher], offset: 0 }
    case "common":
      return (courseIndex + 1) % COMMON_BOND_HEADER_INTERVAL === 0 ? headerCourse : runningCourse
    case "english":
      return isOdd ? headerCourse : { lengths: [stretcher], offset: 0 }
    case "flemish":
      return { lengths: [stretcher, header], offset: isOdd ? (stretcher + header) / 2 : 0 }
  }
}

type MasonryProps = {
  box: Box
  size: UnitSizeName
  bond?: Bond
  /** Diagram units per inch. */
  scale: number
}

/** Lists the units that fill `box`, bottom course first, cut at its edges. */
function listUnitBoxes({ box, size, bond = "running", scale }: MasonryProps): Box[] {
  const { length, width, height } = UNIT_SIZES[size]
  const courseCount = Math.max(1, Math.round(box.height / (height * scale)))
  const courseHeight = box.height / courseCount
  const units: Box[] = []
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    const { lengths, offset } = getCoursePattern(bond, courseIndex, length * scale, width * scale)
    const y = box.y + box.height - (courseIndex + 1) * courseHeight
    let position = -offset
    while (position < box.width) {
      for (const unitLength of lengths) {
        const start = Math.max(0, position)
        position += unitLength
        const visibleLength = Math.min(position - JOINT_WIDTH, box.width) - start
        if (visibleLength > 0)
          units.push({
            x: box.x + start,
            y,
            width: visibleLength,
            height: courseHeight - JOINT_WIDTH,
          })
      }
    }
  }
  return units
}

/** Fills `box` with brick or block. One path per shade keeps a redraw cheap. */
export function Masonry(props: MasonryProps): ReactElement {
  const fill = useThemeColor(props.size === "block" ? "input" : "brand")
  const units = listUnitBoxes(props)
  return (
    <>
      {SHADE_OPACITIES.map((opacity, shadeIndex) => (
        <Path
          key={opacity}
          fill={fill}
          opacity={props.size === "block" ? opacity * 0.6 : opacity}
          d={units
            // Squaring the index scatters the shades without a random source.
            .filter((_, index) => ((index * index) % 11) % SHADE_OPACITIES.length === shadeIndex)
            .map(createBoxPath)
            .join("")}
        />
      ))}
    </>
  )
}

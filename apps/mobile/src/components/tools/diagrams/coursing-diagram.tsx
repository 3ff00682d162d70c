import { calculateCourseHeight, UNIT_SIZES, type UnitSizeName } from "@wythe/domain/calculators"
import type { ReactElement } from "react"
import { G } from "react-native-svg"

import { formatTapeLength } from "../../../tools/format"
import { Diagram, DIAGRAM_HEIGHT, DiagramLabel } from "./diagram"
import { Masonry } from "./masonry"

const MAX_DRAWN_COURSE_COUNT = 6
const COURSE_HEIGHT = DIAGRAM_HEIGHT / MAX_DRAWN_COURSE_COUNT
const WALL = { x: 40, width: 204 }

/** A story pole beside the top courses: each one's number and the height of its top. */
export function CoursingDiagram({
  courseCount,
  size,
}: {
  courseCount: number
  size: UnitSizeName
}): ReactElement {
  const drawnCount = Math.min(courseCount, MAX_DRAWN_COURSE_COUNT)
  const top = DIAGRAM_HEIGHT - drawnCount * COURSE_HEIGHT
  return (
    <Diagram>
      <Masonry
        box={{ ...WALL, y: top, height: drawnCount * COURSE_HEIGHT }}
        size={size}
        scale={COURSE_HEIGHT / UNIT_SIZES[size].height}
      />
      {Array.from({ length: drawnCount }, (_, index) => {
        const courseNumber = courseCount - index
        const y = top + index * COURSE_HEIGHT + 16
        const color = index === 0 ? "foreground" : "muted-foreground"
        return (
          <G key={courseNumber}>
            <DiagramLabel
              x={WALL.x - 8}
              y={y}
              anchor="end"
              color={color}
              text={String(courseNumber)}
            />
            <DiagramLabel
              x={WALL.x + WALL.width + 8}
              y={y}
              anchor="start"
              color={color}
              text={formatTapeLength(calculateCourseHeight(courseNumber, size))}
            />
          </G>
        )
      })}
    </Diagram>
  )
}

import type { ReactElement } from "react"
import { Path } from "react-native-svg"

import { useThemeColor } from "../../ui"
import { Diagram, DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from "./diagram"
import { Masonry } from "./masonry"

const COURSE_COUNT = 4
const COURSE_HEIGHT = DIAGRAM_HEIGHT / COURSE_COUNT
// A modular brick is three courses long, and a course is 2⅔ in.
const HALF_BRICK = 1.5 * COURSE_HEIGHT
const SCALE = (COURSE_HEIGHT * 3) / 8
// The crack is drawn wider than life, so that a hairline shows.
const EXAGGERATION = 2
const MAX_STROKE_WIDTH = 34

export function CrackDiagram({ width }: { width: number }): ReactElement {
  const stroke = useThemeColor("foreground")
  const steps = `v${-COURSE_HEIGHT}h${HALF_BRICK}`.repeat(COURSE_COUNT - 1)
  return (
    <Diagram>
      <Masonry
        box={{ x: 0, y: 0, width: DIAGRAM_WIDTH, height: DIAGRAM_HEIGHT }}
        size="modular"
        scale={SCALE}
      />
      <Path
        d={`M${2 * HALF_BRICK} ${DIAGRAM_HEIGHT}${steps}v${-COURSE_HEIGHT}`}
        fill="none"
        stroke={stroke}
        strokeWidth={Math.min(MAX_STROKE_WIDTH, 1 + width * SCALE * EXAGGERATION)}
        strokeLinejoin="round"
      />
    </Diagram>
  )
}

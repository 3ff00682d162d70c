import {
  calculateCourseHeight,
  calculateCoursing,
  UNIT_SIZES,
  type UnitSizeName,
} from "@wythe/domain/calculators"
import { formatInches, INCHES_PER_FOOT, roundToSixteenth } from "@wythe/domain/measurements"

import { CoursingDiagram } from "../../components/tools/diagrams/coursing-diagram"
import { formatCount } from "../../components/ui"
import { createChoiceField, createLengthField, createNumberField } from "../fields"
import { formatCountResult, formatTapeLength } from "../format"
import type { ResultNotice, ResultRow, Tool, ToolResult } from "../types"

const BASIS =
  "Each course is one unit and a ⅜ in. bed joint. TMS 602 allows bed joints of ¼ to ½ in."

const DIRECTION = createChoiceField(
  { name: "direction", label: "Find", defaultValue: "courses" },
  { courses: "Courses", height: "Height" },
)
const HEIGHT = createLengthField(
  { name: "height", label: "Wall height", defaultText: "8'" },
  { defaultUnit: "ft", maxInches: 200 * INCHES_PER_FOOT },
)
const COURSE_COUNT = createNumberField(
  { name: "courseCount", label: "Number of courses", defaultText: "36" },
  { min: 1, max: 1000, isWhole: true },
)
const SIZE = createChoiceField(
  { name: "size", label: "Unit", defaultValue: "modular", isMenu: true },
  UNIT_SIZES,
)

function listNearbyCourses(courseCount: number, size: UnitSizeName): ResultRow[] {
  return [courseCount - 1, courseCount, courseCount + 1]
    .filter((count) => count > 0)
    .map((count) => [
      formatCount(count, "course"),
      formatTapeLength(calculateCourseHeight(count, size)),
    ])
}

function describeFit(height: number, size: UnitSizeName): ResultNotice {
  const { standardHeight, isBedJointAllowed } = calculateCoursing(height, size)
  const gap = roundToSixteenth(height - standardHeight)
  const amount = formatInches(Math.abs(gap))
  if (gap === 0) return { tone: "success", text: "Courses out with ⅜ in. joints." }
  if (!isBedJointAllowed)
    return {
      tone: "warning",
      text: `${amount} ${gap > 0 ? "short" : "over"}: too much to take up in the joints. Cut a course.`,
    }
  return { tone: "success", text: `${gap > 0 ? "Gain" : "Lose"} ${amount} across the bed joints.` }
}

function describeCourses(
  courseCount: number,
  size: UnitSizeName,
): Pick<ToolResult, "rows" | "basis" | "diagram"> {
  return {
    rows: listNearbyCourses(courseCount, size),
    basis: BASIS,
    diagram: <CoursingDiagram courseCount={courseCount} size={size} />,
  }
}

export const coursingTool: Tool = {
  id: "coursing",
  title: "Coursing",
  summary: "Height and courses",
  icon: { material: "ruler" },
  articleSlug: "brick-and-block-sizes",
  listFields: ({ getChoice }) => [
    DIRECTION,
    getChoice(DIRECTION) === "courses" ? HEIGHT : COURSE_COUNT,
    SIZE,
  ],
  calculate({ getChoice, getNumber }) {
    const size = getChoice(SIZE)
    if (getChoice(DIRECTION) === "height") {
      const courseCount = getNumber(COURSE_COUNT)
      const value = formatTapeLength(calculateCourseHeight(courseCount, size))
      return { label: "Height", value, unit: "", ...describeCourses(courseCount, size) }
    }
    const height = getNumber(HEIGHT)
    const { courseCount } = calculateCoursing(height, size)
    return {
      label: "Nearest whole course",
      ...formatCountResult(courseCount, "course"),
      notices: [describeFit(height, size)],
      ...describeCourses(courseCount, size),
    }
  },
}

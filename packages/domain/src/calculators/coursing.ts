import { isWithinLimit, STANDARD_JOINT_WIDTH, TOLERANCE_LIMITS } from "../limits"
import { UNIT_SIZES, type UnitSizeName } from "./unit-sizes"

export function calculateCourseHeight(courseCount: number, size: UnitSizeName): number {
  return courseCount * UNIT_SIZES[size].height
}

export type CoursingResult = {
  /** The nearest whole number of courses, at least 1. */
  courseCount: number
  /** The height of `courseCount` with standard joints. */
  standardHeight: number
  /** The bed joint with which `courseCount` reaches the requested height. */
  bedJoint: number
  isBedJointAllowed: boolean
}

export function calculateCoursing(height: number, size: UnitSizeName): CoursingResult {
  const courseCount = Math.max(1, Math.round(height / UNIT_SIZES[size].height))
  const standardHeight = calculateCourseHeight(courseCount, size)
  const bedJoint = STANDARD_JOINT_WIDTH + (height - standardHeight) / courseCount
  return {
    courseCount,
    standardHeight,
    bedJoint,
    isBedJointAllowed: isWithinLimit(bedJoint, TOLERANCE_LIMITS.bedJoint),
  }
}

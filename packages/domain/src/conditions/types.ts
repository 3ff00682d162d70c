import type { QuantityUnit } from "./quantity"
import type { Severity } from "./severity"

export type Condition = {
  /** Stored in findings and reports, so a code is never renamed or reused. */
  code: string
  /** Default: the `articleSlug` of its group. */
  articleSlug?: string
  title: string
  /** The suggested severity; null when the condition is not a defect. */
  severity: Severity | null
  /** The suggested repair, worded for the homeowner. */
  repair: string
  quantityUnit: QuantityUnit | null
}

export type ConditionGroup = {
  title: string
  articleSlug?: string
  conditions: readonly Condition[]
}

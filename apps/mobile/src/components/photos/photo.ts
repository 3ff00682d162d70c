import type { Outline } from "@wythe/domain/reports"

export type Photo = {
  attachmentId: string
  outlines?: readonly Outline[]
  /** Shown under the photo in the viewer. */
  caption?: string
}

export type Size = { width: number; height: number }

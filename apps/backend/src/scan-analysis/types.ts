import type { Severity } from "@wythe/domain/conditions"

export const PHOTO_ANALYSIS_STATUSES = [
  "analyzed",
  "too_dark",
  "too_blurred",
  "not_masonry_close_up",
  "unreadable",
] as const
export type PhotoAnalysisStatus = (typeof PHOTO_ANALYSIS_STATUSES)[number]

export const SUGGESTION_KINDS = ["crack", "green_growth"] as const
export type SuggestionKind = (typeof SUGGESTION_KINDS)[number]

/** Fractions from 0 to 1 of the photo's width and height, from the top left, after EXIF rotation. */
export type NormalizedPoint = { x: number; y: number }

export type Suggestion = {
  kind: SuggestionKind
  title: string
  severity: Extract<Severity, "low" | "moderate">
  /** A closed polygon; the first point is not repeated. */
  outline: NormalizedPoint[]
  location: string
}

export type PhotoAnalysis = {
  status: PhotoAnalysisStatus
  /** Tells the user why the photo was not analyzed. Null when status is "analyzed". */
  message: string | null
  /** At most three, strongest first. Empty unless status is "analyzed". */
  suggestions: Suggestion[]
}

export type ScanAnalyzer = {
  /** Resolves for any bytes. Rejects only when the analyzer itself fails, as with missing weights. */
  analyzePhoto: (photoBytes: Uint8Array) => Promise<PhotoAnalysis>
  close: () => Promise<void>
}

import { findCracks } from "./cracks"
import { findGreenGrowth } from "./green-growth"
import type { Region } from "./grid"
import { describeLocation } from "./location"
import { predictCloseUpProbability, type ScanModel } from "./model"
import { traceOutline } from "./outline"
import { measureBrightness, measureSharpness } from "./photo-quality"
import { decodeRaster, type Raster } from "./raster"
import type { PhotoAnalysis, PhotoAnalysisStatus, Suggestion, SuggestionKind } from "./types"

type RejectionStatus = Exclude<PhotoAnalysisStatus, "analyzed">

const MAX_SIDE = 768
const MIN_SIDE = 96
const MAX_SUGGESTION_COUNT = 3
const MIN_BRIGHTNESS = 30
const MIN_SHARPNESS = 0.17
const MIN_CLOSE_UP_PROBABILITY = 0.15

const REJECTION_MESSAGES: Record<RejectionStatus, string> = {
  too_dark: "This photo is too dark to check. Retake it in daylight or with the flash on.",
  too_blurred: "This photo is too blurred to check. Hold still, tap to focus and retake it.",
  not_masonry_close_up:
    "This doesn't look like a close-up of masonry, so it wasn't checked. Move closer, until the wall fills the frame.",
  unreadable: "This photo couldn't be opened. Add it again as a JPEG or PNG, or retake it.",
}

const SUGGESTION_LABELS: Record<SuggestionKind, Pick<Suggestion, "title" | "severity">> = {
  crack: { title: "Possible crack or open joint", severity: "moderate" },
  green_growth: { title: "Possible green growth", severity: "low" },
}

function createRejection(status: RejectionStatus): PhotoAnalysis {
  return { status, message: REJECTION_MESSAGES[status], suggestions: [] }
}

function createSuggestion(kind: SuggestionKind, region: Region): Suggestion {
  return {
    kind,
    ...SUGGESTION_LABELS[kind],
    outline: traceOutline(region),
    location: describeLocation(region),
  }
}

async function findRejectionStatus(
  model: ScanModel,
  photo: Raster,
): Promise<RejectionStatus | null> {
  if (measureBrightness(photo) < MIN_BRIGHTNESS) return "too_dark"
  if (Math.min(photo.width, photo.height) < MIN_SIDE) return "too_blurred"
  if (measureSharpness(photo) < MIN_SHARPNESS) return "too_blurred"
  const closeUpProbability = await predictCloseUpProbability(model, photo)
  return closeUpProbability < MIN_CLOSE_UP_PROBABILITY ? "not_masonry_close_up" : null
}

/** Blocks its thread for a fraction of a second: a server calls it through createScanAnalyzer. */
export async function analyzePhoto(
  model: ScanModel,
  photoBytes: Uint8Array,
): Promise<PhotoAnalysis> {
  let photo: Raster
  try {
    photo = await decodeRaster(photoBytes, MAX_SIDE)
  } catch {
    // sharp has no error codes: corrupt, unsupported and oversized input all throw a plain Error.
    return createRejection("unreadable")
  }
  const rejectionStatus = await findRejectionStatus(model, photo)
  if (rejectionStatus !== null) return createRejection(rejectionStatus)

  const suggestions = [
    ...(await findCracks(model, photo)).map((region) => createSuggestion("crack", region)),
    ...findGreenGrowth(photo).map((region) => createSuggestion("green_growth", region)),
  ]
  return {
    status: "analyzed",
    message: null,
    suggestions: suggestions.slice(0, MAX_SUGGESTION_COUNT),
  }
}

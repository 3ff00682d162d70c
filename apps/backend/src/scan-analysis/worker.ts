import { analyzePhoto } from "./analyze-photo"
import { loadScanModel, type ScanModel } from "./model"
import type { PhotoAnalysis } from "./types"

export type AnalysisTask = { photoBytes: Uint8Array; weightsDirectory: string }

let model: ScanModel | undefined

export async function runAnalysisTask({
  photoBytes,
  weightsDirectory,
}: AnalysisTask): Promise<PhotoAnalysis> {
  model ??= await loadScanModel(weightsDirectory)
  return analyzePhoto(model, photoBytes)
}

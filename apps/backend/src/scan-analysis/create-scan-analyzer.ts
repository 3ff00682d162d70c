import { Piscina } from "piscina"

import { resolveResourcePath } from "../resource-path"
import type { PhotoAnalysis, ScanAnalyzer } from "./types"
import type { AnalysisTask } from "./worker"

const THREAD_COUNT = 2
const IDLE_TIMEOUT_MS = 5 * 60_000

export const SHIPPED_WEIGHTS_DIRECTORY = resolveResourcePath("models")

/** Threads start with the first photo, and stop after IDLE_TIMEOUT_MS without one. */
export function createScanAnalyzer(weightsDirectory = SHIPPED_WEIGHTS_DIRECTORY): ScanAnalyzer {
  const pool = new Piscina<AnalysisTask, PhotoAnalysis>({
    filename: new URL("./worker-entry.js", import.meta.url).href,
    name: "runAnalysisTask",
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  })
  return {
    analyzePhoto: (photoBytes) => pool.run({ photoBytes, weightsDirectory }),
    close: () => pool.close(),
  }
}

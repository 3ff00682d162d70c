import { Command, Option } from "commander"
import pLimit from "p-limit"

import { runEntryPoint } from "../src/run-entry-point"
import {
  createScanAnalyzer,
  SHIPPED_WEIGHTS_DIRECTORY,
} from "../src/scan-analysis/create-scan-analyzer"
import type { PhotoAnalysis, PhotoAnalysisStatus, SuggestionKind } from "../src/scan-analysis/types"
import { listEvaluationCases } from "./evaluation-sets"
import { listEntries, type Split, SPLITS } from "./manifest"

const CONCURRENT_PHOTO_COUNT = 3

function summarizeAnalyses(analyses: PhotoAnalysis[]): Record<string, number> {
  const countKind = (kind: SuggestionKind): number =>
    analyses.filter(({ suggestions }) => suggestions.some((suggestion) => suggestion.kind === kind))
      .length
  const countStatus = (status: PhotoAnalysisStatus): number =>
    analyses.filter((analysis) => analysis.status === status).length
  const flaggedCount = analyses.filter(({ suggestions }) => suggestions.length > 0).length
  return {
    photos: analyses.length,
    flagged: flaggedCount,
    "flagged %": Math.round((100 * flaggedCount) / analyses.length),
    crack: countKind("crack"),
    green: countKind("green_growth"),
    dark: countStatus("too_dark"),
    blurred: countStatus("too_blurred"),
    "not close-up": countStatus("not_masonry_close_up"),
  }
}

const command = new Command("evaluate")
  .description(
    "Runs the production analyzer on one split, and prints its counts for each label and source",
  )
  .argument("<data-directories...>", "directories that each hold a manifest.csv")
  .addOption(new Option("--split <name>").choices(SPLITS).default("test"))
  .option("--weights-directory <path>", "the weights to evaluate", SHIPPED_WEIGHTS_DIRECTORY)
  .action(
    async (dataDirectories: string[], options: { split: Split; weightsDirectory: string }) => {
      const cases = listEvaluationCases(await listEntries(dataDirectories, options.split))
      const analyzer = createScanAnalyzer(options.weightsDirectory)
      const summaries: Record<string, Record<string, number>> = {}
      try {
        for (const setName of [
          ...new Set(cases.map((evaluationCase) => evaluationCase.setName)),
        ].sort()) {
          const analyses = await pLimit(CONCURRENT_PHOTO_COUNT).map(
            cases.filter((evaluationCase) => evaluationCase.setName === setName),
            async ({ readPhoto }) => analyzer.analyzePhoto(await readPhoto()),
          )
          summaries[setName] = summarizeAnalyses(analyses)
        }
      } finally {
        await analyzer.close()
      }
      console.table(summaries)
    },
  )

runEntryPoint(() => command.parseAsync())

import { readdir, readFile } from "node:fs/promises"
import { join } from "node:path"

import { Command } from "commander"
import pLimit from "p-limit"

import { createScanAnalyzer } from "../scan-analysis/create-scan-analyzer"

const CONCURRENT_PHOTO_COUNT = 4

export type ScanEvaluation = { fileName: string; suggestionCount: number }

/** Analyzes each JPEG directly inside `directory`, and returns the results in order of file name. */
export async function evaluateScanDirectory(directory: string): Promise<ScanEvaluation[]> {
  const fileNames = (await readdir(directory, { withFileTypes: true }))
    .filter((entry) => !entry.isDirectory() && /\.jpe?g$/i.test(entry.name))
    .map((entry) => entry.name)
    .sort()
  const analyzer = createScanAnalyzer()
  try {
    return await pLimit(CONCURRENT_PHOTO_COUNT).map(fileNames, async (fileName) => {
      const { suggestions } = await analyzer.analyzePhoto(await readFile(join(directory, fileName)))
      return { fileName, suggestionCount: suggestions.length }
    })
  } finally {
    await analyzer.close()
  }
}

export const evaluateScanCommand = new Command("evaluate-scan")
  .description(
    "Runs the photo analysis on each JPEG of a directory, and prints one JSON line for each",
  )
  .argument("<directory>")
  .action(async (directory: string) => {
    for (const evaluation of await evaluateScanDirectory(directory)) {
      process.stdout.write(`${JSON.stringify(evaluation)}\n`)
    }
  })

import { expect, onTestFinished, test } from "vitest"

import { drawMasonryPicture } from "../../dev/seed/pictures"
import { createScanAnalyzer } from "./create-scan-analyzer"

const crackedWall = await drawMasonryPicture({ material: "brick", defect: "steppedCrack" })

test("analyzes the photos on both sides of a corrupt one", async () => {
  const analyzer = createScanAnalyzer()
  onTestFinished(analyzer.close)

  const analyses = await Promise.all(
    [crackedWall, Buffer.from("corrupt"), crackedWall].map(analyzer.analyzePhoto),
  )

  expect(analyses.map((analysis) => analysis.status)).toEqual([
    "analyzed",
    "unreadable",
    "analyzed",
  ])
})

test("rejects, naming the file, when the weights are missing", async () => {
  const analyzer = createScanAnalyzer("missing-directory")
  onTestFinished(analyzer.close)

  await expect(analyzer.analyzePhoto(crackedWall)).rejects.toThrow("crack.bin")
})

test("finishes a photo in progress before it closes", async () => {
  const analyzer = createScanAnalyzer()
  const analysis = analyzer.analyzePhoto(crackedWall)

  await analyzer.close()

  await expect(analysis).resolves.toMatchObject({ status: "analyzed" })
})

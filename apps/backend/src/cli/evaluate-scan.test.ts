import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { expect, onTestFinished, test } from "vitest"

import { drawMasonryPicture } from "../../dev/seed/pictures"
import { evaluateScanDirectory } from "./evaluate-scan"

test("counts the suggestions for each JPEG of the directory, in order of name", async () => {
  const directory = await mkdtemp(join(tmpdir(), "wythe-evaluate-scan-"))
  onTestFinished(() => rm(directory, { recursive: true }))
  await writeFile(join(directory, "sound.jpeg"), await drawMasonryPicture({ material: "brick" }))
  await writeFile(
    join(directory, "cracked.JPG"),
    await drawMasonryPicture({ material: "brick", defect: "verticalCrack" }),
  )
  await writeFile(join(directory, "notes.txt"), "Chimney A")

  const evaluations = await evaluateScanDirectory(directory)

  expect(evaluations).toEqual([
    { fileName: "cracked.JPG", suggestionCount: 1 },
    { fileName: "sound.jpeg", suggestionCount: 0 },
  ])
})

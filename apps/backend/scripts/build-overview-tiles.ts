import { mkdirSync, readdirSync, statSync, writeFileSync } from "node:fs"
import { dirname, join } from "node:path"

const backendDirectory = join(import.meta.dirname, "..")
const sourceDirectory = join(import.meta.dirname, "overview-tiles")

// Expo copies a project's public directory into the web build and beside the phone's map page.
const outputPaths = ["../mobile", "../mobile/dev"].map((projectDirectory) =>
  join(backendDirectory, projectDirectory, "public/map/overview-tiles.json"),
)
const inputPaths = [
  join(backendDirectory, "package-lock.json"),
  ...readdirSync(sourceDirectory).map((fileName) => join(sourceDirectory, fileName)),
]

function getModificationTime(filePath: string): number {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0
}

if (
  Math.min(...outputPaths.map(getModificationTime)) <
  Math.max(...inputPaths.map(getModificationTime))
) {
  const { createOverviewTiles } = await import("./overview-tiles/tiles")
  const tiles = createOverviewTiles()
  for (const outputPath of outputPaths) {
    mkdirSync(dirname(outputPath), { recursive: true })
    writeFileSync(outputPath, JSON.stringify(tiles))
  }
  console.log(`Built ${Object.keys(tiles).length} overview map tiles.`)
}

import { readFile } from "node:fs/promises"

import { decodeRaster, openRaster } from "../src/scan-analysis/raster"
import { castShadow, cropSample } from "./augment"
import { drawCrackAlongPath } from "./draw-cracks"
import type { ManifestEntry } from "./manifest"
import { createRandom } from "./random"
import type { Sample } from "./sample"

export type EvaluationCase = { setName: string; path: string; readPhoto: () => Promise<Uint8Array> }

async function readWall(path: string): Promise<Sample> {
  const raster = await decodeRaster(await readFile(path), 1024)
  return { ...raster, labels: new Uint8Array(raster.width * raster.height) }
}

/** The cracked photos are all 224 px patches. This shows whether a sound patch of that size passes. */
async function cropPatch(path: string, seed: number): Promise<Uint8Array> {
  const patch = cropSample(
    await readWall(path),
    { side: 224, step: 1, angle: 0 },
    createRandom(seed),
  )
  return openRaster(patch).jpeg({ quality: 90 }).toBuffer()
}

/** Draws a crack, about 0.4% of the frame wide and half of it long, on a whole wall under a shadow. */
async function addCrack(path: string, seed: number): Promise<Uint8Array> {
  const wall = await readWall(path)
  const random = createRandom(seed)
  let x = wall.width * random.getUniform(0.3, 0.7)
  const crackPath = Array.from({ length: 32 }, (_, index) => {
    x += random.getUniform(-14, 14)
    return { x, y: wall.height / 2 + (index - 16) * 16 }
  })
  drawCrackAlongPath(wall, crackPath, 4, random)
  castShadow(wall, random)
  return openRaster(wall).jpeg({ quality: 90 }).toBuffer()
}

export function listEvaluationCases(entries: ManifestEntry[]): EvaluationCase[] {
  return entries.flatMap(({ label, source, path }, index) => {
    const original = { setName: `${label}: ${source}`, path, readPhoto: () => readFile(path) }
    if (label !== "no_visible_crack") return [original]
    return [
      original,
      {
        setName: "no_visible_crack: 224 px patches",
        path,
        readPhoto: () => cropPatch(path, index),
      },
      {
        setName: "crack: drawn on whole sound walls",
        path,
        readPhoto: () => addCrack(path, index),
      },
    ]
  })
}

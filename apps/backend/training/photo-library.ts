import { readFile } from "node:fs/promises"

import { decodeRaster, type Raster, resizeRaster } from "../src/scan-analysis/raster"
import { listEntries, type ManifestEntry } from "./manifest"
import { forEachPixel, PixelLabel, type Sample } from "./sample"

/** The training split, decoded. */
export type PhotoLibrary = {
  /** One list for each wall, so that a wall with many patches is not sampled more often. */
  maskedWalls: Sample[][]
  boxedPhotos: Sample[]
  soundWalls: Sample[]
  scenes: Sample[]
}

async function readLabels(entry: ManifestEntry, raster: Raster): Promise<Uint8Array> {
  const { width, height } = raster
  const labels = new Uint8Array(width * height)
  if (entry.maskPath !== null) {
    const fullMask = await decodeRaster(await readFile(entry.maskPath), Math.max(width, height))
    const { pixels } = await resizeRaster(fullMask, width, height)
    return labels.map((_, index) =>
      (pixels[index * 3] ?? 0) > 100 ? PixelLabel.CRACK : PixelLabel.BACKGROUND,
    )
  }
  for (const box of entry.boxes) {
    forEachPixel(raster, (x, y, pixelIndex) => {
      const isInBox =
        Math.abs(x / width - box.centerX) <= box.width / 2 &&
        Math.abs(y / height - box.centerY) <= box.height / 2
      if (isInBox) labels[pixelIndex] = PixelLabel.IN_BOX
    })
  }
  return labels
}

/** Reads each entry once for each of maxSides, since cropping does not filter when it shrinks. */
async function readSamples(entries: ManifestEntry[], maxSides: number[]): Promise<Sample[]> {
  const samples: Sample[] = []
  for (const entry of entries) {
    for (const maxSide of maxSides) {
      const raster = await decodeRaster(await readFile(entry.path), maxSide)
      samples.push({ ...raster, labels: await readLabels(entry, raster) })
    }
  }
  return samples
}

export async function readPhotoLibrary(
  dataDirectories: string[],
  maxSides: { cracked: number[]; soundWalls: number[]; scenes: number[] },
): Promise<PhotoLibrary> {
  const entries = await listEntries(dataDirectories, "training")
  const maskedEntries = entries.filter((entry) => entry.maskPath !== null)
  const maskedWalls: Sample[][] = []
  for (const group of new Set(maskedEntries.map((entry) => entry.group))) {
    const wallEntries = maskedEntries.filter((entry) => entry.group === group)
    maskedWalls.push(await readSamples(wallEntries, maxSides.cracked))
  }
  return {
    maskedWalls,
    boxedPhotos: await readSamples(
      entries.filter((entry) => entry.boxes.length > 0),
      maxSides.cracked,
    ),
    soundWalls: await readSamples(
      entries.filter((entry) => entry.label === "no_visible_crack"),
      maxSides.soundWalls,
    ),
    scenes: await readSamples(
      entries.filter((entry) => entry.label === "scene"),
      maxSides.scenes,
    ),
  }
}

import sharp from "sharp"

import { type DefectName, DEFECTS } from "./defects"
import { sampleNoise } from "./noise"
import { type MaterialName, MATERIALS, sampleWall } from "./wall"

export type PictureOptions = {
  material: MaterialName
  /** Omit for a sound wall. */
  defect?: DefectName
  /** Equal options give equal bytes. */
  seed?: number
  width?: number
  height?: number
}

const SHADOW_LENGTH = 4

/** Returns the brightness of a pixel that is lit from the top left. */
function calculateLighting(reliefs: Float32Array, index: number, width: number): number {
  const relief = reliefs[index] ?? 0
  const slope =
    relief - (0.65 * (reliefs[index - width] ?? relief) + 0.35 * (reliefs[index - 1] ?? relief))
  const occluderHeight = (reliefs[index - SHADOW_LENGTH * width - 2] ?? relief) - relief
  const shadow = Math.min(Math.max(occluderHeight - 1, 0) * 0.09, 0.5)
  return (1 + Math.min(Math.max(0.24 * slope, -0.35), 0.3)) * (1 - shadow)
}

/** Draws a close-up of a masonry wall as a JPEG. */
export function drawMasonryPicture({
  material,
  defect,
  seed = 1,
  width = 960,
  height = 720,
}: PictureOptions): Promise<Buffer> {
  const frame = { seed, width, height }
  const reliefs = new Float32Array(width * height)
  const pixels = new Uint8ClampedArray(width * height * 3)

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const soundPoint = sampleWall(MATERIALS[material], seed, x, y)
      const { color, relief } = defect ? DEFECTS[defect](soundPoint, frame) : soundPoint
      const index = y * width + x
      reliefs[index] = relief
      const weathering = 1.06 - (0.12 * y) / height + 0.16 * sampleNoise(seed + 90, x, 0.5 * y, 210)
      const brightness = weathering * calculateLighting(reliefs, index, width)
      pixels[index * 3] = color[0] * brightness
      pixels[index * 3 + 1] = color[1] * brightness
      pixels[index * 3 + 2] = color[2] * brightness
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 85 })
    .toBuffer()
}

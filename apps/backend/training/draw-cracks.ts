import type { Rgb } from "../src/scan-analysis/raster"
import type { Random } from "./random"
import { blendPixel, forEachPixel, PixelLabel, type Sample } from "./sample"

export type Point = { x: number; y: number }

/** Returns each pixel's coverage, from 0 to 1, by a line whose width wanders by `roughness`. */
function rasterizePath(
  { width, height }: Sample,
  path: Point[],
  stroke: { width: number; roughness: number },
  random: Random,
): Float32Array {
  const coverages = new Float32Array(width * height)
  const stampDisk = (centerX: number, centerY: number, radius: number): void => {
    const bottom = Math.min(height - 1, centerY + radius + 1)
    const right = Math.min(width - 1, centerX + radius + 1)
    for (let y = Math.max(0, Math.floor(centerY - radius)); y <= bottom; y++) {
      for (let x = Math.max(0, Math.floor(centerX - radius)); x <= right; x++) {
        const coverage = Math.min(
          1,
          radius + 0.5 - Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2),
        )
        coverages[y * width + x] = Math.max(coverages[y * width + x] ?? 0, coverage)
      }
    }
  }

  let widthDrift = 0
  let driftX = 0
  let driftY = 0
  path.slice(1).forEach((end, index) => {
    const start = path[index] ?? end
    const stampCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) * 1.3)
    for (let stampIndex = 0; stampIndex < stampCount; stampIndex++) {
      widthDrift = 0.94 * widthDrift + stroke.roughness * random.getUniform(-0.22, 0.22)
      driftX = 0.85 * driftX + stroke.roughness * random.getUniform(-0.6, 0.6)
      driftY = 0.85 * driftY + stroke.roughness * random.getUniform(-0.6, 0.6)
      stampDisk(
        start.x + ((end.x - start.x) * stampIndex) / stampCount + driftX,
        start.y + ((end.y - start.y) * stampIndex) / stampCount + driftY,
        (stroke.width / 2) * Math.exp(widthDrift),
      )
    }
  })
  return coverages
}

function paintCrack(sample: Sample, coverages: Float32Array, random: Random): void {
  const meanLevel = sample.pixels.reduce((sum, level) => sum + level, 0) / sample.pixels.length
  const level = meanLevel * random.getUniform(0, 0.22)
  const color: Rgb = [level * random.getUniform(1, 1.3), level, level * random.getUniform(0.7, 1.1)]
  const opacity = random.getUniform(0.68, 1)
  coverages.forEach((coverage, pixelIndex) => {
    if (coverage <= 0) return
    blendPixel(sample, pixelIndex, color, opacity * coverage * random.getUniform(0.88, 1))
    if (coverage > 0.3) sample.labels[pixelIndex] = PixelLabel.CRACK
  })
}

export function drawCrackAlongPath(
  sample: Sample,
  path: Point[],
  width: number,
  random: Random,
): void {
  const roughness = random.getUniform(0, 1.1)
  paintCrack(sample, rasterizePath(sample, path, { width, roughness }, random), random)
}

/** Draws a crack that crosses the sample, either wandering or in steps. */
export function drawRandomCrack(sample: Sample, random: Random): void {
  const isStepped = random.getBoolean(0.3)
  const heading = random.getUniform(0, 2 * Math.PI)
  const stepWidth = random.getLogUniform(10, 50) * random.pickItem([-1, 1])
  const stepHeight = Math.abs(stepWidth) * random.getUniform(0.5, 1)
  const wander = random.getUniform(0.3, 1)

  const center = {
    x: sample.width * random.getUniform(0.2, 0.8),
    y: sample.height * random.getUniform(0.2, 0.8),
  }
  const traceHalf = (direction: 1 | -1): Point[] => {
    let { x, y } = center
    let deviation = 0
    return Array.from({ length: Math.round(random.getUniform(6, 30)) }, (_, index) => {
      if (!isStepped) {
        deviation = 0.5 * deviation + random.getUniform(-wander, wander)
        const length = direction * random.getUniform(2, 10)
        x += length * Math.cos(heading + deviation)
        y += length * Math.sin(heading + deviation)
      } else if ((index % 2 === 0) === (direction === 1))
        x += direction * stepWidth * random.getUniform(0.7, 1.3)
      else y += direction * stepHeight
      return { x, y }
    })
  }
  const path = [...traceHalf(-1).reverse(), center, ...traceHalf(1)]
  const stroke = { width: random.getLogUniform(1.1, 6), roughness: random.getUniform(0.5, 1.3) }
  paintCrack(sample, rasterizePath(sample, path, stroke, random), random)
}

/** Draws a straight or gently sagging line of even width, as a cable or a railing is. */
export function drawCable(sample: Sample, random: Random): void {
  const heading = random.pickItem([0, Math.PI / 2, random.getUniform(0, Math.PI)])
  const curvature = random.pickItem([0, random.getUniform(-0.002, 0.002)])
  const [centerX, centerY] = [
    random.getUniform(0, sample.width),
    random.getUniform(0, sample.height),
  ]
  const path = Array.from({ length: 41 }, (_, index) => {
    const along = (index - 20) * 10
    const across = curvature * along ** 2
    return {
      x: centerX + along * Math.cos(heading) - across * Math.sin(heading),
      y: centerY + along * Math.sin(heading) + across * Math.cos(heading),
    }
  })
  const coverages = rasterizePath(
    sample,
    path,
    { width: random.getLogUniform(1.5, 14), roughness: 0 },
    random,
  )
  const level = random.getLogUniform(20, 240)
  forEachPixel(sample, (_x, _y, pixelIndex) => {
    const coverage = coverages[pixelIndex] ?? 0
    if (coverage > 0) blendPixel(sample, pixelIndex, [level, level, level], coverage)
    if (coverage > 0.5) sample.labels[pixelIndex] = PixelLabel.BACKGROUND
  })
}

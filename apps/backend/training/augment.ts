import type { Raster } from "../src/scan-analysis/raster"
import type { Random } from "./random"
import { blendPixel, createSample, forEachPixel, type Sample } from "./sample"

export type CropOptions = {
  side: number
  /** Source pixels for each output pixel. */
  step: number
  /** In radians. */
  angle: number
}

/** Mirrors a coordinate that lies outside [0, length - 1] back into it. */
function reflectCoordinate(coordinate: number, length: number): number {
  const last = length - 1.001
  return last - Math.abs((Math.abs(coordinate) % (2 * last)) - last)
}

/** Mostly level, as people hold a phone; sometimes sideways or at any angle. */
export function pickAngle(random: Random): number {
  if (random.getBoolean(0.15)) return random.getUniform(0, 2 * Math.PI)
  const quarterTurnCount = random.pickItem([0, 0, 0, 0, 1, 2, 3])
  return (
    (quarterTurnCount * Math.PI) / 2 + random.pickItem([0, 0.1, 0.25]) * random.getUniform(-1, 1)
  )
}

/** Cuts a rotated, stretched and perhaps mirrored square from a random position. */
export function cropSample(
  source: Sample,
  { side, step, angle }: CropOptions,
  random: Random,
): Sample {
  const { width, height, pixels } = source
  const pickCenter = (length: number): number =>
    length / 2 + Math.max(0, length - side * step) * random.getUniform(-0.5, 0.5)
  const [centerX, centerY] = [pickCenter(width), pickCenter(height)]
  const stepX = step * random.pickItem([-1, 1]) * random.getLogUniform(0.85, 1.18)
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)]

  const crop = createSample(side, side)
  forEachPixel(crop, (x, y, pixelIndex) => {
    const offsetX = (x - side / 2) * stepX
    const offsetY = (y - side / 2) * step
    const sourceX = reflectCoordinate(centerX + offsetX * cosine - offsetY * sine, width)
    const sourceY = reflectCoordinate(centerY + offsetX * sine + offsetY * cosine, height)
    const left = Math.floor(sourceX)
    const top = Math.floor(sourceY)
    const fractionX = sourceX - left
    const fractionY = sourceY - top
    for (let channel = 0; channel < 3; channel++) {
      const upper = (top * width + left) * 3 + channel
      const lower = upper + width * 3
      crop.pixels[pixelIndex * 3 + channel] =
        (1 - fractionY) *
          ((1 - fractionX) * (pixels[upper] ?? 0) + fractionX * (pixels[upper + 3] ?? 0)) +
        fractionY * ((1 - fractionX) * (pixels[lower] ?? 0) + fractionX * (pixels[lower + 3] ?? 0))
    }
    crop.labels[pixelIndex] = source.labels[Math.round(sourceY) * width + Math.round(sourceX)] ?? 0
  })
  return crop
}

/** Returns a function that gives a pixel's signed distance from a random straight line. */
export function pickLine(
  { width }: Raster,
  angle: number,
  offsetFraction: number,
): (x: number, y: number) => number {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)]
  return (x, y) => (x - width / 2) * cosine + (y - width / 2) * sine - offsetFraction * width
}

export function castShadow(raster: Raster, random: Random): void {
  const getDistance = pickLine(
    raster,
    random.getUniform(0, 2 * Math.PI),
    random.getUniform(-0.3, 0.4),
  )
  const penumbraWidth = random.getLogUniform(1, 30)
  const opacity = random.getUniform(0.25, 0.7)
  forEachPixel(raster, (x, y, pixelIndex) => {
    const distance = getDistance(x, y)
    if (distance > 0)
      blendPixel(raster, pixelIndex, [0, 3, 12], opacity * Math.min(1, distance / penumbraWidth))
  })
}

/** Varies exposure, contrast, white balance, saturation and noise, as cameras do. */
export function varyColors({ pixels }: Raster, random: Random): void {
  const gamma = random.getLogUniform(0.7, 1.6)
  const gain = random.getLogUniform(0.7, 1.3) * 2 ** (0.8 * (gamma - 1))
  const curves = [0, 1, 2].map(() => {
    const channelGain = gain * random.getLogUniform(0.9, 1.11)
    return Float32Array.from(
      { length: 256 },
      (_, level) => 255 * channelGain * (level / 255) ** gamma,
    )
  })
  const saturation = random.getBoolean(0.12) ? 0.1 : random.getUniform(0.6, 1.35)
  const noiseAmplitude = random.getLogUniform(0.5, 8)
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const gray = ((pixels[offset] ?? 0) + (pixels[offset + 1] ?? 0) + (pixels[offset + 2] ?? 0)) / 3
    const noise = random.getUniform(-noiseAmplitude, noiseAmplitude)
    for (let channel = 0; channel < 3; channel++) {
      const level = gray + saturation * ((pixels[offset + channel] ?? 0) - gray)
      pixels[offset + channel] =
        (curves[channel]?.[Math.max(0, Math.min(255, Math.round(level)))] ?? 0) + noise
    }
  }
}

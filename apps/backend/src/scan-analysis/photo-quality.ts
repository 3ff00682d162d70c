import { calculateLuminance, getPixel, type Raster } from "./raster"

function listLuminances(raster: Raster): Float32Array {
  const luminances = new Float32Array(raster.width * raster.height)
  return luminances.map((_, pixelIndex) => calculateLuminance(getPixel(raster, pixelIndex)))
}

function getPercentile(values: Float32Array, fraction: number): number {
  return values.toSorted()[Math.floor(fraction * (values.length - 1))] ?? 0
}

/** Returns the luminance, from 0 to 255, of the photo's lighter parts. Dark brick in daylight still has some. */
export function measureBrightness(raster: Raster): number {
  return getPercentile(listLuminances(raster), 0.95)
}

/**
 * Compares the strongest changes between adjacent pixels with those over a longer distance: near 1
 * for a crisp edge, and 1 / distance for a gradual one. The ratio does not depend on contrast, so a
 * smooth rendered wall passes. The worse axis counts, since camera shake blurs in one direction.
 */
export function measureSharpness(raster: Raster): number {
  const distance = 8
  const luminances = listLuminances(raster)
  const measureChange = (pixelOffset: number): number => {
    const changes: number[] = []
    for (let y = 0; y < raster.height - distance; y += 2) {
      for (let x = 0; x < raster.width - distance; x++) {
        const pixelIndex = y * raster.width + x
        changes.push(
          Math.abs((luminances[pixelIndex + pixelOffset] ?? 0) - (luminances[pixelIndex] ?? 0)),
        )
      }
    }
    return getPercentile(Float32Array.from(changes), 0.995)
  }
  const measureAxis = (stride: number): number =>
    measureChange(stride) / Math.max(1, measureChange(distance * stride))
  return Math.min(measureAxis(1), measureAxis(raster.width))
}

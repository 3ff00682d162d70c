import { createRaster, type Raster, type Rgb } from "../src/scan-analysis/raster"

/** IN_BOX: a crack is somewhere in the surrounding box. Where pixels disagree, the highest wins. */
export const PixelLabel = { BACKGROUND: 0, IN_BOX: 1, CRACK: 2 } as const

/** An image with one PixelLabel for each pixel. */
export type Sample = Raster & { labels: Uint8Array }

export function createSample(width: number, height: number): Sample {
  return { ...createRaster(width, height), labels: new Uint8Array(width * height) }
}

export function blendPixel(
  { pixels }: Raster,
  pixelIndex: number,
  color: Rgb,
  opacity: number,
): void {
  for (let channel = 0; channel < 3; channel++) {
    const level = pixels[pixelIndex * 3 + channel] ?? 0
    pixels[pixelIndex * 3 + channel] = level + opacity * ((color[channel] ?? 0) - level)
  }
}

export function forEachPixel(
  { width, height }: Raster,
  visit: (x: number, y: number, pixelIndex: number) => void,
): void {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) visit(x, y, y * width + x)
  }
}

import sharp, { type Sharp } from "sharp"

/** 8-bit sRGB pixels, row by row, three values a pixel. */
export type Raster = { width: number; height: number; pixels: Uint8ClampedArray }

export type Rgb = [red: number, green: number, blue: number]

export function createRaster(width: number, height: number): Raster {
  return { width, height, pixels: new Uint8ClampedArray(width * height * 3) }
}

export function getPixel({ pixels }: Raster, pixelIndex: number): Rgb {
  const offset = pixelIndex * 3
  return [pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0]
}

export function calculateLuminance([red, green, blue]: Rgb): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue
}

export function openRaster({ width, height, pixels }: Raster): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
}

export async function renderRaster(pipeline: Sharp): Promise<Raster> {
  const { data, info } = await pipeline
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, pixels: new Uint8ClampedArray(data) }
}

/** Applies the EXIF rotation, and shrinks the image until neither side exceeds maxSide. */
export function decodeRaster(imageBytes: Uint8Array, maxSide: number): Promise<Raster> {
  return renderRaster(
    sharp(imageBytes, { autoOrient: true, failOn: "error", limitInputPixels: 210_000_000 }).resize(
      maxSide,
      maxSide,
      { fit: "inside", withoutEnlargement: true },
    ),
  )
}

export function resizeRaster(raster: Raster, width: number, height: number): Promise<Raster> {
  return renderRaster(openRaster(raster).resize(width, height, { fit: "fill" }))
}

import { MAX_PHOTO_PIXEL_COUNT } from "@wythe/domain/attachments"
import pLimit from "p-limit"
import sharp from "sharp"

import type { FileContent } from "../storage/file-storage"

/** `print` goes into PDFs: at this size and quality, 40 photos stay under 8 MB. */
export const RENDITION_NAMES = ["thumbnail", "print", "display"] as const
export type RenditionName = (typeof RENDITION_NAMES)[number]
export type Renditions = Record<RenditionName, Buffer>

const RENDITION_SETTINGS: Record<RenditionName, { maxSide: number; quality: number }> = {
  thumbnail: { maxSide: 480, quality: 76 },
  print: { maxSide: 800, quality: 70 },
  display: { maxSide: 2048, quality: 82 },
}

// Bounds memory when many photos arrive at once.
const limitDecoding = pLimit(2)
// Each upload is decoded once, so libvips' cache would only hold memory and open files.
sharp.cache(false)

/** Returns the size of the upright photo, from its header alone. */
export async function readPhotoSize(
  content: FileContent,
): Promise<{ width: number; height: number }> {
  const { autoOrient } = await sharp(content, {
    limitInputPixels: false,
    failOn: "error",
  }).metadata()
  return autoOrient
}

/** Returns upright sRGB JPEGs with no metadata. Rejects when the photo is truncated or corrupt. */
export function createRenditions(content: FileContent): Promise<Renditions> {
  return limitDecoding(async () => {
    const { maxSide: displaySide } = RENDITION_SETTINGS.display
    // The default failOn, "warning", refuses sound JPEGs from some phone cameras.
    const { data, info } = await sharp(content, {
      limitInputPixels: MAX_PHOTO_PIXEL_COUNT,
      failOn: "error",
    })
      .autoOrient()
      .resize(displaySide, displaySide, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .toColourspace("srgb")
      .raw()
      .toBuffer({ resolveWithObject: true })

    function encodeRendition(name: RenditionName): Promise<Buffer> {
      const { maxSide, quality } = RENDITION_SETTINGS[name]
      return sharp(data, {
        raw: { width: info.width, height: info.height, channels: info.channels },
      })
        .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true })
        .jpeg({ quality })
        .toBuffer()
    }

    return {
      thumbnail: await encodeRendition("thumbnail"),
      print: await encodeRendition("print"),
      display: await encodeRendition("display"),
    }
  })
}

import type { Outline } from "@wythe/domain/reports"
import type { PDFDocument, PDFImage } from "pdf-lib"

import { type Block, type Column, createRow, createSpacer } from "./blocks"
import type { Fonts } from "./fonts"
import { createText } from "./text"
import { COLORS, TEXT_STYLES } from "./theme"

export type Photo = { image: PDFImage; caption: string; outline?: Outline | null }

const PHOTO_GAP = 8
const MAX_ROW_HEIGHT = 192
/** Keeps a panorama from shrinking its row, and leaves a narrow photo room for its caption. */
const MIN_CELL_ASPECT_RATIO = 0.5
const MAX_CELL_ASPECT_RATIO = 2.5

export function embedJpeg(document: PDFDocument, jpeg: Uint8Array): Promise<PDFImage> {
  // pdf-lib ignores byteOffset, so it needs a copy that is not a slice of Node's buffer pool.
  return document.embedJpg(new Uint8Array(jpeg))
}

/** Scales `image` to fit `maxWidth` by `maxHeight`. It is never cropped. */
export function createImage(
  image: PDFImage,
  maxWidth: number,
  maxHeight: number,
  outline: Outline | null = null,
): Block & { width: number } {
  const { width, height } = image.scaleToFit(maxWidth, maxHeight)
  return {
    width,
    height,
    draw: (page, left, top) => {
      page.drawImage(image, { x: left, y: top - height, width, height })
      if (outline === null) return
      const path = `M ${outline.map(({ x, y }) => `${(x * width).toFixed(2)} ${(y * height).toFixed(2)}`).join(" L ")} Z`
      // The dark line under the amber one keeps the outline visible on any masonry.
      page.drawSvgPath(path, { x: left, y: top, borderColor: COLORS.foreground, borderWidth: 3 })
      page.drawSvgPath(path, { x: left, y: top, borderColor: COLORS.outline, borderWidth: 1.5 })
    },
  }
}

export function createCaptionedPhoto(
  fonts: Fonts,
  photo: Photo,
  maxWidth: number,
  maxHeight: number,
): { blocks: Block[]; width: number } {
  const image = createImage(photo.image, maxWidth, maxHeight, photo.outline)
  const caption = createText(fonts, photo.caption, TEXT_STYLES.caption, maxWidth, 1)
  return { blocks: [image, createSpacer(2), ...caption], width: image.width }
}

function getCellAspectRatio({ image }: Photo): number {
  return Math.min(
    Math.max(image.width / image.height, MIN_CELL_ASPECT_RATIO),
    MAX_CELL_ASPECT_RATIO,
  )
}

/** Returns the height at which `photos` fill a row of `width`. */
function calculateRowHeight(photos: readonly Photo[], width: number): number {
  const aspectRatioSum = photos.reduce((sum, photo) => sum + getCellAspectRatio(photo), 0)
  return (width - PHOTO_GAP * (photos.length - 1)) / aspectRatioSum
}

function createPhotoRow(fonts: Fonts, photos: readonly Photo[], height: number): Block {
  const columns: Column[] = []
  let left = 0
  for (const photo of photos) {
    const cellWidth = height * getCellAspectRatio(photo)
    columns.push({ left, blocks: createCaptionedPhoto(fonts, photo, cellWidth, height).blocks })
    left += cellWidth + PHOTO_GAP
  }
  return createRow(columns)
}

/** Lays `photos` out in rows that fill `width`, with a spacer above each row. */
export function createPhotoGrid(fonts: Fonts, photos: readonly Photo[], width: number): Block[] {
  const rows: Block[] = []
  let rowPhotos: Photo[] = []
  let rowHeight = MAX_ROW_HEIGHT
  for (const photo of photos) {
    rowPhotos.push(photo)
    if (calculateRowHeight(rowPhotos, width) > MAX_ROW_HEIGHT) continue
    rowHeight = calculateRowHeight(rowPhotos, width)
    rows.push(createPhotoRow(fonts, rowPhotos, rowHeight))
    rowPhotos = []
  }
  if (rowPhotos.length > 0) rows.push(createPhotoRow(fonts, rowPhotos, rowHeight))
  return rows.flatMap((row) => [createSpacer(PHOTO_GAP), row])
}

import type { Page } from "@playwright/test"

import type { TestFile } from "./files"

type WallPhotoOptions = {
  name?: string
  width?: number
  height?: number
  seed?: number
  hasCrack?: boolean
}

// Runs in the page, and returns a base64 JPEG.
function paintWall({
  width,
  height,
  seed,
  hasCrack,
}: Required<Omit<WallPhotoOptions, "name">>): string {
  const canvas = Object.assign(document.createElement("canvas"), { width, height })
  const context = canvas.getContext("2d")
  if (!context) throw new Error("getContext('2d') returned null")
  let state = seed * 7919 + 1
  const getRandom = (): number => (state = (state * 16807) % 2147483647) / 2147483647

  const brickWidth = width / 5
  const courseHeight = brickWidth / 3
  const jointWidth = courseHeight / 7
  context.fillStyle = "#c4bcae"
  context.fillRect(0, 0, width, height)
  for (let course = 0; course * courseHeight < height; course++) {
    for (let x = (-(course % 2) * brickWidth) / 2; x < width; x += brickWidth) {
      context.fillStyle = `hsl(${8 + getRandom() * 14} ${38 + getRandom() * 16}% ${34 + getRandom() * 14}%)`
      context.fillRect(x, course * courseHeight, brickWidth - jointWidth, courseHeight - jointWidth)
    }
  }

  if (hasCrack) {
    context.strokeStyle = "#1c1410"
    context.lineWidth = jointWidth * 0.7
    for (let course = 0; course * courseHeight < height; course++) {
      const x = ((course + 2) * brickWidth) / 2 - jointWidth / 2
      context.lineTo(x, course * courseHeight - jointWidth / 2)
      context.lineTo(x, (course + 1) * courseHeight - jointWidth / 2)
    }
    context.stroke()
  }

  // Grain makes the file compress like a camera's.
  const image = context.getImageData(0, 0, width, height)
  for (let offset = 0; offset < image.data.length; offset += 4) {
    const grain = (getRandom() - 0.5) * 28
    for (let channel = offset; channel < offset + 3; channel++) image.data[channel] += grain
  }
  context.putImageData(image, 0, 0)
  return canvas.toDataURL("image/jpeg", 0.85).replace(/^.*?,/, "")
}

/** Draws a brick wall. The same options give the same picture. */
export async function drawWallPhoto(page: Page, options: WallPhotoOptions = {}): Promise<TestFile> {
  const {
    width = 1200,
    height = 900,
    seed = 1,
    hasCrack = false,
    name = `wall-${seed}.jpg`,
  } = options
  const base64 = await page.evaluate(paintWall, { width, height, seed, hasCrack })
  return { name, mimeType: "image/jpeg", buffer: Buffer.from(base64, "base64") }
}

import sharp from "sharp"
import { describe, expect, test } from "vitest"

import { drawMasonryPicture } from "../../dev/seed/pictures"
import { containsPoint } from "../../test/polygons"
import { analyzePhoto } from "./analyze-photo"
import { SHIPPED_WEIGHTS_DIRECTORY } from "./create-scan-analyzer"
import { loadScanModel } from "./model"

const model = await loadScanModel(SHIPPED_WEIGHTS_DIRECTORY)
const soundWall = await drawMasonryPicture({ material: "brick" })
const crackedWall = await drawMasonryPicture({ material: "brick", defect: "verticalCrack" })

function createSvg(content: string): Buffer {
  return Buffer.from(`<svg width="960" height="720">${content}</svg>`)
}

/** Draws a crack 240 pixels long down from each start point. */
function drawCracks(startPoints: string[]): Promise<Buffer> {
  const zigzag = "l9 17 -6 22 12 19 -14 24 5 18 11 23 -9 16 4 25 -12 20 8 21 -3 18 10 17"
  const paths = startPoints.map(
    (point) => `<path d="M${point}${zigzag}" fill="none" stroke="#15110e" stroke-width="5"/>`,
  )
  return sharp(soundWall)
    .composite([{ input: createSvg(paths.join("")) }])
    .jpeg()
    .toBuffer()
}

function drawHouse(): Promise<Buffer> {
  const windows = [260, 440, 620].flatMap((x) =>
    [280, 450].map(
      (y) =>
        `<rect x="${x}" y="${y}" width="80" height="110" fill="#234" stroke="#fff" stroke-width="8"/>`,
    ),
  )
  const house = `<rect width="960" height="720" fill="#9cc4ee"/><rect y="600" width="960" height="120" fill="#4d7a35"/>
    <rect x="200" y="230" width="560" height="390" fill="#964b38"/><path d="M170 230 480 80 790 230z" fill="#3c3a3b"/>`
  return sharp(createSvg(house + windows.join("")))
    .jpeg()
    .toBuffer()
}

describe("suggestions", () => {
  test("suggests nothing on a sound wall", async () => {
    const analysis = await analyzePhoto(model, soundWall)

    expect(analysis).toEqual({ status: "analyzed", message: null, suggestions: [] })
  })

  test.each(["verticalCrack", "steppedCrack"] as const)(
    "suggests one moderate finding for a %s",
    async (defect) => {
      const photo = await drawMasonryPicture({ material: "brick", defect })

      const { suggestions } = await analyzePhoto(model, photo)

      expect(suggestions).toMatchObject([
        { kind: "crack", title: "Possible crack or open joint", severity: "moderate" },
      ])
    },
  )

  test("outlines the crack where it is drawn", async () => {
    const photo = await drawCracks(["150 20"])

    const { suggestions } = await analyzePhoto(model, photo)

    expect(containsPoint(suggestions[0].outline, { x: 156 / 960, y: 120 / 720 })).toBe(true)
  })

  test("suggests three of five cracks", async () => {
    const photo = await drawCracks(["120 30", "480 30", "820 30", "300 420", "660 420"])

    const { suggestions } = await analyzePhoto(model, photo)

    expect(suggestions).toHaveLength(3)
  })

  test("suggests green growth for moss", async () => {
    const photo = await drawMasonryPicture({ material: "brick", defect: "moss" })

    const { suggestions } = await analyzePhoto(model, photo)

    expect(suggestions).toMatchObject([
      { kind: "green_growth", title: "Possible green growth", severity: "low" },
    ])
  })
})

describe("photo formats", () => {
  test("locates a crack as the photo is displayed after EXIF rotation", async () => {
    const photo = await sharp(await drawCracks(["150 20"]))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .toBuffer()

    const { suggestions } = await analyzePhoto(model, photo)

    expect(suggestions).toMatchObject([{ location: "Upper left of the photo" }])
  })

  test.each([
    ["12 MP JPEG", sharp(crackedWall).resize(4032, 3024)],
    ["grayscale JPEG", sharp(crackedWall).toColourspace("b-w")],
    ["CMYK JPEG", sharp(crackedWall).toColourspace("cmyk")],
    ["PNG with an alpha channel", sharp(crackedWall).ensureAlpha().png()],
  ])("finds the crack in a %s", async (_format, pipeline) => {
    const { suggestions } = await analyzePhoto(model, await pipeline.toBuffer())

    expect(suggestions).toMatchObject([{ kind: "crack" }])
  })
})

describe("photos that are not analyzed", () => {
  test.each([
    ["too_dark", "an underexposed photo", () => sharp(crackedWall).linear(0.1).toBuffer()],
    ["too_blurred", "an unfocused photo", () => sharp(crackedWall).blur(8).toBuffer()],
    ["too_blurred", "a thumbnail", () => sharp(crackedWall).resize(40, 30).toBuffer()],
    ["not_masonry_close_up", "a whole house", drawHouse],
    ["unreadable", "a truncated JPEG", () => crackedWall.subarray(0, crackedWall.length / 2)],
    ["unreadable", "a text file", () => Buffer.from("not a photo")],
    ["unreadable", "an empty file", () => Buffer.alloc(0)],
  ])("reports %s for %s", async (status, _description, createPhoto) => {
    const analysis = await analyzePhoto(model, await createPhoto())

    expect(analysis).toEqual({ status, message: expect.any(String), suggestions: [] })
  })
})

import { strToU8, zipSync } from "fflate"
import sharp from "sharp"
import { expect, test } from "vitest"

import { createImage, createIsoMediaFile, createWavFile } from "../../test/attachments"
import { prepareFile } from "./prepare-file"

const jpeg = await createImage(600, 400).jpeg().toBuffer()
const compoundFile = Buffer.concat([Buffer.from("d0cf11e0a1b11ae1", "hex")], 600)
const DOCX_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
const docx = zipSync({
  "[Content_Types].xml": strToU8(`<Types><Override ContentType="${DOCX_TYPE}.main+xml"/></Types>`),
})

test.each([
  ["wall.jpg", "image/jpeg", jpeg],
  ["wall.png", "image/png", await createImage().png().toBuffer()],
  ["wall.webp", "image/webp", await createImage().webp().toBuffer()],
  ["quote.pdf", "application/pdf", Buffer.from("%PDF-1.7\n")],
  ["quote.docx", DOCX_TYPE, docx],
  ["quote.doc", "application/msword", compoundFile],
  ["notes.txt", "text/plain", Buffer.from("Gate code 4410")],
  ["utf-16.csv", "text/csv", Buffer.from("\ufeffname,phone", "utf16le")],
  ["call.wav", "audio/wav", createWavFile()],
  ["call.mp3", "audio/mpeg", Buffer.concat([Buffer.from("fffb9064", "hex")], 500)],
  ["iphone.m4a", "audio/mp4", createIsoMediaFile("M4A ")],
  ["android.m4a", "audio/mp4", createIsoMediaFile("mp42")],
  ["recorder.m4a", "audio/mp4", createIsoMediaFile("3gp4")],
])("accepts %s as %s", async (fileName, expectedMimeType, content) => {
  const { metadata } = await prepareFile({ fileName, content })

  expect(metadata).toMatchObject({
    fileName,
    mimeType: expectedMimeType,
    byteCount: content.length,
  })
})

test.each([
  ["heic.jpg", "heic_unsupported", createIsoMediaFile("heic")],
  ["walkthrough.mp4", "attachment_type_unsupported", createIsoMediaFile("mp42")],
  ["page.jpg", "attachment_type_unsupported", Buffer.from("<html></html>")],
  ["drawing.svg", "attachment_type_unsupported", Buffer.from("<svg></svg>")],
  ["truncated.jpg", "photo_unreadable", jpeg.subarray(0, jpeg.length / 2)],
  ["empty.pdf", "attachment_empty", Buffer.alloc(0)],
])("refuses %s by name, with %s", async (fileName, expectedCode, content) => {
  await expect(prepareFile({ fileName, content })).rejects.toMatchObject({
    code: expectedCode,
    message: expect.stringContaining(fileName),
  })
})

test("refuses a photo over 110 megapixels from its header", async () => {
  const content = Buffer.from(jpeg)
  const frameHeaderIndex = content.indexOf(Buffer.from("ffc0", "hex"))
  content.writeUInt16BE(10_000, frameHeaderIndex + 5)
  content.writeUInt16BE(11_001, frameHeaderIndex + 7)

  await expect(prepareFile({ fileName: "huge.jpg", content })).rejects.toThrow("111 megapixels")
})

test.each([
  ["../../wall.jpg", "wall.jpg"],
  ['north "wall"\r\n.jpg', "north  wall .jpg"],
  ["wall.pdf", "wall.pdf.jpg"],
  ["...", "file.jpg"],
])("stores a JPEG named %j as %j", async (fileName, expectedFileName) => {
  expect((await prepareFile({ fileName, content: jpeg })).metadata.fileName).toBe(expectedFileName)
})

// For each EXIF orientation, the stored corner that a viewer shows at the top left.
test.each([
  [1, "northwest"],
  [2, "northeast"],
  [3, "southeast"],
  [4, "southwest"],
  [5, "northwest"],
  [6, "southwest"],
  [7, "southeast"],
  [8, "northeast"],
])("turns every rendition upright for orientation %i", async (orientation, gravity) => {
  const marker = await createImage(20, 20, "black").png().toBuffer()
  const [storedWidth, storedHeight] = orientation >= 5 ? [60, 90] : [90, 60]
  const content = await createImage(storedWidth, storedHeight, "white")
    .composite([{ input: marker, gravity }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer()

  const { metadata, renditions } = await prepareFile({ fileName: "wall.jpg", content })

  expect(metadata).toMatchObject({ width: 90, height: 60 })
  for (const name of ["thumbnail", "print", "display"]) {
    const { data, info } = await sharp(renditions[name]).raw().toBuffer({ resolveWithObject: true })
    expect(info).toMatchObject({ width: 90, height: 60 })
    expect(data[0]).toBeLessThan(50)
  }
})

test("leaves GPS tags out of every rendition", async () => {
  const content = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "39/1 55/1 16/1" } })
    .jpeg()
    .toBuffer()

  const { renditions } = await prepareFile({ fileName: "wall.jpg", content })

  const hasExif = [content, ...Object.values(renditions)].map((image) => image.includes("Exif"))
  expect(hasExif).toEqual([true, false, false, false])
})

test("shows a transparent PNG on white", async () => {
  const content = await createImage().ensureAlpha(0).png().toBuffer()

  const { renditions } = await prepareFile({ fileName: "logo.png", content })

  expect((await sharp(renditions.print).stats()).channels.map((channel) => channel.min)).toEqual([
    255, 255, 255,
  ])
})

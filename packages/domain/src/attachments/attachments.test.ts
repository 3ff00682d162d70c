import { expect, test } from "vitest"

import { getAttachmentKind, getAttachmentRefusal, MAX_ATTACHMENT_BYTE_COUNT } from "."

test.each([
  ["IMG_0042.JPG", "photo"],
  ["quote.final.pdf", "document"],
  ["voicemail.m4a", "audio"],
  ["jpg", null],
])("reads the kind of %s as %s", (fileName, expectedKind) => {
  expect(getAttachmentKind(fileName)).toBe(expectedKind)
})

test("accepts a file of exactly the size limit", () => {
  expect(
    getAttachmentRefusal({ fileName: "call.wav", byteCount: MAX_ATTACHMENT_BYTE_COUNT }),
  ).toBeNull()
})

test("refuses a file one byte over the limit, naming both sizes", () => {
  const refusal = getAttachmentRefusal({
    fileName: "call.wav",
    byteCount: MAX_ATTACHMENT_BYTE_COUNT + 1,
  })

  expect(refusal).toBe('"call.wav" is 50.1 MB. A file can be up to 50 MB.')
})

test.each([
  ["wall.HEIC", 10, /HEIC photo/],
  ["walkthrough.mov", 10, /can't be attached/],
  ["notes.txt", 0, /is empty/],
])("refuses %s with its cause", (fileName, byteCount, expectedMessage) => {
  expect(getAttachmentRefusal({ fileName, byteCount })).toMatch(expectedMessage)
})

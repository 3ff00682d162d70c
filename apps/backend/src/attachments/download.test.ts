import { addDays } from "date-fns"
import sharp from "sharp"
import { beforeAll, expect, test } from "vitest"

import {
  createImage,
  createLeadOwner,
  createWavFile,
  downloadAttachment,
  fetchSignedUrl,
  getAttachmentUrl,
  uploadAttachment,
} from "../../test/attachments"
import { createAttachmentLink } from "./files"

const photoContent = await createImage(2400, 1800).png().toBuffer()
const audioContent = createWavFile(5000)
let client, companyId, photo, audio

beforeAll(async () => {
  const company = await createLeadOwner()
  client = company.client
  companyId = company.companyId
  photo = await uploadAttachment(client, {
    ...company.owner,
    fileName: "wall.png",
    content: photoContent,
  })
  audio = await uploadAttachment(client, {
    ...company.owner,
    fileName: "Nguyễn call.wav",
    content: audioContent,
  })
})

function createPhotoLink(expiresAt) {
  return createAttachmentLink(client.server.dependencies.config, {
    companyId,
    attachmentId: photo.id,
    variant: "display",
    expiresAt,
  })
}

test("serves the original bytes inline, with nosniff", async () => {
  const { bytes, headers } = await downloadAttachment(client, photo.id)

  expect(bytes.equals(photoContent)).toBe(true)
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "image/png",
    "x-content-type-options": "nosniff",
  })
  expect(headers.has("content-disposition")).toBe(false)
})

test.each([
  ["thumbnail", 480],
  ["display", 2048],
])("serves the %s as a JPEG %i pixels wide", async (variant, expectedWidth) => {
  const { bytes } = await downloadAttachment(client, photo.id, variant)

  expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", width: expectedWidth })
})

test("serves a file that is not an image as a download with its name", async () => {
  const { headers } = await downloadAttachment(client, audio.id)

  expect(headers.get("content-disposition")).toMatch(
    /^attachment;.*UTF-8''Nguy%E1%BB%85n%20call\.wav$/,
  )
})

test("serves a byte range", async () => {
  const url = await getAttachmentUrl(client, audio.id)

  const { status, headers, bytes } = await fetchSignedUrl(client, url, { range: "bytes=8-11" })

  expect([status, headers.get("content-range"), bytes.toString()]).toEqual([
    206,
    "bytes 8-11/5000",
    "WAVE",
  ])
})

test("refuses a range past the end of the file", async () => {
  const url = await getAttachmentUrl(client, audio.id)

  expect((await fetchSignedUrl(client, url, { range: "bytes=5000-" })).status).toBe(416)
})

test("refuses a thumbnail of audio", async () => {
  expect((await client.get(`/attachments/${audio.id}/url?variant=thumbnail`)).status).toBe(422)
})

test.each([
  ["id", (url) => url.replace(photo.id, audio.id)],
  ["variant", (url) => url.replace("thumbnail", "original")],
  ["company", (url) => url.replace(companyId, photo.id)],
  ["expiry", (url) => url.replace("expires=", "expires=9")],
  ["signature", (url) => url.replace(/&signature=.*/, "")],
])("answers 403 to a URL with an altered %s", async (_part, alterUrl) => {
  const url = await getAttachmentUrl(client, photo.id, "thumbnail")

  expect((await fetchSignedUrl(client, alterUrl(url))).status).toBe(403)
})

test("serves an absolute link until it expires", async () => {
  expect((await fetch(createPhotoLink(addDays(Date.now(), 30)))).status).toBe(200)
})

test("answers 403 to an expired link", async () => {
  expect((await fetch(createPhotoLink(addDays(Date.now(), -1)))).status).toBe(403)
})

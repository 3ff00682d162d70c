import sharp from "sharp"
import { expect, test } from "vitest"

import { drawMasonryPicture } from "../../dev/seed/pictures"
import {
  createImage,
  createIsoMediaFile,
  sendUpload,
  uploadAttachment,
} from "../../test/attachments"
import { analyzeScan, createDraftScan } from "../../test/scans"

const crackedWall = await drawMasonryPicture({ material: "brick", defect: "steppedCrack" })

test("finds the crack beside a photo that is too dark to analyze", async () => {
  const { client, scanId, photoOwner } = await createDraftScan(0)
  await uploadAttachment(client, {
    ...photoOwner,
    content: await createImage(800, 600, "#030303").jpeg().toBuffer(),
  })
  await uploadAttachment(client, { ...photoOwner, content: crackedWall })

  const { photos, findings } = await analyzeScan(client, scanId)

  expect(photos).toMatchObject([
    { analysis: { status: "too_dark" } },
    { analysis: { status: "analyzed" } },
  ])
  expect(findings[0].title).toBe("Possible crack or open joint")
})

test("outlines the same region when the photo is stored sideways with an EXIF orientation", async () => {
  const { client, scanId, photoOwner } = await createDraftScan(0)
  const sidewaysWall = await sharp(crackedWall)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer()
  const uploads = [
    await uploadAttachment(client, { ...photoOwner, content: crackedWall }),
    await uploadAttachment(client, { ...photoOwner, content: sidewaysWall }),
  ]

  const { findings } = await analyzeScan(client, scanId)

  const [uprightLeft, sidewaysLeft] = uploads.map(({ id }) => {
    const views = findings
      .flatMap((finding) => finding.photos)
      .filter((view) => view.attachmentId === id)
    return Math.min(...views.flatMap((view) => view.outline).map(({ x }) => x))
  })
  expect(Math.abs(uprightLeft - sidewaysLeft)).toBeLessThan(0.1)
})

test.each([
  { name: "corrupt", content: crackedWall.subarray(0, 100), code: "photo_unreadable" },
  { name: "HEIC", content: createIsoMediaFile("heic"), code: "heic_unsupported" },
  {
    name: "oversized",
    content: Buffer.concat([crackedWall], 51 * 1024 * 1024),
    code: "attachment_too_large",
  },
])("refuses a $name photo and still analyzes the other", async ({ content, code }) => {
  const { client, scanId, photoOwner } = await createDraftScan(0)
  await uploadAttachment(client, { ...photoOwner, content: crackedWall })

  const { body } = await sendUpload(client, { ...photoOwner, content })

  expect(body.code).toBe(code)
  expect((await analyzeScan(client, scanId)).photos).toMatchObject([
    { analysis: { status: "analyzed" } },
  ])
})

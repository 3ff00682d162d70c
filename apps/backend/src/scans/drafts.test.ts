import { randomUUID } from "node:crypto"

import { describe, expect, test } from "vitest"

import { sendUpload } from "../../test/attachments"
import { createAuthenticatedClient, requireSuccess } from "../../test/client"
import { createProperty } from "../../test/records"
import { createDraftScan, getScan, sendSection } from "../../test/scans"

describe("creating and deleting", () => {
  test("lists a draft in the change feed with its sections and photos", async () => {
    const { client, scanId, photos } = await createDraftScan()

    const { body } = await client.get("/sync/changes?wait=false")

    expect(body.summaries.scan).toMatchObject([
      { id: scanId, status: "draft", sectionNames: ["Chimney A"], photoIds: [photos[0].id] },
    ])
  })

  test("refuses a new scan without a plan", async () => {
    const client = await createAuthenticatedClient("field")
    const property = await createProperty(client)

    const response = await client.post("/scans", { id: randomUUID(), propertyId: property.id })

    expect(response).toMatchObject({ status: 402, body: { code: "plan_required" } })
  })

  test("returns the existing scan for a repeated id after the plan expired", async () => {
    const { client, scanId, propertyId, changePlan } = await createDraftScan()
    await changePlan({ state: "expired" })

    const { body } = await client.post("/scans", { id: scanId, propertyId })

    expect(body.photos).toHaveLength(1)
  })

  test("answers 404 for an unknown property", async () => {
    const { client } = await createDraftScan(0)

    const response = await client.post("/scans", { id: randomUUID(), propertyId: randomUUID() })

    expect(response.status).toBe(404)
  })

  test("refuses a reviewer a scan's photo", async () => {
    const { reviewer, photos } = await createDraftScan()

    expect((await reviewer.get(`/attachments/${photos[0].id}/url?variant=original`)).status).toBe(
      403,
    )
  })

  test("deletes a draft's photos with it", async () => {
    const { client, scanId, photos } = await createDraftScan()

    await requireSuccess(client.delete(`/scans/${scanId}`))

    expect((await client.get(`/attachments/${photos[0].id}/url?variant=original`)).status).toBe(404)
  })
})

describe("sections", () => {
  test("refuses a blank name", async () => {
    const { client, scanId } = await createDraftScan(0)

    expect((await sendSection(client, scanId, "  ")).body.code).toBe("validation_failed")
  })

  test("accepts one of two concurrent names that differ only in case", async () => {
    const { client, scanId } = await createDraftScan(0)

    const responses = await Promise.all(
      ["Porch", "PORCH"].map((name) => sendSection(client, scanId, name)),
    )

    expect(responses.map(({ status }) => status)).toEqual(expect.arrayContaining([200, 409]))
  })

  test("renames a section", async () => {
    const { client, scanId, section } = await createDraftScan(0)

    await sendSection(client, scanId, "Chimney B", section.id)

    expect((await getScan(client, scanId)).sections).toMatchObject([{ name: "Chimney B" }])
  })

  test("deletes a section's photos with it", async () => {
    const { client, scanId, section } = await createDraftScan()

    await client.delete(`/scans/${scanId}/sections/${section.id}`)

    expect(await getScan(client, scanId)).toMatchObject({ sections: [], photos: [] })
  })

  test("moves a photo to another section", async () => {
    const { client, scanId, photos } = await createDraftScan()
    const { id: sectionId } = await requireSuccess(sendSection(client, scanId, "Front Steps"))

    await client.patch(`/scans/${scanId}/photos/${photos[0].id}`, { sectionId })

    expect((await getScan(client, scanId)).photos).toMatchObject([{ sectionId }])
  })

  test("refuses a photo for a section that the scan does not have", async () => {
    const { client, photoOwner } = await createDraftScan(0)

    const { body } = await sendUpload(client, { ...photoOwner, groupId: randomUUID() })

    expect(body.code).toBe("scan_section_missing")
  })
})

describe("photo limit", () => {
  test("holds under concurrent uploads", async () => {
    const { client, scanId, photoOwner, changePlan } = await createDraftScan(0)
    await changePlan({ planCode: "solo" })

    const responses = await Promise.all(
      Array.from({ length: 14 }, () => sendUpload(client, photoOwner)),
    )

    expect(responses.filter(({ body }) => body.code === "scan_limit_reached")).toHaveLength(4)
    expect((await getScan(client, scanId)).photos).toHaveLength(10)
  })

  test("refuses a photo after the plan expired", async () => {
    const { client, photoOwner, changePlan } = await createDraftScan(0)
    await changePlan({ state: "expired" })

    expect((await sendUpload(client, photoOwner)).body.code).toBe("plan_required")
  })

  test("is checked again at submit, after a downgrade", async () => {
    const { client, scanId, changePlan } = await createDraftScan(11)
    await changePlan({ planCode: "solo" })

    const { body } = await client.post(`/scans/${scanId}/submit`)

    expect(body.detail).toBe("Your plan allows 10 photos per scan. Remove 1.")
  })

  test("refuses a submit after the plan expired", async () => {
    const { client, scanId, changePlan } = await createDraftScan()
    await changePlan({ state: "expired" })

    expect((await client.post(`/scans/${scanId}/submit`)).body.code).toBe("plan_required")
  })

  test("refuses a submit without photos", async () => {
    const { client, scanId } = await createDraftScan(0)

    expect((await client.post(`/scans/${scanId}/submit`)).body.code).toBe("scan_incomplete")
  })
})

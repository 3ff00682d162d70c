import { randomUUID } from "node:crypto"

import { expect, type Locator, type Page } from "@playwright/test"
import { CURRENT_QA_TEMPLATE } from "@wythe/domain/qa"

import type { ApiClient } from "./api-client"

export const ITEM_CODES = CURRENT_QA_TEMPLATE.items.map((item) => item.code)

/** Creates a record in which each of `passedItemCodes` is Pass, and returns its id. */
export async function createQaRecord(
  api: ApiClient,
  passedItemCodes: string[] = [],
): Promise<string> {
  const property = await api.post("/properties", {
    id: randomUUID(),
    address: "7 Kiln Way, Media, PA 19063",
  })
  const id = randomUUID()
  await api.post("/qa-records", { id, propertyId: property.id, projectName: "Kiln Way wall" })
  const change = { field: "result", value: "pass" }
  const edits = passedItemCodes.map((itemCode) => ({ id: randomUUID(), itemCode, change }))
  if (edits.length > 0) await api.post(`/qa-records/${id}/responses`, { edits })
  return id
}

export async function createClosedQaRecord(adminApi: ApiClient): Promise<string> {
  const id = await createQaRecord(adminApi, ITEM_CODES)
  const { revision } = await adminApi.get(`/qa-records/${id}`)
  for (const kind of ["qc", "owner"]) {
    const approval = {
      kind,
      revision,
      signerName: "Walter Brandt",
      signature: "M20 200L300 40L560 220",
    }
    await adminApi.post(`/qa-records/${id}/approvals`, { id: randomUUID(), ...approval })
  }
  await adminApi.post(`/qa-records/${id}/close`, { revision })
  return id
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name })
}

export function getAnswer(page: Page, itemCode: string, label: "Pass" | "Fail" | "N/A"): Locator {
  return page
    .getByRole("radiogroup", { name: new RegExp(`^${itemCode} `) })
    .getByRole("radio", { name: label })
}

/** Moves to the next unanswered item, which is `itemCode`, and passes it. */
export async function passNextItem(page: Page, itemCode: string): Promise<void> {
  await getButton(page, "Next unanswered").click()
  await getAnswer(page, itemCode, "Pass").click()
  await expect(getAnswer(page, itemCode, "Pass")).toBeChecked()
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole("img", { name: "Signature box" })
  await pad.hover({ position: { x: 50, y: 100 } })
  const box = await pad.boundingBox()
  if (!box) throw new Error("The signature box has no bounding box")
  await page.mouse.down()
  for (let step = 0; step < 30; step++)
    await page.mouse.move(
      box.x + 50 + step * 8 + 14 * Math.sin(step),
      box.y + 75 + 28 * Math.cos(step),
    )
  await page.mouse.up()
}

export async function signApproval(
  page: Page,
  label: "QC approval" | "Owner approval",
): Promise<void> {
  await getButton(page, `${label} is missing`).click()
  await page.getByLabel("Signer’s name").fill("Walter Brandt")
  await drawSignature(page)
  await getButton(page, /^Approve$/).click()
  await expect(page.getByRole("img", { name: "Signature box" })).toBeHidden()
}

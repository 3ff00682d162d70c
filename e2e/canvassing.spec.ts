import type { Page } from "@playwright/test"

import { expect, expectAccessible, goOffline, goOnline, test } from "./support"

const DOOR_COUNT = 20
const OUTCOME_LABELS = ["No answer", "Not interested", "Interested"]

async function startOnOrchardLane(page: Page, houseNumber: string) {
  await page.getByRole("button", { name: "Add lead" }).tap()
  await page.getByRole("button", { name: /^Canvass/ }).tap()
  await page.getByLabel("Street", { exact: true }).fill("Orchard Lane")
  await page.getByLabel("Town, state and ZIP").fill("Media, PA 19063")
  await page.getByRole("button", { name: "Start canvassing" }).tap()
  await page.getByRole("textbox", { name: "House number" }).fill(houseNumber)
}

test("logs 20 doors offline at one tap each, and the server gets each exactly once", async ({
  page,
  openApp,
  api,
}) => {
  await openApp("/leads")
  await expect(page.getByText("No leads yet")).toBeVisible()
  await goOffline(page)
  await startOnOrchardLane(page, "400")

  for (let index = 0; index < DOOR_COUNT; index += 1) {
    await expect(page.getByRole("textbox", { name: "House number" })).toHaveValue(
      String(400 + 2 * index),
    )
    await page
      .getByRole("button", { name: OUTCOME_LABELS[index % OUTCOME_LABELS.length], exact: true })
      .tap()
  }
  await expect(page.getByText("20 doors today")).toBeVisible()
  await page.reload()
  await goOnline(page)

  const expectedDoors = Array.from(
    { length: DOOR_COUNT },
    (_, index) => `${400 + 2 * index} Orchard Lane, Media, PA 19063: 1 visit`,
  )
  await expect(async () => {
    const { summaries } = await api.get("/sync/changes?wait=false")
    const doors: string[] = []
    for (const { id, address } of summaries.property)
      doors.push(`${address}: ${(await api.get(`/properties/${id}`)).visits.length} visit`)
    expect(doors.toSorted()).toEqual(expectedDoors)
  }).toPass()
})

test("street mode has no serious accessibility violation", async ({ page, openApp }) => {
  await openApp("/leads")
  await startOnOrchardLane(page, "400")

  await expectAccessible(page)
})

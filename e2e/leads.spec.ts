import { randomUUID } from "node:crypto"

import type { Page } from "@playwright/test"

import { expect, expectAccessible, goOffline, goOnline, test, VIEWPORTS } from "./support"
import type { ApiClient } from "./support/api-client"

const LEAD_URL_PATTERN = /\/leads\/[0-9a-f-]{36}$/

function createLead(api: ApiClient, name = "Rachel Whitcomb") {
  return api.post("/leads", { id: randomUUID(), source: "phone", name })
}

async function enterPhoneNumber(page: Page, phone: string): Promise<void> {
  await page.getByRole("button", { name: "Add lead" }).click()
  await page.getByRole("button", { name: "Phone Entry", exact: true }).click()
  await page.getByRole("textbox", { name: "Phone number" }).pressSequentially(phone)
}

test("acceptance 1: a new number creates a prospect, and the same number opens it again", async ({
  page,
  api,
  openApp,
}) => {
  await openApp("/leads")
  await expect(page.getByText("No leads yet")).toBeVisible()

  await enterPhoneNumber(page, "6105550142")
  await page.getByRole("button", { name: "Create prospect" }).click()
  await expect(page.getByRole("heading", { name: "(610) 555-0142" })).toBeVisible()
  await expect(page.getByRole("radio", { name: "Prospect", exact: true })).toBeChecked()
  await expect(page).toHaveURL(LEAD_URL_PATTERN)
  const leadUrl = page.url()

  await page.getByRole("button", { name: "Back" }).click()
  await enterPhoneNumber(page, "6105550142")
  await page.getByRole("button", { name: "Open lead" }).click()

  await expect(page).toHaveURL(leadUrl)
  await expect
    .poll(async () => (await api.get("/leads")).items)
    .toMatchObject([{ phoneE164: "+16105550142", type: "prospect" }])
})

test("acceptance 11: an offline note shows pending sync, and uploads once online", async ({
  page,
  api,
  openApp,
}) => {
  const lead = await createLead(api)
  const note = "Wants the quote by Friday"
  const pendingLabel = page.getByText("pending sync").filter({ visible: true })
  await openApp(`/leads/${lead.id}`)
  await page.getByRole("tab", { name: "Notes" }).click()

  await goOffline(page)
  await page.getByRole("textbox", { name: "Add a note" }).fill(note)
  await page.getByRole("button", { name: "Save note" }).click()
  await expect(pendingLabel).toBeVisible()
  await goOnline(page)

  await expect(pendingLabel).toBeHidden()
  await expect(page.getByText(note)).toBeVisible()
  const { activities } = await api.get(`/leads/${lead.id}`)
  expect(activities).toContainEqual(expect.objectContaining({ kind: "note", body: note }))
})

test("the browser's back button returns from a lead to the list", async ({
  page,
  api,
  openApp,
}) => {
  await createLead(api)
  await openApp("/leads")
  await page.getByRole("button", { name: /Rachel Whitcomb/ }).click()
  await expect(page).toHaveURL(LEAD_URL_PATTERN)

  await page.goBack()

  await expect(page).toHaveTitle("Leads · Wythe")
})

test("the page title names the open lead", async ({ page, api, openApp }) => {
  const lead = await createLead(api)

  await openApp(`/leads/${lead.id}`)

  await expect(page).toHaveTitle("Rachel Whitcomb · Wythe")
})

test("a reload keeps the open tab and the note's draft", async ({ page, api, openApp }) => {
  const lead = await createLead(api)
  const noteField = page.getByRole("textbox", { name: "Add a note" })
  await openApp(`/leads/${lead.id}`)
  await page.getByRole("tab", { name: "Notes" }).click()
  await noteField.fill("Half a thought")
  await expect(page).toHaveURL(/tab=notes/)

  await page.reload()

  await expect(noteField).toHaveValue("Half a thought")
})

test("a lead that is qualified on a phone shows as qualified in the split view", async ({
  page,
  api,
  openApp,
  openDevice,
}) => {
  const lead = await createLead(api)
  const desktop = await openDevice({ path: `/leads/${lead.id}`, viewport: VIEWPORTS.desktop })
  await openApp(`/leads/${lead.id}`)

  await page.getByRole("switch", { name: "Qualified" }).click()

  await expect(desktop.getByRole("switch", { name: "Qualified" })).toBeChecked()
  await expect(desktop.getByRole("button", { name: /Rachel Whitcomb/ })).toContainText("Qualified")
})

test("the Leads list and a lead have no accessibility violations", async ({
  page,
  api,
  openApp,
}) => {
  await createLead(api)
  const row = page.getByRole("button", { name: /Rachel Whitcomb/ })
  await openApp("/leads")
  await expect(row).toBeVisible()
  await expectAccessible(page)

  await row.click()

  await expect(page.getByText(/Lead created/)).toBeVisible()
  await expectAccessible(page)
})

test("a list that another screen covers keeps rendering only a window of its rows", async ({
  page,
  api,
  openApp,
}) => {
  const leadCount = 60
  for (let index = 0; index < leadCount; index++) await createLead(api, `Neighbor ${index}`)
  await openApp("/leads")

  await page
    .getByRole("button", { name: /Neighbor/ })
    .first()
    .click()
  await expect(page.getByText(/Lead created/)).toBeVisible()

  expect(await page.getByText(/^Neighbor/).count()).toBeLessThan(leadCount / 2)
})

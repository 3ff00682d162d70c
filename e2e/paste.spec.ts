import { randomUUID } from "node:crypto"

import type { Locator, Page } from "@playwright/test"

import { expect, expectAccessible, goOffline, test } from "./support"
import { CONVERSATION, extractConversation } from "./support/paste"

function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true })
}

function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true })
}

test("acceptance 2: a pasted conversation fills the fields, and only Confirm adds the lead", async ({
  page,
  api,
  openApp,
}) => {
  await openApp("/leads")
  await getButton(page, "Add lead").click()
  await getButton(page, "Paste Conversation").click()

  await extractConversation(page)

  await expect(getField(page, "Name")).toHaveValue("Naomi Kessler")
  await expect(getField(page, "Phone number")).toHaveValue("(215) 555-0121")
  await expect(getField(page, "Email")).toHaveValue("nkessler@example.com")
  await expect(getField(page, "Address")).toHaveValue("62 Bent Road, Wyncote, PA 19095")
  await expect(getField(page, "Work request")).toHaveValue(/mortar on our chimney/)
  await expect(getField(page, "Notes")).toHaveValue("Gate code is 4418")
  await expectAccessible(page)
  expect((await api.get("/leads")).items).toHaveLength(0)

  await getButton(page, "Confirm").click()

  await expect(page.getByRole("heading", { name: "Naomi Kessler" })).toBeVisible()
  await expect
    .poll(async () => (await api.get("/leads")).items)
    .toEqual([expect.objectContaining({ source: "paste", propertyId: expect.any(String) })])
})

test("adds the conversation to the lead with the same phone", async ({ page, api, openApp }) => {
  const lead = await api.post("/leads", { id: randomUUID(), source: "phone", phone: "2155550121" })
  await openApp("/leads/paste")
  await extractConversation(page)

  await getButton(page, "Add to lead").click()

  await expect
    .poll(async () => (await api.get(`/leads/${lead.id}`)).activities)
    .toContainEqual(expect.objectContaining({ body: `Pasted conversation\n${CONVERSATION}` }))
  expect((await api.get("/leads")).items).toEqual([
    expect.objectContaining({ name: "Naomi Kessler" }),
  ])
})

test("saves nothing on Discard", async ({ page, api, openApp }) => {
  await openApp("/leads/paste")
  await extractConversation(page)

  await getButton(page, "Discard").click()
  await getButton(page, "Discard conversation").click()

  await expect(page.getByText("No leads yet")).toBeVisible()
  expect((await api.get("/leads")).items).toEqual([])
})

test("returns to the pasted text for editing", async ({ page, openApp }) => {
  await openApp("/leads/paste")
  await extractConversation(page)

  await page.getByRole("button", { name: /^Conversation/ }).click()
  await getButton(page, "Edit conversation").click()
  await getButton(page, "Edit").click()

  await expect(getField(page, "Conversation")).toHaveValue(CONVERSATION)
})

test("disables Extract offline", async ({ page, openApp }) => {
  await openApp("/leads/paste")
  await getField(page, "Conversation").fill(CONVERSATION)

  await goOffline(page)

  await expect(page.getByText("Needs connection")).toBeVisible()
  await expect(page.getByRole("button", { name: "Extract" })).toBeDisabled()
})

test("shows the stand-in's canned reply", async ({ page, company, devConsole, openApp }) => {
  await devConsole.post("/extractor/switches/reply", { mode: "canned", scope: company.companyId })
  await openApp("/leads/paste")

  await extractConversation(page)

  await expect(getField(page, "Name")).toHaveValue("Harriet Boone")
})

test("offers a blank form when the extractor fails", async ({
  page,
  company,
  devConsole,
  openApp,
}) => {
  await devConsole.post("/extractor/switches/reply", { mode: "fail", scope: company.companyId })
  await openApp("/leads/paste")
  await extractConversation(page)

  await getButton(page, "Fill in the details yourself").click()

  await expect(getField(page, "Name")).toHaveValue("")
})

import { captureScreen, expect, goOffline, test } from "../support"
import { CONVERSATION, extractConversation } from "../support/paste"

test.use({ seed: "sample" })

test("Paste Conversation", async ({ page, openApp }) => {
  await openApp("/leads/paste")
  await expect(page.getByText("Turn messages into a lead")).toBeVisible()
  await captureScreen(page, "paste-empty")
  await extractConversation(page)
  await expect(page.getByText("Create the property")).toBeVisible()
  await captureScreen(page, "paste-review", { allSizes: true })
  await page.getByRole("textbox", { name: "Phone number" }).fill("6105550142")
  await expect(page.getByText("Already in your leads")).toBeVisible()
  await captureScreen(page, "paste-known-phone")
  await page.getByRole("button", { name: "Add to lead" }).click()
  await page.getByText(CONVERSATION).scrollIntoViewIfNeeded()
  await captureScreen(page, "paste-saved")
})

test("Paste Conversation offline", async ({ page, openApp }) => {
  await openApp("/leads/paste")
  await page.getByRole("textbox", { name: "Conversation" }).fill(CONVERSATION)
  await goOffline(page)
  await expect(page.getByText("Needs connection")).toBeVisible()
  await captureScreen(page, "paste-offline")
})

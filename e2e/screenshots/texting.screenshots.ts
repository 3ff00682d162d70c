import type { Page } from "@playwright/test"

import { captureScreen, expect, goOffline, test } from "../support"
import {
  createTextableLead,
  findLeadId,
  getComposer,
  sendText,
  setReplyMode,
} from "../support/texting"

test.use({ seed: "sample", role: "admin" })

async function captureWhenShown(
  page: Page,
  text: string | RegExp,
  name: string,
  allSizes = false,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeInViewport()
  await captureScreen(page, name, { allSizes })
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).click()
}

test("Texts", async ({ page, api, company, openApp }) => {
  await openApp("/leads")
  await captureWhenShown(page, "New text", "texts-unread")
  await setReplyMode("gateway", company, "undelivered")
  await page.goto(`/leads/${await findLeadId(api, "Rachel Whitcomb")}?tab=texts`)
  await sendText(page, "Great, see you then.")
  await captureWhenShown(page, /^Not delivered/, "texts-thread", true)
  await pressButton(page, "Templates and opt-out")
  await captureWhenShown(page, "They asked you not to text them", "texts-templates")
  await setReplyMode("gateway", company, "drop")
  await pressButton(page, "Follow up")
  await expect(getComposer(page)).toHaveValue(/Hi Rachel/)
  await pressButton(page, "Send text")
  await expect(getComposer(page)).toHaveValue("")
  await getComposer(page).fill("I can also do Friday if that is easier for you.")
  await captureWhenShown(page, /^Unconfirmed/, "texts-unconfirmed")
  await goOffline(page)
  await captureWhenShown(page, "Needs connection", "texts-offline")
})

test("Texts without sending", async ({ page, api, openApp }) => {
  await openApp(`/leads/${await createTextableLead(api)}?tab=texts`)
  await captureWhenShown(page, "No texts yet", "texts-empty")
  await page.goto(`/leads/${await findLeadId(api, "Linh Nguyễn")}?tab=texts`)
  await captureWhenShown(page, /This number opted out/, "texts-opted-out")
  await api.delete("/texting/line")
  await page.goto(`/leads/${await findLeadId(api, "Tom O’Rourke")}?tab=texts`)
  await captureWhenShown(page, "Sending is off", "texts-sending-off")
})

test("Handoff", async ({ page, api, company, openApp }) => {
  const lead = await api.get(`/leads/${await findLeadId(api, "Rachel Whitcomb")}`)
  await setReplyMode("crm", company, "fail")
  await openApp(`/leads/${lead.id}`)
  await pressButton(page, "Hand off to CRM")
  await captureWhenShown(page, "The CRM answered with error 500.", "handoff-failed")
  await setReplyMode("crm", company, "off")
  await pressButton(page, /Handoff failed.*Retry/)
  await captureWhenShown(page, "Send again", "handoff-sent")
  const { inspections } = await api.get<{ inspections: { reportId: string | null }[] }>(
    `/properties/${lead.propertyId}`,
  )
  await page.goto(`/reports/${inspections.find(({ reportId }) => reportId)?.reportId}`)
  await captureWhenShown(page, "Hand off to CRM", "handoff-report")
})

test("Texting settings", async ({ page, api, openApp }) => {
  await openApp("/more/texting")
  await captureWhenShown(page, "Incoming message URL", "texting-settings", true)
  await page.getByText("Disconnect line").scrollIntoViewIfNeeded()
  await captureWhenShown(page, "Disconnect line", "texting-settings-end")
  await pressButton(page, /^Introduction/)
  await captureWhenShown(page, "Save template", "texting-template")
  await api.delete("/texting/line")
  await page.goto("/more/texting")
  await captureWhenShown(page, "Connect a line", "texting-empty")
  await pressButton(page, "Connect a line")
  await captureWhenShown(page, "Save line", "texting-line")
})

test("CRM settings", async ({ page, api, openApp }) => {
  const { webhookUrl } = await api.get("/crm")
  await api.delete("/crm/connection")
  await openApp("/more/crm")
  await captureWhenShown(page, "Connect a CRM", "crm-empty")
  await pressButton(page, "Connect a CRM")
  await page.getByRole("textbox", { name: "Webhook URL" }).fill(webhookUrl)
  await pressButton(page, "Save")
  await pressButton(page, /^Send a test/)
  await captureWhenShown(page, "The CRM accepted the test", "crm-settings")
})

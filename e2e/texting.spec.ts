import { expect, expectAccessible, goOffline, test } from "./support"
import { createApiClient } from "./support/api-client"
import {
  createTextableLead,
  findLeadId,
  getComposer,
  listGatewayTexts,
  receiveText,
  reportStatus,
  sendText,
  setReplyMode,
  waitForGatewaySid,
} from "./support/texting"

test.use({ seed: "sample" })

test("acceptance 4: without a line, Texts shows the history and a banner, and no composer", async ({
  page,
  api,
  company,
  openApp,
}) => {
  await createApiClient(company.logins.admin.token).delete("/texting/line")
  await openApp(`/leads/${await findLeadId(api, "Rachel Whitcomb")}`)

  await page.getByRole("tab", { name: "Texts" }).click()

  await expect(page.getByText("Thursday works", { exact: true })).toBeVisible()
  await expect(page.getByText("Sending is off")).toBeVisible()
  await expect(getComposer(page)).toHaveCount(0)
})

test("acceptance 5: a text moves from queued to sent to delivered with the gateway's callbacks", async ({
  page,
  api,
  company,
  openApp,
}) => {
  await setReplyMode("gateway", company, "hold")
  await openApp(`/leads/${await createTextableLead(api)}?tab=texts`)

  await sendText(page, "See you Thursday")
  await expect(page.getByText(/^Queued/)).toBeVisible()
  const sid = await waitForGatewaySid(company, "See you Thursday")
  await reportStatus(sid, "sent")
  await expect(page.getByText(/^Sent ·/)).toBeVisible()
  await reportStatus(sid, "delivered")

  await expect(page.getByText(/^Delivered/)).toBeVisible()
  await expect(getComposer(page)).toHaveValue("")
})

test("a refused text shows its reason, and Retry delivers it", async ({
  page,
  api,
  company,
  openApp,
}) => {
  await setReplyMode("gateway", company, "refuse")
  await openApp(`/leads/${await createTextableLead(api)}?tab=texts`)
  await sendText(page, "See you Thursday")
  await expect(page.getByText("The gateway refused it: Account suspended")).toBeVisible()
  await expectAccessible(page)
  await setReplyMode("gateway", company, "off")

  await page.getByRole("button", { name: "Retry" }).click()

  await expect(page.getByText(/^Delivered/)).toBeVisible()
  expect(await listGatewayTexts(company)).toHaveLength(2)
})

test("a text from an unknown number is an unread prospect until its thread is read", async ({
  page,
  company,
  openApp,
}) => {
  await openApp("/leads")
  const row = page.getByRole("button", { name: /\(484\) 555-0191/ })
  await receiveText(company, "Do you repair chimneys?")
  await expect(row).toContainText("New text")

  await row.click()
  await page.getByRole("tab", { name: "Texts" }).click()
  await expect(page.getByText("Do you repair chimneys?", { exact: true })).toBeVisible()
  await page.getByRole("button", { name: "Back" }).click()

  await expect(row).not.toContainText("New text")
})

test("STOP replaces the composer with the banner, and START brings it back", async ({
  page,
  api,
  company,
  openApp,
}) => {
  await openApp(`/leads/${await createTextableLead(api)}?tab=texts`)
  await expect(getComposer(page)).toBeVisible()

  await receiveText(company, "STOP")
  await expect(page.getByText(/This number opted out/)).toBeVisible()
  await receiveText(company, "START")

  await expect(getComposer(page)).toBeVisible()
})

test("a long thread opens at its newest text, and loads earlier ones", async ({
  page,
  api,
  company,
  openApp,
}) => {
  const leadId = await createTextableLead(api)
  for (let index = 0; index <= 100; index++) await receiveText(company, `Message ${index}`)
  await openApp(`/leads/${leadId}?tab=texts`)
  await expect(page.getByText("Message 100", { exact: true })).toBeInViewport()

  const scrollUntilVisible = (text: string) =>
    expect(async () => {
      await page
        .getByLabel("Texts", { exact: true })
        .evaluate((list) => (list.scrollTop = list.scrollHeight))
      await expect(page.getByText(text, { exact: true })).toBeInViewport({ timeout: 200 })
    }).toPass({ intervals: [50], timeout: 45_000 })
  await scrollUntilVisible("Message 1")
  await page.getByRole("button", { name: "Show earlier texts" }).click()

  await scrollUntilVisible("Message 0")
})

test("the history stays readable after an offline reload", async ({ page, api, openApp }) => {
  await openApp(`/leads/${await findLeadId(api, "Tom O’Rourke")}?tab=texts`)
  await expect(page.getByText("Any morning this week. I work from home.")).toBeVisible()

  await goOffline(page)
  await page.reload()

  await expect(page.getByText("Any morning this week. I work from home.")).toBeVisible()
  await expect(page.getByRole("button", { name: "Send text" })).toBeDisabled()
})

test.describe("admin", () => {
  test.use({ role: "admin" })

  test("connects a line, tests it and turns sending on", async ({
    page,
    api,
    company,
    openApp,
  }) => {
    const { line } = await api.get("/texting")
    await api.delete("/texting/line")
    await openApp("/more")
    await page.getByRole("button", { name: /^Texting/ }).click()

    await page.getByRole("button", { name: "Connect a line" }).click()
    await page.getByRole("textbox", { name: "Line’s phone number" }).fill("2155550101")
    await page.getByRole("textbox", { name: "Base URL" }).fill(line.baseUrl)
    await page.getByRole("textbox", { name: "Account ID" }).fill(line.accountSid)
    await page.getByRole("textbox", { name: "Secret" }).fill("gateway-dev-secret")
    await page.getByRole("button", { name: "Save line" }).click()
    await page.getByRole("switch", { name: "Send texts" }).click()
    await page.getByRole("button", { name: "Send a test" }).click()
    await page.getByRole("textbox", { name: "Your mobile number" }).fill("2155550100")
    await page.getByRole("button", { name: "Send test text" }).click()

    await expect(page.getByText("The gateway accepted the test")).toBeVisible()
    expect(await listGatewayTexts(company)).toMatchObject([{ To: "+12155550100" }])
    await expect.poll(async () => (await api.get("/me")).company.textingConfigured).toBe(true)
  })
})

import { expect, test } from "./support"
import { createTextableLead, findLeadId, listCrmWebhooks, setReplyMode } from "./support/texting"

test.use({ seed: "sample" })

test("a failed handoff shows its cause, and Retry sends it under the same message id", async ({
  page,
  api,
  company,
  openApp,
}) => {
  await setReplyMode("crm", company, "fail")
  await openApp(`/leads/${await findLeadId(api, "Rachel Whitcomb")}`)
  await page.getByRole("button", { name: "Hand off to CRM" }).click()
  const retryButton = page.getByRole("button", { name: /Handoff failed.*error 500.*Retry/ })
  await expect(retryButton).toBeVisible()
  await setReplyMode("crm", company, "off")

  await retryButton.click()

  await expect(page.getByRole("button", { name: /Sent to CRM.*Send again/ })).toBeVisible()
  await expect(page.getByText("Lead sent on attempt 2.")).toBeVisible()
  const [secondAttempt, firstAttempt] = await listCrmWebhooks(company)
  expect(secondAttempt).toMatchObject({
    webhookId: firstAttempt?.webhookId,
    isSignatureValid: true,
  })
})

test("a lead can be handed off as soon as it is qualified", async ({ page, api, openApp }) => {
  await openApp(`/leads/${await createTextableLead(api)}`)
  const handoffButton = page.getByRole("button", { name: "Hand off to CRM" })
  await expect(handoffButton).toContainText("Qualify the lead or complete a report first")

  await page.getByRole("switch", { name: "Qualified" }).click()
  await handoffButton.click()

  await expect(page.getByRole("button", { name: /Sent to CRM.*Send again/ })).toBeVisible()
})

test("a report goes to the CRM alone", async ({ page, api, company, openApp }) => {
  const { propertyId } = await api.get(`/leads/${await findLeadId(api, "Rachel Whitcomb")}`)
  const { inspections } = await api.get<{ inspections: { reportId: string | null }[] }>(
    `/properties/${propertyId}`,
  )
  await openApp(`/reports/${inspections.find(({ reportId }) => reportId)?.reportId}`)

  await page.getByRole("button", { name: "Hand off to CRM" }).click()

  await expect(page.getByRole("button", { name: /Sent to CRM.*Send again/ })).toBeVisible()
  expect(await listCrmWebhooks(company)).toMatchObject([{ event: { type: "report.handed_off" } }])
})

test.describe("admin", () => {
  test.use({ role: "admin" })

  test("connects a CRM, gets its signing secret and sends a test", async ({
    page,
    api,
    company,
    openApp,
  }) => {
    const { webhookUrl } = await api.get("/crm")
    await api.delete("/crm/connection")
    await openApp("/more/crm")

    await page.getByRole("button", { name: "Connect a CRM" }).click()
    await page.getByRole("textbox", { name: "Webhook URL" }).fill(webhookUrl)
    await page.getByRole("button", { name: "Save" }).click()
    await expect(page.getByText(/^whsec_/)).toBeVisible()
    await page.getByRole("button", { name: /^Send a test/ }).click()

    await expect(page.getByText("The CRM accepted the test")).toBeVisible()
    expect(await listCrmWebhooks(company)).toMatchObject([{ isSignatureValid: true }])
  })
})

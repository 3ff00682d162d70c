import { randomUUID } from "node:crypto"

import type { Locator, Page } from "@playwright/test"

import { type ApiClient, createDevConsoleClient } from "./api-client"
import type { Company } from "./companies"
import { expect } from "./fixtures"

export const LEAD_PHONE = "+14845550191"

type GatewayText = { sid: string; To: string; Body: string }
type CrmWebhook = { webhookId: string; isSignatureValid: boolean; event: { type: string } }

export async function createTextableLead(
  api: ApiClient,
  name = "Nora Feldman",
  phone = LEAD_PHONE,
): Promise<string> {
  return (await api.post("/leads", { id: randomUUID(), source: "phone", name, phone })).id
}

export async function findLeadId(api: ApiClient, name: string): Promise<string> {
  const { items } = await api.get<{ items: { id: string; name: string }[] }>("/leads?limit=200")
  const lead = items.find((item) => item.name === name)
  if (!lead) throw new Error(`No lead is named ${name}`)
  return lead.id
}

export async function setReplyMode(
  standIn: "gateway" | "crm",
  { companyId }: Company,
  mode: string,
): Promise<void> {
  await createDevConsoleClient().post(`/${standIn}/switches/reply`, { mode, scope: companyId })
}

/** Newest first. */
export async function listGatewayTexts({ companyId }: Company): Promise<GatewayText[]> {
  return (await createDevConsoleClient().get(`/gateway/messages?accountSid=${companyId}`)).items
}

/** Newest first. */
export async function listCrmWebhooks({ companyId }: Company): Promise<CrmWebhook[]> {
  return (await createDevConsoleClient().get(`/crm/webhooks?companyId=${companyId}`)).items
}

/** Resolves to the gateway's id of the text with `body`, once it has received that. */
export async function waitForGatewaySid(company: Company, body: string): Promise<string> {
  const findSid = async (): Promise<string> =>
    (await listGatewayTexts(company)).find((text) => text.Body === body)?.sid ?? ""
  await expect.poll(findSid).not.toBe("")
  return findSid()
}

export async function reportStatus(sid: string, status: string): Promise<void> {
  await createDevConsoleClient().post(`/gateway/messages/${sid}/status`, { status })
}

export async function receiveText(
  { companyId }: Company,
  body: string,
  from = LEAD_PHONE,
): Promise<void> {
  await createDevConsoleClient().post("/gateway/inbound", { companyId, from, body })
}

export function getComposer(page: Page): Locator {
  return page.getByRole("textbox", { name: /^Text / })
}

export async function sendText(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body)
  await page.getByRole("button", { name: "Send text" }).click()
}

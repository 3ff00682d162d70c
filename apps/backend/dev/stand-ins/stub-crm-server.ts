import type { IncomingHttpHeaders } from "node:http"

import express from "express"

import { FailureSwitch } from "../console/failure-switch"
import { listenOnLoopback, type LoopbackServer } from "./listen-on-loopback"

const MODES = {
  off: "Accept",
  fail: "Answer 500",
  drop: "Take the request, then drop the connection",
}
export type CrmMode = keyof typeof MODES

export type ReceivedWebhook = {
  companyId: string
  headers: IncomingHttpHeaders
  body: string
  mode: CrmMode
  receivedAt: string
}

export type StubCrmServer = LoopbackServer & {
  /** The scope is the company id. */
  replySwitch: FailureSwitch<CrmMode>
  /** Newest first. */
  listWebhooks: (companyId?: string) => ReceivedWebhook[]
}

export function getStubWebhookUrl(crmUrl: string, companyId: string): string {
  return `${crmUrl}/webhooks/${companyId}`
}

export async function startStubCrmServer(port: number): Promise<StubCrmServer> {
  const replySwitch = new FailureSwitch<CrmMode>({ name: "reply", label: "Reply", modes: MODES })
  const webhooks: ReceivedWebhook[] = []
  const readRawBody = express.text({ type: "application/json", limit: "50mb" })
  const app = express().post(
    "/webhooks/:companyId",
    readRawBody,
    ({ params: { companyId }, headers, body }, response) => {
      const mode = replySwitch.getMode(companyId)
      webhooks.unshift({ companyId, headers, body, mode, receivedAt: new Date().toISOString() })
      if (mode === "drop") response.destroy()
      else response.status(mode === "fail" ? 500 : 200).json({ received: mode === "off" })
    },
  )
  return {
    ...(await listenOnLoopback(app, port)),
    replySwitch,
    listWebhooks: (companyId) =>
      webhooks.filter((webhook) => !companyId || webhook.companyId === companyId),
  }
}

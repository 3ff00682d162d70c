import { randomBytes } from "node:crypto"
import { setTimeout } from "node:timers/promises"

import { countSegments } from "@wythe/domain/texting"
import express, { type Request, type Response } from "express"
import { z } from "zod"

import { calculateCallbackSignature } from "../../src/texting/signature"
import { FailureSwitch } from "../console/failure-switch"
import { listenOnLoopback, type LoopbackServer } from "./listen-on-loopback"

/** The stub accepts this secret with any account id. */
export const GATEWAY_SECRET = "gateway-dev-secret"

const MODES = {
  off: "Send and deliver",
  undelivered: "Send, then report undelivered",
  refuse: "Refuse with an error",
  unsubscribed: "Refuse as unsubscribed",
  drop: "Take the text, then drop the connection",
  hold: "Take the text, and report no status",
  stall: "Take the text, and never answer",
}
export type GatewayMode = keyof typeof MODES

const REFUSAL_BY_MODE: Partial<Record<GatewayMode, object>> = {
  refuse: { code: 30002, message: "Account suspended", status: 400 },
  unsubscribed: { code: 21610, message: "Attempt to send to unsubscribed recipient", status: 400 },
}

const messageFormSchema = z.object({
  To: z.string(),
  From: z.string(),
  Body: z.string(),
  StatusCallback: z.string().optional(),
})

export type ReceivedText = z.infer<typeof messageFormSchema> & {
  sid: string
  accountSid: string
  status: string
  receivedAt: string
  /** Sends the response that the mode "stall" withholds. */
  respond: () => void
}

export type StubGatewayServer = LoopbackServer & {
  /** The scope is the account id. */
  replySwitch: FailureSwitch<GatewayMode>
  /** Newest first. */
  listTexts: (accountSid?: string) => ReceivedText[]
}

export function createMessageSid(): string {
  return `SM${randomBytes(16).toString("hex")}`
}

/** Posts a signed callback, and returns the HTTP status of the answer. */
export async function postCallback(
  url: string,
  fields: Record<string, string>,
  key = GATEWAY_SECRET,
): Promise<number> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "X-Twilio-Signature": calculateCallbackSignature(key, url, fields) },
    body: new URLSearchParams(fields),
  })
  await response.text()
  return response.status
}

export async function reportStatus(
  text: ReceivedText,
  status: string,
  errorCode?: string,
): Promise<void> {
  text.status = status
  if (!text.StatusCallback) return
  const fields = {
    MessageSid: text.sid,
    MessageStatus: status,
    AccountSid: text.accountSid,
    From: text.From,
  }
  const httpStatus = await postCallback(text.StatusCallback, {
    ...fields,
    ...(errorCode && { ErrorCode: errorCode }),
  })
  if (httpStatus !== 200) throw new Error(`status callback "${status}" answered ${httpStatus}`)
}

function describeMessageResource(text: ReceivedText): object {
  return {
    sid: text.sid,
    account_sid: text.accountSid,
    status: "queued",
    to: text.To,
    from: text.From,
    body: text.Body,
    direction: "outbound-api",
    num_segments: String(countSegments(text.Body)),
    error_code: null,
    error_message: null,
    date_created: new Date(text.receivedAt).toUTCString(),
  }
}

/** Speaks the Twilio-compatible Messages API, and waits `statusDelayMs` before each status callback. */
export async function startStubGatewayServer(
  port: number,
  statusDelayMs: number,
): Promise<StubGatewayServer> {
  const replySwitch = new FailureSwitch<GatewayMode>({
    name: "reply",
    label: "Reply",
    modes: MODES,
  })
  const receivedTexts: ReceivedText[] = []

  async function reportDelivery(text: ReceivedText, isDelivered: boolean): Promise<void> {
    await setTimeout(statusDelayMs)
    await reportStatus(text, "sent")
    await setTimeout(statusDelayMs)
    await (isDelivered
      ? reportStatus(text, "delivered")
      : reportStatus(text, "undelivered", "30003"))
  }

  function receiveMessage(request: Request<{ accountSid: string }>, response: Response): void {
    const { accountSid } = request.params
    if (request.get("Authorization") !== `Basic ${btoa(`${accountSid}:${GATEWAY_SECRET}`)}`) {
      response.status(401).json({ code: 20003, message: "Authenticate", status: 401 })
      return
    }
    const mode = replySwitch.getMode(accountSid)
    const refusal = REFUSAL_BY_MODE[mode]
    const text: ReceivedText = {
      ...messageFormSchema.parse(request.body),
      sid: createMessageSid(),
      accountSid,
      status: refusal ? "refused" : "queued",
      receivedAt: new Date().toISOString(),
      respond: () => response.status(201).json(describeMessageResource(text)),
    }
    receivedTexts.unshift(text)

    if (refusal) response.status(400).json(refusal)
    else if (mode === "drop") response.destroy()
    else if (mode !== "stall") text.respond()
    if (mode !== "off" && mode !== "undelivered") return
    reportDelivery(text, mode === "off").catch((error: unknown) => {
      text.status = `callback failed: ${String(error)}`
    })
  }

  const app = express().post(
    "/2010-04-01/Accounts/:accountSid/Messages.json",
    express.urlencoded({ extended: false }),
    receiveMessage,
  )
  return {
    ...(await listenOnLoopback(app, port)),
    replySwitch,
    listTexts: (accountSid) =>
      receivedTexts.filter((text) => !accountSid || text.accountSid === accountSid),
  }
}

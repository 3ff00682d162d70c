import type { OutboundTextStatus } from "@wythe/domain/texting"
import { z } from "zod"

import type { Config } from "../config"
import { reviveCleanText } from "../http/parse-input"
import { isSuccessStatus, postRequest } from "../outbound/post-request"

export type GatewayLine = { baseUrl: string; accountSid: string; secret: string; phoneE164: string }
export type GatewayMessage = { to: string; body: string; statusCallbackUrl?: string }

/** What the gateway said about one attempt, in its send response or in a callback. */
export type StatusReport = {
  status: OutboundTextStatus
  providerId?: string
  failureReason?: string
  isUnsubscribed?: boolean
}

const UNSUBSCRIBED_ERROR_CODE = "21610"
const MAX_QUOTED_MESSAGE_LENGTH = 200
// A proxy in front of the gateway answers with these, whether or not the gateway took the text.
const AMBIGUOUS_HTTP_STATUSES = [502, 504]

const STATUS_BY_GATEWAY_STATUS = new Map<string, OutboundTextStatus>([
  ["sent", "sent"],
  ["delivered", "delivered"],
  ["read", "delivered"],
  ["undelivered", "failed"],
  ["failed", "failed"],
  ["canceled", "failed"],
])

const REASON_BY_ERROR_CODE = new Map([
  ["20003", "The gateway rejected the line’s account ID or secret."],
  ["21211", "This isn’t a valid phone number."],
  [UNSUBSCRIBED_ERROR_CODE, "This number opted out of texts."],
  ["21614", "This number can’t receive texts."],
  ["30003", "The phone is off or out of service."],
  ["30004", "The phone blocks texts from your line."],
  ["30005", "This number isn’t in service."],
  ["30006", "This is a landline, or its carrier can’t be reached."],
  ["30007", "The carrier filtered this text as spam."],
  ["30034", "Your line isn’t registered for business texting."],
])

const errorCodeSchema = z.union([z.string(), z.number()]).transform(String).nullish()
const acceptedResponseSchema = z.object({
  sid: z.string().min(1).max(200),
  status: z.string().default("queued"),
  error_code: errorCodeSchema,
})
const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string().nullish() })

function createFailureReport(
  errorCode: string | null | undefined,
  defaultReason: string,
): StatusReport {
  return {
    status: "failed",
    failureReason: REASON_BY_ERROR_CODE.get(errorCode ?? "") ?? defaultReason,
    isUnsubscribed: errorCode === UNSUBSCRIBED_ERROR_CODE,
  }
}

/** Every `gatewayStatus` before "sent", and any that is added later, counts as queued. */
export function createStatusReport(
  providerId: string,
  gatewayStatus: string,
  errorCode?: string | null,
): StatusReport {
  const status = STATUS_BY_GATEWAY_STATUS.get(gatewayStatus) ?? "queued"
  if (status !== "failed") return { status, providerId }
  const defaultReason = `The carrier didn’t deliver it${errorCode ? ` (error ${errorCode})` : ""}.`
  return { ...createFailureReport(errorCode, defaultReason), providerId }
}

/** Returns undefined when `json` is not JSON or does not match `schema`. */
function parseResponse<Output>(schema: z.ZodType<Output>, json: string): Output | undefined {
  try {
    return schema.parse(JSON.parse(json, reviveCleanText))
  } catch {
    return undefined
  }
}

function readResponse(httpStatus: number, body: string): StatusReport {
  if (isSuccessStatus(httpStatus)) {
    const accepted = parseResponse(acceptedResponseSchema, body)
    return accepted
      ? createStatusReport(accepted.sid, accepted.status, accepted.error_code)
      : { status: "unconfirmed", failureReason: "The gateway’s answer couldn’t be read." }
  }
  const statusReason = `The gateway answered with error ${httpStatus}.`
  if (AMBIGUOUS_HTTP_STATUSES.includes(httpStatus))
    return { status: "unconfirmed", failureReason: statusReason }
  const error = parseResponse(errorResponseSchema, body)
  const quotedMessage = error?.message?.slice(0, MAX_QUOTED_MESSAGE_LENGTH).toWellFormed()
  return createFailureReport(
    error?.code,
    quotedMessage ? `The gateway refused it: ${quotedMessage}` : statusReason,
  )
}

/** Makes one request to the line's Twilio-compatible Messages API, and never repeats it. */
export async function postGatewayMessage(
  config: Config,
  line: GatewayLine,
  { to, body, statusCallbackUrl }: GatewayMessage,
): Promise<StatusReport> {
  const result = await postRequest(config, {
    url: `${line.baseUrl}/2010-04-01/Accounts/${line.accountSid}/Messages.json`,
    headers: {
      Authorization: `Basic ${Buffer.from(`${line.accountSid}:${line.secret}`).toString("base64")}`,
      "Content-Type": "application/x-www-form-urlencoded",
    },
    body: new URLSearchParams({
      To: to,
      From: line.phoneE164,
      Body: body,
      ...(statusCallbackUrl && { StatusCallback: statusCallbackUrl }),
    }).toString(),
  })
  // A gateway's error message can quote the request's credentials, and every member reads it.
  if (result.outcome === "answered")
    return readResponse(
      result.status,
      isSuccessStatus(result.status) ? result.body : result.body.replaceAll(line.secret, "…"),
    )
  return {
    status: result.outcome === "notSent" ? "failed" : "unconfirmed",
    failureReason: `The gateway ${result.cause}.`,
  }
}

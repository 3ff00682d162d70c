import { getUnixTime } from "date-fns"
import { Webhook } from "standardwebhooks"

import type { Config } from "../config"
import { isSuccessStatus, postRequest } from "../outbound/post-request"

export type WebhookEndpoint = { url: string; signingSecret: string }
export type WebhookEvent = { type: string; timestamp: string; data: object }
export type WebhookMessage = { endpoint: WebhookEndpoint; id: string; event: WebhookEvent }

/** Posts the message as Standard Webhooks specifies. Returns why it failed, or null after a 2xx answer. */
export async function postWebhook(
  config: Config,
  { endpoint, id, event }: WebhookMessage,
): Promise<string | null> {
  const body = JSON.stringify(event)
  const sentAt = new Date()
  const result = await postRequest(config, {
    url: endpoint.url,
    headers: {
      "Content-Type": "application/json",
      "webhook-id": id,
      "webhook-timestamp": String(getUnixTime(sentAt)),
      "webhook-signature": new Webhook(endpoint.signingSecret).sign(id, sentAt, body),
    },
    body,
  })
  if (result.outcome !== "answered") return `The CRM ${result.cause}.`
  if (isSuccessStatus(result.status)) return null
  return result.status < 400
    ? "The CRM redirected the request. An admin must enter its final address."
    : `The CRM answered with error ${result.status}.`
}

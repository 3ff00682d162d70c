import axios, { type AxiosError, isAxiosError } from "axios"
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent"

import type { Config } from "../config"

// Below the app's own request timeout, so that the result of a test still reaches the admin.
const TIMEOUT_MS = 10_000
export const MAX_RESPONSE_BYTE_COUNT = 256 * 1024

type OutboundRequest = {
  url: string
  headers: Record<string, string>
  body: string
  timeoutMs?: number
}

/** `notSent`: no byte of the request left. `unanswered`: the peer may have received and acted on it. */
export type OutboundResult =
  | { outcome: "answered"; status: number; body: string }
  | { outcome: "notSent" | "unanswered"; cause: string }

// request-filtering-agent gives its errors no code.
const BLOCKED_MESSAGE_PATTERN = /is not allowed\. Because/
const CERTIFICATE_CODE_PATTERN = /CERT|UNABLE_TO_VERIFY|EPROTO$/
const UNKNOWN_HOST_CODES = ["ENOTFOUND", "EAI_AGAIN"]
const UNREACHABLE_CODES = ["ECONNREFUSED", "EHOSTUNREACH", "ENETUNREACH"]

/** Each `cause` completes a sentence whose subject is the peer, such as "The CRM …". */
function describeFailure({ code = "", message }: AxiosError): OutboundResult {
  if (BLOCKED_MESSAGE_PATTERN.test(message))
    return {
      outcome: "notSent",
      cause: "isn’t at a public https address, so this server may not call it",
    }
  if (UNKNOWN_HOST_CODES.includes(code))
    return { outcome: "notSent", cause: "wasn’t found at its address" }
  if (UNREACHABLE_CODES.includes(code)) return { outcome: "notSent", cause: "couldn’t be reached" }
  if (CERTIFICATE_CODE_PATTERN.test(code))
    return { outcome: "notSent", cause: "has no valid https certificate" }
  if (code === "ERR_CANCELED") return { outcome: "unanswered", cause: "didn’t answer in time" }
  if (message.includes("maxContentLength"))
    return { outcome: "unanswered", cause: "sent an answer that was too large" }
  return { outcome: "unanswered", cause: "closed the connection without an answer" }
}

/**
 * Posts to a URL that an admin entered. It reaches public addresses over https, and the operator's
 * OUTBOUND_ALLOWED_ADDRESSES. The agents check the resolved address of each connection.
 */
export async function postRequest(
  config: Pick<Config, "OUTBOUND_ALLOWED_ADDRESSES">,
  { url, headers, body, timeoutMs = TIMEOUT_MS }: OutboundRequest,
): Promise<OutboundResult> {
  const allowIPAddressList = config.OUTBOUND_ALLOWED_ADDRESSES
  try {
    const response = await axios.post<string>(url, Buffer.from(body), {
      headers: { "User-Agent": "Wythe", ...headers },
      httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList }),
      // Credentials and customers' details never cross the internet ("unicast") unencrypted.
      httpAgent: new RequestFilteringHttpAgent({
        allowIPAddressList,
        filter: (_address, { range }) => range !== "unicast",
      }),
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MAX_RESPONSE_BYTE_COUNT,
      signal: AbortSignal.timeout(timeoutMs),
      responseType: "text",
      validateStatus: null,
    })
    return { outcome: "answered", status: response.status, body: response.data }
  } catch (error) {
    if (isAxiosError(error)) return describeFailure(error)
    throw error
  }
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300
}

import { randomUUID } from "node:crypto"

import {
  createMessageSid,
  GATEWAY_SECRET,
  type GatewayMode,
  postCallback,
  startStubGatewayServer,
  type StubGatewayServer,
} from "../dev/stand-ins/stub-gateway-server"
import { addCleanup } from "./cleanups"
import { createTestCompany, requireSuccess } from "./client"
import { createLead, getLead } from "./records"
import { getTestServer, waitForJobs, waitUntil } from "./server"

export const LEAD_PHONE = "+16105550142"

let fileGateway: Promise<StubGatewayServer> | undefined

async function startGateway() {
  const gateway = await startStubGatewayServer(0, 0)
  addCleanup(gateway.close)
  return gateway
}

/** A company on a server that may call stubs on loopback. */
export async function createOutboundCompany() {
  const server = await getTestServer({ environment: { OUTBOUND_ALLOWED_ADDRESSES: "127.0.0.1" } })
  return createTestCompany({ server })
}

/** A company with one lead, and a line that sends to a stub gateway in `mode`. */
export async function createTextingCompany(mode: GatewayMode = "hold", lineOverrides: object = {}) {
  const gateway = await (fileGateway ??= startGateway())
  const company = await createOutboundCompany()
  const { companyId, admin, field, server } = company
  const setMode = (nextMode: GatewayMode) => gateway.replySwitch.setMode(nextMode, companyId)
  setMode(mode)
  const line = {
    baseUrl: gateway.url,
    accountSid: companyId,
    secret: GATEWAY_SECRET,
    phone: "215 555 0101",
    ...lineOverrides,
  }
  await requireSuccess(admin.put("/texting/line", line))
  const settings = await requireSuccess(admin.patch("/texting", { isSendingEnabled: true }))
  const lead = await createLead(field, { name: "Rachel Whitcomb", phone: LEAD_PHONE })

  const listGatewayTexts = () => gateway.listTexts(companyId)
  const postText = (fields: object = {}) =>
    field.post(`/leads/${lead.id}/texts`, { id: randomUUID(), body: "See you Thursday", ...fields })
  const getDetail = () => getLead(field, lead.id)
  return {
    ...company,
    gateway,
    line,
    settings,
    lead,
    setMode,
    listGatewayTexts,
    postText,
    getDetail,
    getLastText: async () => (await getDetail()).texts.at(-1),
    /** Resolves once the gateway's answer is recorded. */
    sendText: async () => {
      const text = await requireSuccess(postText())
      await waitForJobs(server)
      return text
    },
    waitForGatewayText: () =>
      waitUntil(() => {
        const [text] = listGatewayTexts()
        if (!text) throw new Error("the gateway has received no text")
        return text
      }),
    receiveText: (body: string, fields: Record<string, string> = {}, key?: string) =>
      postCallback(
        settings.inboundUrl,
        { MessageSid: createMessageSid(), From: LEAD_PHONE, Body: body, ...fields },
        key,
      ),
  }
}

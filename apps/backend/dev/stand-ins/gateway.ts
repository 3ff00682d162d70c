import { formatPhoneNumber } from "@wythe/domain/phone"
import { requiredPhoneSchema } from "@wythe/domain/texting"
import { eq } from "drizzle-orm"
import { Router } from "express"
import { z } from "zod"

import { companies } from "../../src/companies/tables"
import type { Dependencies } from "../../src/dependencies"
import { ApiError, requireRow } from "../../src/errors/api-error"
import { parseInput } from "../../src/http/parse-input"
import { idSchema } from "../../src/http/schemas"
import { getCallbackUrl } from "../../src/texting/line-service"
import { textingLines } from "../../src/texting/tables"
import type { PanelEntry, PanelForm, StandIn } from "../console/stand-in"
import {
  createMessageSid,
  GATEWAY_SECRET,
  postCallback,
  type ReceivedText,
  reportStatus,
  startStubGatewayServer,
  type StubGatewayServer,
} from "./stub-gateway-server"

const STATUS_DELAY_MS = 1000

const querySchema = z.object({ accountSid: z.string().optional() })
const statusSchema = z.object({ status: z.string(), errorCode: z.string().optional() })
const inboundSchema = z.object({ companyId: idSchema, from: requiredPhoneSchema, body: z.string() })

async function sendInboundText(
  { config, database }: Dependencies,
  { companyId, from, body }: z.infer<typeof inboundSchema>,
): Promise<void> {
  const line = requireRow(
    await database.select().from(textingLines).where(eq(textingLines.companyId, companyId)),
    "line",
  )
  const httpStatus = await postCallback(getCallbackUrl(config, companyId, "inbound"), {
    MessageSid: createMessageSid(),
    AccountSid: line.accountSid,
    From: from,
    To: line.phoneE164,
    Body: body,
    NumMedia: "0",
  })
  if (httpStatus !== 200)
    throw new ApiError(
      "validation_failed",
      `The server answered ${httpStatus}. Check the line's secret and signing key.`,
    )
}

function createGatewayRouter(gateway: StubGatewayServer, dependencies: Dependencies): Router {
  return Router()
    .get("/messages", (request, response) => {
      response.json({ items: gateway.listTexts(parseInput(querySchema, request.query).accountSid) })
    })
    .post("/messages/:sid/status", async (request, response) => {
      const { status, errorCode } = parseInput(statusSchema, request.body)
      const matches = gateway.listTexts().filter(({ sid }) => sid === request.params.sid)
      await reportStatus(requireRow(matches, "text"), status, errorCode)
      response.json({})
    })
    .post("/inbound", async (request, response) => {
      await sendInboundText(dependencies, parseInput(inboundSchema, request.body))
      response.json({})
    })
}

async function createInboundForm({ database }: Dependencies): Promise<PanelForm> {
  const options = await database
    .select({ value: companies.id, label: companies.name })
    .from(textingLines)
    .innerJoin(companies, eq(companies.id, textingLines.companyId))
    .orderBy(companies.createdAt)
  return {
    title: "Send an inbound text",
    path: "/inbound",
    submitLabel: "Send text",
    fields: [
      { name: "companyId", label: "To the line of", options },
      { name: "from", label: "From", value: "(610) 555-0142" },
      {
        name: "body",
        label: "Message (try STOP and START)",
        value: "Can you come by Friday instead?",
        isMultiline: true,
      },
    ],
  }
}

function describeText({ To, From, Body, status, receivedAt }: ReceivedText): PanelEntry {
  const unfinishedTone = status === "queued" || status === "sent" ? "neutral" : "destructive"
  return {
    title: `To ${formatPhoneNumber(To)}`,
    subtitle: `From ${formatPhoneNumber(From)}`,
    occurredAt: receivedAt,
    badge: { label: status, tone: status === "delivered" ? "success" : unfinishedTone },
    body: Body,
  }
}

export async function startGatewayStandIn(port: number): Promise<StandIn> {
  const gateway = await startStubGatewayServer(port, STATUS_DELAY_MS)
  return {
    name: "gateway",
    title: "Text gateway",
    description: "Stands in for the company's texting line.",
    switches: [gateway.replySwitch],
    createConsoleRouter: (dependencies) => createGatewayRouter(gateway, dependencies),
    getPanel: async (dependencies) => ({
      facts: [
        { label: "Base URL", value: gateway.url },
        { label: "Account ID", value: "any" },
        { label: "Secret", value: GATEWAY_SECRET },
      ],
      forms: [await createInboundForm(dependencies)],
      log: {
        title: "Texts received",
        emptyMessage: "No texts yet. Send one from a lead's Texts tab.",
        entries: gateway.listTexts().map(describeText),
      },
    }),
  }
}

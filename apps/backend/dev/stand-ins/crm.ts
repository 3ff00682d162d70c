import { fromUnixTime } from "date-fns"
import { like } from "drizzle-orm"
import { Router } from "express"
import { Webhook } from "standardwebhooks"
import { z } from "zod"

import type { Dependencies } from "../../src/dependencies"
import { crmConnections } from "../../src/handoff/tables"
import { parseInput } from "../../src/http/parse-input"
import { decryptSecret } from "../../src/outbound/secrets"
import type { PanelEntry, StandIn } from "../console/stand-in"
import { getStubWebhookUrl, type ReceivedWebhook, startStubCrmServer } from "./stub-crm-server"

const querySchema = z.object({ companyId: z.string().optional() })

type InspectedWebhook = Pick<ReceivedWebhook, "mode" | "receivedAt"> & {
  webhookId: string
  isSignatureValid: boolean
  event: { type: string }
}

/** A real CRM is given the signing secret. The stand-in reads the current one from the database. */
async function inspectWebhook(
  { config, database }: Dependencies,
  { companyId, headers, body, mode, receivedAt }: ReceivedWebhook,
): Promise<InspectedWebhook> {
  const webhookId = String(headers["webhook-id"])
  const sentAt = fromUnixTime(Number(headers["webhook-timestamp"]))
  const connections = await database
    .select()
    .from(crmConnections)
    .where(like(crmConnections.webhookUrl, `%/${companyId}`))
  const isSignatureValid = connections.some((connection) => {
    const signingSecret = decryptSecret(
      config,
      connection.companyId,
      connection.encryptedSigningSecret,
    )
    return new Webhook(signingSecret).sign(webhookId, sentAt, body) === headers["webhook-signature"]
  })
  return { webhookId, isSignatureValid, event: JSON.parse(body), mode, receivedAt }
}

function describeWebhook({
  webhookId,
  isSignatureValid,
  event,
  mode,
  receivedAt,
}: InspectedWebhook): PanelEntry {
  return {
    title: event.type,
    subtitle: `${webhookId} · ${isSignatureValid ? "signature valid" : "not signed with the current secret"}`,
    occurredAt: receivedAt,
    badge:
      mode === "off"
        ? { label: "accepted", tone: "success" }
        : { label: "failed", tone: "destructive" },
    body: JSON.stringify(event, null, 2),
  }
}

export async function startCrmStandIn(port: number): Promise<StandIn> {
  const crm = await startStubCrmServer(port)
  const listInspectedWebhooks = (
    dependencies: Dependencies,
    companyId?: string,
  ): Promise<InspectedWebhook[]> =>
    Promise.all(crm.listWebhooks(companyId).map((webhook) => inspectWebhook(dependencies, webhook)))
  return {
    name: "crm",
    title: "CRM",
    description: "Stands in for the partner CRM that receives handoffs.",
    switches: [crm.replySwitch],
    createConsoleRouter: (dependencies) =>
      Router().get("/webhooks", async (request, response) => {
        const { companyId } = parseInput(querySchema, request.query)
        response.json({ items: await listInspectedWebhooks(dependencies, companyId) })
      }),
    getPanel: async (dependencies) => ({
      facts: [{ label: "Webhook URL", value: getStubWebhookUrl(crm.url, "any-name") }],
      log: {
        title: "Webhooks received",
        emptyMessage: "Nothing yet. Open a qualified lead and tap Hand off to CRM.",
        entries: (await listInspectedWebhooks(dependencies)).map(describeWebhook),
      },
    }),
  }
}

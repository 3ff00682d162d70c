import express, { type Request } from "express"
import { z } from "zod"

import type { Config } from "../config"
import { type CompanyContext, runInCompany } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { definePublicRoute } from "../http/define-route"
import { parseInput } from "../http/parse-input"
import { emptySchema, idSchema } from "../http/schemas"
import { receiveText } from "./inbound-service"
import { findCallbackKey } from "./line-service"
import { inboundCallbackSchema, statusCallbackSchema, statusQuerySchema } from "./schemas"
import { isSignatureValid } from "./signature"
import { applyStatusCallback } from "./status-service"

const EMPTY_TWIML = '<?xml version="1.0" encoding="UTF-8"?><Response/>'

// The body is validated after the signature, so that an unsigned request learns nothing.
const callbackContract = {
  method: "post",
  params: z.object({ companyId: idSchema }),
  body: z.looseObject({}),
  form: {
    mediaType: "application/x-www-form-urlencoded",
    createParser: () => express.urlencoded({ extended: false }),
  },
} as const

async function verifyCallback(
  context: CompanyContext,
  config: Config,
  request: Request,
): Promise<void> {
  const key = await findCallbackKey(context, config)
  const signature = request.get("X-Twilio-Signature") ?? request.get("X-SignalWire-Signature") ?? ""
  // The gateway signed the public URL and the fields as it sent them, not the cleaned body.
  const url = config.PUBLIC_URL + request.originalUrl
  if (key === undefined || !isSignatureValid(signature, key, url, request.body ?? {}))
    throw new ApiError("callback_signature_invalid")
}

export const callbackRoutes = [
  definePublicRoute({
    ...callbackContract,
    path: "/texting/callbacks/:companyId/status",
    summary: "Receive a delivery status, signed by the gateway",
    query: statusQuerySchema,
    response: emptySchema,
    handle: ({ params, query, body, request, dependencies: { config, database } }) =>
      runInCompany(database, params.companyId, async (context) => {
        await verifyCallback(context, config, request)
        await applyStatusCallback(context, query, parseInput(statusCallbackSchema, body))
        return {}
      }),
  }),
  definePublicRoute({
    ...callbackContract,
    path: "/texting/callbacks/:companyId/inbound",
    summary: "Receive an inbound text, signed by the gateway",
    response: z.void(),
    responseMediaType: "text/xml",
    async handle({ params, body, request, response, dependencies: { config, database } }) {
      await runInCompany(database, params.companyId, async (context) => {
        await verifyCallback(context, config, request)
        await receiveText(context, parseInput(inboundCallbackSchema, body))
      })
      response.type("text/xml").send(EMPTY_TWIML)
    },
  }),
]

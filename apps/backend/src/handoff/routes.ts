import { crmConnectionFieldsSchema } from "@wythe/domain/handoff"

import { ADMIN_ROLES, defineRoute, defineStreamingRoute, FIELD_ROLES } from "../http/define-route"
import { consumeRateLimits } from "../http/rate-limit"
import type { Route } from "../http/route"
import { emptySchema, idParamsSchema } from "../http/schemas"
import { createTestRateLimit } from "../outbound/attempts"
import { decryptSecret } from "../outbound/secrets"
import {
  deleteConnection,
  getCrmSettings,
  replaceSigningSecret,
  saveWebhookUrl,
  setHandoffEnabled,
} from "./connection-service"
import { sendTestEvent } from "./dispatch-service"
import {
  crmSettingsSchema,
  handoffRequestSchema,
  handoffSchema,
  signingSecretSchema,
} from "./schemas"
import { handOffLead, handOffReport } from "./start-service"

export const handoffRoutes: Route[] = [
  defineRoute({
    method: "post",
    path: "/leads/:id/handoff",
    summary: "Hand a lead off to the CRM, or retry its failed handoff",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: handoffRequestSchema,
    response: handoffSchema,
    handle: (context, { params, body }) => handOffLead(context, params.id, body),
  }),
  defineRoute({
    method: "post",
    path: "/reports/:id/handoff",
    summary: "Hand a report off to the CRM, or retry its failed handoff",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: handoffRequestSchema,
    response: handoffSchema,
    handle: (context, { params, body }) => handOffReport(context, params.id, body),
  }),
  defineRoute({
    method: "get",
    path: "/crm",
    summary: "Get the CRM connection, without its signing secret",
    roles: ADMIN_ROLES,
    response: crmSettingsSchema,
    handle: (context) => getCrmSettings(context),
  }),
  defineRoute({
    method: "patch",
    path: "/crm",
    summary: "Turn CRM handoff on or off",
    roles: ADMIN_ROLES,
    body: crmSettingsSchema.pick({ isHandoffEnabled: true }),
    response: crmSettingsSchema,
    async handle(context, { body }) {
      await setHandoffEnabled(context, body.isHandoffEnabled)
      return getCrmSettings(context)
    },
  }),
  // An idempotency record stores the result of runWrite, so these two routes decrypt after it.
  defineStreamingRoute({
    method: "put",
    path: "/crm/connection",
    summary: "Set the CRM's webhook URL. The first call creates the signing secret",
    roles: ADMIN_ROLES,
    body: crmConnectionFieldsSchema,
    response: signingSecretSchema,
    async handle({ user, runWrite }, { body, dependencies: { config } }) {
      const { encryptedSecret } = await runWrite(async (context) => ({
        encryptedSecret: await saveWebhookUrl(context, config, body.webhookUrl),
      }))
      return {
        signingSecret: encryptedSecret && decryptSecret(config, user.companyId, encryptedSecret),
      }
    },
  }),
  defineStreamingRoute({
    method: "post",
    path: "/crm/signing-secret",
    summary: "Replace the signing secret",
    roles: ADMIN_ROLES,
    response: signingSecretSchema,
    async handle({ user, runWrite }, { dependencies: { config } }) {
      const { encryptedSecret } = await runWrite(async (context) => ({
        encryptedSecret: await replaceSigningSecret(context, config),
      }))
      return { signingSecret: decryptSecret(config, user.companyId, encryptedSecret) }
    },
  }),
  defineRoute({
    method: "delete",
    path: "/crm/connection",
    summary: "Disconnect the CRM",
    roles: ADMIN_ROLES,
    response: crmSettingsSchema,
    async handle(context) {
      await deleteConnection(context)
      return getCrmSettings(context)
    },
  }),
  defineStreamingRoute({
    method: "post",
    path: "/crm/test",
    summary: "Send a test event, and wait for the CRM's answer",
    roles: ADMIN_ROLES,
    response: emptySchema,
    async handle({ user }, { dependencies }) {
      await consumeRateLimits(dependencies.database, [createTestRateLimit(user.companyId)])
      await sendTestEvent(dependencies, user.companyId)
      return {}
    },
  }),
]

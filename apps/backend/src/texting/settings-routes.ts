import { requiredPhoneSchema, textingLineFieldsSchema } from "@wythe/domain/texting"
import { z } from "zod"

import { ADMIN_ROLES, defineRoute, defineStreamingRoute, FIELD_ROLES } from "../http/define-route"
import { consumeRateLimits } from "../http/rate-limit"
import { emptySchema } from "../http/schemas"
import { createTestRateLimit } from "../outbound/attempts"
import { sendTestText } from "./dispatch-service"
import { deleteLine, getTextingSettings, saveLine, setSendingEnabled } from "./line-service"
import { templateListSchema, textingSettingsSchema } from "./schemas"
import { listTemplates, saveTemplates } from "./template-service"

export const settingsRoutes = [
  defineRoute({
    method: "get",
    path: "/texting",
    summary: "Get the texting line, without its secrets, and its callback URLs",
    roles: ADMIN_ROLES,
    response: textingSettingsSchema,
    handle: (context, { dependencies }) => getTextingSettings(context, dependencies.config),
  }),
  defineRoute({
    method: "patch",
    path: "/texting",
    summary: "Turn sending on or off",
    roles: ADMIN_ROLES,
    body: z.object({ isSendingEnabled: z.boolean() }),
    response: textingSettingsSchema,
    async handle(context, { body, dependencies }) {
      await setSendingEnabled(context, body.isSendingEnabled)
      return getTextingSettings(context, dependencies.config)
    },
  }),
  defineRoute({
    method: "put",
    path: "/texting/line",
    summary: "Connect or replace the texting line",
    roles: ADMIN_ROLES,
    body: textingLineFieldsSchema,
    response: textingSettingsSchema,
    async handle(context, { body, dependencies }) {
      await saveLine(context, dependencies.config, body)
      return getTextingSettings(context, dependencies.config)
    },
  }),
  defineRoute({
    method: "delete",
    path: "/texting/line",
    summary: "Disconnect the texting line, and keep its history",
    roles: ADMIN_ROLES,
    response: textingSettingsSchema,
    async handle(context, { dependencies }) {
      await deleteLine(context)
      return getTextingSettings(context, dependencies.config)
    },
  }),
  defineStreamingRoute({
    method: "post",
    path: "/texting/test",
    summary: "Send a test text, and wait for the gateway's answer",
    roles: ADMIN_ROLES,
    body: z.object({ phone: requiredPhoneSchema }),
    response: emptySchema,
    async handle({ user }, { body, dependencies }) {
      await consumeRateLimits(dependencies.database, [createTestRateLimit(user.companyId)])
      await sendTestText(dependencies, user.companyId, body.phone)
      return {}
    },
  }),
  defineRoute({
    method: "get",
    path: "/texting/templates",
    summary: "List the company's text templates",
    roles: FIELD_ROLES,
    response: templateListSchema,
    handle: async (context) => ({ items: await listTemplates(context) }),
  }),
  defineRoute({
    method: "put",
    path: "/texting/templates",
    summary: "Replace the company's text templates",
    roles: ADMIN_ROLES,
    body: templateListSchema,
    response: templateListSchema,
    async handle(context, { body }) {
      await saveTemplates(context, body.items)
      return body
    },
  }),
]

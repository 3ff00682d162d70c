import { z } from "zod"

import { outboundUrlSchema } from "../outbound"

export const HANDOFF_BLOCKER_MESSAGES = {
  handoff_off: "An admin must turn on CRM handoff",
  handoff_not_ready: "Qualify the lead or complete a report first",
} as const
export type HandoffBlocker = keyof typeof HANDOFF_BLOCKER_MESSAGES

type HandoffConditions = { crmHandoffEnabled: boolean; qualified: boolean; hasReport: boolean }

/** Returns why a lead or a report cannot be handed off, or null when it can. */
export function getHandoffBlocker(conditions: HandoffConditions): HandoffBlocker | null {
  if (!conditions.crmHandoffEnabled) return "handoff_off"
  return conditions.qualified || conditions.hasReport ? null : "handoff_not_ready"
}

export const crmConnectionFieldsSchema = z.object({ webhookUrl: outboundUrlSchema })

import { getAuthorship } from "../../src/db/company-context"
import { getOnlyRow } from "../../src/db/database"
import { finishAttempts } from "../../src/handoff/status-service"
import { handoffs } from "../../src/handoff/tables"
import { getLead } from "../../src/leads/read-service"
import { receiveText } from "../../src/texting/inbound-service"
import { texts } from "../../src/texting/tables"
import { addTextActivity, listTextPage, markThreadRead } from "../../src/texting/thread-service"
import { createMessageSid } from "../stand-ins/stub-gateway-server"
import type { LeadIds } from "./leads"
import { DAY, HOUR, runInPast, type SeedContext } from "./seed-context"

type SampleText = [
  minutesAgo: number,
  direction: "in" | "out",
  body: string,
  failureReason?: string,
]

/** Writes a thread without sending anything. Inbound texts after the last outbound one stay unread. */
async function seedThread(
  seed: SeedContext,
  leadId: string,
  sampleTexts: SampleText[],
): Promise<void> {
  for (const [minutesAgo, direction, body, failureReason] of sampleTexts) {
    await runInPast(seed, "field", minutesAgo, async (context) => {
      const { phoneE164 } = await getLead(context, leadId)
      if (phoneE164 === null) throw new Error(`lead ${leadId} has no phoneE164`)
      const providerId = createMessageSid()
      if (direction === "in")
        return receiveText(
          { ...context, user: null },
          { MessageSid: providerId, From: phoneE164, Body: body, NumMedia: 0 },
        )
      const status = failureReason ? "failed" : "delivered"
      const text = getOnlyRow(
        await context.transaction
          .insert(texts)
          .values({
            leadId,
            direction,
            phoneE164,
            body,
            status,
            failureReason,
            providerId,
            ...getAuthorship(context),
          })
          .returning(),
      )
      await addTextActivity(context, text)
      await markThreadRead(context, leadId, text.id)
    })
  }
}

export async function seedTexts(seed: SeedContext, leadIds: LeadIds): Promise<void> {
  await seedThread(seed, leadIds.rachel, [
    [49, "in", "The mortar on our chimney is crumbling and pieces keep landing on the porch."],
    [37, "out", "We can take a look this week. Does Thursday at 10:30 work?"],
    [4, "in", "Thursday works"],
  ])
  await seedThread(seed, leadIds.tom, [
    [
      DAY + HOUR,
      "out",
      "Hi Tom, this is Maria with Keystone Masonry. When is a good time to look at the steps?",
    ],
    [DAY, "in", "Any morning this week. I work from home."],
    [3 * HOUR, "out", "Great, see you Wednesday at 9.", "The phone is off or out of service."],
  ])
  await seedThread(seed, leadIds.linh, [
    [9 * DAY, "out", "Hi Linh, just following up on the foundation. Reply STOP to opt out."],
    [9 * DAY - HOUR, "in", "Stop. Thank you"],
  ])
  await runInPast(seed, "field", 8 * DAY, async (context) => {
    const { texts: thread } = await listTextPage(context, leadIds.linh)
    await markThreadRead(context, leadIds.linh, getOnlyRow(thread.slice(-1)).id)
  })
}

export function seedHandoff(seed: SeedContext, leadIds: LeadIds): Promise<void> {
  return runInPast(seed, "admin", 7 * DAY, async (context) => {
    await context.transaction
      .insert(handoffs)
      .values({ leadId: leadIds.walter, queuedAt: context.occurredAt, ...getAuthorship(context) })
    await finishAttempts(context, undefined, null)
  })
}

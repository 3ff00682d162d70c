import { randomUUID } from "node:crypto"

import { and, eq, isNull, type SQL } from "drizzle-orm"

import type { Config } from "../config"
import { currentTime } from "../db/columns"
import { type CompanyContext, runInCompany } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import { ApiError } from "../errors/api-error"
import { type Attempt, isOverdue } from "../outbound/attempts"
import { getCrmSettings, getWebhookEndpoint } from "./connection-service"
import { buildHandoffEvent, buildTestEvent } from "./payload"
import { finishAttempts } from "./status-service"
import { handoffs } from "./tables"
import { postWebhook, type WebhookMessage } from "./webhook"

const isPending = eq(handoffs.handoffStatus, "pending")

function isHandoffAttempt({ id, attemptNumber }: Attempt): SQL | undefined {
  return and(eq(handoffs.id, id), eq(handoffs.attemptNumber, attemptNumber))
}

/** Returns null when the attempt was already claimed. */
async function claimAttempt(
  context: CompanyContext,
  config: Config,
  attempt: Attempt,
): Promise<WebhookMessage | null> {
  const [handoff] = await context.transaction
    .update(handoffs)
    .set({ dispatchedAt: currentTime })
    .where(and(isHandoffAttempt(attempt), isPending, isNull(handoffs.dispatchedAt)))
    .returning()
  if (!handoff) return null
  if (!(await getCrmSettings(context)).isHandoffEnabled)
    throw new ApiError("handoff_off", "An admin turned CRM handoff off.")
  return {
    endpoint: await getWebhookEndpoint(context, config),
    id: handoff.id,
    event: await buildHandoffEvent(context, config, handoff),
  }
}

/** Sends one attempt to the CRM, at most once however often it is called. */
export async function dispatchHandoff(
  { config, database }: Dependencies,
  attempt: Attempt,
): Promise<void> {
  const finishAttempt = (failureReason: string | null): Promise<void> =>
    runInCompany(database, attempt.companyId, (context) =>
      finishAttempts(context, isHandoffAttempt(attempt), failureReason),
    )
  try {
    const message = await runInCompany(database, attempt.companyId, (context) =>
      claimAttempt(context, config, attempt),
    )
    if (message) await finishAttempt(await postWebhook(config, message))
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    await finishAttempt(error.message)
  }
}

/** Fails the handoffs whose job was cut off, so that they offer Retry. */
export async function failInterruptedHandoffs({ database }: Dependencies): Promise<void> {
  const isInterrupted = and(isPending, isOverdue(handoffs))
  const affectedCompanies = await database
    .selectDistinct({ id: handoffs.companyId })
    .from(handoffs)
    .where(isInterrupted)
  for (const company of affectedCompanies) {
    await runInCompany(database, company.id, (context) =>
      finishAttempts(context, isInterrupted, "The server was interrupted before the CRM answered."),
    )
  }
}

/** Sends an event without customer data, also while handoff is off. Refuses unless the CRM accepts it. */
export async function sendTestEvent(
  { config, database }: Dependencies,
  companyId: string,
): Promise<void> {
  const message = await runInCompany(database, companyId, async (context) => ({
    endpoint: await getWebhookEndpoint(context, config),
    id: randomUUID(),
    event: await buildTestEvent(context),
  }))
  const failureReason = await postWebhook(config, message)
  if (failureReason) throw new ApiError("test_handoff_failed", failureReason)
}

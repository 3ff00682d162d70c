import { and, eq, isNotNull, isNull } from "drizzle-orm"

import { getCompany } from "../companies/service"
import type { Config } from "../config"
import { currentTime } from "../db/columns"
import { type CompanyContext, runInCompany } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import { ApiError } from "../errors/api-error"
import { type Attempt, isOverdue } from "../outbound/attempts"
import {
  type GatewayLine,
  type GatewayMessage,
  postGatewayMessage,
  type StatusReport,
} from "./gateway"
import { getCallbackUrl, getGatewayLine, isSendingEnabled } from "./line-service"
import { addOptOut, findOptOut } from "./opt-out-service"
import { applyStatusReport, isTextAttempt } from "./status-service"
import { texts } from "./tables"

type Dispatch = { line: GatewayLine; message: GatewayMessage }

/** Returns null when the attempt was already claimed. The rules are checked again, since time has passed. */
async function claimAttempt(
  context: CompanyContext,
  config: Config,
  attempt: Attempt,
): Promise<Dispatch | null> {
  const [text] = await context.transaction
    .update(texts)
    .set({ dispatchedAt: currentTime })
    .where(and(isTextAttempt(attempt), eq(texts.status, "queued"), isNull(texts.dispatchedAt)))
    .returning()
  if (!text) return null
  if (!(await isSendingEnabled(context))) throw new ApiError("texting_off")
  if (await findOptOut(context, text.phoneE164)) throw new ApiError("opted_out")

  // The query identifies the attempt even in a callback that beats the send response.
  const query = `text=${text.id}&attempt=${text.attemptNumber}`
  const statusCallbackUrl = `${getCallbackUrl(config, context.companyId, "status")}?${query}`
  return {
    line: await getGatewayLine(context, config),
    message: { to: text.phoneE164, body: text.body, statusCallbackUrl },
  }
}

async function sendAttempt(
  { config, database }: Dependencies,
  attempt: Attempt,
): Promise<StatusReport | null> {
  try {
    const dispatch = await runInCompany(database, attempt.companyId, (context) =>
      claimAttempt(context, config, attempt),
    )
    return dispatch && (await postGatewayMessage(config, dispatch.line, dispatch.message))
  } catch (error) {
    if (error instanceof ApiError) return { status: "failed", failureReason: error.message }
    throw error
  }
}

/** Sends one attempt to the gateway, at most once however often it is called. */
export async function dispatchText(dependencies: Dependencies, attempt: Attempt): Promise<void> {
  const report = await sendAttempt(dependencies, attempt)
  if (!report) return
  await runInCompany(dependencies.database, attempt.companyId, (context) =>
    applyStatusReport(context, isTextAttempt(attempt), report),
  )
}

/** Settles the texts whose job was cut off before it recorded the gateway's answer. It sends nothing. */
export async function settleInterruptedTexts({ database }: Dependencies): Promise<void> {
  const isInterrupted = and(eq(texts.status, "queued"), isNull(texts.providerId), isOverdue(texts))
  const affectedCompanies = await database
    .selectDistinct({ id: texts.companyId })
    .from(texts)
    .where(isInterrupted)
  for (const company of affectedCompanies) {
    await runInCompany(database, company.id, async (context) => {
      await applyStatusReport(context, and(isInterrupted, isNotNull(texts.dispatchedAt)), {
        status: "unconfirmed",
        failureReason: "The server was interrupted while sending.",
      })
      await applyStatusReport(context, and(isInterrupted, isNull(texts.dispatchedAt)), {
        status: "failed",
        failureReason: "The server was interrupted before sending.",
      })
    })
  }
}

/** Sends a text that belongs to no thread, also while sending is off. Refuses unless the gateway takes it. */
export async function sendTestText(
  { config, database }: Dependencies,
  companyId: string,
  phoneE164: string,
): Promise<void> {
  const { line, message } = await runInCompany(
    database,
    companyId,
    async (context): Promise<Dispatch> => {
      if (await findOptOut(context, phoneE164)) throw new ApiError("opted_out")
      const body = `This is a test from ${(await getCompany(context)).name}. Your texting line works.`
      return { line: await getGatewayLine(context, config), message: { to: phoneE164, body } }
    },
  )
  const { failureReason, isUnsubscribed } = await postGatewayMessage(config, line, message)
  if (isUnsubscribed)
    await runInCompany(database, companyId, (context) => addOptOut(context, phoneE164, "gateway"))
  if (failureReason) throw new ApiError("test_text_failed", failureReason)
}

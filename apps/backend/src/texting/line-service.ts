import type { TextingLineFields } from "@wythe/domain/texting"

import { companies } from "../companies/tables"
import type { Config } from "../config"
import type { CompanyContext } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError } from "../errors/api-error"
import { decryptSecret, encryptSecret } from "../outbound/secrets"
import type { GatewayLine } from "./gateway"
import type { TextingSettings } from "./schemas"
import { textingLines } from "./tables"

export function getCallbackUrl(
  config: Config,
  companyId: string,
  kind: "inbound" | "status",
): string {
  return `${config.PUBLIC_URL}/api/texting/callbacks/${companyId}/${kind}`
}

async function findLine({
  transaction,
}: CompanyContext): Promise<typeof textingLines.$inferSelect | undefined> {
  const [line] = await transaction.select().from(textingLines)
  return line
}

export async function isSendingEnabled({ transaction }: CompanyContext): Promise<boolean> {
  return getOnlyRow(await transaction.select().from(companies)).textingConfigured
}

export async function getTextingSettings(
  context: CompanyContext,
  config: Config,
): Promise<TextingSettings> {
  const line = await findLine(context)
  return {
    line: line
      ? {
          baseUrl: line.baseUrl,
          accountSid: line.accountSid,
          phoneE164: line.phoneE164,
          hasSigningKey: line.encryptedSigningKey !== null,
        }
      : null,
    isSendingEnabled: await isSendingEnabled(context),
    inboundUrl: getCallbackUrl(config, context.companyId, "inbound"),
    statusUrl: getCallbackUrl(config, context.companyId, "status"),
  }
}

/** Replaces the whole line, so that a stored secret is never sent to a base URL it was not entered for. */
export async function saveLine(
  context: CompanyContext,
  config: Config,
  fields: TextingLineFields,
): Promise<void> {
  const { transaction, companyId } = context
  const line = {
    baseUrl: fields.baseUrl.replace(/(\/2010-04-01(\/.*)?|\/+)$/, ""),
    accountSid: fields.accountSid,
    encryptedSecret: encryptSecret(config, companyId, fields.secret),
    encryptedSigningKey: fields.signingKey
      ? encryptSecret(config, companyId, fields.signingKey)
      : null,
    phoneE164: fields.phone,
  }
  await transaction
    .insert(textingLines)
    .values(line)
    .onConflictDoUpdate({ target: textingLines.companyId, set: line })
  context.markChanged("company", companyId)
}

export async function setSendingEnabled(
  context: CompanyContext,
  isEnabled: boolean,
): Promise<void> {
  await context.transaction.update(companies).set({ textingConfigured: isEnabled })
  if (isEnabled && !(await findLine(context))) throw new ApiError("line_missing")
  context.markChanged("company", context.companyId)
}

export async function deleteLine(context: CompanyContext): Promise<void> {
  await setSendingEnabled(context, false)
  await context.transaction.delete(textingLines)
}

export async function getGatewayLine(
  context: CompanyContext,
  config: Config,
): Promise<GatewayLine> {
  const line = await findLine(context)
  if (!line) throw new ApiError("line_missing")
  return { ...line, secret: decryptSecret(config, context.companyId, line.encryptedSecret) }
}

/** Returns the key that signs the line's callbacks, or undefined without a line. */
export async function findCallbackKey(
  context: CompanyContext,
  config: Config,
): Promise<string | undefined> {
  const line = await findLine(context)
  return (
    line &&
    decryptSecret(config, context.companyId, line.encryptedSigningKey ?? line.encryptedSecret)
  )
}

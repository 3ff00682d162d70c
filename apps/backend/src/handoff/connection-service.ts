import { randomBytes } from "node:crypto"

import { companies } from "../companies/tables"
import type { Config } from "../config"
import type { CompanyContext } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError } from "../errors/api-error"
import { decryptSecret, encryptSecret } from "../outbound/secrets"
import type { CrmSettings } from "./schemas"
import { crmConnections } from "./tables"
import type { WebhookEndpoint } from "./webhook"

const SIGNING_SECRET_BYTE_COUNT = 32

function createEncryptedSigningSecret(config: Config, companyId: string): string {
  return encryptSecret(
    config,
    companyId,
    `whsec_${randomBytes(SIGNING_SECRET_BYTE_COUNT).toString("base64")}`,
  )
}

export async function getCrmSettings({ transaction }: CompanyContext): Promise<CrmSettings> {
  const [connection] = await transaction.select().from(crmConnections)
  const company = getOnlyRow(await transaction.select().from(companies))
  return { webhookUrl: connection?.webhookUrl ?? null, isHandoffEnabled: company.crmHandoffEnabled }
}

/** Returns the encrypted signing secret of a new connection, and null when an existing one keeps its own. */
export async function saveWebhookUrl(
  context: CompanyContext,
  config: Config,
  webhookUrl: string,
): Promise<string | null> {
  const encryptedSigningSecret = createEncryptedSigningSecret(config, context.companyId)
  const connection = getOnlyRow(
    await context.transaction
      .insert(crmConnections)
      .values({ webhookUrl, encryptedSigningSecret })
      .onConflictDoUpdate({ target: crmConnections.companyId, set: { webhookUrl } })
      .returning(),
  )
  context.markChanged("company", context.companyId)
  return connection.encryptedSigningSecret === encryptedSigningSecret
    ? encryptedSigningSecret
    : null
}

/** Returns the new signing secret, encrypted. */
export async function replaceSigningSecret(
  context: CompanyContext,
  config: Config,
): Promise<string> {
  const encryptedSigningSecret = createEncryptedSigningSecret(config, context.companyId)
  const { rowCount } = await context.transaction
    .update(crmConnections)
    .set({ encryptedSigningSecret })
  if (!rowCount) throw new ApiError("crm_missing")
  return encryptedSigningSecret
}

export async function setHandoffEnabled(
  context: CompanyContext,
  isEnabled: boolean,
): Promise<void> {
  await context.transaction.update(companies).set({ crmHandoffEnabled: isEnabled })
  if (isEnabled && (await context.transaction.$count(crmConnections)) === 0)
    throw new ApiError("crm_missing")
  context.markChanged("company", context.companyId)
}

export async function deleteConnection(context: CompanyContext): Promise<void> {
  await setHandoffEnabled(context, false)
  await context.transaction.delete(crmConnections)
}

export async function getWebhookEndpoint(
  context: CompanyContext,
  config: Config,
): Promise<WebhookEndpoint> {
  const [connection] = await context.transaction.select().from(crmConnections)
  if (!connection) throw new ApiError("crm_missing")
  return {
    url: connection.webhookUrl,
    signingSecret: decryptSecret(config, context.companyId, connection.encryptedSigningSecret),
  }
}

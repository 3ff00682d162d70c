import { randomUUID } from "node:crypto"

import { Command } from "commander"
import { addDays, addMonths } from "date-fns"
import { z } from "zod"

import { signReceipt } from "../billing/receipt"
import { privateKeySettingSchema } from "../billing/settings"
import { configSchema, OperatorError, parseConfig } from "../config"
import { idSchema } from "../http/schemas"

const optionsSchema = z.object({
  plan: z.string(),
  months: z.coerce.number().int().min(1).max(120),
  graceDays: z.coerce.number().int().min(0).max(365),
  companyId: idSchema.optional(),
  transactionId: z.string().max(200).default(randomUUID),
})
const settingsSchema = configSchema
  .pick({ BILLING_PLANS: true })
  .extend({ BILLING_PRIVATE_KEY: privateKeySettingSchema })

export const issueReceiptCommand = new Command("issue-receipt")
  .description("Sign an activation code with BILLING_PRIVATE_KEY")
  .requiredOption("--plan <code>", "a plan code from BILLING_PLANS")
  .option("--months <count>", "how long the plan runs, from now", "1")
  .option("--grace-days <count>", "how long it keeps working after that", "7")
  .option("--company-id <id>", "the only company that can use it (default: the first to enter it)")
  .option("--transaction-id <id>", "an earlier purchase that this code replaces")
  .action(async (options: Record<string, string>) => {
    const { plan, months, graceDays, companyId, transactionId } = parseConfig(
      optionsSchema,
      options,
    )
    const { BILLING_PLANS, BILLING_PRIVATE_KEY } = parseConfig(settingsSchema, process.env)
    const planCodes = BILLING_PLANS.map(({ code }) => code)
    if (!planCodes.includes(plan)) {
      throw new OperatorError(`--plan ${plan} is not one of ${planCodes.join(", ")}`)
    }

    const issuedAt = new Date()
    const renewsAt = addMonths(issuedAt, months)
    const claims = {
      transactionId,
      companyId,
      planCode: plan,
      renewsAt: renewsAt.toISOString(),
      graceEndsAt: addDays(renewsAt, graceDays).toISOString(),
      issuedAt: issuedAt.toISOString(),
    }
    const receipt = await signReceipt(claims, BILLING_PRIVATE_KEY)
    console.log(JSON.stringify({ receipt, transactionId, renewsAt: claims.renewsAt }))
  })

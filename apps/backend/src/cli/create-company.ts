import { emailSchema } from "@wythe/domain/accounts"
import { companyNameSchema, timeZoneSchema } from "@wythe/domain/companies"
import { Command } from "commander"
import { destination, pino } from "pino"
import { z } from "zod"

import { createCompany } from "../companies/service"
import { configSchema, parseConfig } from "../config"
import { runInCompany } from "../db/company-context"
import { deliverInvitation } from "../invitations/delivery"
import { createInvitation } from "../invitations/service"
import { serializeError } from "../logger"
import { createMailer } from "../mail/mailer"
import { runWithDatabase } from "./run-with-database"

const optionsSchema = z.object({
  name: companyNameSchema,
  adminEmail: emailSchema,
  timeZone: timeZoneSchema.optional(),
})
const settingsSchema = configSchema.pick({ PUBLIC_URL: true, SMTP_URL: true, MAIL_FROM: true })

export const createCompanyCommand = new Command("create-company")
  .description("Create a company, and print and mail the invitation link of its first admin")
  .requiredOption("--name <name>", "the company's name")
  .requiredOption("--admin-email <email>", "the first admin's email address")
  .option("--time-zone <zone>", "the time zone of its reports (default: America/New_York)")
  .action(async (options: Record<string, string>) => {
    const { name, adminEmail, timeZone } = parseConfig(optionsSchema, options)
    const settings = parseConfig(settingsSchema, process.env)
    const logger = pino({ serializers: { error: serializeError } }, destination(process.stderr.fd))
    await runWithDatabase(async (database) => {
      const company = await createCompany(database, name, timeZone)
      const issuedInvitation = await runInCompany(database, company.id, (context) =>
        createInvitation(context, { email: adminEmail, role: "admin" }),
      )
      const { url } = await deliverInvitation(
        { mailer: createMailer(settings), logger },
        settings.PUBLIC_URL,
        issuedInvitation,
      )
      console.log(JSON.stringify({ companyId: company.id, invitationUrl: url }))
    })
  })

import { emailSchema } from "@wythe/domain/accounts"
import { Command } from "commander"
import { z } from "zod"

import { companyNameSchema } from "../companies/schemas"
import { createCompany } from "../companies/service"
import { configSchema, parseConfig } from "../config"
import { runInCompany } from "../db/company-context"
import { createInvitation } from "../invitations/service"
import { runWithDatabase } from "./run-with-database"

const optionsSchema = z.object({ name: companyNameSchema, adminEmail: emailSchema })

export const createCompanyCommand = new Command("create-company")
  .description("Create a company and print the invitation link of its first admin")
  .requiredOption("--name <name>", "the company's name")
  .requiredOption("--admin-email <email>", "the first admin's email address")
  .action(async (options: Record<string, string>) => {
    const { name, adminEmail } = parseConfig(optionsSchema, options)
    const { PUBLIC_URL } = parseConfig(configSchema.pick({ PUBLIC_URL: true }), process.env)
    await runWithDatabase(async (database) => {
      const company = await createCompany(database, name)
      const invitationUrl = await runInCompany(database, company.id, (context) =>
        createInvitation(context, { email: adminEmail, role: "admin" }, PUBLIC_URL),
      )
      console.log(JSON.stringify({ companyId: company.id, invitationUrl }))
    })
  })

import { execFile } from "node:child_process"
import { randomUUID } from "node:crypto"
import path from "node:path"
import { promisify } from "node:util"

import { expect, type Page } from "@playwright/test"

import { createDevConsoleClient } from "./api-client"
import { ROOT_DIRECTORY } from "./paths"
import { getServerEnvironment } from "./server-environment"

type Mail = { id: string; subject: string; link: string }

export function createEmailAddress(name: string): string {
  return `${name}@${randomUUID().slice(0, 8)}.example`
}

/** Runs `create-company` against the test server's database and its stub SMTP server. */
export async function runCreateCompany(name: string, adminEmail: string): Promise<void> {
  const { appUrl, databaseUrl } = getServerEnvironment()
  const { url: smtpUrl } = await createDevConsoleClient().get("/mail/server")
  await promisify(execFile)(
    process.execPath,
    [
      "--import",
      "tsx",
      "src/cli/main.ts",
      "create-company",
      "--name",
      name,
      "--admin-email",
      adminEmail,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, "apps/backend"),
      env: { DATABASE_URL: databaseUrl, PUBLIC_URL: appUrl, SMTP_URL: smtpUrl },
    },
  )
}

async function findMail(recipient: string, subject: string): Promise<Mail | undefined> {
  const { items } = await createDevConsoleClient().get<{ items: Mail[] }>(
    `/mail/messages?to=${encodeURIComponent(recipient)}`,
  )
  return items.find((mail) => mail.subject.includes(subject))
}

/** Waits for the newest mail to `recipient` whose subject holds `subject`, and shows its HTML part. */
export async function openMail(page: Page, recipient: string, subject: string): Promise<void> {
  await expect.poll(() => findMail(recipient, subject)).toBeDefined()
  const mail = await findMail(recipient, subject)
  await page.goto(`${getServerEnvironment().consoleUrl}/mail/messages/${mail?.id}`)
}

export function setStoreMode(companyId: string, mode: string): Promise<unknown> {
  return createDevConsoleClient().post("/store/switches/store", { mode, scope: companyId })
}

export async function buyCrewPlan(page: Page): Promise<void> {
  await page.getByRole("radio", { name: /^Crew/ }).click()
  await page.getByRole("button", { name: /^Buy Crew/ }).click()
}

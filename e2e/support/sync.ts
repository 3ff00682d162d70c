import { execFile } from "node:child_process"
import { randomUUID } from "node:crypto"
import { promisify } from "node:util"

import { expect, type Page } from "@playwright/test"

import type { ApiClient } from "./api-client"
import { getServerEnvironment } from "./server-environment"

/** Runs the CLI's create-company, and returns the path and query of its invitation link. */
export async function createInvitationPath(
  companyName: string,
  adminEmail: string,
): Promise<string> {
  const cliArguments = ["create-company", "--name", companyName, "--admin-email", adminEmail]
  const { stdout } = await promisify(execFile)(
    "npm",
    ["run", "--silent", "--prefix", "apps/backend", "cli", "--", ...cliArguments],
    { env: { ...process.env, DATABASE_URL: getServerEnvironment().databaseUrl } },
  )
  const { pathname, search } = new URL(JSON.parse(stdout).invitationUrl)
  return pathname + search
}

/** Creates a lead, and returns its id and the path of its Notes tab. */
export async function createLeadWithNotesPath(
  api: ApiClient,
): Promise<{ id: string; notesPath: string }> {
  const id = randomUUID()
  await api.post("/leads", { id, source: "phone", name: "Priya Raman" })
  return { id, notesPath: `/leads/${id}?tab=notes` }
}

export async function saveNote(page: Page, body: string): Promise<void> {
  const field = page.getByRole("textbox", { name: "Add a note" })
  await field.fill(body)
  await page.getByRole("button", { name: "Save note" }).click()
  await expect(field).toHaveValue("")
}

import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test"

import { type ApiClient, createApiClient, createDevConsoleClient } from "./api-client"
import { type Company, createCompany, type Role, type Seed } from "./companies"
import { getServerEnvironment } from "./server-environment"
import { signInWithToken } from "./session"

type DeviceOptions = BrowserContextOptions & { role?: Role; path?: string }

type Fixtures = {
  /** Option: what `company` starts with. */
  seed: Seed
  /** Option: whom `api`, `openApp` and `openDevice` act as. */
  role: Role
  /** A company that no other test sees. */
  company: Company
  api: ApiClient
  devConsole: ApiClient
  /** Signs `page` in and opens `path`. */
  openApp: (path?: string) => Promise<void>
  /** Opens the app, signed in, in a second browser context with its own storage. */
  openDevice: (options?: DeviceOptions) => Promise<Page>
  /** Uncaught errors of every device. The test fails unless it is empty at the end. */
  pageErrors: Error[]
}

function collectPageErrors(context: BrowserContext, pageErrors: Error[]): void {
  context.on("weberror", (webError) => pageErrors.push(webError.error()))
}

/* oxlint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern */
export const test = base.extend<Fixtures>({
  seed: ["empty", { option: true }],
  role: ["field", { option: true }],
  baseURL: ({}, provide) => provide(getServerEnvironment().appUrl),
  devConsole: ({}, provide) => provide(createDevConsoleClient()),
  company: async ({ seed }, provide) => provide(await createCompany(seed)),
  api: ({ company, role }, provide) => provide(createApiClient(company.logins[role].token)),

  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = []
    await provide(pageErrors)
    expect(pageErrors, "uncaught page errors").toEqual([])
  },

  context: async ({ context, pageErrors }, provide) => {
    collectPageErrors(context, pageErrors)
    await provide(context)
  },

  openApp: ({ page, company, role }, provide) =>
    provide((path) => signInWithToken(page, company.logins[role], path)),

  openDevice: async ({ browser, company, role: defaultRole, pageErrors }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async ({ role = defaultRole, path, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions)
      contexts.push(context)
      collectPageErrors(context, pageErrors)
      const page = await context.newPage()
      await signInWithToken(page, company.logins[role], path)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})

export { expect }

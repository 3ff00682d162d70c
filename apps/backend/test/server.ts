import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { inject, vi } from "vitest"

import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "../dev/databases"
import { DEV_SECRET } from "../dev/environment"
import { createApp } from "../src/app"
import { configSchema, parseConfig } from "../src/config"
import { createDependencies, type Dependencies } from "../src/dependencies"
import { startServer } from "../src/server"
import { addCleanup } from "./cleanups"

export type TestServer = { url: string; dependencies: Dependencies }

type TestServerOptions = {
  environment?: Record<string, string>
  dependencies?: Partial<Dependencies>
}

export async function createTestDatabase({ isMigrated = true } = {}) {
  const templateUrl: string = inject("templateDatabaseUrl")
  const templateName = new URL(templateUrl).pathname.slice(1)
  const databaseUrl = replaceDatabaseName(
    templateUrl,
    `${templateName}_${randomUUID().slice(0, 8)}`,
  )
  await createDatabaseIfMissing(databaseUrl, isMigrated ? templateName : undefined)
  addCleanup(() => dropDatabase(databaseUrl))
  return databaseUrl
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "wythe-test-"))
  addCleanup(() => rm(directory, { recursive: true, force: true }))
  return directory
}

/** Starts the real server, jobs included, on a free loopback port. It has its own database unless given one. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const httpServer = createServer().listen(0, "127.0.0.1")
  await once(httpServer, "listening")
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`
  const config = parseConfig(configSchema, {
    DATABASE_URL: options.environment?.DATABASE_URL ?? (await createTestDatabase()),
    APP_SECRET: DEV_SECRET,
    PUBLIC_URL: url,
    LOG_LEVEL: "error",
    STORAGE_DIRECTORY: await createTemporaryDirectory(),
    ...options.environment,
  })
  const dependencies = { ...(await createDependencies(config)), ...options.dependencies }
  httpServer.on("request", createApp(dependencies))
  addCleanup(await startServer(httpServer, dependencies))
  return { url, dependencies }
}

let fileServer: Promise<TestServer> | undefined

/** The server that a test file shares. To configure it, call this with `options` in `beforeAll`. */
export function getTestServer(options?: TestServerOptions) {
  fileServer ??= startTestServer(options)
  return fileServer
}

/** Retries `assertion` until it stops throwing. For the results of jobs and callbacks. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, { timeout: 40_000, interval: 25 })
}

/** Waits until no job is running or due. */
export function waitForJobs({ dependencies }: TestServer) {
  return waitUntil(async () => {
    const { rowCount } = await dependencies.database.$client.query(
      "select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts < max_attempts)",
    )
    if (rowCount) throw new Error(`${rowCount} jobs are still running or due`)
  })
}

import { type ChildProcess, spawn } from "node:child_process"
import { randomBytes, randomInt } from "node:crypto"
import { once } from "node:events"
import { cpSync, mkdirSync, mkdtempSync, openSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { setTimeout as sleep } from "node:timers/promises"

import getPort from "get-port"
import pg from "pg"

import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "./paths"
import { setServerEnvironment } from "./server-environment"

const PORT_COUNT = 6
const STARTUP_TIMEOUT_MS = 300_000
const LOG_PATH = path.join(OUTPUT_DIRECTORY, "e2e-server.log")
const POSTGRES_URL = process.env.DATABASE_URL ?? "postgres://postgres@localhost:5432/postgres"

/** Returns the first of PORT_COUNT consecutive free ports, below the system's ephemeral range. */
async function findPortRange(): Promise<number> {
  const firstPort = 20_000 + randomInt(1000) * 10
  for (let port = firstPort; port < firstPort + PORT_COUNT; port++) {
    if ((await getPort({ port })) !== port) return findPortRange()
  }
  return firstPort
}

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL)
  url.pathname = databaseName
  return url.href
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new pg.Client(createDatabaseUrl("postgres"))
  await client.connect()
  await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`)
  await client.end()
}

function isRunning(server: ChildProcess): boolean {
  return server.exitCode === null && server.signalCode === null
}

function isListening(url: string): Promise<boolean> {
  return fetch(url).then(
    () => true,
    () => false,
  )
}

async function waitUntilListening(server: ChildProcess, url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (!(await isListening(url))) {
    if (!isRunning(server) || Date.now() > deadline) {
      throw new Error(`The server did not answer at ${url}:\n${readFileSync(LOG_PATH, "utf8")}`)
    }
    await sleep(200)
  }
}

function startServer(environment: Record<string, string>): ChildProcess {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  const logDescriptor = openSync(LOG_PATH, "w")
  return spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: path.join(ROOT_DIRECTORY, "apps/backend"),
    env: { ...process.env, ...environment },
    stdio: ["ignore", logDescriptor, logDescriptor],
  })
}

async function stopServer(server: ChildProcess): Promise<void> {
  if (!isRunning(server)) return
  // The database is dropped next, so a graceful shutdown would save nothing.
  server.kill("SIGKILL")
  await once(server, "exit")
}

export default async function setUpServer(): Promise<() => Promise<void>> {
  const port = await findPortRange()
  const databaseName = `wythe_e2e_${path.basename(ROOT_DIRECTORY).slice(0, 20).replace(/\W/g, "_")}_${randomBytes(4).toString("hex")}`
  const databaseUrl = createDatabaseUrl(databaseName)
  const runDirectory = mkdtempSync(path.join(tmpdir(), "wythe-e2e-"))
  const appUrl = `http://localhost:${port}`
  const consoleUrl = `http://127.0.0.1:${port + 1}`

  // A copy keeps this run working while the web app is rebuilt.
  const webDirectory = path.join(runDirectory, "web")
  cpSync(path.join(ROOT_DIRECTORY, "apps/mobile/dev/dist"), webDirectory, { recursive: true })

  const server = startServer({
    PORT: String(port),
    PUBLIC_URL: appUrl,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: path.join(runDirectory, "storage"),
    WEB_DIRECTORY: webDirectory,
  })

  async function tearDownServer(): Promise<void> {
    await stopServer(server)
    rmSync(runDirectory, { recursive: true, force: true })
    await dropDatabase(databaseName)
  }

  try {
    await waitUntilListening(server, `${appUrl}/api/health`)
    await waitUntilListening(server, consoleUrl)
  } catch (error) {
    console.error(error)
    await tearDownServer()
    throw new Error(`The server failed to start; its log is ${LOG_PATH}`, { cause: error })
  }
  setServerEnvironment({ appUrl, consoleUrl, databaseUrl, runDirectory })
  return tearDownServer
}

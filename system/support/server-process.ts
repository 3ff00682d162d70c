import { type ChildProcess, execFile, spawn } from "node:child_process"
import { randomBytes } from "node:crypto"
import { once } from "node:events"
import path from "node:path"
import { promisify } from "node:util"

import getPort, { portNumbers } from "get-port"

import { waitUntil } from "./wait-until"

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..")
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/backend")
export const APP_SECRET = randomBytes(32).toString("base64")

export const runFile = promisify(execFile)

/** Where a server is installed, and Node's arguments for its two entry points. */
export type Installation = { directory: string; serverArguments: string[]; cliArguments: string[] }

export const SOURCE_INSTALLATION: Installation = {
  directory: BACKEND_DIRECTORY,
  serverArguments: ["--import", "tsx", "src/main.ts"],
  cliArguments: ["--import", "tsx", "src/cli/main.ts"],
}

/** A port below the ephemeral range, which no outgoing connection takes while the server is down. */
export function findFreePort() {
  return getPort({ port: portNumbers(10_000 + Math.floor(Math.random() * 9000), 19_999) })
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal)
    await once(child, "exit")
  }
  return child.exitCode
}

/** The production entry point as a process of its own. It keeps its port across restarts. */
export async function createServerProcess(
  installation: Installation,
  settings: Record<string, string>,
) {
  const port = await findFreePort()
  const url = `http://127.0.0.1:${port}`
  const options = {
    cwd: installation.directory,
    env: {
      PATH: process.env.PATH,
      APP_SECRET,
      PORT: String(port),
      PUBLIC_URL: url,
      LOG_LEVEL: "silent",
      ...settings,
    },
  }
  let child: ChildProcess | undefined

  return {
    url,
    getProcessId: () => child?.pid,
    async start() {
      child = spawn(process.execPath, installation.serverArguments, {
        ...options,
        stdio: ["ignore", "ignore", "inherit"],
      })
      await waitUntil(async () => {
        const { status } = await fetch(`${url}/api/health`)
        if (status !== 200) throw new Error(`GET /api/health answered ${status}`)
      })
    },
    /** Resolves to the exit code. */
    stop: async (signal: NodeJS.Signals = "SIGKILL") => child && stopProcess(child, signal),
    runCli: async (...cliArguments: string[]) =>
      (await runFile(process.execPath, [...installation.cliArguments, ...cliArguments], options))
        .stdout,
  }
}

export type ServerProcess = Awaited<ReturnType<typeof createServerProcess>>

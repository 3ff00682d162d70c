import { once } from "node:events"
import type { Server } from "node:http"

import type { Dependencies } from "./dependencies"
import { startJobRunner } from "./jobs/runner"

const SHUTDOWN_GRACE_MS = 20_000
const IDLE_SWEEP_INTERVAL_MS = 50
// A 50 MB upload on one bar of signal takes far longer than Node's default of five minutes.
const REQUEST_TIMEOUT_MS = 30 * 60_000
// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000

async function closeHttpServer(httpServer: Server): Promise<void> {
  httpServer.close()
  const idleSweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS)
  const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS)
  await once(httpServer, "close")
  clearInterval(idleSweep)
  clearTimeout(deadline)
}

/**
 * Starts the change listener and the jobs, and makes `httpServer` listen unless it already does.
 * The returned function lets running requests and jobs finish, then releases everything.
 */
export async function startServer(
  httpServer: Server,
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  await dependencies.changeListener.start()
  const jobRunner = await startJobRunner(dependencies)
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS
  if (!httpServer.listening) await once(httpServer.listen(dependencies.config.PORT), "listening")

  return async () => {
    await Promise.all([
      closeHttpServer(httpServer),
      dependencies.changeListener.stop(),
      jobRunner.stop(),
    ])
    await dependencies.scanAnalyzer.close()
    await dependencies.database.$client.end()
  }
}

/** Calls `stopServer` on the first SIGINT or SIGTERM, then exits. */
export async function stopOnSignal(stopServer: () => Promise<void>): Promise<never> {
  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")])
  await stopServer()
  process.exit(0)
}

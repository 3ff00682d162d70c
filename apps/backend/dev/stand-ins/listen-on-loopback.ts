import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import type { AddressInfo } from "node:net"

export type LoopbackServer = { url: string; close: () => Promise<void> }

/** Port 0 takes a free port. The server does not keep the process alive. */
export async function listenOnLoopback(
  listener: RequestListener,
  port: number,
): Promise<LoopbackServer> {
  const server = createServer(listener).listen(port, "127.0.0.1").unref()
  await once(server, "listening")
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
}

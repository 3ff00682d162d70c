import type { Random } from "./random"

const DEVICE_TIME_HEADERS = ["X-Edited-At", "X-Sent-At"]
const FAULT_PROBABILITY = 0.015

type Link = { clockOffsetMs: number; isConnected: boolean }

/** Carries the requests of simulated devices to the server, and loses, repeats or hijacks some. */
export function createFaultyNetwork(serverUrl: string, random: Random) {
  const realFetch = globalThis.fetch
  const linkByOrigin = new Map<string, Link>()
  const faultCounts = { lostRequest: 0, lostResponse: 0, repeatedRequest: 0, captivePortal: 0 }
  let isFaulty = true

  function rollFault(fault: keyof typeof faultCounts) {
    const hasFault = isFaulty && random.hasChance(FAULT_PROBABILITY)
    if (hasFault) faultCounts[fault] += 1
    return hasFault
  }

  function skewClock(headers: Headers, clockOffsetMs: number) {
    for (const name of DEVICE_TIME_HEADERS) {
      const time = headers.get(name)
      if (time) headers.set(name, new Date(Date.parse(time) + clockOffsetMs).toISOString())
    }
    return headers
  }

  async function fetchWithFaults(input: Request | string | URL, init?: RequestInit) {
    const url = new URL(input instanceof Request ? input.url : input)
    const link = linkByOrigin.get(url.origin)
    if (!link) return realFetch(input, init)

    const request = new Request(input, init)
    const body = request.body ? await request.arrayBuffer() : undefined
    const headers = skewClock(new Headers(request.headers), link.clockOffsetMs)
    const forwardRequest = (signal?: AbortSignal | null) =>
      realFetch(serverUrl + url.pathname + url.search, {
        method: request.method,
        headers,
        body,
        signal,
      })

    if (!link.isConnected || rollFault("lostRequest")) throw new TypeError("request lost")
    if (rollFault("captivePortal")) return new Response("<h1>Wi-Fi login</h1>")
    const isWrite = request.method !== "GET"
    // The repeat races the original, and nobody reads its outcome.
    if (isWrite && rollFault("repeatedRequest"))
      void Promise.allSettled([forwardRequest().then((response) => response.text())])

    const response = await forwardRequest(init?.signal)
    if (!rollFault("lostResponse")) return response
    await response.text()
    throw new TypeError("response lost")
  }

  return {
    fetchWithFaults,
    faultCounts,
    /** Returns the device's link, and the origin under which it addresses the server. */
    addDevice(clockOffsetMs: number) {
      const origin = `https://device-${linkByOrigin.size}.invalid`
      const link = { clockOffsetMs, isConnected: true }
      linkByOrigin.set(origin, link)
      return { origin, link }
    },
    endFaults() {
      isFaulty = false
    },
  }
}

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>

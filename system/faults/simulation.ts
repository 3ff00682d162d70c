import { setTimeout as sleep } from "node:timers/promises"

import { expect, vi } from "vitest"

import { createAdmin, createApi, signInAsAdmin } from "../support/admin"
import type { ServerProcess } from "../support/server-process"
import type { TestDatabase } from "../support/test-database"
import { waitUntil } from "../support/wait-until"
import { createFaultyNetwork } from "./faulty-network"
import { pickWork, type Work } from "./field-work"
import { createRandom } from "./random"
import { type SimulatedDevice, startSimulatedDevice } from "./simulated-device"

const HOUR_MS = 3_600_000
const CLOCK_OFFSETS_MS = [0, 24 * HOUR_MS, -HOUR_MS, 5 * 60_000, -400 * 24 * HOUR_MS]
const STEP_DELAY_MS = 8
const DATABASE_OUTAGE_MS = 500
const DRAIN_TIMEOUT_MS = 400_000

type SimulationOptions = {
  server: ServerProcess
  database: TestDatabase
  seed: number
  operationCount: number
}

/** Syncs until the outbox is empty, discarding rejections as a user would. Returns their messages. */
async function drainOutbox(device: SimulatedDevice) {
  const rejectionMessages: string[] = []
  device.setConnected(true)
  await waitUntil(async () => {
    if (device.isSignedOut()) await device.signInAgain()
    const { outbox, syncNow } = device.engine
    await syncNow()
    for (const { id, rejection } of outbox.operations.get()) {
      if (rejection && (await outbox.discard(id))) rejectionMessages.push(rejection.message)
    }
    expect(outbox.operations.get()).toEqual([])
  }, DRAIN_TIMEOUT_MS)
  return rejectionMessages
}

/** Does field work on five devices while everything fails now and then, and lets them finish syncing. */
export async function runSimulation({ server, database, seed, operationCount }: SimulationOptions) {
  const random = createRandom(seed)
  const { user, company } = await createApi(server, await createAdmin(server)).get("/me")
  const account = { userId: user.id, userName: user.name, companyId: company.id, role: user.role }
  const network = createFaultyNetwork(server.url, createRandom(seed + 1))
  vi.stubGlobal("fetch", network.fetchWithFaults)

  const devices: SimulatedDevice[] = []
  for (const clockOffsetMs of CLOCK_OFFSETS_MS) {
    devices.push(
      await startSimulatedDevice({
        network,
        account,
        clockOffsetMs,
        signIn: () => waitUntil(() => signInAsAdmin(server)),
      }),
    )
  }

  const incidents = {
    appKill: { interval: 37, run: (device: SimulatedDevice) => device.restartApp() },
    signalChange: {
      interval: 11,
      run: async (device: SimulatedDevice) => device.setConnected(random.hasChance(0.7)),
    },
    revokedSession: {
      interval: 173,
      run: (device: SimulatedDevice) =>
        database.query("delete from sessions where token = $1", [device.getToken().split(".")[0]]),
    },
    serverKill: {
      interval: Math.ceil(operationCount / 3.5),
      run: () => server.stop("SIGKILL").then(() => server.start()),
    },
    databaseOutage: {
      interval: Math.ceil(operationCount / 4.5),
      run: () =>
        database
          .disconnect()
          .then(() => sleep(DATABASE_OUTAGE_MS))
          .then(database.reconnect),
    },
  }

  const works: Work[] = []
  for (let step = 1; step <= operationCount; step += 1) {
    const device = devices[random.nextInteger(devices.length)]
    if (!device) throw new Error("devices is empty")
    if (device.isSignedOut()) await device.signInAgain()
    const work = pickWork({
      engine: device.engine,
      clockOffsetMs: device.clockOffsetMs,
      random,
      poolSize: Math.ceil(operationCount / 8),
    })
    await device.engine.outbox.enqueue([work.operation])
    works.push(work)
    await sleep(random.nextInteger(2 * STEP_DELAY_MS))
    for (const { interval, run } of Object.values(incidents)) {
      if (step % interval === 0) await run(device)
    }
  }

  network.endFaults()
  const rejectionMessages = (await Promise.all(devices.map(drainOutbox))).flat()
  return { devices, works, rejectionMessages, faultCounts: network.faultCounts }
}

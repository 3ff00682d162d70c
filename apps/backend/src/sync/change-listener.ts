import { EventEmitter } from "node:events"

import pg from "pg"
import type { Logger } from "pino"

import { CHANGE_CHANNEL } from "./record-changes"

const RECONNECT_DELAY_MS = 500
const ALL_COMPANIES = Symbol("all companies")

/** Wakes waiting requests when any instance commits a change for their company. */
export class ChangeListener {
  private readonly emitter = new EventEmitter().setMaxListeners(0)
  private readonly databaseUrl: string
  private readonly logger: Logger
  private client: pg.Client | null = null
  private isStopped = false

  constructor(databaseUrl: string, logger: Logger) {
    this.databaseUrl = databaseUrl
    this.logger = logger
  }

  async start(): Promise<void> {
    if (this.isStopped) return
    const client = new pg.Client({ connectionString: this.databaseUrl, keepAlive: true })
    this.client = client
    client.on("notification", ({ payload }) => this.emitter.emit(payload ?? ALL_COMPANIES))
    client.on("error", (error) =>
      this.logger.warn({ error }, "change listener lost its connection"),
    )
    client.once("end", () => setTimeout(() => this.reconnect(), RECONNECT_DELAY_MS).unref())
    await client.connect()
    await client.query(`listen ${CHANGE_CHANNEL}`)
    // Notifications sent while disconnected are lost, so every waiting request reads again.
    this.emitter.emit(ALL_COMPANIES)
  }

  async stop(): Promise<void> {
    this.isStopped = true
    this.emitter.emit(ALL_COMPANIES)
    await this.client?.end()
  }

  /** Resolves when the company may have changed, when `signal` aborts, or when the server stops. */
  waitForChange(companyId: string, signal: AbortSignal): Promise<void> {
    if (this.isStopped || signal.aborted) return Promise.resolve()
    return new Promise((resolve) => {
      const finishWaiting = (): void => {
        this.emitter.off(companyId, finishWaiting).off(ALL_COMPANIES, finishWaiting)
        resolve()
      }
      this.emitter.on(companyId, finishWaiting).on(ALL_COMPANIES, finishWaiting)
      signal.addEventListener("abort", finishWaiting)
    })
  }

  private reconnect(): void {
    // A failed connection also emits "end", which schedules the next attempt.
    this.start().catch((error: unknown) =>
      this.logger.warn({ error }, "change listener cannot reconnect"),
    )
  }
}

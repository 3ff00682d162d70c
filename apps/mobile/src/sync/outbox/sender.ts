import { getErrorMessage, isConnectionError } from "../../api/errors"
import type { AccountContext } from "../account"
import { calculateBackoffMs } from "../async"
import type { Connection } from "../connection"
import { createStore, type ReadonlyStore } from "../store"
import type { Operation } from "./operation"
import { listUnblockedOperations } from "./ordering"
import { sendOperation } from "./send-operation"
import type { OutboxStorage } from "./storage"

const MAX_CONCURRENT_REQUESTS = 4
const MAX_CONCURRENT_UPLOADS = 2
const MAX_RETRY_DELAY_MS = 60_000

/** The progress of an upload, or the cause of an operation's last temporary failure. */
export type Transfer = { sentRatio?: number; failureMessage?: string }

export type Sender = {
  /** Keyed by operation id. */
  transfers: ReadonlyStore<Readonly<Record<string, Transfer>>>
  start: () => void
  /** Ends every backoff delay. */
  retryNow: () => void
}

type Timer = ReturnType<typeof setTimeout>

export function createSender(
  context: AccountContext,
  storage: OutboxStorage,
  connection: Connection,
  resolveId: (id: string) => string,
): Sender {
  const { namespace, services, signal, logError } = context
  const transfers = createStore<Readonly<Record<string, Transfer>>>({})
  const inFlight = new Map<string, Operation>()
  const failureCounts = new Map<string, number>()
  const backoffTimers = new Map<string, Timer>()
  // Keyed by idempotency key, so that a merge restarts the delay. An ended delay is null.
  const delayTimers = new Map<string, Timer | null>()
  let isSending = false
  let notifySendLoop = (): void => {}

  function setTransfer(id: string, transfer: Transfer | undefined): void {
    const { [id]: previousTransfer, ...otherTransfers } = transfers.get()
    if (transfer) transfers.set({ ...otherTransfers, [id]: transfer })
    else if (previousTransfer) transfers.set(otherTransfers)
  }

  function startSendDelays(): void {
    for (const { idempotencyKey, status, undoWindowMs, definition } of storage.operations.get()) {
      const delayMs = undoWindowMs ?? definition.sendDelayMs
      if (delayMs === undefined || status !== "queued" || delayTimers.has(idempotencyKey)) continue
      const endDelay = (): void => {
        delayTimers.set(idempotencyKey, null)
        requestSend()
      }
      delayTimers.set(idempotencyKey, setTimeout(endDelay, delayMs))
    }
  }

  function startBackoff(id: string): void {
    const failureCount = (failureCounts.get(id) ?? 0) + 1
    failureCounts.set(id, failureCount)
    const endBackoff = (): void => {
      backoffTimers.delete(id)
      requestSend()
    }
    backoffTimers.set(
      id,
      setTimeout(endBackoff, calculateBackoffMs(failureCount, MAX_RETRY_DELAY_MS)),
    )
  }

  function clearBackoff(): void {
    for (const timer of backoffTimers.values()) clearTimeout(timer)
    backoffTimers.clear()
  }

  function listReadyOperations(): Operation[] {
    if (signal.aborted || !connection.isOnline.get()) return []
    return listUnblockedOperations(storage.operations.get(), resolveId).filter(
      ({ id, idempotencyKey }) =>
        !inFlight.has(id) && !backoffTimers.has(id) && !delayTimers.get(idempotencyKey),
    )
  }

  function hasCapacity({ file }: Operation): boolean {
    const isUpload = file !== undefined
    const similarOperations = [...inFlight.values()].filter(
      (other) => (other.file !== undefined) === isUpload,
    )
    return similarOperations.length < (isUpload ? MAX_CONCURRENT_UPLOADS : MAX_CONCURRENT_REQUESTS)
  }

  /** Returns undefined if the operation was merged, removed or sent since it was selected. */
  function markAttempted({ id, idempotencyKey }: Operation): Promise<Operation | undefined> {
    return storage.runExclusive(async () => {
      const [current] = await storage.reload([id])
      if (current?.idempotencyKey !== idempotencyKey) return undefined
      if (current.status === "queued") await storage.write([{ ...current, status: "attempted" }])
      return current.status === "queued" || current.status === "attempted" ? current : undefined
    })
  }

  async function attemptOperation(selected: Operation): Promise<void> {
    const { id } = selected
    try {
      const operation = await markAttempted(selected)
      if (!operation) return
      const result = await sendOperation(context, connection, operation, (sentRatio) =>
        setTransfer(id, { sentRatio }),
      )
      await storage.runExclusive(() => storage.write([{ ...operation, ...result }]))
      failureCounts.delete(id)
      setTransfer(id, undefined)
    } catch (error) {
      if (signal.aborted) return
      logError(error)
      setTransfer(
        id,
        isConnectionError(error) ? undefined : { failureMessage: getErrorMessage(error) },
      )
      startBackoff(id)
    } finally {
      inFlight.delete(id)
      notifySendLoop()
    }
  }

  async function sendUntilIdle(): Promise<void> {
    for (;;) {
      const notification = new Promise<void>((resolve) => (notifySendLoop = resolve))
      for (const operation of listReadyOperations()) {
        if (!hasCapacity(operation)) continue
        inFlight.set(operation.id, operation)
        void attemptOperation(operation)
      }
      if (inFlight.size === 0) return
      await notification
    }
  }

  function requestSend(): void {
    if (signal.aborted) return
    startSendDelays()
    if (isSending) return notifySendLoop()
    if (listReadyOperations().length === 0) return
    isSending = true
    services.locks.runExclusive(`${namespace}/sender`, sendUntilIdle).then(() => {
      isSending = false
      requestSend()
    }, logError)
  }

  return {
    transfers,
    start() {
      storage.operations.subscribe(requestSend)
      connection.isOnline.subscribe(requestSend)
      signal.addEventListener("abort", () => {
        clearBackoff()
        for (const timer of delayTimers.values()) clearTimeout(timer ?? undefined)
      })
      requestSend()
    },
    retryNow() {
      clearBackoff()
      requestSend()
    },
  }
}

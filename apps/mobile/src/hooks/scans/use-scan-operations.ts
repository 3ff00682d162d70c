import { isUnsent, type Operation } from "../../sync/outbox/operation"
import { useStore, useSyncEngine } from "../sync/use-sync-engine"

/** Returns the scan's operations that the server has not acknowledged, oldest first. */
export function useUnsentOperations(scanId: string): Operation[] {
  const operations = useStore(useSyncEngine().outbox.operations)
  return operations.filter((operation) => operation.record.id === scanId && isUnsent(operation))
}

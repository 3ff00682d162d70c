import type { Schemas } from "../../api/types"
import { saveScanFinding } from "../../sync/operations/scan-review"
import { useSyncEngine } from "../sync/use-sync-engine"

export type Finding = Schemas["ScanFinding"]

/** Returns a function that resolves once the outbox has stored `finding`. */
export function useSaveFinding(scanId: string): (finding: Finding) => Promise<unknown> {
  const { outbox } = useSyncEngine()
  return (finding) => outbox.enqueue([saveScanFinding.build({ scanId, finding })])
}

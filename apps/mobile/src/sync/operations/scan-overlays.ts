import type { Scan, ScanSummary } from "../entities/scan"
import { type Overlay, overlayDetail, overlaySummary } from "./define"

export type ScanTarget = { scanId: string }

export function getScanRecord({ scanId }: ScanTarget): { entityType: "scan"; id: string } {
  return { entityType: "scan", id: scanId }
}

export function overlayScan(scanId: string, getChanges: (scan: Scan) => Partial<Scan>): Overlay {
  return overlayDetail("scan", scanId, (scan) => scan && { ...scan, ...getChanges(scan) })
}

export function overlayScanSummary(
  scanId: string,
  getChanges: (scan: ScanSummary) => Partial<ScanSummary>,
): Overlay {
  return overlaySummary("scan", scanId, (scan) => scan && { ...scan, ...getChanges(scan) })
}

/** Ordered by rank, most severe first. */
export const SEVERITIES = ["critical", "high", "moderate", "low"] as const
export type Severity = (typeof SEVERITIES)[number]
export type SeverityCounts = Record<Severity, number>

export const SEVERITY_LABELS: Record<Severity, string> = {
  critical: "Critical",
  high: "High",
  moderate: "Moderate",
  low: "Low",
}

/** What each severity asks of the homeowner. */
export const SEVERITY_MEANINGS: Record<Severity, string> = {
  critical: "Keep people away and call an engineer now",
  high: "Repair before the next winter",
  moderate: "Repair within a year",
  low: "Watch it, or handle it with routine upkeep",
}

function getSeverityRank(severity: Severity | null): number {
  return severity === null ? SEVERITIES.length : SEVERITIES.indexOf(severity)
}

/** Sorts critical first and null (no defect) last. */
export function compareSeverities(first: Severity | null, second: Severity | null): number {
  return getSeverityRank(first) - getSeverityRank(second)
}

export function countSeverities(
  findings: readonly { severity: Severity | null }[],
): SeverityCounts {
  const severityCounts: SeverityCounts = { critical: 0, high: 0, moderate: 0, low: 0 }
  for (const { severity } of findings) {
    if (severity !== null) severityCounts[severity] += 1
  }
  return severityCounts
}

export function getHighestSeverity(severityCounts: SeverityCounts): Severity | null {
  return SEVERITIES.find((severity) => severityCounts[severity] > 0) ?? null
}

import { splitAddress } from "@wythe/domain/addresses"
import {
  getHighestSeverity,
  SEVERITIES,
  type Severity,
  SEVERITY_LABELS,
  SEVERITY_MEANINGS,
} from "@wythe/domain/conditions"
import type { ReactElement } from "react"
import { View } from "react-native"

import { SyncState } from "../sync/sync-state"
import { cn, joinDetails, Text, TONE_STYLES } from "../ui"
import type { ReportDocument } from "./report-document"
import { SEVERITY_STYLES } from "./severity-badges"

export function ReportOverview({ report }: { report: ReportDocument }): ReactElement {
  const { severityCounts, summary } = report.content
  const { street, locality } = splitAddress(report.address)
  const highestSeverity = getHighestSeverity(severityCounts)
  return (
    <View className="gap-3 px-4 pt-2">
      <View className="gap-0.5">
        <Text variant="heading" headingLevel={2} className="text-2xl">
          {street}
        </Text>
        <Text variant="secondary">{joinDetails(locality, report.createdByName)}</Text>
      </View>
      <SyncState id={report.sourceId} />
      {/* A QA record's discrepancies have no severity. */}
      {report.sourceType !== "qa" && (
        <>
          <View className="flex-row gap-2">
            {SEVERITIES.map((severity) => (
              <SeverityTile key={severity} severity={severity} count={severityCounts[severity]} />
            ))}
          </View>
          <Text variant="secondary">
            {highestSeverity
              ? `${SEVERITY_LABELS[highestSeverity]}: ${SEVERITY_MEANINGS[highestSeverity].toLowerCase()}.`
              : "No defects recorded."}
          </Text>
        </>
      )}
      {summary ? <Text selectable>{summary}</Text> : null}
    </View>
  )
}

function SeverityTile({ severity, count }: { severity: Severity; count: number }): ReactElement {
  const { tone, isSolid } = SEVERITY_STYLES[count > 0 ? severity : "low"]
  const toneStyle = TONE_STYLES[tone]
  const color = isSolid ? "primary-foreground" : toneStyle.color
  return (
    <View
      accessible
      role="group"
      aria-label={`${count} ${severity}`}
      className={cn(
        "flex-1 items-center rounded-lg py-3",
        isSolid ? toneStyle.solidClass : toneStyle.tintClass,
      )}
    >
      <Text variant="heading" color={color} className="font-bold text-2xl">
        {count}
      </Text>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} className="font-semibold">
        {SEVERITY_LABELS[severity]}
      </Text>
    </View>
  )
}

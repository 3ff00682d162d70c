import { FlashList } from "@shopify/flash-list"
import { splitAddress } from "@wythe/domain/addresses"
import {
  type ReportFinding,
  type ReportSection,
  type ReportSourceType,
  VISUAL_SURVEY_NOTICE,
} from "@wythe/domain/reports"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ReportHandoffButton } from "../handoff/handoff-buttons"
import { formatDateTime, joinDetails, Screen, Text } from "../ui"
import { MaterialsEstimate } from "./materials-estimate"
import type { ReportDocument } from "./report-document"
import { ReportFindingRow } from "./report-finding-row"
import { ReportOverview } from "./report-overview"
import { ReportSectionHeading } from "./report-section-heading"
import { SharePdfButton } from "./share-pdf-button"

const SCREEN_TITLES: Record<ReportSourceType, string> = {
  inspection: "Inspection report",
  scan: "Photo scan report",
  qa: "QA report",
}

/** A row without a finding is its section's heading. */
type Row = { key: string; section: ReportSection; finding?: ReportFinding }

function listRows(sections: readonly ReportSection[]): Row[] {
  return sections.flatMap((section, index) => [
    { key: `section-${index}`, section },
    ...section.findings.map((finding) => ({ key: finding.id, section, finding })),
  ])
}

/** The whole screen of a report, whatever its source. */
export function ReportView({ report }: { report: ReportDocument }): ReactElement {
  return (
    <Screen
      title={SCREEN_TITLES[report.sourceType]}
      pageTitle={joinDetails(splitAddress(report.address).street, SCREEN_TITLES[report.sourceType])}
      subtitle={formatDateTime(report.generatedAt)}
      footer={<ReportActions report={report} />}
    >
      <FlashList
        // A report without photos has no control to focus, so a keyboard could not scroll it.
        tabIndex={0}
        data={listRows(report.content.sections)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.finding ? "finding" : "heading")}
        renderItem={({ item: { section, finding } }) =>
          finding ? (
            <ReportFindingRow finding={finding} sectionName={section.name} />
          ) : (
            <ReportSectionHeading section={section} />
          )
        }
        ListHeaderComponent={<ReportOverview report={report} />}
        ListFooterComponent={<ReportAppendix report={report} />}
      />
    </Screen>
  )
}

/** The bottom bar: its buttons share one line where they fit. */
function ReportActions({ report }: { report: ReportDocument }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <ReportHandoffButton reportId={report.id} />
      <SharePdfButton reportId={report.id} />
    </View>
  )
}

/** What follows the findings. */
function ReportAppendix({ report }: { report: ReportDocument }): ReactElement {
  return (
    <View className="gap-4 px-4 py-6">
      <MaterialsEstimate content={report.content} />
      {report.sourceType !== "qa" && <Text variant="caption">{VISUAL_SURVEY_NOTICE}</Text>}
    </View>
  )
}

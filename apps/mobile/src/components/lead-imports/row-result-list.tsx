import { FlashList } from "@shopify/flash-list"
import { IMPORT_ROW_STATUSES, type ImportRowStatus } from "@wythe/domain/lead-imports"
import { formatPhoneNumber } from "@wythe/domain/phone"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import type { Schemas } from "../../api/types"
import type { ImportReport } from "../../hooks/lead-imports/use-lead-import"
import { cn, joinDetails, ListRow, PressableScale, Text, type TextColor } from "../ui"

const STATUS_COLORS: Record<ImportRowStatus, TextColor> = {
  created: "success",
  duplicate: "warning",
  rejected: "destructive",
}

type RowResultListProps = { report: ImportReport; isPreview: boolean }

/** The three counts, each of which opens its rows. */
export function RowResultList({ report, isPreview }: RowResultListProps): ReactElement {
  const counts = {
    created: report.createdCount,
    duplicate: report.duplicateCount,
    rejected: report.rejectedCount,
  }
  const labels = {
    created: isPreview ? "new" : "created",
    duplicate: "duplicate",
    rejected: "rejected",
  }
  // A preview starts with what will be saved, and a report with what is left to fix.
  const priorities: ImportRowStatus[] = isPreview
    ? ["created", "rejected"]
    : ["rejected", "created"]
  const [openStatus, setOpenStatus] = useState(
    priorities.find((status) => counts[status] > 0) ?? "duplicate",
  )

  const header = (
    <View className="gap-4 border-b border-border px-4 pt-3 pb-4">
      <View className="gap-1">
        <Text variant="heading" headingLevel={2}>
          {isPreview ? "Preview" : "Import finished"}
        </Text>
        <Text color="muted-foreground">
          {isPreview ? "Nothing is saved until you tap Import." : "Tap a count to see its rows."}
        </Text>
      </View>
      <View role="tablist" className="flex-row gap-2">
        {IMPORT_ROW_STATUSES.map((status) => (
          <PressableScale
            key={status}
            role="tab"
            aria-label={`${counts[status]} ${labels[status]}`}
            aria-selected={status === openStatus}
            onPress={() => setOpenStatus(status)}
            className={cn(
              "min-h-21 flex-1 items-center justify-center rounded-lg border-2 py-2",
              status === openStatus ? "border-foreground" : "border-muted bg-muted",
            )}
          >
            <Text
              variant="heading"
              color={counts[status] > 0 ? STATUS_COLORS[status] : "muted-foreground"}
              className="text-[28px] leading-9"
            >
              {counts[status].toLocaleString("en-US")}
            </Text>
            <Text variant="label">{labels[status]}</Text>
          </PressableScale>
        ))}
      </View>
    </View>
  )
  return (
    <FlashList
      data={report.rowResults.filter(({ status }) => status === openStatus)}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => <RowResult result={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text color="muted-foreground" className="p-8 text-center">
          No {labels[openStatus]} rows
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}

function RowResult({ result }: { result: Schemas["ImportRowResult"] }): ReactElement {
  const { rowNumber, name, phoneE164, message } = result
  return (
    <ListRow
      title={name || "Unnamed row"}
      subtitle={joinDetails(phoneE164 && formatPhoneNumber(phoneE164), message)}
      subtitleLineCount={5}
      meta={`Row ${rowNumber}`}
    />
  )
}

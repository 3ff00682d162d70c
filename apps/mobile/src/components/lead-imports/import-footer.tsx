import { getMappingProblem } from "@wythe/domain/lead-imports"
import type { ReactElement } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import type { ImportState, LeadImport } from "../../hooks/lead-imports/use-lead-import"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { useAppNavigation } from "../../navigation/hooks"
import { useServices } from "../../services/context"
import { Banner, Button, type ButtonProps, formatCount, ProgressBar, Text } from "../ui"

function getForwardButton(state: ImportState): Omit<ButtonProps, "onPress"> {
  if (state.step === "file") return { label: "Choose a file", icon: "upload" }
  if (state.step === "columns")
    return { label: "Preview", disabledReason: getMappingProblem(state.columnMapping) ?? undefined }
  const { createdCount, rejectedCount } = state.report
  if (createdCount > 0) return { label: `Import ${formatCount(createdCount, "lead")}` }
  return rejectedCount > 0
    ? { label: "Continue to the report" }
    : { label: "Nothing new to import", disabled: true }
}

/** The action that leads to the next step, with its progress or its failure. */
export function ImportFooter({ leadImport }: { leadImport: LeadImport }): ReactElement {
  const { state, error, isBusy, sentRatio, goForward } = leadImport
  const isOnline = useIsOnline()
  return (
    <>
      {error && <Banner tone="destructive" title={getErrorMessage(error)} />}
      {isBusy && state.step === "preview" && (
        <View className="gap-1.5 pb-1">
          <Text variant="secondary">
            {sentRatio < 1 ? "Sending the file…" : "Saving the leads…"}
          </Text>
          <ProgressBar fraction={sentRatio} accessibilityLabel="Import progress" />
        </View>
      )}
      <Button
        {...getForwardButton(state)}
        {...(!isOnline && { disabledReason: "Needs connection" })}
        isBusy={isBusy}
        onPress={goForward}
      />
    </>
  )
}

export function ReportFooter({
  rejectedRowsCsv,
}: {
  rejectedRowsCsv: string | null
}): ReactElement {
  const navigation = useAppNavigation()
  const { sharing } = useServices()
  const showError = useErrorToast()

  function downloadRows(text: string): void {
    sharing
      .shareTextFile({ text, fileName: "rejected-rows.csv", mimeType: "text/csv" })
      .catch(showError)
  }

  return (
    <>
      {rejectedRowsCsv ? (
        <Button
          label="Download rejected rows"
          icon="download"
          variant="outline"
          onPress={() => downloadRows(rejectedRowsCsv)}
        />
      ) : null}
      <Button label="Done" onPress={() => navigation.popTo("Tabs", { screen: "Leads" })} />
    </>
  )
}

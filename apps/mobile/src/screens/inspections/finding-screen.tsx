import type { ReactElement } from "react"

import { FindingForm } from "../../components/inspections/finding-form"
import { DetailFallback } from "../../components/reports/detail-fallback"
import { EmptyState, Screen } from "../../components/ui"
import { useDetail } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function FindingScreen({ route, navigation }: ScreenProps<"Finding">): ReactElement {
  const { inspectionId, findingId } = route.params
  const detail = useDetail("inspection", inspectionId)
  const inspection = detail.data
  const finding = inspection?.findings.find(({ id }) => id === findingId)

  function openInspection(): void {
    navigation.popTo("Inspection", { inspectionId })
  }

  if (!inspection) return <DetailFallback title="Inspection" detail={detail} />
  if (inspection.status === "complete") {
    return (
      <Screen title="Inspection">
        <EmptyState
          icon="lock"
          title="This inspection is complete"
          message="Its conditions can no longer be changed."
          action={{ label: "View report", onPress: openInspection }}
        />
      </Screen>
    )
  }
  if (!finding) {
    return (
      <Screen title="Inspection">
        <EmptyState
          icon="file-minus"
          title="This condition was removed"
          action={{ label: "Back to the inspection", onPress: openInspection }}
        />
      </Screen>
    )
  }
  return (
    <FindingForm
      key={finding.id}
      inspection={inspection}
      finding={finding}
      onClose={openInspection}
    />
  )
}

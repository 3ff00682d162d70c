import type { ReactElement } from "react"

import { InspectionForm } from "../../components/inspections/inspection-form"
import { InspectionReport } from "../../components/inspections/inspection-report"
import { DetailFallback } from "../../components/reports/detail-fallback"
import { useDetail } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function InspectionScreen({ route }: ScreenProps<"Inspection">): ReactElement {
  const detail = useDetail("inspection", route.params.inspectionId)
  const inspection = detail.data
  if (!inspection) return <DetailFallback title="Inspection" detail={detail} />
  if (inspection.status === "complete") return <InspectionReport inspection={inspection} />
  return <InspectionForm inspection={inspection} />
}

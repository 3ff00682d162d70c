import { type ReactElement, useState } from "react"

import { useCreateInspection } from "../../hooks/inspections/use-inspection-actions"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useAppNavigation } from "../../navigation/hooks"
import { ActionTile } from "../ui"

export function NewInspectionTile({ property }: { property: { id: string } }): ReactElement {
  const navigation = useAppNavigation()
  const createInspection = useCreateInspection()
  const showError = useErrorToast()
  const [isCreating, setIsCreating] = useState(false)

  function startInspection(): void {
    setIsCreating(true)
    void createInspection(property.id)
      .then((inspectionId) => navigation.navigate("Inspection", { inspectionId }), showError)
      .finally(() => setIsCreating(false))
  }

  return (
    <ActionTile
      label="New inspection"
      icon="clipboard"
      isBusy={isCreating}
      onPress={startInspection}
    />
  )
}

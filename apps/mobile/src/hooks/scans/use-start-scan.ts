import { useAppNavigation } from "../../navigation/hooks"
import { createId } from "../../services/ids"
import { createScan } from "../../sync/operations/scan-draft"
import { useErrorToast } from "../records/use-error-toast"
import { useSyncEngine } from "../sync/use-sync-engine"

/** Returns a function that creates a draft and opens it, or shows why it could not. */
export function useStartScan(): (propertyId: string) => Promise<void> {
  const { outbox } = useSyncEngine()
  const navigation = useAppNavigation()
  const showError = useErrorToast()
  return (propertyId) => {
    const scanId = createId()
    return outbox
      .enqueue([createScan.build({ scanId, propertyId })])
      .then(() => navigation.navigate("Scan", { scanId }), showError)
  }
}

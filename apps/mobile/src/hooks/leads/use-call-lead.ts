import { useToast } from "../../components/ui"
import { useServices } from "../../services/context"
import { useErrorToast } from "../records/use-error-toast"
import { useLeadMutations } from "./use-lead-mutations"

/** Returns a function that opens the dialer, and logs the call on the lead if it opened. */
export function useCallLead(): (leadId: string, phoneE164: string) => void {
  const { externalLinks } = useServices()
  const { addActivity } = useLeadMutations()
  const showToast = useToast()
  const showError = useErrorToast()
  return (leadId, phoneE164) => {
    externalLinks
      .openDialer(phoneE164)
      .then(
        () => addActivity(leadId, { kind: "call" }),
        () => showToast({ message: "This device can’t place calls.", isError: true }),
      )
      .catch(showError)
  }
}

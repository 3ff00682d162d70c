import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useRecordOptOut } from "../../hooks/texting/use-text-mutations"
import { useConfirm } from "../ui"

const CONFIRMATION = {
  title: "Stop texting this number?",
  message: "Nobody at your company can text it again unless they text START to your line.",
  confirmLabel: "Record opt-out",
  isDestructive: true,
}

/** Returns a handler that asks first, and then records an opt-out given in person. */
export function useConfirmOptOut(leadId: string): () => void {
  const { mutateAsync: recordOptOut } = useRecordOptOut(leadId)
  const confirm = useConfirm()
  const showError = useErrorToast()

  async function confirmOptOut(): Promise<void> {
    if (await confirm(CONFIRMATION)) await recordOptOut()
  }

  return () => void confirmOptOut().catch(showError)
}

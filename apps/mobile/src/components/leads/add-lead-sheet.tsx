import type { ReactElement } from "react"

import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { useAppNavigation } from "../../navigation/hooks"
import { useRole } from "../../session/hooks"
import { ActionSheet, type SheetAction } from "../ui"

type AddLeadSheetProps = { isOpen: boolean; onClose: () => void }

/** Every way to add a lead. The Leads list's floating button opens it. */
export function AddLeadSheet(props: AddLeadSheetProps): ReactElement {
  const navigation = useAppNavigation()
  const isAdmin = useRole() === "admin"
  const isOnline = useIsOnline()
  const actions: SheetAction[] = [
    {
      label: "Phone Entry",
      description: "Find a lead by number, or start a new one",
      icon: "phone",
      onPress: () => navigation.navigate("PhoneEntry"),
    },
    {
      label: "Paste Conversation",
      description: "Start from texts, an email or a voicemail",
      icon: "clipboard",
      onPress: () => navigation.navigate("PasteConversation"),
    },
    {
      label: "Canvass",
      description: "Work a street door by door",
      icon: "map-pin",
      onPress: () => navigation.navigate("Canvass"),
    },
    {
      label: "Quote-request link",
      description: "Show the QR code, or share the form",
      icon: { material: "qrcode" },
      onPress: () => navigation.navigate("QuoteLink"),
    },
  ]
  if (isAdmin) {
    actions.push({
      label: "CSV Import",
      description: "Bring in a customer list",
      icon: "upload",
      disabledReason: isOnline ? undefined : "Needs connection",
      onPress: () => navigation.navigate("CsvImport"),
    })
  }
  return <ActionSheet {...props} title="Add a lead" actions={actions} />
}

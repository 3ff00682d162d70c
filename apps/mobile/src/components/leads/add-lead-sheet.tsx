import type { ReactElement } from "react"

import { useAppNavigation } from "../../navigation/hooks"
import { ActionSheet, type SheetAction } from "../ui"

type AddLeadSheetProps = { isOpen: boolean; onClose: () => void }

/** Every way to add a lead. The Leads list's floating button opens it. */
export function AddLeadSheet(props: AddLeadSheetProps): ReactElement {
  const navigation = useAppNavigation()
  const actions: SheetAction[] = [
    {
      label: "Phone Entry",
      description: "Find a lead by number, or start a new one",
      icon: "phone",
      onPress: () => navigation.navigate("PhoneEntry"),
    },
    {
      label: "Canvass",
      description: "Work a street door by door",
      icon: "map-pin",
      onPress: () => navigation.navigate("Canvass"),
    },
  ]
  return <ActionSheet {...props} title="Add a lead" actions={actions} />
}

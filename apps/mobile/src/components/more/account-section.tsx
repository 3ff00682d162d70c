import type { ReactElement } from "react"

import { useAppNavigation } from "../../navigation/hooks"
import { ListRow, ListSection } from "../ui"
import { SignOutRow } from "./sign-out-row"

export function AccountSection(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <ListSection title="Account">
      <ListRow
        title="Change password"
        icon="lock"
        hasChevron
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <SignOutRow />
      <ListRow
        title="Delete account"
        icon="trash-2"
        isDestructive
        hasChevron
        hasDivider={false}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </ListSection>
  )
}

import type { ReactElement } from "react"

import { ListSection } from "../ui"
import { ScreenRow } from "./screen-row"
import { SignOutRow } from "./sign-out-row"

export function AccountSection(): ReactElement {
  return (
    <ListSection title="Account">
      <ScreenRow screen="ChangePassword" title="Change password" icon="lock" />
      <SignOutRow />
      <ScreenRow
        screen="DeleteAccount"
        title="Delete account"
        icon="trash-2"
        isDestructive
        hasDivider={false}
      />
    </ListSection>
  )
}

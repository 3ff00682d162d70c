import { type ReactElement, use } from "react"

import { OpenRouteContext, useAppNavigation } from "../../navigation/hooks"
import { ListRow, type ListRowProps } from "../ui"

type ScreenRowProps = Omit<ListRowProps, "onPress"> & {
  screen:
    | "Tools"
    | "Library"
    | "Texting"
    | "Crm"
    | "Subscription"
    | "Team"
    | "CompanySettings"
    | "Export"
    | "ChangePassword"
    | "DeleteAccount"
}

/** Opens `screen`, and is highlighted while that is open beside the list. */
export function ScreenRow({ screen, ...rowProps }: ScreenRowProps): ReactElement {
  const navigation = useAppNavigation()
  const isSelected = use(OpenRouteContext)?.name === screen
  return (
    <ListRow
      hasChevron
      isSelected={isSelected}
      onPress={() => navigation.navigate(screen)}
      {...rowProps}
    />
  )
}

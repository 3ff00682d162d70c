import type { ReactElement } from "react"

import { useAppNavigation } from "../../navigation/hooks"
import { ActionTile } from "../ui"

export function LogVisitTile({ property }: { property: { id: string } }): ReactElement {
  const navigation = useAppNavigation()
  return (
    <ActionTile
      label="Log canvass visit"
      icon="map-pin"
      onPress={() => navigation.navigate("CanvassVisit", { propertyId: property.id })}
    />
  )
}
